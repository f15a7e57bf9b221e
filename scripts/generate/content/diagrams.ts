import { SaxesParser } from "saxes";

import {
  DIAGRAM_COLOR_TOKENS,
  DIAGRAM_FONT_TOKENS,
  getDiagramAspectRatio,
} from "../../../src/domain/content/diagram";

const ELEMENTS = "svg g rect circle ellipse line polyline polygon path text tspan".split(" ");
const PAINTS = ["none", ...DIAGRAM_COLOR_TOKENS.map((token) => `var(--${token})`)];
const MIN_FONT_SIZE = 11;

type Attributes = Record<string, string>;

/** Validates `svg` and returns it on one line. */
export function parseDiagram(svg: string): string {
  getDiagramAspectRatio(svg);
  const inheritedAttributes: Attributes[] = [];
  const parser = new SaxesParser();
  parser.on("opentag", ({ name, attributes }) => {
    const effectiveAttributes = { ...inheritedAttributes.at(-1), ...attributes };
    inheritedAttributes.push(effectiveAttributes);
    validateElement(name, effectiveAttributes);
  });
  parser.on("closetag", () => inheritedAttributes.pop());
  parser.write(svg).close();
  return svg
    .replace(/>\s*\n\s*</g, "><")
    .replace(/(?<=>)[^<]*&[^<]*/g, convertToCdata)
    .trim();
}

/** react-native-svg draws an entity such as `&lt;` literally, but it does read CDATA. */
function convertToCdata(xmlText: string): string {
  let text = "";
  const parser = new SaxesParser({ fragment: true });
  parser.on("text", (chunk) => (text += chunk));
  parser.write(xmlText).close();
  return `<![CDATA[${text}]]>`;
}

function validateElement(name: string, attributes: Attributes): void {
  requireOneOf("an element", name, ELEMENTS);
  if ("style" in attributes) throw new Error(`<${name}> must not have a style attribute`);
  requireOneOf(`stroke of <${name}>`, attributes.stroke ?? "none", PAINTS);
  // SVG fills a shape with black by default, which no theme has.
  const isUnfilled = ["svg", "g", "line"].includes(name);
  requireOneOf(`fill of <${name}>`, attributes.fill ?? (isUnfilled ? "none" : "absent"), PAINTS);
  if (name !== "text") return;
  requireOneOf("font-family", attributes["font-family"] ?? "absent", DIAGRAM_FONT_TOKENS);
  if (!(Number(attributes["font-size"]) >= MIN_FONT_SIZE)) {
    throw new Error(`font-size is ${attributes["font-size"]}; the minimum is ${MIN_FONT_SIZE}`);
  }
}

function requireOneOf(name: string, value: string, allowedValues: readonly string[]): void {
  if (allowedValues.includes(value)) return;
  throw new Error(`${name} is ${value}; expected one of ${allowedValues.join(", ")}`);
}
