import { MapMode, RangeSet, StateEffect, StateField, type Text } from "@codemirror/state";
import { Decoration, EditorView, gutterLineClass, GutterMarker } from "@codemirror/view";

import type { LineMarker } from "../src/components/CodeEditor/protocol";

type Severity = LineMarker["severity"];

type AnchoredMarker = { offset: number; severity: Severity };

class SeverityMarker extends GutterMarker {
  constructor(override elementClass: string) {
    super();
  }
}

const SEVERITY_STYLES = {
  error: {
    line: Decoration.line({ class: "line-error" }),
    gutter: new SeverityMarker("line-error"),
  },
  warning: {
    line: Decoration.line({ class: "line-warning" }),
    gutter: new SeverityMarker("line-warning"),
  },
};

export const setLineMarkers = StateEffect.define<LineMarker[]>();

/** Anchors each marker to the first code of its line, so that it follows the code through edits. */
function anchorMarkers(markers: LineMarker[], doc: Text): AnchoredMarker[] {
  return markers.map(({ line: lineNumber, severity }) => {
    const line = doc.line(Math.min(lineNumber, doc.lines));
    return { offset: line.from + Math.max(0, line.text.search(/\S/)), severity };
  });
}

const markerField = StateField.define<AnchoredMarker[]>({
  create: () => [],
  update(markers, { effects, changes, docChanged, newDoc }) {
    for (const effect of effects) {
      if (effect.is(setLineMarkers)) return anchorMarkers(effect.value, newDoc);
    }
    if (!docChanged || markers.length === 0) return markers;
    return markers.flatMap((marker) => {
      const offset = changes.mapPos(marker.offset, 1, MapMode.TrackDel);
      return offset === null ? [] : [{ ...marker, offset }];
    });
  },
});

/** Returns the start offset of each marked line with its highest severity. */
function listMarkedLines(markers: AnchoredMarker[], doc: Text): [number, Severity][] {
  const severities = new Map<number, Severity>();
  for (const { offset, severity } of markers) {
    const { from } = doc.lineAt(offset);
    if (severities.get(from) !== "error") severities.set(from, severity);
  }
  return [...severities];
}

export const lineMarkers = [
  markerField,
  EditorView.decorations.compute([markerField], (state) => {
    const lines = listMarkedLines(state.field(markerField), state.doc);
    return RangeSet.of(
      lines.map(([from, severity]) => SEVERITY_STYLES[severity].line.range(from)),
      true,
    );
  }),
  gutterLineClass.compute([markerField], (state) => {
    const lines = listMarkedLines(state.field(markerField), state.doc);
    return RangeSet.of(
      lines.map(([from, severity]) => SEVERITY_STYLES[severity].gutter.range(from)),
      true,
    );
  }),
];
