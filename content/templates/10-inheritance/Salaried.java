public class Salaried extends Employee {
  private final int salary;

  public Salaried(String name, int salary) {
    super(name);
    this.salary = salary;
  }

  @Override
  public int getMonthlyPay() {
    return salary / 12;
  }
}
