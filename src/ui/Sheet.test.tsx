import { act, render, screen, within } from "@testing-library/react-native";
import { NavigationContext } from "expo-router/react-navigation";

import { OverlayProvider } from "./overlays/OverlayProvider";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

jest.mock("./Icon", () => ({ Icon: () => null }));

// The mock draws a sheet where it is declared, not in the portal.
function renderScreenWithSheets({ isFirstOpen, isSecondOpen = false }) {
  render(
    <>
      <OverlayProvider>
        <Text>Screen content</Text>
      </OverlayProvider>
      <Sheet isOpen={isFirstOpen} title="First" onClose={() => {}} />
      {isSecondOpen && <Sheet isOpen title="Second" onClose={() => {}} />}
    </>,
  );
}

function isHiddenByProps(text) {
  return screen
    .UNSAFE_queryAllByProps({
      accessibilityElementsHidden: true,
      importantForAccessibility: "no-hide-descendants",
    })
    .some((view) => within(view).queryByText(text, { includeHiddenElements: true }) !== null);
}

it("leaves the screen readable while its sheet is closed", () => {
  renderScreenWithSheets({ isFirstOpen: false });

  expect(isHiddenByProps("Screen content")).toBe(false);
});

it("hides the screen from screen readers while a sheet is open", () => {
  renderScreenWithSheets({ isFirstOpen: true });

  expect(isHiddenByProps("Screen content")).toBe(true);
});

it("exposes only the topmost of two sheets", () => {
  renderScreenWithSheets({ isFirstOpen: true, isSecondOpen: true });

  expect(["First", "Second"].map(isHiddenByProps)).toEqual([true, false]);
});

it("closes when another screen opens above its own", () => {
  const listeners = {};
  const navigation = { addListener: (event, listener) => void (listeners[event] = listener) };
  const onClose = jest.fn();
  render(
    <NavigationContext value={navigation}>
      <Sheet isOpen title="Files" onClose={onClose} />
    </NavigationContext>,
  );

  act(() => listeners.blur());

  expect(onClose).toHaveBeenCalledTimes(1);
});
