public abstract class Employee {
  private final String name;

  protected Employee(String name) {
    this.name = name;
  }

  public abstract int getMonthlyPay();

  @Override
  public String toString() {
    return name + ": " + getMonthlyPay();
  }
}
