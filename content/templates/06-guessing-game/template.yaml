name: Guessing game
description: A game loop with a random number and hints.
stdin: |
  50
  25
  31
output: |
  Guess 1 to 100
  50 is too high
  25 is too low
  31 is right!
