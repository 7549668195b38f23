# Units in teaching order. `icon` is a Feather icon and `gradient` a theme gradient.
basics:
  - { id: output, title: Output, icon: terminal, gradient: blue, premium: false }
  - { id: input, title: Input, icon: log-in, gradient: teal, premium: false }
  - { id: variables, title: Variables, icon: box, gradient: purple, premium: false }
  - { id: operators, title: Operators, icon: percent, gradient: orange, premium: true }
  - { id: branches, title: Branches, icon: git-pull-request, gradient: green, premium: true }
  - { id: loops, title: Loops, icon: repeat, gradient: blue, premium: true }
  - { id: arrays, title: Arrays, icon: columns, gradient: purple, premium: true }
  - { id: functions, title: Functions, icon: tool, gradient: red, premium: true }
  - { id: structs, title: Structs, icon: package, gradient: amber, premium: true }
  - { id: grids, title: Two-dimensional arrays, icon: grid, gradient: teal, premium: true }
algorithms:
  - { id: enumeration, title: Enumeration, icon: list, gradient: blue, premium: false }
  - { id: simulation, title: Simulation, icon: play-circle, gradient: teal, premium: true }
  - { id: recurrence, title: Recurrence, icon: trending-up, gradient: purple, premium: true }
  - { id: sorting, title: Sorting, icon: bar-chart, gradient: orange, premium: true }
  - { id: number-theory, title: Number theory, icon: hash, gradient: green, premium: true }
  - { id: binary-search, title: Binary search, icon: crosshair, gradient: red, premium: true }
  - { id: recursion, title: Recursion, icon: layers, gradient: blue, premium: true }
  - { id: divide-conquer, title: Divide and conquer, icon: scissors, gradient: amber, premium: true }
  - { id: greedy, title: Greedy, icon: shopping-bag, gradient: green, premium: true }
  - { id: search, title: Search, icon: compass, gradient: teal, premium: true }
  - { id: graphs, title: Graph theory, icon: share-2, gradient: purple, premium: true }
  - { id: dp, title: Dynamic programming, icon: trello, gradient: slate, premium: true }
