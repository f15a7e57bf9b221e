package library.model;

public record Book(
    int id, String title, boolean isLent) {

  public Book withLent(boolean lent) {
    return new Book(id, title, lent);
  }
}
