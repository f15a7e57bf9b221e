public class Main {
  public static void main(String[] args) {
    LinkedStack<String> pages =
        new LinkedStack<>();
    pages.push("home");
    pages.push("menu");
    pages.push("cart");
    System.out.println(
        "Left " + pages.pop());
    for (String page : pages) {
      System.out.println(page);
    }
  }
}
