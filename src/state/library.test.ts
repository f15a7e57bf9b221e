let app;

/** Loads fresh state modules on `fileStore`, as a restart of the app does. */
function startApp(fileStore) {
  jest.resetModules();
  const services = require("../testing/testServices").installTestServices(
    fileStore && { fileStore },
  );
  require("./libraryCleanup").addLibraryCleanupTrigger();
  return {
    ...services,
    ...require("./bookmarks"),
    ...require("./notes"),
    ...require("./projects/projectActions"),
  };
}

async function readAfterRestart(storeName) {
  const store = startApp(app.fileStore)[storeName];
  await store.loadData();
  return Object.values(store.getRecords());
}

function createNoteFixture(fields = {}) {
  return {
    id: "note-1",
    title: "Maps",
    bodyMd: "Use merge.",
    linkKind: "none",
    linkId: null,
    linkProjectId: null,
    updatedAt: "2025-01-01T00:00:00.000Z",
    ...fields,
  };
}

function createCodeTarget(projectId) {
  return { projectId, fileId: `${projectId}-file`, path: "Main.java", selection: null };
}

beforeEach(() => {
  app = startApp();
});

describe("notes", () => {
  it("keeps a draft across a restart", async () => {
    await app.saveNoteDraft(createNoteFixture({ title: "" }));
    expect(await readAfterRestart("noteDraftStore")).toMatchObject([{ bodyMd: "Use merge." }]);
  });

  it("removes the draft once its note is saved", async () => {
    await app.saveNoteDraft(createNoteFixture());
    await app.saveNote(createNoteFixture());
    expect(await readAfterRestart("noteDraftStore")).toEqual([]);
  });

  it("keeps the draft when the note cannot be written", async () => {
    await app.saveNoteDraft(createNoteFixture());
    app.fileStore.isFull = true;
    await expect(app.saveNote(createNoteFixture())).rejects.toThrow("ENOSPC");
    expect(await readAfterRestart("noteDraftStore")).toHaveLength(1);
  });

  it("refuses to save a note without a title", async () => {
    await expect(app.saveNote(createNoteFixture({ title: " " }))).rejects.toThrow("is invalid");
  });
});

describe("bookmarks", () => {
  it("stores one bookmark when the same code is bookmarked twice at once", async () => {
    const target = createCodeTarget("first");
    await Promise.all([app.addCodeBookmark(target), app.addCodeBookmark(target)]);
    expect(await readAfterRestart("bookmarkStore")).toHaveLength(1);
  });

  it("removes a stored bookmark when it is toggled before the store has loaded", async () => {
    await app.toggleContentBookmark("lesson", "maps", "Maps");
    await startApp(app.fileStore).toggleContentBookmark("lesson", "maps", "Maps");
    expect(await readAfterRestart("bookmarkStore")).toEqual([]);
  });

  it("does not show a bookmark that could not be written", async () => {
    app.fileStore.isFull = true;
    await expect(app.toggleContentBookmark("lesson", "maps", "Maps")).rejects.toThrow("ENOSPC");
    expect(app.bookmarkStore.getRecords()).toEqual({});
  });
});

describe("deleting a project", () => {
  beforeEach(() =>
    app.createProject({ id: "first", name: "First", javaVersion: "21", mainFile: "", files: [] }),
  );

  it("deletes only that project's code bookmarks", async () => {
    await app.addCodeBookmark(createCodeTarget("first"));
    await app.addCodeBookmark(createCodeTarget("second"));
    await app.deleteProject("first");
    expect(await readAfterRestart("bookmarkStore")).toMatchObject([{ projectId: "second" }]);
  });

  it.each(["project", "file"])("keeps a note linked to the %s, unlinked", async (linkKind) => {
    await app.saveNote(createNoteFixture({ linkKind, linkId: "target", linkProjectId: "first" }));
    await app.deleteProject("first");
    expect(await readAfterRestart("noteStore")).toMatchObject([
      { title: "Maps", linkKind: "none", linkId: null },
    ]);
  });
});
