name: Streams and records
description: Filter, sort and group a list of records.
java: 17
output: |
  [espresso, latte, cortado]
  {Oslo=55, Rome=115}
