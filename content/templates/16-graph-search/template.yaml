name: Graph search
description: Find distances with breadth-first search.
java: 11
output: |
  {A=0, B=1, C=1, D=2, E=3}
