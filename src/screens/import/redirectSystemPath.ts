import { isIncomingFileUrl } from "../../services/fileTransfer";
import { getServices } from "../../services/services";
import { registerImport } from "../../state/projects/imports";

/** Routes a file from "Open with" or the share sheet to the Import screen. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!isIncomingFileUrl(path)) return path;
  return `/import?importId=${registerImport(() => getServices().fileTransfer.receiveFiles(path))}`;
}
