name: Read and write files
description: Read a data file of the project and write a report.
java: 11
output: |
  books: 25
  food: 20
  travel: 30
