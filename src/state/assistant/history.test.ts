import { saveDrafts, updateDraft } from "./drafts";
import { clearHistory, deleteThread, listHistoryEntries } from "./history";
import {
  askQuestion,
  resetAssistantState,
  restartApp,
  startOpenEndedAnswer,
  THREAD_ID,
} from "./testing/assistantFixture";
import { renameThread } from "./threads";

jest.mock("expo-router", () => ({ router: { navigate: jest.fn() } }));

beforeEach(resetAssistantState);
afterEach(saveDrafts);

it("lists a first question that was never sent", async () => {
  updateDraft(THREAD_ID, { text: "Unsent" });

  await restartApp();

  expect(listHistoryEntries()).toMatchObject([{ title: "Unsent", preview: null }]);
});

it("keeps a new title when another message arrives", async () => {
  await askQuestion();
  await renameThread(THREAD_ID, "Comparing strings");

  await askQuestion("More");
  await restartApp();

  expect(listHistoryEntries()).toMatchObject([{ title: "Comparing strings" }]);
});

it.each([
  ["deleteThread", deleteThread],
  ["clearHistory", clearHistory],
])("stays empty after %s interrupts an answer", async (_name, removeThreads) => {
  const { completion } = await startOpenEndedAnswer();

  await Promise.all([removeThreads(THREAD_ID), completion]);
  await restartApp();

  expect(listHistoryEntries()).toEqual([]);
});
