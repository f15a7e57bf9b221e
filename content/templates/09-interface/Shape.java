public interface Shape {
  double getArea();

  default String getName() {
    return getClass().getSimpleName();
  }
}
