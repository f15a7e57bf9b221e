import { randomUUID } from "expo-crypto";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";

import { IconButton } from "../../ui/IconButton";
import { Screen } from "../../ui/Screen";
import { StackHeader } from "../../ui/StackHeader";
import { NotFoundScreen } from "../root/NotFoundScreen";
import { ThreadView } from "./ThreadView";
import { useQuotaLabel } from "./useQuotaLabel";
import { useThreadTitle } from "./useThreadTitle";

export function ThreadScreen(): ReactElement {
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  const title = useThreadTitle(threadId);
  const quotaLabel = useQuotaLabel();

  // Any UUID is valid: one without a thread is a conversation that has not started.
  if (!z.uuid().safeParse(threadId).success) return <NotFoundScreen />;
  return (
    <Screen>
      <StackHeader title={title} subtitle={quotaLabel}>
        <IconButton
          icon="create-outline"
          label="New conversation"
          onPress={() => router.setParams({ threadId: randomUUID() })}
        />
      </StackHeader>
      <ThreadView key={threadId} threadId={threadId} />
    </Screen>
  );
}
