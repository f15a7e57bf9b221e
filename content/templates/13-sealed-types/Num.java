record Num(int value) implements Expr {}
