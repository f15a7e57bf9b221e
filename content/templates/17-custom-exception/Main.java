public class Main {
  public static void main(String[] args) {
    String[] inputs = {"36", "-4", "ten"};
    for (String input : inputs) {
      try {
        int age = parseAge(input);
        System.out.println("Age " + age);
      } catch (InputException e) {
        System.out.println(e.getMessage());
      }
    }
  }

  static int parseAge(String text)
      throws InputException {
    int age;
    try {
      age = Integer.parseInt(text);
    } catch (NumberFormatException e) {
      throw new InputException(
          "Not a number: " + text, e);
    }
    if (age < 0) {
      throw new InputException(
          "Negative age: " + age);
    }
    return age;
  }
}
