import type { Diagnostic } from "../../domain/diagnostic";
import type { SourceFile } from "../../domain/project";
import type { TextEdit } from "../../domain/textEdit";
import { FileMirror } from "./FileMirror";
import type { EditorSettings, HostMessage, PageMessage } from "./protocol";

// A suspended or terminated page never responds, and saving must not wait for it.
const FLUSH_TIMEOUT_MS = 1000;

export type EditorFile = Pick<SourceFile, "id" | "path" | "content">;

export type EditorInput = {
  files: readonly EditorFile[];
  activeFileId: string;
  diagnostics: readonly Diagnostic[];
  settings: EditorSettings;
};

/** Keeps the editor page equal to an `EditorInput` and mirrors the page's documents. */
export class EditorSession {
  private input: EditorInput | null = null;
  private postToPage: ((message: HostMessage) => void) | null = null;
  private queuedMessages: HostMessage[] = [];
  private readonly mirrors = new Map<string, FileMirror>();
  private readonly lastMessages = new Map<string, string>();
  private readonly flushCallbacks = new Map<number, () => void>();
  private readonly replacingFileIds = new Set<string>();
  private nextRequestId = 1;

  /** Resets the session for a newly loaded page. */
  connectPage(postToPage: (message: HostMessage) => void): void {
    this.postToPage = postToPage;
    this.mirrors.clear();
    this.lastMessages.clear();
    this.replacingFileIds.clear();
    if (this.input) this.updateInput(this.input);
    for (const message of this.queuedMessages.splice(0)) postToPage(message);
  }

  updateInput(input: EditorInput): void {
    this.input = input;
    if (!this.postToPage) return;
    this.sendIfChanged("settings", { type: "configure", settings: input.settings });

    const activeFile = input.files.find((file) => file.id === input.activeFileId);
    if (activeFile) {
      this.updateFile(activeFile, input.diagnostics);
      this.sendIfChanged("activeFile", { type: "showFile", fileId: activeFile.id });
    }
    for (const file of input.files) this.updateFile(file, input.diagnostics);

    const fileIds = new Set(input.files.map((file) => file.id));
    for (const fileId of this.mirrors.keys()) {
      if (fileIds.has(fileId)) continue;
      this.mirrors.delete(fileId);
      this.lastMessages.delete(`markers:${fileId}`);
      this.sendMessage({ type: "closeFile", fileId });
    }
  }

  /** Sends `message` now, or once the page has loaded. */
  sendMessage(message: HostMessage): void {
    if (this.postToPage) this.postToPage(message);
    else this.queuedMessages.push(message);
  }

  /** Resolves when the page has handled all earlier messages and reported all earlier typing. */
  flushChanges(): Promise<void> {
    if (!this.postToPage) return Promise.resolve();
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, FLUSH_TIMEOUT_MS);
      this.requestAcknowledgement(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  applyEdits(fileId: string, edits: TextEdit[]): void {
    const revision = this.mirrors.get(fileId)?.revision ?? 0;
    this.sendMessage({ type: "applyEdits", fileId, revision, edits });
  }

  getContent(fileId: string): string {
    return this.mirrors.get(fileId)?.content ?? "";
  }

  /** Returns whether the change has to be reported to the store. */
  receiveChange({ fileId, edits }: Extract<PageMessage, { type: "changed" }>): boolean {
    return this.mirrors.get(fileId)?.applyPageEdits(edits) ?? false;
  }

  receiveAcknowledgement(requestId: number): void {
    this.flushCallbacks.get(requestId)?.();
    this.flushCallbacks.delete(requestId);
  }

  private requestAcknowledgement(onAcknowledged: () => void): void {
    const requestId = this.nextRequestId++;
    this.flushCallbacks.set(requestId, onAcknowledged);
    this.sendMessage({ type: "flush", requestId });
  }

  private sendIfChanged(key: string, message: HostMessage): void {
    const serializedMessage = JSON.stringify(message);
    if (this.lastMessages.get(key) === serializedMessage) return;
    this.lastMessages.set(key, serializedMessage);
    this.sendMessage(message);
  }

  private updateFile(file: EditorFile, diagnostics: readonly Diagnostic[]): void {
    const { id: fileId, path } = file;
    let mirror = this.mirrors.get(fileId);
    if (!mirror) {
      mirror = new FileMirror(path, file.content);
      this.mirrors.set(fileId, mirror);
      this.sendMessage({ type: "openFile", fileId, path, content: mirror.content });
    }
    if (mirror.path !== path) {
      mirror.path = path;
      this.sendMessage({ type: "renameFile", fileId, path });
    }
    mirror.observeStoredContent(file.content);
    this.sendReplacement(fileId);

    const markers = diagnostics
      .filter((diagnostic) => diagnostic.file === path && diagnostic.line > 0)
      .map(({ line, severity }) => ({ line, severity }));
    this.sendIfChanged(`markers:${fileId}`, { type: "setMarkers", fileId, markers });
  }

  /** One replacement per file is in flight, since the next is a diff against its result. */
  private sendReplacement(fileId: string): void {
    if (this.replacingFileIds.has(fileId)) return;
    const edit = this.mirrors.get(fileId)?.takeReplacementEdit();
    if (!edit) return;
    this.replacingFileIds.add(fileId);
    this.applyEdits(fileId, [edit]);
    this.requestAcknowledgement(() => {
      this.replacingFileIds.delete(fileId);
      this.sendReplacement(fileId);
    });
  }
}
