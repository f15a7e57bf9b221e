package library.data;

import java.util.Optional;
import library.model.Book;

public interface BookRepository {
  Optional<Book> findById(int id);

  void save(Book book);
}
