import { isJavaVersionAtLeast, type JavaVersion } from "../../src/domain/javaVersion";
import type { Position } from "./analysis/position";
import type { Candidate } from "./candidate";

const PRIMITIVES = "int double boolean char long float byte short";
const TYPE_KEYWORDS = "class interface enum record";
const MODIFIERS = "public private protected static final abstract synchronized sealed";

const MEMBER_WORDS = `${MODIFIERS} void ${PRIMITIVES} ${TYPE_KEYWORDS} default volatile transient
  native psvm`;
const STATEMENT_WORDS = `if else for while return new this super var ${PRIMITIVES} switch case
  default break continue try catch finally throw do final yield assert synchronized
  ${TYPE_KEYWORDS} sout souf serr fori foreach trycatch`;
const EXPRESSION_WORDS = `new true false null this super ${PRIMITIVES} instanceof var final switch
  when`;

/** Keywords and snippet names, separated by white space, the more common first. */
const WORDS: Record<Position, string> = {
  annotation: "",
  constructorCall: PRIMITIVES,
  member: MEMBER_WORDS,
  afterTypeName: "extends implements permits",
  afterParameters: "throws",
  newName: "",
  topLevel: `import ${STATEMENT_WORDS} ${MEMBER_WORDS} package`,
  statement: STATEMENT_WORDS,
  statementOrExpression: `${STATEMENT_WORDS} ${EXPRESSION_WORDS}`,
  expression: EXPRESSION_WORDS,
};

const MINIMUM_VERSIONS = new Map<string, JavaVersion>([
  ["var", "11"],
  ["record", "17"],
  ["yield", "17"],
  ["sealed", "17"],
  ["permits", "17"],
  ["when", "21"],
]);

type Snippet = { name: string; detail: string; template: string };

const SNIPPETS: Snippet[] = [
  {
    name: "sout",
    detail: "Print a line",
    template: "System.out.println(${});",
  },
  {
    name: "souf",
    detail: "Print formatted",
    template: 'System.out.printf("${}");',
  },
  {
    name: "serr",
    detail: "Print an error",
    template: "System.err.println(${});",
  },
  {
    name: "fori",
    detail: "Counting loop",
    template: "for (int i = 0; i < ${count}; i++) {\n\t${}\n}",
  },
  {
    name: "foreach",
    detail: "Loop over items",
    template: "for (${String} ${item} : ${items}) {\n\t${}\n}",
  },
  {
    name: "trycatch",
    detail: "Catch an exception",
    template: "try {\n\t${}\n} catch (Exception e) {\n\te.printStackTrace();\n}",
  },
  {
    name: "psvm",
    detail: "main method",
    template: "public static void main(String[] args) {\n\t${}\n}",
  },
];

export function listKeywordsAndSnippets(position: Position, javaVersion: JavaVersion): Candidate[] {
  return [...new Set(WORDS[position].match(/\w+/g))]
    .filter((name) => isJavaVersionAtLeast(javaVersion, MINIMUM_VERSIONS.get(name) ?? "8"))
    .map((name, index) => {
      const snippet = SNIPPETS.find((candidate) => candidate.name === name);
      return {
        ...snippet,
        kind: snippet ? "snippet" : "keyword",
        name,
        relevance: 60 - index / 10,
      };
    });
}
