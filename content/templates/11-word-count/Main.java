import java.util.Map;
import java.util.Map.Entry;
import java.util.Scanner;
import java.util.TreeMap;

public class Main {
  public static void main(String[] args) {
    Scanner in = new Scanner(System.in);
    // Any non-letter separates two words.
    in.useDelimiter("\\P{L}+");

    Map<String, Integer> counts =
        new TreeMap<>();
    while (in.hasNext()) {
      String word = in.next().toLowerCase();
      counts.merge(word, 1, Integer::sum);
    }

    counts.entrySet().stream()
        .sorted(Entry.comparingByValue(
            (a, b) -> b.compareTo(a)))
        .limit(3)
        .forEach(System.out::println);
  }
}
