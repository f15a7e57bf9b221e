import { autocompletion, completeAnyWord } from "@codemirror/autocomplete";
import type { Extension, Text } from "@codemirror/state";

import type { JavaVersion } from "../../src/domain/javaVersion";

type CompletionEnvironment = {
  getJavaVersion: () => JavaVersion;
  listOtherDocuments: () => Text[];
  requestLibrary: () => void;
};

export type ProjectCompletion = {
  extension: Extension;
  loadLibrary: (library: Record<string, string>) => void;
};

export function createCompletion(_environment: CompletionEnvironment): ProjectCompletion {
  return { extension: autocompletion({ override: [completeAnyWord] }), loadLibrary: () => {} };
}
