import { findProject } from "./projectStore";

it.each(["get", "delete", "constructor", "toString"])(
  "finds no project for the id %s from a link",
  (projectId) => {
    expect(findProject(projectId)).toBeUndefined();
  },
);
