import { analyzeCursor, PLACEHOLDER } from "./analysis/cursor";
import { TypeInferrer } from "./analysis/TypeInferrer";
import { type Candidate, matchName } from "./candidate";
import type { Library } from "./model/Library";
import { Project } from "./model/Project";
import { outlineSourceFile, type SourceFile } from "./model/SourceFile";
import { TypeScope } from "./model/TypeScope";
import { listImportCandidates, listQualifiedCandidates } from "./qualifiedCandidates";
import { listUnqualifiedCandidates } from "./unqualifiedCandidates";

export type CompletionRequest = {
  /** The file's text before the word at the cursor. */
  textBefore: string;
  /** The part of the word before the cursor. */
  prefix: string;
  /** The file's text after the word. */
  textAfter: string;
  otherFiles: SourceFile[];
  library: Library;
};

/** Returns the unranked candidates for the word at the cursor; none in a comment or a literal. */
export function findCandidates({
  textBefore,
  prefix,
  textAfter,
  otherFiles,
  library,
}: CompletionRequest): Candidate[] {
  const offset = textBefore.length;
  const file = outlineSourceFile(textBefore + PLACEHOLDER + textAfter);
  if (!file.masked.startsWith(PLACEHOLDER, offset)) return [];

  const project = new Project(library, [file, ...otherFiles]);
  const filter = (name: string): boolean =>
    !name.includes(PLACEHOLDER) && matchName(name, prefix) !== null;
  const lineBefore = file.masked.slice(textBefore.lastIndexOf("\n") + 1, offset).trimStart();
  if (/^package\s[^;]*$/.test(lineBefore)) return [];
  if (/^import\s[^;]*$/.test(lineBefore))
    return listImportCandidates(lineBefore, new TypeScope(project, file), filter);

  const context = analyzeCursor(project, file, offset);
  const { code, node, scope } = context;
  const inferrer = new TypeInferrer(code, scope);
  const precedingText = (
    code.slice(0, code.lastIndexOf(PLACEHOLDER)).split(/[;{}]/).pop() ?? ""
  ).trimStart();
  const areParenthesesInserted = !/^[(<[]/.test(textAfter);
  const operator = /(?:(?<!\.)\.|::)(?=\s*$)/.exec(precedingText)?.[0];
  if (!operator) {
    return listUnqualifiedCandidates({
      ...context,
      inferrer,
      filter,
      precedingText,
      areParenthesesInserted,
    });
  }

  const receiver = node.prevSibling && node.parent?.firstChild;
  const qualifier = receiver && inferrer.resolveQualifier(receiver);
  if (!qualifier) return [];
  const usage = operator === "." ? "call" : "reference";
  const isThisOrSuper = receiver.name === "this" || receiver.name === "super";
  return listQualifiedCandidates(
    { qualifier, usage, isThisOrSuper, areParenthesesInserted },
    scope,
    filter,
  );
}
