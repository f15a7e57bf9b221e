import java.io.IOException;
import java.io.UncheckedIOException;
import java.net.ServerSocket;

/** Answers one client until it leaves. */
class EchoServer implements Runnable {
  private final ServerSocket listener;

  EchoServer(ServerSocket listener) {
    this.listener = listener;
  }

  @Override
  public void run() {
    try (var peer =
        new Connection(listener.accept())) {
      String line = peer.readLine();
      while (line != null) {
        peer.sendLine("Echo: " + line);
        line = peer.readLine();
      }
    } catch (IOException e) {
      throw new UncheckedIOException(e);
    }
  }
}
