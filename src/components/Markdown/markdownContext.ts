import { createContext, type ReactNode } from "react";

export type MarkdownCodeBlock = {
  code: string;
  /** The first word of `info` in lower case, or "text" when there is none. */
  language: string;
  /** Everything after the opening fence, such as `java run title="Sum"`. */
  info: string;
};

export type MarkdownImage = { source: string; description: string };

export type MarkdownOptions = {
  tone?: "primary" | "secondary";
  /** Replaces the plain `CodeBlock`. */
  renderCodeBlock?: (block: MarkdownCodeBlock) => ReactNode;
  /** Draws an image that is a paragraph of its own. Any other image shows as its description. */
  renderImage?: (image: MarkdownImage) => ReactNode;
};

export const MarkdownContext = createContext<MarkdownOptions>({});
