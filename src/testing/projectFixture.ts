import { createProject } from "../state/projects/projectActions";
import {
  getLoadedFiles,
  loadProjects,
  projects$,
  sourceFiles$,
  storedFilesByProjectId,
} from "../state/projects/projectStore";
import { MemoryFileStore } from "./MemoryFileStore";
import { installTestServices } from "./testServices";

/** Discards the project state in memory and loads it from the files of `fileStore`. */
export async function reloadProjectState(fileStore = new MemoryFileStore()) {
  const restartedFileStore = new MemoryFileStore(fileStore.files);
  installTestServices({ fileStore: restartedFileStore });
  projects$.set({});
  sourceFiles$.set({});
  storedFilesByProjectId.clear();
  await loadProjects();
  return restartedFileStore;
}

export async function createProjectFixture(paths = ["Main.java"]) {
  const files = paths.map((path) => ({ path, content: `// ${path}` }));
  const { id } = await createProject({ name: "Lab", javaVersion: "21", mainFile: paths[0], files });
  return { projectId: id, fileId: getLoadedFiles(id)[0].id };
}
