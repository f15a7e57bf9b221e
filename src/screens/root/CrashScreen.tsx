import { useValue } from "@legendapp/state/react";
import type { ErrorBoundaryProps } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { ScrollView } from "react-native";

import { savePendingChanges, saveStatus$ } from "../../state/projects/autosave";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";

const STATUS_MESSAGES = {
  saved: "Your work is saved.",
  pending: "Saving your work…",
  failed: "Your latest edits could not be saved. They are kept while the app stays open.",
};

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const saveStatus = useValue(saveStatus$);
  useEffect(() => void savePendingChanges(), []);
  return (
    <Screen>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState icon="cafe" title="Something went wrong" message={STATUS_MESSAGES[saveStatus]}>
          <Button label="Try again" size="large" onPress={() => void retry()} />
          <Text variant="code" color="textTertiary" selectable style={{ textAlign: "center" }}>
            {error.message}
          </Text>
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
