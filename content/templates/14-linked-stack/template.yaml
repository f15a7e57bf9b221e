name: Generic data structure
description: A linked stack that works in a for-each loop.
output: |
  Left cart
  menu
  home
