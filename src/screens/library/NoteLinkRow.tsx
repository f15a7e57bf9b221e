import { useValue } from "@legendapp/state/react";
import { type ReactElement, useEffect } from "react";

import type { NoteLink } from "../../domain/library/note";
import { findProject, loadProjectFiles } from "../../state/projects/projectStore";
import { ListRow } from "../../ui/ListRow";
import { ListSection } from "../../ui/ListSection";
import { runAction } from "../../ui/overlays/toasts";
import { openNoteLink } from "./libraryNavigation";
import { showLinkMenu } from "./noteLinkMenu";
import { getLinkLabel, LINK_ICONS } from "./noteLinks";

type NoteLinkRowProps = { link: NoteLink; onChange: (link: NoteLink) => void };

export function NoteLinkRow({ link, onChange }: NoteLinkRowProps): ReactElement {
  const { linkKind, linkProjectId } = link;
  const label = useValue(() => getLinkLabel(link));

  useEffect(() => {
    if (linkKind !== "file" || linkProjectId === null || !findProject(linkProjectId)) return;
    runAction("Could not read the linked project", () => loadProjectFiles(linkProjectId));
  }, [linkKind, linkProjectId]);

  return (
    <ListSection title="Linked to">
      {label !== undefined && (
        <ListRow
          hasChevron
          icon={LINK_ICONS[linkKind]}
          title={label}
          onPress={() => runAction("Could not open the link", () => openNoteLink(link))}
        />
      )}
      <ListRow
        icon="link-outline"
        title={label === undefined ? "Link a lesson, project or file" : "Change link"}
        onPress={() => showLinkMenu(link, onChange)}
      />
    </ListSection>
  );
}
