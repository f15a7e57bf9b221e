import { type NoteLink } from "../../domain/library/note";
import { findLesson } from "../../state/content";
import { findLoadedFiles, findProject } from "../../state/projects/projectStore";
import type { IconName } from "../../ui/Icon";

export const LINK_ICONS: Record<NoteLink["linkKind"], IconName> = {
  none: "document-text",
  project: "folder",
  file: "code-slash",
  lesson: "school",
};

/** Observable. Names a linked file only once its project's files are loaded. */
export function getLinkLabel({ linkKind, linkId, linkProjectId }: NoteLink): string | undefined {
  if (linkId === null) return undefined;
  if (linkProjectId === null) return findLesson(linkId)?.title;
  const projectName = findProject(linkProjectId)?.name;
  if (linkKind === "project" || projectName === undefined) return projectName;
  const file = findLoadedFiles(linkProjectId)?.find(({ id }) => id === linkId);
  return `${file?.path ?? "A file"} in ${projectName}`;
}
