import "./ui/unistyles";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { type Services, setServices } from "./services/services";

function App(): ReactElement {
  return <ExpoRoot context={require.context("./app")} />;
}

export function registerApp(services: Services): void {
  setServices(services);
  void preventAutoHideAsync();
  registerRootComponent(App);
}
