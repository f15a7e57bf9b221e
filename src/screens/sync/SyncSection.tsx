import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { isSyncEnabled } from "../../state/sync/syncStates";
import { ListRow } from "../../ui/ListRow";
import { ListSection } from "../../ui/ListSection";
import { Switch } from "../../ui/Switch";
import { confirmTurnOff, turnOnAndShowCode } from "./syncCommands";
import { useSyncStatus } from "./useSyncStatus";

/** Sync's part of the Settings screen. */
export function SyncSection(): ReactElement {
  const isOn = useValue(isSyncEnabled);
  return (
    <ListSection title="Sync" footer="Projects are encrypted, so only you can read them.">
      <ListRow
        icon="sync-outline"
        title="Sync projects"
        accessory={
          <Switch
            label="Sync projects"
            value={isOn}
            onValueChange={isOn ? confirmTurnOff : turnOnAndShowCode}
          />
        }
      />
      {isOn ? (
        <StatusRow />
      ) : (
        <ListRow
          icon="qr-code-outline"
          title="Join with a code"
          subtitle="If sync is already on elsewhere"
          hasChevron
          onPress={() => router.push("/sync/join")}
        />
      )}
    </ListSection>
  );
}

function StatusRow(): ReactElement {
  const { title } = useSyncStatus();
  return (
    <ListRow
      icon="phone-portrait-outline"
      title="Status and devices"
      subtitle={title}
      hasChevron
      onPress={() => router.push("/sync")}
    />
  );
}
