package bank;

public class Account {
  private final String owner;
  private int balance;

  public Account(String owner) {
    this.owner = owner;
  }

  public void deposit(int amount) {
    requirePositive(amount);
    balance += amount;
  }

  public void withdraw(int amount) {
    requirePositive(amount);
    if (amount > balance) {
      throw new IllegalStateException(
          "Not enough money");
    }
    balance -= amount;
  }

  private void requirePositive(int amount) {
    if (amount <= 0) {
      throw new IllegalArgumentException(
          "Amount must be positive");
    }
  }

  @Override
  public String toString() {
    return owner + " has " + balance;
  }
}
