import { IDENTIFIER_PATTERN } from "../../../src/domain/java/parser";

const TYPE_DECLARATION = /\b(?:class|interface|enum|record)\s/;
const CALL_OR_ASSIGNMENT = new RegExp(
  String.raw`^\s*(?!(?:if|for|while|switch|try|catch|return|throw|assert|yield|synchronized)\b)` +
    String.raw`${IDENTIFIER_PATTERN}(?:\.${IDENTIFIER_PATTERN})*\s*(?:\(|[-+*/]?=|\+\+|--)`,
);
// An `if` is absent, because a pattern variable of its condition can stay in scope after it.
const LOOP_OR_SWITCH = /^\s*(?:for|while|switch)\s*\(/;
const CLOSING_TEXT: Record<string, string> = { "(": ")", "[": "]", "{": ";}" };

/** The text after an open bracket. `statement` is the part since the last finished statement. */
type Frame = { bracket: string; finishedText: string; statement: string };

/**
 * Turns masked code that stops at the cursor into a short, parseable equivalent: it closes the
 * open brackets, and drops the finished blocks and statements that declare nothing still in scope.
 */
export function repairCode(maskedPrefix: string): string {
  const outerFrames: Frame[] = [];
  let frame: Frame = { bracket: "", finishedText: "", statement: "" };

  function finishStatement(text: string): void {
    frame.finishedText += text;
    frame.statement = "";
  }

  function closeFrame(): Frame {
    const closedFrame = frame;
    frame = outerFrames.pop() ?? frame;
    return closedFrame;
  }

  function closeParentheses(): void {
    const { bracket, finishedText, statement } = closeFrame();
    frame.statement += bracket + finishedText + statement + CLOSING_TEXT[bracket];
  }

  function isInsideParentheses(): boolean {
    return frame.bracket === "(" || frame.bracket === "[";
  }

  function closeBlock(): void {
    while (isInsideParentheses()) closeParentheses();
    if (frame.bracket !== "{") return;
    const { finishedText, statement } = closeFrame();
    // A local type's members and the value of a lambda or a switch are needed for inference.
    const isKept =
      TYPE_DECLARATION.test(frame.statement) ||
      isInsideParentheses() ||
      /^\s*(?:final\s+)?var\s/.test(frame.statement);
    frame.statement += isKept ? `{${finishedText}${statement}}` : "{}";
    if (!isInsideParentheses())
      finishStatement(LOOP_OR_SWITCH.test(frame.statement) ? "" : frame.statement);
  }

  function endStatement(): void {
    const isForHeader =
      frame.bracket === "(" && /\b(?:for|try)\s*$/.test(outerFrames.at(-1)?.statement ?? "");
    if (isForHeader) return finishStatement(`${frame.statement};`);
    while (isInsideParentheses()) closeParentheses();
    finishStatement(CALL_OR_ASSIGNMENT.test(frame.statement) ? "" : `${frame.statement};`);
  }

  const code = maskedPrefix.replace(/"_*"/g, '""').replace(/'_*'/g, "'_'").replace(/\s+/g, " ");
  for (const token of code.match(/[()[\]{};]|[^()[\]{};]+/g) ?? []) {
    if (token === "(" || token === "[" || token === "{") {
      outerFrames.push(frame);
      frame = { bracket: token, finishedText: "", statement: "" };
    } else if (token === ")" || token === "]") {
      if (isInsideParentheses()) closeParentheses();
    } else if (token === "}") closeBlock();
    else if (token === ";") endStatement();
    else frame.statement += token;
  }

  const frames = [...outerFrames, frame];
  const openText = frames.map(
    ({ bracket, finishedText, statement }) => bracket + finishedText + statement,
  );
  const closingText = frames.map(({ bracket }) => CLOSING_TEXT[bracket] ?? ";").reverse();
  return openText.join("") + closingText.join("");
}
