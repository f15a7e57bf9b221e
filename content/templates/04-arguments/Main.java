public class Main {
  public static void main(String[] args) {
    // Change these under Args/Input.
    if (args.length != 2
        || !args[1].matches("\\d{1,3}")) {
      System.err.println(
          "Usage: <name> <count 0-999>");
      System.exit(2);
    }
    String name = args[0];
    int count = Integer.parseInt(args[1]);
    for (int i = 1; i <= count; i++) {
      System.out.println(i + ". " + name);
    }
  }
}
