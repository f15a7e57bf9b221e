record Add(Expr left, Expr right)
    implements Expr {}
