import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;

public class Main {
  static final List<String> tasks =
      new ArrayList<>();

  public static void main(String[] args) {
    // Change the input under Args/Input.
    Scanner in = new Scanner(System.in);
    while (in.hasNext()) {
      String command = in.next();
      if (command.equals("quit")) {
        break;
      }
      String text = in.hasNextLine()
          ? in.nextLine().trim()
          : "";
      System.out.println(
          runCommand(command, text));
    }
  }

  static String runCommand(
      String command, String text) {
    switch (command) {
      case "add":
        tasks.add(text);
        return "Added: " + text;
      case "done":
        return tasks.remove(text)
            ? "Done: " + text
            : "No such task: " + text;
      case "list":
        return "To do: " + tasks;
      default:
        return "Try add, done, list, quit";
    }
  }
}
