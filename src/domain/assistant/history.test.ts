import { MAX_HISTORY_LENGTH, MAX_HISTORY_MESSAGE_COUNT, selectHistory } from "./history";

function createQuestion(text, code = null) {
  return { role: "user", text, attachment: code && { code } };
}

describe("selectHistory", () => {
  it("keeps the newest messages of a long thread in order", () => {
    const messages = Array.from({ length: 500 }, (_, index) => createQuestion(`${index}`));

    expect(selectHistory(messages)).toEqual(messages.slice(-MAX_HISTORY_MESSAGE_COUNT));
  });

  it("counts attached code against the length limit", () => {
    const messages = [createQuestion("old", "x".repeat(MAX_HISTORY_LENGTH)), createQuestion("new")];

    expect(selectHistory(messages)).toEqual([messages[1]]);
  });
});
