import { DECLARATION_RULES } from "./declarationRules";
import type { DiagnosticContext, Explanation } from "./explanation";
import { FLOW_RULES } from "./flowRules";
import { explainKeywordCase } from "./letterCase";
import {
  explainFileNameMismatch,
  explainUnavailableVersion,
  explainVersionMismatch,
} from "./projectSetup";
import { explainMissingSemicolon, explainTypographicCharacter } from "./punctuation";
import { applyRules } from "./rules";
import { RUNNER_RULES } from "./runnerRules";
import { getSourceFromColumn } from "./sourcePosition";
import { SYNTAX_RULES } from "./syntaxRules";
import { TYPE_RULES } from "./typeRules";
import { explainMissingPackage, explainUnresolvedSymbol } from "./unresolvedNames";

type Explainer = (context: DiagnosticContext) => Explanation | null;

export const DIAGNOSTIC_RULES = [
  ...SYNTAX_RULES,
  ...TYPE_RULES,
  ...FLOW_RULES,
  ...DECLARATION_RULES,
  ...RUNNER_RULES,
];

/** Explanations that read the project or offer a fix. They take precedence over the rules. */
const EXPLAINERS_BY_KEY: Record<string, Explainer[]> = {
  expected: [explainKeywordCase, explainMissingSemicolon],
  expected4: [explainKeywordCase],
  "illegal.char": [explainTypographicCharacter],
  "unclosed.str.lit": [explainTypographicCharacter],
  "unclosed.char.lit": [explainTypographicCharacter],
  "cant.resolve": [explainUnresolvedSymbol],
  "cant.resolve.args": [explainUnresolvedSymbol],
  "cant.resolve.location": [explainUnresolvedSymbol],
  "cant.resolve.location.args": [explainUnresolvedSymbol],
  "doesnt.exist": [explainMissingPackage],
  "class.public.should.be.in.file": [explainFileNameMismatch],
};

/** Returns null for a diagnostic that has no explanation; the caller shows javac's message alone. */
export function explainDiagnostic(context: DiagnosticContext): Explanation | null {
  const { diagnostic } = context;
  const key = diagnostic.diagnosticCode.replace("compiler.err.", "");
  for (const explainer of [
    explainUnavailableVersion,
    explainVersionMismatch,
    ...(EXPLAINERS_BY_KEY[key] ?? []),
  ]) {
    const explanation = explainer(context);
    if (explanation) return explanation;
  }
  return applyRules(DIAGNOSTIC_RULES, {
    key,
    message: diagnostic.message,
    source: getSourceFromColumn(diagnostic),
  });
}
