import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { getResolvedSharedPayloadsAsync, getSharedPayloads, shareAsync } from "expo-sharing";

import type { IncomingFile } from "../domain/transfer/importTypes";
import type { FileTransfer } from "./fileTransfer";

const SHARE_TYPES = {
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
  java: { mimeType: "text/x-java", UTI: "com.sun.java-source" },
  text: { mimeType: "text/plain", UTI: "public.plain-text" },
};

// No class has this name, so the import names the file after its content.
const UNNAMED_SOURCE_NAME = "shared code.java";

function createIncomingFile(file: File, name: string): IncomingFile {
  return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

async function receiveSharedFiles(): Promise<IncomingFile[]> {
  const payloads = getSharedPayloads();
  // Resolving a shared URL would fetch it.
  if (payloads.some(({ shareType }) => shareType === "url")) return [];
  return (await getResolvedSharedPayloadsAsync()).map(({ contentUri, originalName, value }) => {
    if (contentUri) {
      const file = new File(contentUri);
      return createIncomingFile(file, originalName ?? file.name);
    }
    const bytes = new TextEncoder().encode(value);
    return { name: UNNAMED_SOURCE_NAME, sizeBytes: bytes.length, readBytes: async () => bytes };
  });
}

async function receiveOpenedFile(url: string): Promise<IncomingFile> {
  const file = new File(url);
  // iOS never deletes the copy in Documents/Inbox; the system purges the cache directory.
  if (url.includes("/Documents/Inbox/")) await file.move(Paths.cache, { overwrite: true });
  // An Android content URI can end in an encoded path, or in an id that has no extension.
  const name = file.name.replace(/^.*(?:[/:]|%2F|%3A)/i, "");
  if (/\.\w+$/.test(name)) return createIncomingFile(file, name);
  // `type` is null when the content provider reports none.
  return createIncomingFile(
    file,
    file.type?.includes("zip") ? "Imported project.zip" : UNNAMED_SOURCE_NAME,
  );
}

export const deviceFileTransfer: FileTransfer = {
  async pickFiles() {
    // No type filter: Android's providers give .java files any of several MIME types.
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name }) => createIncomingFile(new File(uri), name));
  },
  async receiveFiles(url) {
    return /^(?:file|content):/.test(url) ? [await receiveOpenedFile(url)] : receiveSharedFiles();
  },
  async shareFile({ name, bytes }) {
    // The previous export is removed only now, since Android's share target reads it later.
    const directory = new Directory(Paths.cache, "exports");
    if (directory.exists) directory.delete();
    directory.create();
    // Joining would leave "[" and "]" unescaped, which Android's URI parser rejects.
    const file = new File(`${directory.uri}/${encodeURIComponent(name)}`);
    file.write(bytes);
    const sourceType = name.endsWith(".java") ? SHARE_TYPES.java : SHARE_TYPES.text;
    await shareAsync(file.uri, name.endsWith(".zip") ? SHARE_TYPES.zip : sourceType);
  },
};
