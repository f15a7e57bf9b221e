import { fireEvent, render, screen } from "@testing-library/react-native";

import { readSourceFiles } from "../../services/storage/projectRepository";
import { editFileContent } from "../../state/projects/projectActions";
import { createProjectFixture, reloadProjectState } from "../../testing/projectFixture";
import { CrashScreen } from "./CrashScreen";

// Icons load their font asynchronously, which would update state after a test has ended.
jest.mock("../../ui/Icon", () => ({ Icon: () => null }));

beforeEach(() => reloadProjectState());

it("saves a pending edit", async () => {
  const { projectId, fileId } = await createProjectFixture();
  editFileContent(projectId, fileId, "edited");

  render(<CrashScreen error={new Error("render failed")} retry={jest.fn()} />);

  await screen.findByText("Your work is saved.");
  expect(await readSourceFiles(projectId)).toMatchObject([{ content: "edited" }]);
});

it("retries when Try again is pressed", async () => {
  const retry = jest.fn();
  render(<CrashScreen error={new Error("render failed")} retry={retry} />);

  fireEvent.press(await screen.findByRole("button", { name: "Try again" }));

  expect(retry).toHaveBeenCalledTimes(1);
});
