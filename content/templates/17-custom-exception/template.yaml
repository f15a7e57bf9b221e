name: Custom exception
description: Validate input and report what is wrong with it.
output: |
  Age 36
  Negative age: -4
  Not a number: ten
