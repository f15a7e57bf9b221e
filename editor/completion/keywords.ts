import type { JavaVersion } from "../../src/domain/javaVersion";
import type { Candidate } from "./candidate";

/** Where the word at the cursor stands. */
export type Position = "member" | "statement" | "expression";

const PRIMITIVES = "int double boolean char long float byte short";
const TYPE_KEYWORDS = "class interface enum record";
const MODIFIERS = "public private protected static final abstract synchronized sealed";

/** The more common keywords come first. */
const KEYWORDS: Record<Position, string> = {
  member: `${MODIFIERS} void ${PRIMITIVES} ${TYPE_KEYWORDS} default volatile transient native`,
  statement: `if else for while return new this super var ${PRIMITIVES} switch case default break
    continue try catch finally throw do final yield assert synchronized ${TYPE_KEYWORDS}`,
  expression: `new true false null this super ${PRIMITIVES} instanceof var final switch when`,
};

const MINIMUM_VERSIONS = new Map([
  ["var", 11],
  ["record", 17],
  ["yield", 17],
  ["sealed", 17],
  ["permits", 17],
  ["when", 21],
]);

type Snippet = { name: string; detail: string; template: string; position: Position };

const SNIPPETS: Snippet[] = [
  {
    name: "sout",
    detail: "Print a line",
    template: "System.out.println(${});",
    position: "statement",
  },
  {
    name: "souf",
    detail: "Print formatted",
    template: 'System.out.printf("${}");',
    position: "statement",
  },
  {
    name: "serr",
    detail: "Print an error",
    template: "System.err.println(${});",
    position: "statement",
  },
  {
    name: "fori",
    detail: "Counting loop",
    template: "for (int i = 0; i < ${count}; i++) {\n\t${}\n}",
    position: "statement",
  },
  {
    name: "foreach",
    detail: "Loop over items",
    template: "for (${String} ${item} : ${items}) {\n\t${}\n}",
    position: "statement",
  },
  {
    name: "trycatch",
    detail: "Catch an exception",
    template: "try {\n\t${}\n} catch (Exception e) {\n\te.printStackTrace();\n}",
    position: "statement",
  },
  {
    name: "psvm",
    detail: "main method",
    template: "public static void main(String[] args) {\n\t${}\n}",
    position: "member",
  },
];

/** `names` is separated by white space. */
export function createKeywordCandidates(names: string, javaVersion: JavaVersion): Candidate[] {
  return names
    .split(/\s+/)
    .filter((name) => Number(javaVersion) >= (MINIMUM_VERSIONS.get(name) ?? 0))
    .map((name, index) => ({ kind: "keyword", name, relevance: 60 - index / 10 }));
}

export function listKeywordsAndSnippets(position: Position, javaVersion: JavaVersion): Candidate[] {
  const snippets = SNIPPETS.filter((snippet) => snippet.position === position).map(
    ({ name, detail, template }, index): Candidate => ({
      kind: "snippet",
      name,
      detail,
      template,
      relevance: 55 - index / 10,
    }),
  );
  return [...createKeywordCandidates(KEYWORDS[position], javaVersion), ...snippets];
}
