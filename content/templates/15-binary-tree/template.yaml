name: Binary search tree
description: Insert, search and traverse with recursion.
output: |
  1
  3
  6
  8
  10
  Has 6: true
