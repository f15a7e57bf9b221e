import java.util.ArrayList;
import java.util.List;
import java.util.concurrent.Callable;
import java.util.concurrent.ExecutorService;
import java.util.concurrent.Executors;
import java.util.concurrent.Future;
import java.util.stream.IntStream;

public class Main {
  static final int CHUNK_SIZE = 25_000;

  public static void main(String[] args)
      throws Exception {
    List<Callable<Long>> tasks =
        new ArrayList<>();
    for (int i = 0; i < 4; i++) {
      int from = i * CHUNK_SIZE;
      tasks.add(() -> countPrimes(from));
    }

    ExecutorService pool =
        Executors.newFixedThreadPool(2);
    try {
      long total = 0;
      for (Future<Long> result
          : pool.invokeAll(tasks)) {
        total += result.get();
      }
      System.out.println(total + " primes");
    } finally {
      pool.shutdown();
    }
  }

  static long countPrimes(int from) {
    return IntStream
        .range(from, from + CHUNK_SIZE)
        .filter(Main::isPrime)
        .count();
  }

  static boolean isPrime(int n) {
    for (int d = 2; d <= n / d; d++) {
      if (n % d == 0) {
        return false;
      }
    }
    return n > 1;
  }
}
