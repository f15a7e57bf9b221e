import { render, screen } from "@testing-library/react-native";

import { installTestServices } from "../../testing/testServices";
import { LibraryScreen } from "../library/LibraryScreen";
import { LearnScreen } from "./LearnScreen";

let mockIsFocused = false;
const mockLoadContent = jest.fn(() => []);

jest.mock("../../../assets/content/lessons.json", () => mockLoadContent());
jest.mock("../../../assets/content/questions.json", () => mockLoadContent());
jest.mock("../../../assets/content/exercises.json", () => mockLoadContent());
jest.mock("expo-router", () => ({
  useFocusEffect: (effect) =>
    require("react").useEffect(() => (mockIsFocused ? effect() : undefined), [effect]),
}));

it("reads neither content nor storage while the tabs are mounted but not focused", async () => {
  mockIsFocused = false;
  const listEntries = jest.spyOn(installTestServices().fileStore, "listEntries");

  render(
    <>
      <LearnScreen />
      <LibraryScreen />
    </>,
  );
  await screen.findByText("Library");

  expect(mockLoadContent).not.toHaveBeenCalled();
  expect(listEntries).not.toHaveBeenCalled();
});

it("offers another try when progress cannot be read", async () => {
  mockIsFocused = true;
  jest.spyOn(console, "warn").mockImplementation();
  jest.spyOn(installTestServices().fileStore, "listEntries").mockRejectedValue(new Error("EIO"));

  render(<LearnScreen />);

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});
