import java.io.IOException;
import java.io.PrintWriter;

public class Main {
  public static void main(String[] args)
      throws IOException {
    TokenReader in = new TokenReader();
    try (PrintWriter out =
        new PrintWriter(System.out)) {
      int caseCount = in.nextInt();
      for (int i = 0; i < caseCount; i++) {
        out.println(solveCase(in));
      }
    }
  }

  /** Reads n, then sums n numbers. */
  static long solveCase(TokenReader in)
      throws IOException {
    int n = in.nextInt();
    long sum = 0;
    for (int i = 0; i < n; i++) {
      sum += in.nextLong();
    }
    return sum;
  }
}
