public class Main {
  public static void main(String[] args) {
    // (2 + 3) * 4
    Expr expr = new Mul(
        new Add(new Num(2), new Num(3)),
        new Num(4));
    System.out.println(evaluate(expr));
  }

  static int evaluate(Expr expr) {
    return switch (expr) {
      case Num(int value) -> value;
      case Add(Expr a, Expr b) ->
          evaluate(a) + evaluate(b);
      case Mul(Expr a, Expr b) ->
          evaluate(a) * evaluate(b);
    };
  }
}
