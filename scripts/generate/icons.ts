// Renders the app icons and splash images from assets/icons/mark.svg.
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { Resvg } from "@resvg/resvg-js";

import { themes } from "../../src/ui/theme";
import { REPOSITORY_ROOT } from "../support/processes";

const SIZE = 1024;
const ICONS_DIRECTORY = path.join(REPOSITORY_ROOT, "assets/icons");
const markSvg = readFileSync(path.join(ICONS_DIRECTORY, "mark.svg"), "utf8");

type IconOptions = { color: string; background?: string; scale?: number };

function writeIcon(name: string, { color, background, scale = 1 }: IconOptions): void {
  const offset = (SIZE * (1 - scale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" color="${color}">
    <g transform="translate(${offset} ${offset}) scale(${scale})">${markSvg}</g></svg>`;
  const image = new Resvg(svg, { background, font: { loadSystemFonts: false } }).render();
  writeFileSync(path.join(ICONS_DIRECTORY, `${name}.png`), image.asPng());
}

const { light, dark } = themes;
writeIcon("icon", { color: dark.colors.textOnAccent, background: dark.colors.accent });
writeIcon("mark-dark", { color: dark.colors.accent });
writeIcon("mark-light", { color: light.colors.accent });
// Android masks an adaptive icon to its central two thirds.
writeIcon("adaptive-foreground", { color: dark.colors.textOnAccent, scale: 0.68 });
