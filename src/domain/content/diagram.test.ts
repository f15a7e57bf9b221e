import { applyDiagramTheme, getDiagramAspectRatio } from "./diagram";

it("replaces colour and font tokens in attributes and leaves text as it is", () => {
  const theme = { colors: { accent: "#AD4A08" }, fonts: { mono: "Mono-Regular" } };
  const svg = '<text fill="var(--accent)" font-family="mono">var(--accent)</text>';
  expect(applyDiagramTheme(svg, theme)).toBe(
    '<text fill="#AD4A08" font-family="Mono-Regular">var(--accent)</text>',
  );
});

it("reads the aspect ratio from the viewBox", () => {
  expect(getDiagramAspectRatio('<svg viewBox="0 0 320 80"/>')).toBe(4);
});
