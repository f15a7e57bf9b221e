name: Class hierarchy
description: An abstract class and two subclasses.
output: |
  Ada: 5000
  Alan: 3600
