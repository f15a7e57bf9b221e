const EXCERPT_LENGTH = 120;
const EXCERPT_CONTEXT_LENGTH = 30;

/** An item with its text lowercased once, so that a keystroke costs only substring searches. */
export interface SearchEntry<Item> {
  item: Item;
  lowercaseTitle: string;
  /** Normalizes the body on the first call. An unfiltered list calls it only for visible rows. */
  getBody: () => SearchBody;
}

interface SearchBody {
  text: string;
  lowercaseText: string;
}

export interface TextSpan {
  text: string;
  isMatch: boolean;
}

export function createSearchEntry<Item>(
  item: Item,
  title: string,
  readBody: () => string,
): SearchEntry<Item> {
  let body: SearchBody | undefined;
  return {
    item,
    lowercaseTitle: convertToLowercase(title),
    getBody: () => (body ??= createSearchBody(readBody())),
  };
}

function createSearchBody(source: string): SearchBody {
  // The pattern skips single spaces, which are most of the whitespace and need no replacement.
  const text = source.replace(/\s{2,}|[^\S ]/g, " ").trim();
  return { text, lowercaseText: convertToLowercase(text) };
}

export function parseSearchTerms(query: string): string[] {
  return convertToLowercase(query).match(/\S+/g) ?? [];
}

/**
 * Returns the entries that contain every term. Those with more terms in the title come first; the
 * rest keep their order.
 */
export function searchEntries<Item>(
  entries: SearchEntry<Item>[],
  terms: string[],
): SearchEntry<Item>[] {
  const matchesByRank: SearchEntry<Item>[][] = [...terms, ""].map(() => []);
  for (const entry of entries) {
    const termsOutsideTitle = terms.filter((term) => !entry.lowercaseTitle.includes(term));
    if (termsOutsideTitle.every((term) => entry.getBody().lowercaseText.includes(term))) {
      matchesByRank[termsOutsideTitle.length]?.push(entry);
    }
  }
  return matchesByRank.flat();
}

/** Returns the part of the body around the first term that it contains, or else its start. */
export function getExcerpt(entry: SearchEntry<unknown>, terms: string[]): string {
  const { text: body, lowercaseText: lowercaseBody } = entry.getBody();
  const matchIndex = terms.map((term) => lowercaseBody.indexOf(term)).find((index) => index >= 0);
  if (matchIndex === undefined || matchIndex <= EXCERPT_CONTEXT_LENGTH) {
    return truncateText(body);
  }
  const wordIndex = body.indexOf(" ", matchIndex - EXCERPT_CONTEXT_LENGTH) + 1;
  return `…${truncateText(body.slice(wordIndex > 0 ? Math.min(wordIndex, matchIndex) : matchIndex))}`;
}

/** Splits `text` into the spans that match a term and the spans between them. */
export function splitByTerms(text: string, terms: string[]): TextSpan[] {
  if (terms.length === 0) return [{ text, isMatch: false }];
  const alternatives = terms.map((term) => term.replace(/[.*+?^${}()|[\]\\]/g, "\\$&"));
  return text
    .split(new RegExp(`(${alternatives.join("|")})`, "i"))
    .map((spanText, index) => ({ text: spanText, isMatch: index % 2 === 1 }))
    .filter((span) => span.text !== "");
}

/** Removes the Markdown markers that an excerpt must not show. */
export function stripMarkdown(markdown: string): string {
  return markdown
    .replace(/^(```.*|!\[.*\)|\|[-|: ]+)$/gm, "")
    .replace(/^(#+|[-*>]|\d+\.) /gm, "")
    .replace(/`|\*\*/g, "")
    .replace(/\B\*(\w[^*\n]{0,200})\*\B/g, "$1");
}

function truncateText(text: string): string {
  if (text.length <= EXCERPT_LENGTH) return text;
  // Dropping a trailing high surrogate avoids splitting a surrogate pair.
  return `${text.slice(0, EXCERPT_LENGTH).replace(/[\uD800-\uDBFF]$/, "")}…`;
}

/** Keeps every offset: U+0130 is the one character whose lowercase form is longer. */
function convertToLowercase(text: string): string {
  return text.replaceAll("\u0130", "i").toLowerCase();
}
