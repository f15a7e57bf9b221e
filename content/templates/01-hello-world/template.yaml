name: Hello World
description: The smallest complete program.
output: Hello, World!
