import { type ComponentType, memo } from "react";

import { areNodesEqual, type MarkdownNode } from "./parseMarkdown";

export type NodeProps = { node: MarkdownNode };

/** Skips the render of a node that is unchanged after its streaming block was parsed again. */
export function memoizeByNode(component: ComponentType<NodeProps>): ComponentType<NodeProps> {
  return memo(component, (previous, next) => areNodesEqual(previous.node, next.node));
}
