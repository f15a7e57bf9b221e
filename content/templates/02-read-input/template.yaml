name: Read input
description: Read a line and some numbers with Scanner.
stdin: |
  Ada
  3 4 5
output: |
  Hello, Ada
  Total: 12
