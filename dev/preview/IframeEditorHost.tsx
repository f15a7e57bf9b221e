import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";

import type { EditorHostProps } from "../../src/services/editorHost";

/** Stands in for the WebView in the browser preview. */
export function IframeEditorHost({ ref, html, onLoad, onMessage }: EditorHostProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  // A channel keeps messages asynchronous and ordered, as the WebView's bridge does.
  const [channel] = useState(() => new MessageChannel());

  useImperativeHandle(ref, () => ({
    postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, "/"),
    requestFocus: () => iframeRef.current?.contentWindow?.focus(),
  }));

  const receiveMessage = useEffectEvent((event: MessageEvent<string>) => onMessage(event.data));
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    channel.port1.addEventListener("message", (event) => receiveMessage(event), { signal });
    channel.port1.start();

    // On a phone, only a text field takes focus from the WebView; a button does not.
    function keepEditorFocus(event: MouseEvent): void {
      const isTextField =
        event.target instanceof Element && event.target.matches("input, textarea");
      if (document.activeElement === iframeRef.current && !isTextField) event.preventDefault();
    }
    document.addEventListener("mousedown", keepEditorFocus, { capture: true, signal });
    return () => controller.abort();
  }, [channel]);

  function installBridge(): void {
    const pageWindow = iframeRef.current?.contentWindow;
    if (!pageWindow) return;
    Object.assign(pageWindow, { ReactNativeWebView: channel.port2 });
    onLoad();
  }

  return (
    <iframe
      ref={iframeRef}
      title="Code editor"
      srcDoc={html}
      onLoad={installBridge}
      style={{ flex: 1, minHeight: 0, width: "100%", border: 0 }}
    />
  );
}
