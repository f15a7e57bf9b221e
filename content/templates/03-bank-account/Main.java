import bank.Account;

public class Main {
  public static void main(String[] args) {
    Account account = new Account("Ada");
    account.deposit(50);
    account.withdraw(20);
    System.out.println(account);
  }
}
