package library.service;

import java.util.NoSuchElementException;
import library.data.BookRepository;
import library.model.Book;

public class LoanService {
  private final BookRepository books;

  public LoanService(BookRepository books) {
    this.books = books;
  }

  public Book lendBook(int id) {
    Book book = books.findById(id)
        .orElseThrow(() ->
            new NoSuchElementException(
                "No book with id " + id));
    if (book.isLent()) {
      throw new IllegalStateException(
          book.title() + " is on loan");
    }
    Book lent = book.withLent(true);
    books.save(lent);
    return lent;
  }
}
