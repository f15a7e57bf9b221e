import { MAX_PROJECT_NAME_LENGTH } from "./project";

function normalizeName(name: string): string {
  return name.normalize("NFC").toLowerCase();
}

function truncateName(name: string, maxLength: number): string {
  return Array.from(name).slice(0, maxLength).join("").trimEnd();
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

/** Returns `name`, or the first of "name 2", "name 3"… that is free, cut to the length limit. */
export function createUniqueProjectName(name: string, existingNames: string[]): string {
  const usedNames = new Set(existingNames.map(normalizeName));
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? "" : ` ${copyNumber}`;
    const candidate = truncateName(name.trim(), MAX_PROJECT_NAME_LENGTH - suffix.length) + suffix;
    if (!usedNames.has(normalizeName(candidate))) return candidate;
  }
}
