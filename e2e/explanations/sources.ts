/** Returns the source of a class `Main` that declares `members` and an empty main method. */
export function wrapMembers(members: string, header = ""): string {
  return `${header}public class Main {\n    ${members}\n    public static void main(String[] args) {}\n}\n`;
}

/** Returns the source of a class `Main` whose main method runs `statements`. */
export function wrapStatements(statements: string, header = ""): string {
  return `${header}public class Main {\n    public static void main(String[] args) {\n        ${statements}\n    }\n}\n`;
}
