# The one list of topic tags for lessons, notes, papers and the Mistake Book: id and title.
output: Output
input: Input
comments-errors: Comments and errors
variables: Variables
identifiers: Names and constants
data-types: Data types
ascii: Characters and ASCII
operators: Operators
type-conversion: Type conversion
formatted-io: printf and scanf
branches: Branches
logic: Logical operators
loops: Loops
nested-loops: Nested loops
arrays: Arrays
strings: Strings
vectors: Vectors
functions: Functions
scope: Scope
references: Passing parameters
maths-functions: Maths functions
structs: Structs
two-dimensional-arrays: Two-dimensional arrays
enumeration: Enumeration
simulation: Simulation
recurrence: Recurrence
prefix-sums: Prefix sums
sorting: Sorting
primes: Primes and sieves
gcd: GCD and LCM
factorisation: Factorisation
binary-search: Binary search
recursion: Recursion
divide-and-conquer: Divide and conquer
greedy: Greedy
dfs: Depth-first search
bfs: Breadth-first search
graphs: Graphs
shortest-paths: Shortest paths
dynamic-programming: Dynamic programming
knapsack: Knapsack
subsequences: LIS and LCS
computer-basics: Parts of a computer
computer-history: History and operating systems
storage: Memory and storage
networks: Networks
languages: Kinds of language
flowcharts: Flowcharts
random-numbers: Random numbers
number-bases: Number bases
signed-binary: Negative numbers in binary
bitwise: Bitwise operators
pseudocode: Pseudocode
pointers: Pointers
complexity: Complexity
files: Files
exceptions: Exceptions
congruence: Congruence
big-integers: Big integers
linked-lists: Linked lists
stacks-queues: Stacks and queues
trees: Trees
binary-search-trees: Binary search trees
huffman-gray: Huffman and Gray codes
classes: Classes
inheritance: Inheritance and polymorphism
advanced-maths: Trigonometry and logarithms
graph-properties: Degrees and routes
directed-graphs: Directed graphs
dp-patterns: More DP patterns
interval-dp: Interval DP
hash-tables: Hash tables
combinatorics: Counting and combinations
binary-lifting: Binary lifting
algebra-geometry: Equations and areas
spanning-trees: Minimum spanning trees
floyd: All-pairs shortest paths
optimisation: Optimisation
