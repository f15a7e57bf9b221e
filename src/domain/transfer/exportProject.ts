import JSZip from "jszip";

import type { Project, SourceFile } from "../project";
import { MANIFEST_FILE_NAME, manifestSchema } from "./projectManifest";
import { encodeSourceText } from "./sourceText";

export function createProjectZip(
  project: Project,
  files: readonly SourceFile[],
): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const file of files) zip.file(file.path, encodeSourceText(file));
  const manifest = manifestSchema.parse({ ...project, schemaVersion: 1 });
  zip.file(MANIFEST_FILE_NAME, `${JSON.stringify(manifest, null, 2)}\n`);
  return zip.generateAsync({
    type: "uint8array",
    compression: "DEFLATE",
    compressionOptions: { level: 1 },
  });
}

/** Keeps letters, digits and plain punctuation, which every file system and share target accepts. */
export function getZipFileName(projectName: string): string {
  const stem = projectName.replace(/[^\p{L}\p{M}\p{N}()_+,-]+/gu, " ").trim();
  return `${stem || "Project"}.zip`;
}
