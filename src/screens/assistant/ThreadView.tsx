import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { StoreLoader } from "../../components/StoreLoader";
import { createThreadLoader } from "../../state/assistant/history";
import { findMessages } from "../../state/assistant/threads";
import { Composer } from "./Composer";
import { MessageList } from "./MessageList";
import { ThreadWelcome } from "./ThreadWelcome";

const COMPOSER_MARGIN = 12;

/** Keeps load state for one thread, so give it `threadId` as its key. */
export function ThreadView({ threadId }: { threadId: string }): ReactElement {
  const [stores] = useState(() => [createThreadLoader(threadId)]);
  return (
    <StoreLoader stores={stores}>
      <LoadedThread threadId={threadId} />
    </StoreLoader>
  );
}

function LoadedThread({ threadId }: { threadId: string }): ReactElement {
  const messages = useValue(() => findMessages(threadId));
  const bottomInset = useSafeAreaInsets().bottom;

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
