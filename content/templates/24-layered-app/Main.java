import library.data.MemoryRepository;
import library.model.Book;
import library.service.LoanService;

public class Main {
  public static void main(String[] args) {
    var books = new MemoryRepository();
    books.save(new Book(1, "Emma", false));

    var loans = new LoanService(books);
    System.out.println(loans.lendBook(1));
    try {
      loans.lendBook(1);
    } catch (IllegalStateException e) {
      System.out.println(e.getMessage());
    }
  }
}
