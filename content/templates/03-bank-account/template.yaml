name: Classes in a package
description: A bank account class in its own file and package.
output: Ada has 30
