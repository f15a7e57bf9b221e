name: Interface and classes
description: One interface with two implementations.
output: |
  Circle: 12.57
  Rectangle: 12.00
