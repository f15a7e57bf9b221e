import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { findMessages } from "../../state/assistant/threads";
import { Composer } from "./Composer";
import { HistoryFallback } from "./HistoryFallback";
import { MessageList } from "./MessageList";
import { ThreadWelcome } from "./ThreadWelcome";
import { useHistoryStatus } from "./useHistoryStatus";

const COMPOSER_MARGIN = 12;

/** Keeps load state for one thread, so give it `threadId` as its key. */
export function ThreadView({ threadId }: { threadId: string }): ReactElement {
  const { status, reload } = useHistoryStatus(threadId);
  const messages = useValue(() => findMessages(threadId));
  const bottomInset = useSafeAreaInsets().bottom;

  if (status !== "loaded") return <HistoryFallback status={status} onReload={reload} />;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The open keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      {messages?.length ? (
        <MessageList threadId={threadId} messages={messages} />
      ) : (
        <ThreadWelcome threadId={threadId} />
      )}
      <Composer threadId={threadId} bottomMargin={bottomInset + COMPOSER_MARGIN} />
    </KeyboardAvoidingView>
  );
}
