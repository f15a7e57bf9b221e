name: Layered application
description: A model, a repository and a service in separate packages.
java: 17
output: |
  Book[id=1, title=Emma, isLent=true]
  Emma is on loan
