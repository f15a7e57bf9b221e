import static java.util.Comparator.comparingInt;
import static java.util.stream.Collectors.groupingBy;
import static java.util.stream.Collectors.summingInt;

import java.util.List;
import java.util.TreeMap;

public class Main {
  record Sale(
      String city, String item, int cups) {}

  public static void main(String[] args) {
    var sales = List.of(
        new Sale("Oslo", "latte", 40),
        new Sale("Rome", "espresso", 90),
        new Sale("Oslo", "mocha", 15),
        new Sale("Rome", "cortado", 25));

    var popular = sales.stream()
        .filter(sale -> sale.cups() > 20)
        .sorted(comparingInt(Sale::cups)
            .reversed())
        .map(Sale::item)
        .toList();
    System.out.println(popular);

    var cupsByCity = sales.stream()
        .collect(groupingBy(
            Sale::city,
            TreeMap::new,
            summingInt(Sale::cups)));
    System.out.println(cupsByCity);
  }
}
