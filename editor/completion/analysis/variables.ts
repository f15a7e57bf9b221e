import type { SyntaxNode } from "@lezer/common";

import { listParameterDefinitions } from "../model/signatures";

function listPatternDefinitions(node: SyntaxNode): SyntaxNode[] {
  const definitions: SyntaxNode[] = [];
  node.cursor().iterate((descendant) => {
    const isPattern = descendant.name === "TypePattern" || descendant.name === "InferredPattern";
    if (isPattern) definitions.push(...descendant.node.getChildren("Definition"));
    return descendant.name !== "LambdaExpression" && !descendant.name.endsWith("Block");
  });
  return definitions;
}

/** Lists the variables that `node` brings into scope for the siblings after it. */
function listIntroducedDefinitions(node: SyntaxNode): SyntaxNode[] {
  switch (node.name) {
    case "LocalVariableDeclaration":
      return node.getChildren("VariableDeclarator").flatMap(listIntroducedDefinitions);
    case "ResourceSpecification":
      return node.getChildren("Resource").flatMap(listIntroducedDefinitions);
    case "ForSpec":
      return [
        ...node.getChildren("Definition"),
        ...node.getChildren("LocalVariableDeclaration").flatMap(listIntroducedDefinitions),
      ];
    case "VariableDeclarator":
    case "Resource":
    case "CatchFormalParameter":
    case "InferredParameters":
      return node.getChildren("Definition");
    case "FormalParameters":
      return listParameterDefinitions(node);
    case "Definition":
      return node.parent?.name === "LambdaExpression" ? [node] : [];
    case "IfStatement": {
      // After `if (!(shape instanceof Circle circle)) return;` the binding stays in scope.
      const negation = node.getChild("ParenthesizedExpression")?.getChild("UnaryExpression");
      return negation ? listPatternDefinitions(negation) : [];
    }
    default:
      return node.type.is("Expression") || /^SwitchLabel$|Pattern$/.test(node.name)
        ? listPatternDefinitions(node)
        : [];
  }
}

/** Yields the Definition nodes of the variables in scope at `node`, the nearest first. */
export function* iterateVariableDefinitions(node: SyntaxNode): Generator<SyntaxNode> {
  for (let ancestor: SyntaxNode | null = node; ancestor; ancestor = ancestor.parent) {
    for (let sibling = ancestor.prevSibling; sibling; sibling = sibling.prevSibling) {
      yield* listIntroducedDefinitions(sibling);
    }
  }
}

/** Returns the nearest ancestor of `node` whose name is one of `names`. */
export function findAncestorNode(node: SyntaxNode, names: string[]): SyntaxNode | null {
  let ancestor = node.parent;
  while (ancestor && !names.includes(ancestor.name)) ancestor = ancestor.parent;
  return ancestor;
}
