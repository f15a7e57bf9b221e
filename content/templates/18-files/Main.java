import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.TreeMap;

public class Main {
  public static void main(String[] args)
      throws IOException {
    Path input = Path.of("expenses.txt");
    var sums = new TreeMap<String, Long>();
    var lines = Files.readAllLines(input);
    for (String line : lines) {
      if (line.isBlank()) {
        continue;
      }
      // Each line is: category,amount
      String[] cells = line.split(",");
      long amount =
          Long.parseLong(cells[1].strip());
      sums.merge(
          cells[0], amount, Long::sum);
    }

    var report = new StringBuilder();
    sums.forEach((name, sum) ->
        report.append(
            name + ": " + sum + "\n"));
    Path output = Path.of("report.txt");
    Files.writeString(output, report);
    System.out.print(
        Files.readString(output));
  }
}
