import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";

import { getSyncState, isSyncEnabled } from "../../state/sync/syncStates";
import { Chip } from "../../ui/Chip";
import { Icon } from "../../ui/Icon";
import { TONE_COLORS } from "../../ui/tones";

const BADGES = {
  local: { label: "Not synced", icon: "cloud-upload-outline", tone: "neutral" },
  synced: { label: "Synced", icon: "cloud-done-outline", tone: "success" },
  conflict: { label: "Conflict", icon: "git-compare-outline", tone: "warning" },
} as const;

type SyncBadgeProps = { projectId: string; isIconOnly?: boolean };

/** A project's sync state. Renders nothing while sync is off. */
export function SyncBadge({ projectId, isIconOnly }: SyncBadgeProps): ReactElement | null {
  const badge = BADGES[useValue(() => getSyncState(projectId))];
  const isOn = useValue(isSyncEnabled);
  if (!isOn) return null;
  if (!isIconOnly) return <Chip {...badge} />;
  return (
    <View role="img" aria-label={badge.label}>
      <Icon name={badge.icon} size={16} color={TONE_COLORS[badge.tone].content} />
    </View>
  );
}
