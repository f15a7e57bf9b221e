import { type ReactElement, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

import type { EditorHostProps } from "../../services/editorHost";

export function WebViewEditorHost({ ref, html, onLoad, onMessage }: EditorHostProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  // Android cannot reuse a WebView whose process died, so a new key replaces the view.
  const [generation, setGeneration] = useState(0);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
    requestFocus: () => webViewRef.current?.requestFocus(),
  }));

  function replaceWebView(): void {
    setGeneration(generation + 1);
  }

  return (
    <WebView
      key={generation}
      ref={webViewRef}
      source={{ html }}
      // A URL outside the whitelist would open in the browser; the callback refuses it instead.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={(request) => request.url === "about:blank"}
      onLoad={onLoad}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={replaceWebView}
      onRenderProcessGone={replaceWebView}
      // The page scrolls its own content and takes its font size from the app's settings.
      scrollEnabled={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      textZoom={100}
      setBuiltInZoomControls={false}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      allowsLinkPreview={false}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: "transparent" } });
