import type { Template } from "../../domain/content/types";
import type { JavaVersion } from "../../domain/javaVersion";
import type { Project } from "../../domain/project";
import { createProject } from "../../state/projects/projectActions";
import { updateRunConfig } from "../../state/projects/runConfigs";

export const BLANK_TEMPLATE: Template = {
  id: "blank",
  name: "Blank",
  description: "One class with an empty main method.",
  javaVersion: "8",
  mainFile: "Main.java",
  files: [
    {
      path: "Main.java",
      content: "public class Main {\n  public static void main(String[] args) {\n    \n  }\n}\n",
    },
  ],
  args: "",
  stdin: "",
  output: "",
};

export async function createFromTemplate(
  name: string,
  javaVersion: JavaVersion,
  template: Template,
): Promise<Project> {
  const { files, mainFile, args, stdin } = template;
  const project = await createProject({ name, javaVersion, files, mainFile });
  updateRunConfig(project.id, { args, stdin });
  return project;
}
