/** "1 file", "3 files". Pass `plural` when it is not `singular` + "s". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
