name: Command-line arguments
description: Read and check the arguments of a run.
args: Ada 3
output: |
  1. Ada
  2. Ada
  3. Ada
