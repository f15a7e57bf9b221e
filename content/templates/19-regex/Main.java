import java.util.Scanner;
import java.util.regex.Matcher;
import java.util.regex.Pattern;

public class Main {
  static final Pattern ENTRY =
      Pattern.compile(
          "(?<time>\\d{2}:\\d{2}) "
              + "(?<level>[A-Z]+) "
              + "(?<text>.+)");

  public static void main(String[] args) {
    // Change the text under Args/Input.
    Scanner in = new Scanner(System.in);
    while (in.hasNextLine()) {
      String line = in.nextLine();
      Matcher match = ENTRY.matcher(line);
      if (match.matches()) {
        System.out.printf("[%s] %s at %s%n",
            match.group("level"),
            match.group("text"),
            match.group("time"));
      } else {
        System.out.println(
            "Skipped: " + line);
      }
    }
  }
}
