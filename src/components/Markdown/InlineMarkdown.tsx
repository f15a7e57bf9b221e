import type { ReactElement } from "react";

import { InlineNodes } from "./InlineNodes";
import { parseMarkdown } from "./parseMarkdown";

/** Renders the emphasis and code spans of one paragraph. Must be inside a `Text`. */
export function InlineMarkdown({ source }: { source: string }): ReactElement {
  return <InlineNodes nodes={parseMarkdown(source)} />;
}
