import { maskCommentsAndLiterals } from "./mask";

const STANDARD_INPUT_USE = /\b(?:System|FileDescriptor)\s*\.\s*in\b|\bIO\s*(?:\.|::)\s*readln\b/;

export function readsStandardInput(source: string): boolean {
  return STANDARD_INPUT_USE.test(maskCommentsAndLiterals(source));
}
