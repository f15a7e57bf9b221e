import { renderHook } from "@testing-library/react-native";
import { NavigationContext } from "expo-router/react-navigation";
import { BackHandler, Platform } from "react-native";

import { useAndroidBack } from "./useAndroidBack";

afterEach(() => jest.restoreAllMocks());

function pressBack({ isScreenFocused }) {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const onBack = jest.fn();
  const navigation = { isFocused: () => isScreenFocused };
  renderHook(() => useAndroidBack(true, onBack), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  const isConsumed = addEventListener.mock.calls.some(([, handleBackPress]) => handleBackPress());
  return { isConsumed, isHandlerCalled: onBack.mock.calls.length > 0 };
}

it("consumes the back action on the focused screen, on Android only", () => {
  const isAndroid = Platform.OS === "android";

  expect(pressBack({ isScreenFocused: true })).toEqual({
    isConsumed: isAndroid,
    isHandlerCalled: isAndroid,
  });
});

it("passes the back action on while another screen covers its own", () => {
  expect(pressBack({ isScreenFocused: false })).toEqual({
    isConsumed: false,
    isHandlerCalled: false,
  });
});
