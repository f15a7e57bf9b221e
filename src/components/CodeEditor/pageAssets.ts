// Metro evaluates a module at its first require, so neither asset is loaded at app start-up.

export function loadEditorPage(): string {
  return (require("./generated/editorPage.json") as { html: string }).html;
}

export function loadStandardLibrary(): Record<string, string> {
  return require("../../domain/java/generated/standardLibrary.json") as Record<string, string>;
}
