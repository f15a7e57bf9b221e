import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { NativeTabNavigator } from "./NativeTabNavigator";

jest.mock("react-native-safe-area-context", () =>
  jest.requireActual("react-native-safe-area-context"),
);
jest.mock("expo-router/unstable-native-tabs", () => {
  const { Text } = require("react-native");
  const { useSafeAreaInsets } = require("react-native-safe-area-context");
  const NativeTabs = () => <Text>{`bottom ${useSafeAreaInsets().bottom}`}</Text>;
  NativeTabs.Trigger = Object.assign(() => null, { Icon: Text, Label: Text, VectorIcon: Text });
  return { NativeTabs };
});

it("removes the bottom inset from the tabs on Android only", () => {
  render(
    <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 48, left: 0 }}>
      <NativeTabNavigator />
    </SafeAreaInsetsContext>,
  );

  expect(screen.getByText(Platform.OS === "android" ? "bottom 0" : "bottom 48")).toBeOnTheScreen();
});
