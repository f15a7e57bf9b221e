import static java.nio.charset.StandardCharsets.UTF_8;

import java.io.BufferedReader;
import java.io.Closeable;
import java.io.IOException;
import java.io.InputStreamReader;
import java.net.Socket;

/** Sends and reads lines on a socket. */
class Connection implements Closeable {
  private final Socket socket;
  private final BufferedReader reader;

  Connection(Socket socket)
      throws IOException {
    this.socket = socket;
    var in = socket.getInputStream();
    reader = new BufferedReader(
        new InputStreamReader(in, UTF_8));
  }

  void sendLine(String line)
      throws IOException {
    socket.getOutputStream().write(
        (line + "\n").getBytes(UTF_8));
  }

  /** Returns null at the end of input. */
  String readLine() throws IOException {
    return reader.readLine();
  }

  @Override
  public void close() throws IOException {
    socket.close();
  }
}
