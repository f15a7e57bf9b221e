import JSZip from "jszip";

export const MAIN_SOURCE = "public class Main { public static void main(String[] args) {} }\n";

export function createIncomingFile(name, content) {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createZipBytes(contentsByPath, options = {}) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentsByPath))
    zip.file(path, content, { createFolders: false });
  return zip.generateAsync({ type: "nodebuffer", compression: "DEFLATE", ...options });
}
