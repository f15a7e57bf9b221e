import java.time.Duration;
import java.util.ArrayList;
import java.util.List;
import java.util.concurrent.Executors;
import java.util.concurrent.Future;

public class Main {
  public static void main(String[] args)
      throws Exception {
    List<Future<Integer>> prices =
        new ArrayList<>();
    // Closing waits for every task.
    try (var executor = Executors
        .newVirtualThreadPerTaskExecutor()
    ) {
      for (int i = 1; i <= 1_000; i++) {
        int id = i;
        prices.add(executor.submit(
            () -> fetchPrice(id)));
      }
    }

    int total = 0;
    for (Future<Integer> price : prices) {
      total += price.get();
    }
    System.out.println("Total: " + total);
  }

  /** Simulates a slow network call. */
  static int fetchPrice(int id)
      throws InterruptedException {
    Thread.sleep(Duration.ofMillis(100));
    return id % 10;
  }
}
