import { type SyntaxNode, Tree, TreeFragment } from "@lezer/common";

import { parseMembers } from "../../../src/domain/java/parser";

let previousCode = "";
let previousTree = Tree.empty;

function measureCommonPrefix(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left.charCodeAt(length) === right.charCodeAt(length)) length += 1;
  return length;
}

/**
 * Parses `code` as members. Successive completions in one method repeat its earlier statements, so
 * the nodes of the prefix that `code` shares with the previous call are reused.
 */
export function parseIncrementally(code: string): SyntaxNode {
  const from = measureCommonPrefix(code, previousCode);
  const change = { fromA: from, toA: previousCode.length, fromB: from, toB: code.length };
  const fragments = TreeFragment.applyChanges(TreeFragment.addTree(previousTree), [change]);
  const node = parseMembers(code, fragments);
  previousCode = code;
  previousTree = node.toTree();
  return node;
}
