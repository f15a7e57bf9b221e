package library.data;

import java.util.HashMap;
import java.util.Map;
import java.util.Optional;
import library.model.Book;

public class MemoryRepository
    implements BookRepository {
  private final Map<Integer, Book> books =
      new HashMap<>();

  @Override
  public Optional<Book> findById(int id) {
    return Optional.ofNullable(
        books.get(id));
  }

  @Override
  public void save(Book book) {
    books.put(book.id(), book);
  }
}
