import { EditorState } from "@codemirror/state";

import { limitDocumentSize } from "./sizeLimit";

function applyChange(doc, changes, onRejected = () => {}) {
  const state = EditorState.create({ doc, extensions: limitDocumentSize(10, onRejected) });
  return state.update({ changes }).state.doc.toString();
}

it("accepts a change that reaches the limit exactly", () => {
  expect(applyChange("12345", { from: 5, insert: "67890" })).toBe("1234567890");
});

it("refuses the whole of a change past the limit and reports it", () => {
  const onRejected = jest.fn();
  expect(applyChange("12345", { from: 5, insert: "678901" }, onRejected)).toBe("12345");
  expect(onRejected).toHaveBeenCalledTimes(1);
});

it("counts UTF-8 bytes, not characters", () => {
  expect(applyChange("ééé", { from: 3, insert: "ééé" })).toBe("ééé");
});

it("lets an oversized document shrink", () => {
  expect(applyChange("123456789012", { from: 0, to: 1 })).toBe("23456789012");
});
