public class Main {
  public static void main(String[] args) {
    SearchTree tree = new SearchTree();
    int[] values = {8, 3, 10, 1, 6};
    for (int value : values) {
      tree.add(value);
    }
    tree.visitInOrder(
        value -> System.out.println(value));
    System.out.println(
        "Has 6: " + tree.contains(6));
  }
}
