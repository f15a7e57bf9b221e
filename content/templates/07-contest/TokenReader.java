import java.io.BufferedReader;
import java.io.EOFException;
import java.io.IOException;
import java.io.InputStreamReader;
import java.util.StringTokenizer;

/** Splits standard input at whitespace. */
class TokenReader {
  private final BufferedReader reader =
      new BufferedReader(
          new InputStreamReader(System.in));
  private StringTokenizer tokens =
      new StringTokenizer("");

  String next() throws IOException {
    while (!tokens.hasMoreTokens()) {
      String line = reader.readLine();
      if (line == null) {
        throw new EOFException(
            "No more input");
      }
      tokens = new StringTokenizer(line);
    }
    return tokens.nextToken();
  }

  int nextInt() throws IOException {
    return Integer.parseInt(next());
  }

  long nextLong() throws IOException {
    return Long.parseLong(next());
  }
}
