name: Regular expressions
description: Extract named groups from lines of text.
stdin: |
  09:15 INFO Server started
  09:17 ERROR Disk is full
  not a log line
output: |
  [INFO] Server started at 09:15
  [ERROR] Disk is full at 09:17
  Skipped: not a log line
