import { EditorState } from "@codemirror/state";
import fc from "fast-check";

import { OpenFile } from "../../../editor/OpenFile";
import { EditorSession } from "./EditorSession";

/** Connects a session to the page's real document model through queues that the test drains. */
function createHarness(initialContent) {
  const session = new EditorSession();
  const messagesToPage = [];
  const messagesToHost = [];
  const harness = { session, storedContent: initialContent, reportCount: 0, file: null };

  function commit(changes) {
    const edits = harness.file.recordTransaction(harness.file.state.update({ changes }));
    if (edits.length > 0) messagesToHost.push({ type: "changed", fileId: "main", edits });
  }

  harness.render = (content = harness.storedContent) => {
    const files = [{ id: "main", path: "Main.java", content }];
    session.updateInput({ files, activeFileId: "main", diagnostics: [], settings: {} });
  };
  harness.replaceStoredContent = (content) => {
    harness.storedContent = content;
    harness.render();
  };
  harness.getPageContent = () => harness.file.state.doc.toString();
  harness.typeAtEnd = (insert) => commit({ from: harness.file.state.doc.length, insert });
  harness.deliverToPage = () => {
    const message = messagesToPage.shift();
    if (message?.type === "openFile") {
      harness.file = new OpenFile(
        "main",
        message.path,
        EditorState.create({ doc: message.content }),
      );
    }
    if (message?.type === "applyEdits")
      commit(harness.file.rebaseEdits(message.revision, message.edits));
    if (message?.type === "flush") messagesToHost.push({ ...message, type: "flushed" });
  };
  harness.deliverToHost = () => {
    const message = messagesToHost.shift();
    if (message?.type === "flushed") session.receiveAcknowledgement(message.requestId);
    if (message?.type === "changed" && session.receiveChange(message)) {
      harness.storedContent = session.getContent("main");
      harness.reportCount += 1;
    }
  };
  harness.settle = () => {
    do {
      harness.deliverToPage();
      harness.deliverToHost();
      harness.render();
    } while (messagesToPage.length + messagesToHost.length > 0);
  };

  harness.render();
  session.connectPage((message) => messagesToPage.push(message));
  harness.settle();
  return harness;
}

it("does not revert typing when props echo an older content", () => {
  const harness = createHarness("a");
  harness.typeAtEnd("b");
  harness.typeAtEnd("c");
  harness.deliverToHost();
  harness.deliverToHost();
  harness.render("ab");
  harness.settle();
  expect(harness.getPageContent()).toBe("abc");
});

it("merges an external change with typing that is still in flight", () => {
  const harness = createHarness("int a\n");
  harness.typeAtEnd("int b;");
  harness.replaceStoredContent("int a;\n");
  harness.settle();
  expect(harness.storedContent).toBe("int a;\nint b;");
});

it("does not report an external change back to the store", () => {
  const harness = createHarness("old");
  harness.replaceStoredContent("new");
  harness.settle();
  expect([harness.getPageContent(), harness.reportCount]).toEqual(["new", 0]);
});

it("ends with the later of two quick external changes", () => {
  const harness = createHarness("a");
  harness.replaceStoredContent("ab");
  harness.replaceStoredContent("abc");
  harness.settle();
  expect([harness.getPageContent(), harness.storedContent]).toEqual(["abc", "abc"]);
});

it("keeps offsets correct in content with CRLF line endings", () => {
  const harness = createHarness("a\r\nb\r\nc");
  harness.typeAtEnd("d");
  harness.settle();
  expect(harness.storedContent).toBe("a\nb\ncd");
});

it("resolves a flush that the page never acknowledges", async () => {
  jest.useFakeTimers();
  const flushed = createHarness("a").session.flushChanges();
  jest.runAllTimers();
  await expect(flushed).resolves.toBeUndefined();
  jest.useRealTimers();
});

it("converges under any interleaving of typing, external changes and deliveries", () => {
  const action = fc.constantFrom("type", "replace", "deliverToPage", "deliverToHost", "render");
  fc.assert(
    fc.property(fc.array(action, { maxLength: 40, size: "max" }), (actions) => {
      const harness = createHarness("start");
      actions.forEach((name, index) => {
        if (name === "type") harness.typeAtEnd(`t${index}`);
        else if (name === "replace")
          harness.replaceStoredContent(`r${index}${harness.storedContent}`);
        else harness[name]();
      });
      harness.settle();
      expect(harness.storedContent).toBe(harness.getPageContent());
    }),
    { seed: 1, numRuns: 500 },
  );
});
