import java.util.*;
import java.util.stream.Collectors;

public class Main {
    interface Priced {
        double getPrice();
    }

    static class Item implements Priced {
        private final String name;
        private final int quantity;

        Item(String name, int quantity) {
            this.name = name;
            this.quantity = quantity;
        }

        @Override
        public double getPrice() {
            return quantity > 2 ? quantity * 1.5 : quantity * 2;
        }
    }

    public static void main(String[] args) {
        List<Item> items = new ArrayList<>();
        try (Scanner scanner = new Scanner("tea 2 coffee 3")) {
            while (scanner.hasNext()) {
                items.add(new Item(scanner.next(), scanner.nextInt()));
            }
        }
        for (Item item : items) {
            System.out.printf("%s %.2f%n", item.name, item.getPrice());
        }
        String names = items.stream().map(item -> item.name).collect(Collectors.joining(", "));
        System.out.println(items.size() + " items: " + names);
    }
}
