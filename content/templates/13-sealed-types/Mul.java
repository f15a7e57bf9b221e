record Mul(Expr left, Expr right)
    implements Expr {}
