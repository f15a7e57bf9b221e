public class Main {
  public static void main(String[] args) {
    Employee[] staff = {
      new Salaried("Ada", 60_000),
      new Hourly("Alan", 30, 120),
    };
    for (Employee employee : staff) {
      System.out.println(employee);
    }
  }
}
