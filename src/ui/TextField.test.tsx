import { render } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { TextField } from "./TextField";

it("announces its error on iOS, which has no live regions", () => {
  render(<TextField label="Name" error="Enter a name." />);

  const expectedCalls = Platform.OS === "ios" ? [["Enter a name."]] : [];
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expectedCalls);
});
