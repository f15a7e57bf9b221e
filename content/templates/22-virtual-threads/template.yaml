name: Virtual threads
description: Run a thousand waiting tasks at once.
java: 21
output: |
  Total: 4500
