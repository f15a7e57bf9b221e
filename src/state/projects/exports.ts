import { getBaseName } from "../../domain/fileTree";
import { createProjectZip, getZipFileName } from "../../domain/transfer/exportProject";
import { encodeSourceText } from "../../domain/transfer/sourceText";
import { getServices } from "../../services/services";
import { getLoadedFiles, getProject, loadProjectFiles } from "./projectStore";

export async function shareProjectZip(projectId: string): Promise<void> {
  const files = await loadProjectFiles(projectId);
  const project = getProject(projectId);
  const bytes = await createProjectZip(project, files);
  await getServices().fileTransfer.shareFile({ name: getZipFileName(project.name), bytes });
}

export async function shareSourceFile(projectId: string, fileId: string): Promise<void> {
  const file = getLoadedFiles(projectId).find(({ id }) => id === fileId);
  if (!file) throw new Error(`project ${projectId} has no file ${fileId}`);
  await getServices().fileTransfer.shareFile({
    name: getBaseName(file.path),
    bytes: encodeSourceText(file),
  });
}
