name: Sealed types and patterns
description: Model an expression tree and evaluate it with a switch.
java: 21
output: |
  20
