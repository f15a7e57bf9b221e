import java.util.Scanner;

public class Main {
  public static void main(String[] args) {
    // Change the input under Args/Input.
    Scanner in = new Scanner(System.in);
    String name = in.nextLine();
    int total = 0;
    while (in.hasNextInt()) {
      total += in.nextInt();
    }
    System.out.println("Hello, " + name);
    System.out.println("Total: " + total);
  }
}
