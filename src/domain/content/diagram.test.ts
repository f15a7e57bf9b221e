import { applyDiagramTheme, getDiagramAspectRatio } from "./diagram";

const THEME = { colors: { accent: "#AD4A08" }, fonts: { mono: "Mono-Regular" } };

it("replaces a colour token in an attribute", () => {
  expect(applyDiagramTheme('<rect fill="var(--accent)"/>', THEME)).toBe('<rect fill="#AD4A08"/>');
});

it("replaces a font token in an attribute", () => {
  expect(applyDiagramTheme('<text font-family="mono"/>', THEME)).toBe(
    '<text font-family="Mono-Regular"/>',
  );
});

it("does not replace a token in text content", () => {
  const svg = "<text>var(--accent)</text>";
  expect(applyDiagramTheme(svg, THEME)).toBe(svg);
});

it("reads the aspect ratio from the viewBox", () => {
  expect(getDiagramAspectRatio('<svg viewBox="0 0 320 80"/>')).toBe(4);
});
