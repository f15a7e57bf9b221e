/** Nearest-rank percentile. `fraction` is between 0 and 1. */
export function getPercentile(values: number[], fraction: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.ceil(fraction * values.length) - 1] ?? Number.NaN;
}

export function formatPercentiles(durationsMs: number[]): string {
  const median = getPercentile(durationsMs, 0.5).toFixed(1);
  const p95 = getPercentile(durationsMs, 0.95).toFixed(1);
  return `median ${median} ms, p95 ${p95} ms (${durationsMs.length} samples)`;
}

export function getMedian(values: number[]): number {
  return getPercentile(values, 0.5);
}
