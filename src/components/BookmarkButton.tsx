import type { ReactElement } from "react";

import { toggleContentBookmark, useIsBookmarked } from "../state/bookmarks";
import { playLightHaptic } from "../ui/haptics";
import { IconButton } from "../ui/IconButton";
import { runAction } from "../ui/overlays/toasts";

type BookmarkButtonProps = { kind: "lesson" | "question"; refId: string; label: string };

export function BookmarkButton({ kind, refId, label }: BookmarkButtonProps): ReactElement {
  const isBookmarked = useIsBookmarked(kind, refId);

  function handlePress(): void {
    playLightHaptic();
    runAction("Could not save the bookmark", () => toggleContentBookmark(kind, refId, label));
  }

  return (
    <IconButton
      icon={isBookmarked ? "bookmark" : "bookmark-outline"}
      color={isBookmarked ? "accent" : "textPrimary"}
      label={isBookmarked ? "Remove bookmark" : "Bookmark"}
      onPress={handlePress}
    />
  );
}
