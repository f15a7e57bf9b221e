import java.io.IOException;
import java.net.InetAddress;
import java.net.ServerSocket;
import java.net.Socket;

public class Main {
  public static void main(String[] args)
      throws IOException {
    var host =
        InetAddress.getLoopbackAddress();
    // Port 0 selects any free port.
    try (var listener =
        new ServerSocket(0, 1, host)) {
      var server = new EchoServer(listener);
      new Thread(server).start();

      int port = listener.getLocalPort();
      try (var client = new Connection(
          new Socket(host, port))) {
        client.sendLine("hello");
        System.out.println(
            client.readLine());
      }
    }
  }
}
