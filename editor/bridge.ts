import type { HostMessage, PageMessage } from "../src/components/CodeEditor/protocol";

declare const ReactNativeWebView: { postMessage: (message: string) => void };

export function postToHost(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function listenToHost(onMessage: (message: HostMessage) => void): void {
  // iOS dispatches on the window and Android on the document; the capture phase sees both.
  window.addEventListener(
    "message",
    (event: MessageEvent<string>) => onMessage(JSON.parse(event.data) as HostMessage),
    { capture: true },
  );
}
