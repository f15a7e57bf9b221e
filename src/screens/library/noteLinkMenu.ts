import { CATEGORY_IDS } from "../../domain/content/types";
import { NO_LINK, type NoteLink } from "../../domain/library/note";
import type { Project } from "../../domain/project";
import { getCategoryLessons } from "../../state/content";
import { listProjects, loadProjectFiles } from "../../state/projects/projectStore";
import { type MenuAction, showMenu } from "../../ui/overlays/dialogs";
import { runAction } from "../../ui/overlays/toasts";
import { CATEGORIES } from "../learn/categories";

type LinkListener = (link: NoteLink) => void;

export function showLinkMenu(currentLink: NoteLink, onSelect: LinkListener): void {
  const actions: MenuAction[] = [
    { label: "A lesson", icon: "school-outline", onPress: () => showCategoryMenu(onSelect) },
  ];
  if (listProjects().length > 0) {
    actions.push({
      label: "A project or file",
      icon: "folder-outline",
      onPress: () => showProjectMenu(onSelect),
    });
  }
  if (currentLink.linkKind !== "none") {
    actions.push({
      label: "Remove link",
      icon: "unlink-outline",
      onPress: () => onSelect(NO_LINK),
    });
  }
  showMenu("Link this note to", actions);
}

function showCategoryMenu(onSelect: LinkListener): void {
  showMenu(
    "Choose a category",
    CATEGORY_IDS.map((categoryId) => {
      const { name, icon } = CATEGORIES[categoryId];
      const lessonActions = getCategoryLessons(categoryId).map<MenuAction>((lesson) => ({
        label: lesson.title,
        icon: "school-outline",
        onPress: () => onSelect({ linkKind: "lesson", linkId: lesson.id, linkProjectId: null }),
      }));
      return { label: name, icon, onPress: () => showMenu(name, lessonActions) };
    }),
  );
}

function showProjectMenu(onSelect: LinkListener): void {
  showMenu(
    "Choose a project",
    listProjects().map((project) => ({
      label: project.name,
      icon: "folder-outline",
      onPress: () => runAction("Could not read the project", () => showFileMenu(project, onSelect)),
    })),
  );
}

async function showFileMenu({ id, name }: Project, onSelect: LinkListener): Promise<void> {
  const fileActions = (await loadProjectFiles(id)).map<MenuAction>((file) => ({
    label: file.path,
    icon: "code-slash-outline",
    onPress: () => onSelect({ linkKind: "file", linkId: file.id, linkProjectId: id }),
  }));
  showMenu(name, [
    {
      label: "The whole project",
      icon: "folder-outline",
      onPress: () => onSelect({ linkKind: "project", linkId: id, linkProjectId: id }),
    },
    ...fileActions,
  ]);
}
