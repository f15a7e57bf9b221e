import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Keyboard, Platform } from "react-native";

import { installTestServices } from "../../testing/testServices";
import { toast$ } from "../../ui/overlays/toasts";
import { CodeEditor } from "./CodeEditor";
import { SymbolToolbar } from "./SymbolToolbar";
import { WebViewEditorHost } from "./WebViewEditorHost";

const mockWebView = { postMessage: jest.fn(), requestFocus: jest.fn(), mountCount: 0 };

// Icons load their font asynchronously, which would update state after a test has ended.
jest.mock("../../ui/Icon", () => ({ Icon: () => null }));

jest.mock("react-native-webview", () => {
  const React = require("react");
  const { View } = require("react-native");
  function MockWebView({ ref, ...props }) {
    React.useImperativeHandle(ref, () => mockWebView);
    React.useEffect(() => void (mockWebView.mountCount += 1), []);
    return <View testID="webView" {...props} />;
  }
  return { WebView: MockWebView };
});

function listSentMessages() {
  return mockWebView.postMessage.mock.calls.map(([message]) => JSON.parse(message));
}

function loadPage() {
  fireEvent(screen.getByTestId("webView"), "load");
}

function receiveFromPage(message) {
  fireEvent(screen.getByTestId("webView"), "message", {
    nativeEvent: { data: JSON.stringify(message) },
  });
}

function renderEditor(overrides = {}) {
  const ref = createRef();
  const createElement = (props) => (
    <>
      <CodeEditor
        ref={ref}
        files={[{ id: "main", path: "Main.java", content: "int a;" }]}
        activeFileId="main"
        javaVersion="21"
        diagnostics={[]}
        fontSize={13}
        isWordWrapEnabled={false}
        onChange={() => {}}
        {...props}
      />
      <SymbolToolbar editorRef={ref} />
    </>
  );
  render(createElement(overrides));
  return { ref, rerender: (props) => screen.rerender(createElement(props)) };
}

beforeEach(() => {
  installTestServices({ EditorHost: WebViewEditorHost });
  mockWebView.postMessage.mockClear();
  mockWebView.mountCount = 0;
});

it("reports the whole content after the page sends a delta", () => {
  const onChange = jest.fn();
  renderEditor({ onChange });
  loadPage();
  receiveFromPage({ type: "changed", fileId: "main", edits: [{ from: 5, to: 5, insert: "ge" }] });
  expect(onChange).toHaveBeenCalledWith("main", "int age;");
});

it("reports a selection with its text", () => {
  const onSelectionChange = jest.fn();
  renderEditor({ onSelectionChange });
  loadPage();
  const selection = { fileId: "main", from: 0, to: 3, startLine: 1, endLine: 1 };
  receiveFromPage({ type: "selectionChanged", selection });
  expect(onSelectionChange).toHaveBeenLastCalledWith({ ...selection, text: "int" });
});

it("queues a request until the page has loaded its files", () => {
  renderEditor().ref.current.revealPosition("main", 1, 4);
  expect(listSentMessages()).toEqual([]);
  loadPage();
  expect(listSentMessages().at(-1)).toMatchObject({ type: "revealPosition", line: 1, column: 4 });
});

it.each(["contentProcessDidTerminate", "renderProcessGone"])(
  "reloads the latest content into a new WebView after %s",
  (eventName) => {
    const { rerender } = renderEditor();
    loadPage();
    rerender({ files: [{ id: "main", path: "Main.java", content: "int latest;" }] });
    fireEvent(screen.getByTestId("webView"), eventName);
    mockWebView.postMessage.mockClear();
    loadPage();
    expect(mockWebView.mountCount).toBe(2);
    expect(listSentMessages()).toContainEqual(
      expect.objectContaining({ type: "openFile", content: "int latest;" }),
    );
  },
);

it("refuses to navigate away from the page", () => {
  renderEditor();
  const { onShouldStartLoadWithRequest } = screen.getByTestId("webView").props;
  expect(onShouldStartLoadWithRequest({ url: "https://example.test" })).toBe(false);
});

it("sends the library index only when the page asks for it", () => {
  renderEditor();
  loadPage();
  expect(listSentMessages().map(({ type }) => type)).not.toContain("loadLibrary");
  receiveFromPage({ type: "libraryRequested" });
  expect(listSentMessages().at(-1).library.types).toHaveProperty(["java.lang.String"]);
});

it("explains a refused paste", () => {
  renderEditor();
  loadPage();
  receiveFromPage({ type: "sizeLimitExceeded" });
  expect(toast$.peek().message).toContain("512 KB");
});

it("repeats a cursor key while it is held", () => {
  jest.useFakeTimers();
  renderEditor();
  loadPage();
  mockWebView.postMessage.mockClear();
  fireEvent(screen.getByLabelText("Cursor left"), "longPress");
  act(() => jest.advanceTimersByTime(130));
  fireEvent(screen.getByLabelText("Cursor left"), "pressOut");
  act(() => jest.advanceTimersByTime(500));
  expect(listSentMessages().map(({ command }) => command)).toEqual(["cursorLeft", "cursorLeft"]);
  jest.useRealTimers();
});

it("blurs the page when the keyboard hides, on Android only", () => {
  const addListener = jest.spyOn(Keyboard, "addListener");
  renderEditor();
  loadPage();
  for (const [eventName, listener] of addListener.mock.calls) {
    if (eventName === "keyboardDidHide") listener();
  }
  const isBlurred = listSentMessages().some(({ type }) => type === "setFocus");
  expect(isBlurred).toBe(Platform.OS === "android");
});
