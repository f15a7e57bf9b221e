const TERMINATORS: Record<string, string> = { lf: "\n", crlf: "\r\n", cr: "\r" };
const LINE_BREAK = /\r\n|\r|\n/g;

function getTerminatorName(terminator: string): string {
  if (terminator === "\r\n") return "crlf";
  return terminator === "\r" ? "cr" : "lf";
}

export function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, "\n");
}

/** Returns the `lineEnding` of a SourceFile: "lf", "crlf", "cr" or runs such as "crlf*12 lf". */
export function describeLineEndings(text: string): string {
  const runs: { name: string; count: number }[] = [];
  for (const terminator of text.match(LINE_BREAK) ?? []) {
    const name = getTerminatorName(terminator);
    const lastRun = runs.at(-1);
    if (lastRun?.name === name) lastRun.count++;
    else runs.push({ name, count: 1 });
  }
  const finalName = runs.pop()?.name ?? "lf";
  return [...runs.map(({ name, count }) => `${name}*${count}`), finalName].join(" ");
}

/** The inverse of `normalizeLineEndings` for the text that `lineEnding` describes. */
export function restoreLineEndings(content: string, lineEnding: string): string {
  const terminators = lineEnding.split(" ").flatMap((run) => {
    const [name = "", count = "1"] = run.split("*");
    return Array.from({ length: Number(count) }, () => TERMINATORS[name] ?? "\n");
  });
  let index = 0;
  const text = content.replace(
    /\n/g,
    () => terminators[Math.min(index++, terminators.length - 1)] ?? "\n",
  );
  // After an edit, a CR can end up directly before an LF, and the two would read as one break.
  return normalizeLineEndings(text) === content ? text : content;
}
