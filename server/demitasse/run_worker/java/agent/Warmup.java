package demitasse.agent;

import java.io.BufferedReader;
import java.io.ByteArrayInputStream;
import java.io.ByteArrayOutputStream;
import java.io.IOException;
import java.io.InputStreamReader;
import java.io.PrintStream;
import java.math.BigDecimal;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Comparator;
import java.util.HashSet;
import java.util.LinkedList;
import java.util.List;
import java.util.Map;
import java.util.PriorityQueue;
import java.util.Scanner;
import java.util.TreeMap;
import java.util.stream.Collectors;
import java.util.stream.IntStream;

/**
 * Uses the library features that most short programs use. It must leave no state that a program
 * could observe: it starts no thread and touches no time zone, logger or thread pool.
 */
final class Warmup {
    private Warmup() {}

    static void initializeCommonClasses() throws IOException {
        PrintStream output = new PrintStream(new ByteArrayOutputStream());
        readInput(output);
        formatText(output, 1, 2L, 0.5, 'c', "text");
        useCollections(output);
        useStreams(output);
        new IllegalStateException("message").printStackTrace(output);
    }

    private static void readInput(PrintStream output) throws IOException {
        byte[] input = "12 3.5 word\nline\n".getBytes();
        Scanner scanner = new Scanner(new ByteArrayInputStream(input));
        output.println(scanner.hasNextInt());
        output.println(scanner.nextInt());
        output.println(scanner.nextDouble());
        output.println(scanner.next());
        output.println(scanner.nextLine());
        BufferedReader reader =
                new BufferedReader(new InputStreamReader(new ByteArrayInputStream(input)));
        output.println(Arrays.toString(reader.readLine().split("\\s+")));
    }

    private static void formatText(
            PrintStream output, int count, long total, double ratio, char letter, String text) {
        output.printf("%d %,d %5.2f %c %-8s %b%n", count, total, ratio, letter, text, true);
        output.println(new BigDecimal("1.5").multiply(BigDecimal.TEN));
        // From Java 9 on, each combination of operand types is linked on first use.
        output.println("a" + count);
        output.println("a" + total);
        output.println("a" + ratio);
        output.println("a" + letter);
        output.println("a" + text);
        output.println("a" + text + "b");
        output.println("a" + count + "b");
        output.println(text + "a" + text);
        output.println(text + "a" + count);
        output.println(text + "a" + ratio);
        output.println(count + "a" + text);
        output.println(count + "a" + count);
        output.println("a" + text + "b" + count + "c");
        output.println(count + "a" + count + "b" + count);
    }

    private static void useCollections(PrintStream output) {
        List<String> words = new ArrayList<>(Arrays.asList("pear", "fig", "apple"));
        words.sort(Comparator.comparing(String::length).thenComparing(Comparator.reverseOrder()));
        words.removeIf(String::isEmpty);
        Map<String, Integer> counts = new TreeMap<>();
        words.forEach(word -> counts.merge(word, 1, Integer::sum));
        counts.forEach((word, count) -> output.println(count));
        output.println(new PriorityQueue<>(new LinkedList<>(new HashSet<>(words))));
        Runnable task = () -> {};
        task.run();
    }

    private static void useStreams(PrintStream output) {
        List<Integer> numbers = IntStream.rangeClosed(1, 5).boxed().collect(Collectors.toList());
        output.println(numbers.stream().filter(n -> n > 1).mapToInt(n -> n * n).sum());
        output.println(numbers.stream().mapToDouble(n -> n).average());
        output.println(IntStream.range(0, 5).filter(n -> n > 1).map(n -> n * n).max());
        output.println(numbers.stream().map(String::valueOf).collect(Collectors.joining(", ")));
        output.println(
                numbers.stream().collect(Collectors.groupingBy(n -> n % 2, Collectors.counting())));
        numbers.stream().sorted().distinct().limit(3).forEach(output::println);
    }
}
