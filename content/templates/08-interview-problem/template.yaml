name: Interview problem
description: A Solution class and test cases that check it.
output: |
  PASS [0, 1]
  PASS [1, 2]
  PASS []
