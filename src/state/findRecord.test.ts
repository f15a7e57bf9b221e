import { findThread } from "./assistant/threads";
import { findProject } from "./projects/projectStore";

describe.each([
  ["findProject", findProject],
  ["findThread", findThread],
])("%s", (_name, findById) => {
  it.each(["get", "delete", "constructor", "toString"])("returns undefined for the id %s", (id) => {
    expect(findById(id)).toBeUndefined();
  });
});
