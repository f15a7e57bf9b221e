import { createHash } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { buildSync } from "esbuild";

import { REPOSITORY_ROOT } from "../support/processes";

const OUTPUT_PATH = path.join(
  REPOSITORY_ROOT,
  "src/components/CodeEditor/generated/editorPage.json",
);

function bundleScript(): string {
  const { outputFiles } = buildSync({
    absWorkingDir: REPOSITORY_ROOT,
    entryPoints: ["editor/main.ts"],
    bundle: true,
    minify: true,
    write: false,
    format: "iife",
    target: ["safari16.4", "chrome100"],
  });
  const script = outputFiles.map((file) => file.text).join("");
  // esbuild escapes "</script", but this sequence also changes how HTML parses a script element.
  if (script.includes("<!--")) throw new Error('the editor script contains "<!--"');
  return script;
}

function renderPage(script: string): string {
  const font = readFileSync(path.join(REPOSITORY_ROOT, "assets/fonts/JetBrainsMono-Regular.ttf"));
  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash("sha256").update(script).digest("base64")}'`,
    // CodeMirror creates its style sheets and style attributes at run time.
    "style-src 'unsafe-inline'",
    "font-src data:",
    "base-uri 'none'",
    "form-action 'none'",
  ].join("; ");
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Code editor</title>
<style>
@font-face { font-family: "JetBrains Mono"; src: url(data:font/ttf;base64,${font.toString("base64")}); }
html, body { height: 100%; margin: 0; overflow: hidden; }
body {
  font-family: "JetBrains Mono", monospace;
  font-variant-ligatures: none;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}
</style>
</head>
<body><script>${script}</script></body>
</html>`;
}

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ html: renderPage(bundleScript()) })}\n`);
