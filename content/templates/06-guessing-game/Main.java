import java.util.Random;
import java.util.Scanner;

public class Main {
  public static void main(String[] args) {
    // Remove the seed, 42, to get a new
    // number on every run.
    Random random = new Random(42);
    int secret = random.nextInt(100) + 1;

    // Put your guesses under Args/Input.
    Scanner in = new Scanner(System.in);
    System.out.println("Guess 1 to 100");
    while (in.hasNextInt()) {
      int guess = in.nextInt();
      System.out.print(guess + " is ");
      if (guess == secret) {
        System.out.println("right!");
        return;
      }
      System.out.println(guess < secret
          ? "too low"
          : "too high");
    }
    System.out.println("No guesses left");
  }
}
