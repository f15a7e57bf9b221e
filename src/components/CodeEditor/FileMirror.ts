import { applyTextEdits, diffText, type TextEdit } from "../../domain/textEdit";
import { normalizeLineEndings } from "../../domain/transfer/lineEndings";

/** The app's copy of one document of the editor page. */
export class FileMirror {
  /** The page's text after `revision` changes. */
  content: string;
  revision = 0;
  private storedContent: string;
  /** Reported contents that have not come back through props yet, oldest first. */
  private unconfirmedContents: string[] = [];
  private replacement: string | null = null;

  constructor(
    public path: string,
    storedContent: string,
  ) {
    this.storedContent = storedContent;
    this.content = normalizeLineEndings(storedContent);
  }

  /** Applies a change of the page. Returns whether the store lacks the resulting content. */
  applyPageEdits(edits: TextEdit[]): boolean {
    this.content = applyTextEdits(this.content, edits);
    this.revision += 1;
    if (this.content === (this.unconfirmedContents.at(-1) ?? this.storedContent)) return false;
    this.unconfirmedContents.push(this.content);
    return true;
  }

  /** Distinguishes a late echo of reported content from a change made outside the editor. */
  observeStoredContent(storedContent: string): void {
    if (storedContent === this.storedContent) return;
    this.storedContent = storedContent;
    const echoIndex = this.unconfirmedContents.indexOf(storedContent);
    if (echoIndex >= 0) {
      this.unconfirmedContents.splice(0, echoIndex + 1);
    } else {
      this.unconfirmedContents = [];
      this.replacement = normalizeLineEndings(storedContent);
    }
  }

  /** Returns, once, the edit that brings the page to content that changed outside the editor. */
  takeReplacementEdit(): TextEdit | null {
    const { replacement } = this;
    this.replacement = null;
    if (replacement === null || replacement === this.content) return null;
    return diffText(this.content, replacement);
  }
}
