import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";
import { StackHeader } from "../../ui/StackHeader";

/** Shown for a link to content that this version of the app does not have. */
export function MissingContentScreen({ noun }: { noun: string }): ReactElement {
  return (
    <Screen>
      <StackHeader title="Learn" />
      <EmptyState
        icon="school"
        title={`This ${noun} isn't here`}
        message="It may have moved when the course was updated."
      >
        <Button label="Browse the course" onPress={() => router.dismissTo("/learn")} />
      </EmptyState>
    </Screen>
  );
}
