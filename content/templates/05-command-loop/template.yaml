name: Command loop
description: A to-do list that reads commands until you quit.
stdin: |
  add Buy beans
  add Descale
  done Buy beans
  list
  quit
output: |
  Added: Buy beans
  Added: Descale
  Done: Buy beans
  To do: [Descale]
