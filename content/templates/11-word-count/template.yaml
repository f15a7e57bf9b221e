name: Count with a map
description: Count the words of the input and rank them.
stdin: |
  To be, or not to be:
  that is the thing to ask.
output: |
  to=3
  be=2
  ask=1
