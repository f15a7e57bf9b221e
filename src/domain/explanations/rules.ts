import type { Explanation } from "./explanation";

const MAX_VALUE_LENGTH = 80;

/** An explanation whose `{placeholders}` take the named groups of its patterns. */
export interface ExplanationRule extends Omit<Explanation, "fix"> {
  /** Diagnostic codes without "compiler.err.", or simple exception class names. */
  keys: string[];
  messagePattern?: RegExp;
  /** Matched against the source line from the diagnostic's column on. */
  sourcePattern?: RegExp;
}

/** Returns the explanation of the first rule that has `key` and whose patterns match. */
export function applyRules(
  rules: ExplanationRule[],
  input: { key: string; message: string; source?: string },
): Explanation | null {
  for (const rule of rules.filter(({ keys }) => keys.includes(input.key))) {
    const messageMatch = (rule.messagePattern ?? /^/).exec(input.message);
    const sourceMatch = (rule.sourcePattern ?? /^/).exec(input.source ?? "");
    if (!messageMatch || !sourceMatch) continue;
    const values = { ...messageMatch.groups, ...sourceMatch.groups };
    return {
      title: fillTemplate(rule.title, values),
      body: fillTemplate(rule.body, values),
      lessonId: rule.lessonId,
    };
  }
  return null;
}

function fillTemplate(template: string, values: Record<string, string>): string {
  return template.replace(/\{(\w+)\}/g, (placeholder, name: string) => {
    const value = values[name] ?? placeholder;
    return value.length > MAX_VALUE_LENGTH ? `${value.slice(0, MAX_VALUE_LENGTH)}…` : value;
  });
}
