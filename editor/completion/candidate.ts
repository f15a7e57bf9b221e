export type CandidateKind =
  | "variable"
  | "field"
  | "method"
  | "class"
  | "package"
  | "keyword"
  | "snippet";

export type Candidate = {
  kind: CandidateKind;
  /** The text that the typed prefix is matched against. */
  name: string;
  /** Shown after the name, such as a parameter list. */
  suffix?: string;
  /** Shown at the end of the row, such as a type or a package. */
  detail?: string;
  /** Inserted instead of `name`, in CodeMirror's snippet syntax. */
  template?: string;
  /** The qualified name to import when the candidate is accepted. */
  importName?: string;
  /** Orders the candidates that match equally well, the highest first. */
  relevance: number;
};

export type NameMatch = {
  quality: number;
  /** The matched characters of the name, as consecutive from and to offsets. */
  ranges: number[];
};

function isWordStart(name: string, index: number): boolean {
  const previous = name.charAt(index - 1);
  return (
    index === 0 || previous === "_" || (/[A-Z]/.test(name.charAt(index)) && !/[A-Z]/.test(previous))
  );
}

/** Matches `prefix` to the beginnings of successive words: `nI` and `nexin` match `nextInt`. */
function matchWords(name: string, prefix: string, nameIndex: number): number[] | null {
  const lowerName = name.toLowerCase();
  for (let length = prefix.length; length > 0; length -= 1) {
    if (!lowerName.startsWith(prefix.slice(0, length), nameIndex)) continue;
    const range = [nameIndex, nameIndex + length];
    if (length === prefix.length) return range;
    let nextIndex = nameIndex + length;
    while (nextIndex < name.length && !isWordStart(name, nextIndex)) nextIndex += 1;
    const laterRanges = matchWords(name, prefix.slice(length), nextIndex);
    if (laterRanges) return [...range, ...laterRanges];
  }
  return null;
}

/** Whatever matches a prefix also matches each shorter one, so typing only narrows a result. */
export function matchName(name: string, prefix: string): NameMatch | null {
  if (name.startsWith(prefix))
    return { quality: name === prefix ? 400 : 300, ranges: [0, prefix.length] };
  const lowerName = name.toLowerCase();
  const lowerPrefix = prefix.toLowerCase();
  if (lowerName.startsWith(lowerPrefix)) return { quality: 240, ranges: [0, prefix.length] };

  const ranges = lowerName[0] === lowerPrefix[0] ? matchWords(name, lowerPrefix, 0) : null;
  if (ranges) return { quality: 150, ranges };
  for (
    let index = lowerName.indexOf(lowerPrefix);
    index > 0;
    index = lowerName.indexOf(lowerPrefix, index + 1)
  ) {
    if (isWordStart(name, index)) return { quality: 150, ranges: [index, index + prefix.length] };
  }
  return null;
}

export type RankedCandidate = Candidate & { ranges: number[] };

/** Returns the candidates that match `prefix`, the best first. */
export function rankCandidates(candidates: Candidate[], prefix: string): RankedCandidate[] {
  return candidates
    .flatMap((candidate) => {
      const match = matchName(candidate.name, prefix);
      return match
        ? [{ ...candidate, ranges: match.ranges, score: match.quality + candidate.relevance }]
        : [];
    })
    .sort(
      (left, right) =>
        right.score - left.score || (left.name < right.name ? -1 : Number(left.name > right.name)),
    );
}
