import java.util.Arrays;

public class Main {
  public static void main(String[] args) {
    checkCase(new int[] {2, 7, 5}, 9, 0, 1);
    checkCase(new int[] {3, 2, 4}, 6, 1, 2);
    checkCase(new int[] {1, 2}, 8);
  }

  static void checkCase(int[] numbers,
      int target, int... expected) {
    int[] actual = new Solution()
        .findPair(numbers, target);
    String text = Arrays.toString(actual);
    if (Arrays.equals(actual, expected)) {
      System.out.println("PASS " + text);
    } else {
      System.out.println("FAIL " + text
          + ", expected "
          + Arrays.toString(expected));
    }
  }
}
