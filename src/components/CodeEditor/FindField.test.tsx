import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { FindField } from "./FindField";

it("straightens a typed quote on iOS, whose keyboard curls it", () => {
  const onChangeText = jest.fn();
  render(
    <FindField label="Find" value="println(" onChangeText={onChangeText} onSubmit={() => {}} />,
  );

  fireEvent.changeText(screen.getByLabelText("Find"), "println(“");

  expect(onChangeText).toHaveBeenCalledWith(Platform.OS === "ios" ? 'println("' : "println(“");
});
