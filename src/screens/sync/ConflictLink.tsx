import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { findConflictCopyId } from "../../state/sync/syncStates";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET, radius, spacing } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { openConflict } from "./syncCommands";

type ConflictLinkProps = { projectId: string; isCardFooter?: boolean };

/** A strip that shows while the project is in a conflict, and opens the comparison. */
export function ConflictLink({ projectId, isCardFooter }: ConflictLinkProps): ReactElement | null {
  const copyId = useValue(() => findConflictCopyId(projectId));
  if (copyId === undefined) return null;
  return (
    <Touchable
      onPress={() => openConflict(copyId)}
      style={[styles.link, isCardFooter && styles.cardFooter]}
    >
      <Text variant="captionStrong" color="warning" style={styles.label}>
        Edited on two devices. Compare versions
      </Text>
      <Icon name="chevron-forward" size={16} color="warning" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  link: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: spacing.insideCard,
    paddingVertical: 8,
    backgroundColor: theme.colors.warningSoft,
  },
  cardFooter: { borderBottomLeftRadius: radius.card - 1, borderBottomRightRadius: radius.card - 1 },
  label: { flex: 1 },
}));
