name: Contest solution
description: Fast input and output for problems with many test cases.
stdin: |
  2
  3
  1 2 3
  2
  4000000000 5
output: |
  6
  4000000005
