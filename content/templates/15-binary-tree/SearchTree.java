import java.util.function.IntConsumer;

public class SearchTree {
  private static class Node {
    final int value;
    Node left;
    Node right;

    Node(int value) {
      this.value = value;
    }
  }

  private Node root;

  public void add(int value) {
    root = add(root, value);
  }

  public boolean contains(int value) {
    Node node = root;
    while (node != null
        && node.value != value) {
      node = value < node.value
          ? node.left
          : node.right;
    }
    return node != null;
  }

  public void visitInOrder(
      IntConsumer action) {
    visitInOrder(root, action);
  }

  private Node add(Node node, int value) {
    if (node == null) {
      return new Node(value);
    }
    if (value < node.value) {
      node.left = add(node.left, value);
    } else if (value > node.value) {
      node.right = add(node.right, value);
    }
    return node;
  }

  private void visitInOrder(
      Node node, IntConsumer action) {
    if (node != null) {
      visitInOrder(node.left, action);
      action.accept(node.value);
      visitInOrder(node.right, action);
    }
  }
}
