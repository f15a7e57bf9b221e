import { parseDiagram } from "./diagrams";

it("rejects a diagram with a colour literal", () => {
  const svg = '<svg viewBox="0 0 320 40"><rect fill="#fff"/></svg>';
  expect(() => parseDiagram(svg)).toThrow(/fill of <rect> is #fff/);
});
