// Permit another type, and the compiler
// lists each switch that must handle it.
sealed interface Expr
    permits Num, Add, Mul {}
