// Renders the real routes with the phone's own services, which the browser tests replace.
import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { createFakeBillingClient } from "../dev/billing.fake";
import { deviceServices } from "./deviceServices";
import * as content from "./state/content";
import { installTestServices } from "./testing/testServices";

jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

jest.setTimeout(120_000);

async function renderApp() {
  installTestServices({ ...deviceServices, billing: createFakeBillingClient() });
  renderRouter("./src/app");
  await screen.findByRole("heading", { name: "Projects" });
}

it("loads no lesson at start-up", async () => {
  const getLessons = jest.spyOn(content, "getLessons");

  await renderApp();

  expect(getLessons).not.toHaveBeenCalled();
});

it.each([
  ["/learn", "Learn"],
  ["/assistant", "Assistant"],
  ["/questions", "Question bank"],
  ["/sync", "Sync"],
  ["/privacy", "Privacy"],
  ["/library", "Library"],
  ["/settings", "Settings"],
  ["/new-project", "New project"],
  ["/no-such-route", "Nothing here"],
])("renders %s", async (path, expectedHeading) => {
  await renderApp();

  await act(async () => router.navigate(path));

  expect(await screen.findAllByRole("heading", { name: expectedHeading })).not.toHaveLength(0);
});

it("opens Quick Run in the WebView editor", async () => {
  await renderApp();

  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Quick run" })));

  expect(await screen.findByRole("heading", { name: "Quick run" })).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType("WebView").props.source.html).toContain("cm-content");
});
