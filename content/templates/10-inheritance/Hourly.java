public class Hourly extends Employee {
  private final int rate;
  private final int hours;

  public Hourly(
      String name, int rate, int hours) {
    super(name);
    this.rate = rate;
    this.hours = hours;
  }

  @Override
  public int getMonthlyPay() {
    return rate * hours;
  }
}
