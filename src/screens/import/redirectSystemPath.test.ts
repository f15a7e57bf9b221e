import { createIncomingFile, MAIN_SOURCE } from "../../domain/transfer/testing/zipFixture";
import { planRegisteredImport } from "../../state/projects/imports";
import { installTestServices } from "../../testing/testServices";
import { redirectSystemPath } from "./redirectSystemPath";

it.each(["file:///inbox/Main.java", "content://downloads/7", "demitasse://expo-sharing"])(
  "opens the import of %s",
  async (url) => {
    const receiveFiles = jest.fn(async () => [createIncomingFile("Main.java", MAIN_SOURCE)]);
    installTestServices({ fileTransfer: { receiveFiles } });

    const [, importId] = redirectSystemPath({ path: url }).split("/import?importId=");

    expect((await planRegisteredImport(importId)).mainFile).toBe("Main.java");
    expect(receiveFiles).toHaveBeenCalledWith(url);
  },
);

it("returns a link to a screen unchanged", () => {
  expect(redirectSystemPath({ path: "demitasse://lesson/loops" })).toBe("demitasse://lesson/loops");
});
