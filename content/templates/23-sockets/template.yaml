name: Socket client and server
description: Exchange a line of text over localhost.
java: 11
output: |
  Echo: hello
