name: Thread pool
description: Split a calculation into tasks and collect the results.
output: |
  9592 primes
