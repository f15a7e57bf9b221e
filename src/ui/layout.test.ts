import { renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsHeightConstrained, useUncoveredBottomInset } from "./layout";

function setKeyboardHeight(height) {
  useKeyboardState.mockImplementation((select) => select({ isVisible: height > 0, height }));
}

it.each([
  ["a landscape phone with its keyboard", 390, 200, true],
  ["a landscape phone without its keyboard", 390, 0, false],
  ["a small portrait phone with its keyboard", 568, 253, false],
])("tells whether the height is constrained on %s", (_name, height, keyboardHeight, expected) => {
  Dimensions.set({ window: { width: 800, height, scale: 2, fontScale: 1 } });
  setKeyboardHeight(keyboardHeight);

  expect(renderHook(useIsHeightConstrained).result.current).toBe(expected);
});

it.each([
  ["a hardware keyboard", 0, 48],
  ["an on-screen keyboard", 300, 0],
])("returns the bottom inset that %s leaves uncovered", (_name, keyboardHeight, expectedInset) => {
  useSafeAreaInsets.mockReturnValue({ top: 0, right: 0, bottom: 48, left: 0 });
  setKeyboardHeight(keyboardHeight);

  expect(renderHook(useUncoveredBottomInset).result.current).toBe(expectedInset);
});
