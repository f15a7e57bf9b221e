import { EditorState } from "@codemirror/state";

import { candidateSource, completionField, getVisibleList, openList } from "./state";

const CANDIDATES = ["name", "names", "next", "total"].map((name) => ({
  kind: "variable",
  name,
  relevance: 0,
}));

function createState(source = () => CANDIDATES) {
  return EditorState.create({ extensions: [completionField, candidateSource.of(source)] });
}

function typeText(state, text) {
  return [...text].reduce(
    (current, key) =>
      current.update(current.replaceSelection(key), { userEvent: "input.type" }).state,
    state,
  );
}

function pressBackspace(state) {
  const { head } = state.selection.main;
  return state.update({ changes: { from: head - 1, to: head }, userEvent: "delete.backward" })
    .state;
}

function listNames(state) {
  return getVisibleList(state)?.options.map(({ name }) => name) ?? [];
}

it.each([
  ["n", []],
  ["na", ["name", "names"]],
  ["x.", ["name", "names", "next", "total"]],
  ["x::t", ["total"]],
  ["na ", []],
  ["12", []],
])("after typing %j lists %j", (text, expectedNames) => {
  expect(listNames(typeText(createState(), text))).toEqual(expectedNames);
});

it("searches once while a word grows", () => {
  const source = jest.fn(() => CANDIDATES);
  typeText(createState(source), "names");
  expect(source).toHaveBeenCalledTimes(1);
});

it("lists options again when a typo is deleted", () => {
  expect(listNames(pressBackspace(typeText(createState(), "nax")))).toEqual(["name", "names"]);
});

it("closes when the word is deleted down to one character", () => {
  expect(listNames(pressBackspace(typeText(createState(), "na")))).toEqual([]);
});

it("closes when the dot is deleted", () => {
  expect(listNames(pressBackspace(typeText(createState(), "name.")))).toEqual([]);
});

it("closes when the cursor moves", () => {
  const { state } = typeText(createState(), "na").update({ selection: { anchor: 0 } });
  expect(listNames(state)).toEqual([]);
});

it("follows a cursor that an input method moves after its edit", () => {
  const edited = typeText(createState(), "na").update({
    changes: { from: 2, insert: "mes" },
    userEvent: "input.type.compose",
  }).state;
  expect(listNames(edited.update({ selection: { anchor: 5 } }).state)).toEqual(["names"]);
});

it("stays closed after a paste", () => {
  const emptyState = createState();
  const { state } = emptyState.update(emptyState.replaceSelection("na"), {
    userEvent: "input.paste",
  });
  expect(listNames(state)).toEqual([]);
});

it("opens on request after one character", () => {
  const { state } = typeText(createState(), "t").update({ effects: openList.of(null) });
  expect(listNames(state)).toEqual(["total"]);
});
