import type { HostMessage } from "../src/components/CodeEditor/protocol";
import { listenToHost, postToHost } from "./bridge";
import { COMMANDS } from "./commands";
import { setSearch } from "./search";
import { insertText } from "./typing";
import { Workspace } from "./Workspace";

const workspace = new Workspace(document.body);

function handleMessage(message: HostMessage): void {
  const { view } = workspace;
  switch (message.type) {
    case "configure":
      return workspace.applySettings(message.settings);
    case "openFile":
      return workspace.openFile(message.fileId, message.path, message.content);
    case "renameFile":
      return workspace.renameFile(message.fileId, message.path);
    case "closeFile":
      return workspace.closeFile(message.fileId);
    case "showFile":
      return workspace.showFile(message.fileId);
    case "applyEdits":
      return workspace.applyEdits(message.fileId, message.revision, message.edits);
    case "setMarkers":
      return workspace.setMarkers(message.fileId, message.markers);
    case "revealPosition":
      return workspace.revealPosition(message.fileId, message.line, message.column);
    case "runCommand":
      return void COMMANDS[message.command](view);
    case "insertText":
      return insertText(view, message.text);
    case "setSearch":
      return setSearch(view, message.search);
    case "setFocus":
      return message.isFocused ? view.focus() : view.contentDOM.blur();
    case "loadLibrary":
      return workspace.loadLibrary(message.library);
    case "flush":
      return postToHost({ type: "flushed", requestId: message.requestId });
  }
}

window.addEventListener("error", (event) => postToHost({ type: "failed", reason: event.message }));
listenToHost(handleMessage);
