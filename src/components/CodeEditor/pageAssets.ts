import type { LibraryIndex } from "../../domain/java/libraryIndex";

// Metro evaluates a module at its first require, so neither asset is loaded at app start-up.

export function loadEditorPage(): string {
  return (require("./generated/editorPage.json") as { html: string }).html;
}

export function loadStandardLibrary(): LibraryIndex {
  return require("../../domain/java/generated/standardLibrary.json") as LibraryIndex;
}
