public class Main {
  public static void main(String[] args) {
    Shape[] shapes = {
      new Circle(2), new Rectangle(3, 4),
    };
    for (Shape shape : shapes) {
      System.out.printf("%s: %.2f%n",
          shape.getName(), shape.getArea());
    }
  }
}
