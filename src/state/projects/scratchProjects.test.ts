import { reloadProjectState } from "../../testing/projectFixture";
import { openQuickRun, openSample } from "./scratchProjects";

const SAMPLE = { name: "Loop", mainFile: "Main.java", files: [{ path: "Main.java", content: "" }] };

beforeEach(() => reloadProjectState());

it.each([
  ["openQuickRun", openQuickRun],
  ["openSample", () => openSample(SAMPLE)],
])("returns one project from two concurrent calls of %s", async (_name, openProject) => {
  const [first, second] = await Promise.all([openProject(), openProject()]);

  expect(second).toEqual(first);
});
