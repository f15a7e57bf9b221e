import {
  continuedIndent,
  delimitedIndent,
  flatIndent,
  indentNodeProp,
  indentRange,
  type TreeIndentContext,
} from "@codemirror/language";
import type { ChangeSet, EditorState } from "@codemirror/state";

import { maskCommentsAndLiterals } from "../src/domain/java/mask";

function indentSwitchBlock({ node, textAfter, baseIndent, unit }: TreeIndentContext): number {
  if (/^\s*\}/.test(textAfter)) return baseIndent;
  // Only a switch with `case X:` labels has statements between its labels.
  const isStatement = node.getChild(":") !== null && !/^\s*(?:case|default)\b/.test(textAfter);
  return baseIndent + (isStatement ? 2 : 1) * unit;
}

function indentBlockComment({ textAfter, baseIndent }: TreeIndentContext): number | null {
  return /^\s*\*/.test(textAfter) ? baseIndent + 1 : null;
}

/**
 * The grammar has no top-level methods. It reads their header as a broken lambda and may skip the
 * opening brace, so lines at the top level of the tree are indented by the count of open braces.
 */
function indentTopLevel({ state, pos, textAfter, unit }: TreeIndentContext): number {
  const masked = maskCommentsAndLiterals(state.sliceDoc(0, pos));
  const depth = masked.split("{").length - masked.split("}").length;
  return Math.max(0, depth - (/^\s*\}/.test(textAfter) ? 1 : 0)) * unit;
}

const indentContinuation = continuedIndent({ units: 2, except: /^\s*\{/ });

function indentExpressionStatement(context: TreeIndentContext): number {
  const { parent, firstChild } = context.node;
  const isMethodHeader = parent?.name === "Program" && firstChild?.name === "LambdaExpression";
  return isMethodHeader ? indentTopLevel(context) : indentContinuation(context);
}

/** Continuation lines are indented, never aligned with a bracket: a phone has no width for it. */
export const javaIndentation = indentNodeProp.add({
  "Block ClassBody ConstructorBody InterfaceBody EnumBody RecordBody AnnotationTypeBody ArrayInitializer":
    delimitedIndent({ closing: "}", align: false }),
  "ArgumentList FormalParameters ParenthesizedExpression ForSpec RecordHeader ResourceSpecification":
    delimitedIndent({ closing: ")", align: false, units: 2 }),
  SwitchBlock: indentSwitchBlock,
  IfStatement: continuedIndent({ except: /^\s*(?:\{|else\b)/ }),
  "TryStatement TryWithResourcesStatement": continuedIndent({
    except: /^\s*(?:\{|catch\b|finally\b)/,
  }),
  DoStatement: continuedIndent({ except: /^\s*(?:\{|while\b)/ }),
  "ForStatement EnhancedForStatement WhileStatement SwitchRule": continuedIndent({
    except: /^\s*\{/,
  }),
  ExpressionStatement: indentExpressionStatement,
  "ReturnStatement ThrowStatement YieldStatement VariableDeclarator": indentContinuation,
  Program: indentTopLevel,
  LabeledStatement: flatIndent,
  BlockComment: indentBlockComment,
  // Indentation inside a text block is part of its value.
  TextBlock: () => null,
});

export function computeReindentation(state: EditorState): ChangeSet {
  return indentRange(state, 0, state.doc.length);
}
