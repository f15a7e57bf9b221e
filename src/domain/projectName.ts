import { MAX_PROJECT_NAME_LENGTH } from "./project";

export function normalizeName(name: string): string {
  return name.normalize("NFC").toLowerCase();
}

/** Shortens `name` as far as needed to keep the result within the length limit. */
export function appendNameSuffix(name: string, suffix: string): string {
  const maxLength = MAX_PROJECT_NAME_LENGTH - suffix.length;
  return Array.from(name).slice(0, maxLength).join("").trimEnd() + suffix;
}

/** Returns the message for the user, or null when the trimmed `name` is valid. */
export function validateProjectName(name: string, existingNames: string[]): string | null {
  if (name === "") return "Enter a name.";
  if (Array.from(name).length > MAX_PROJECT_NAME_LENGTH) {
    return `Use at most ${MAX_PROJECT_NAME_LENGTH} characters.`;
  }
  if (existingNames.map(normalizeName).includes(normalizeName(name))) {
    return "You already have a project with this name.";
  }
  return null;
}

/** Returns `name`, or the first of "name 2", "name 3"… that is unused, truncated to the length limit. */
export function createUniqueProjectName(name: string, existingNames: string[]): string {
  const usedNames = new Set(existingNames.map(normalizeName));
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? "" : ` ${copyNumber}`;
    const candidate = appendNameSuffix(name.trim(), suffix);
    if (!usedNames.has(normalizeName(candidate))) return candidate;
  }
}
