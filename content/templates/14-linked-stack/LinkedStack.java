import java.util.Iterator;
import java.util.NoSuchElementException;

public class LinkedStack<T>
    implements Iterable<T> {
  private static class Node<T> {
    final T value;
    final Node<T> next;

    Node(T value, Node<T> next) {
      this.value = value;
      this.next = next;
    }
  }

  private Node<T> top;

  public boolean isEmpty() {
    return top == null;
  }

  public void push(T value) {
    top = new Node<>(value, top);
  }

  public T pop() {
    T value = getValue(top);
    top = top.next;
    return value;
  }

  @Override
  public Iterator<T> iterator() {
    return new Iterator<T>() {
      private Node<T> current = top;

      @Override
      public boolean hasNext() {
        return current != null;
      }

      @Override
      public T next() {
        T value = getValue(current);
        current = current.next;
        return value;
      }
    };
  }

  private T getValue(Node<T> node) {
    if (node == null) {
      throw new NoSuchElementException();
    }
    return node.value;
  }
}
