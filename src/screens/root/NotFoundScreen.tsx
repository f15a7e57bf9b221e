import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Screen, ScreenScrollView } from "../../ui/Screen";

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="compass"
          title="Nothing here"
          message="This link does not lead to a page in Demitasse."
        >
          <Button label="Go to Projects" size="large" onPress={() => router.dismissTo("/")} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
