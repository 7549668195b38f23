algorithm:
  term: algorithm
  definition: A list of exact steps that solves a problem.
  chinese: 算法
enumeration:
  term: enumeration
  definition: Solving a problem by testing every possible answer in turn.
  chinese: 枚举
candidate:
  term: candidate
  definition: A possible answer that still has to be tested.
  chinese: 候选解
time-complexity:
  term: time complexity
  definition: How the number of steps grows as the input gets bigger.
  chinese: 时间复杂度
pruning:
  term: pruning
  definition: Skipping candidates that cannot possibly be the answer.
  chinese: 剪枝
simulation:
  term: simulation
  definition: Acting out a set of rules in a program, one step at a time.
  chinese: 模拟
state:
  term: state
  definition: The values that describe a situation at one moment.
  chinese: 状态
recurrence:
  term: recurrence
  definition: A rule that works out the next value from earlier ones.
  chinese: 递推
fibonacci-sequence:
  term: Fibonacci sequence
  definition: The numbers 1, 1, 2, 3, 5, 8 and so on, where each is the sum of the two before it.
  chinese: 斐波那契数列
prefix-sum:
  term: prefix sum
  definition: The total of an array from its start up to one position.
  chinese: 前缀和
pascal-triangle:
  term: Pascal's triangle
  definition: A triangle of numbers with ones down its sides, where every other number is the sum of the two above it.
  chinese: 杨辉三角
bubble-sort:
  term: bubble sort
  definition: Sorting by swapping neighbours that are in the wrong order.
  chinese: 冒泡排序
selection-sort:
  term: selection sort
  definition: Sorting by picking the smallest remaining value again and again.
  chinese: 选择排序
insertion-sort:
  term: insertion sort
  definition: Sorting by sliding each new value into an already sorted part.
  chinese: 插入排序
stable-sort:
  term: stable sort
  definition: A sort that keeps equal items in their original order.
  chinese: 稳定排序
counting-sort:
  term: counting sort
  definition: Sorting by counting how many times each value appears.
  chinese: 计数排序
comparator:
  term: comparator
  definition: A function that says whether one item must come before another.
  chinese: 比较函数
factor:
  term: factor
  definition: A whole number that divides another with no remainder.
  chinese: 因数
prime:
  term: prime
  definition: A whole number above 1 whose only factors are 1 and itself.
  chinese: 质数（素数）
composite:
  term: composite
  definition: A whole number above 1 that is not prime.
  chinese: 合数
sieve:
  term: sieve
  definition: A way to find primes by crossing out the multiples of each prime.
  chinese: 筛法
greatest-common-divisor:
  term: greatest common divisor
  definition: The biggest whole number that divides two numbers exactly.
  chinese: 最大公约数
lowest-common-multiple:
  term: lowest common multiple
  definition: The smallest positive number that two numbers both divide exactly.
  chinese: 最小公倍数
euclid-algorithm:
  term: Euclid's algorithm
  definition: Finding the greatest common divisor by taking remainders until one is zero.
  chinese: 欧几里得算法（辗转相除法）
prime-factorisation:
  term: prime factorisation
  definition: A number written as primes multiplied together.
  chinese: 质因数分解
exponent:
  term: exponent
  definition: How many copies of a number are multiplied together in a power.
  chinese: 指数
linear-search:
  term: linear search
  definition: Looking for a value by checking every item in turn.
  chinese: 顺序查找
binary-search:
  term: binary search
  definition: Searching sorted values by throwing away half of them at each step.
  chinese: 二分查找
lower-bound:
  term: lower bound
  definition: The first position in a sorted array whose value is at least the target.
  chinese: 下界
upper-bound:
  term: upper bound
  definition: The first position in a sorted array whose value is greater than the target.
  chinese: 上界
monotonic:
  term: monotonic
  definition: Changing in one direction only, and never turning back.
  chinese: 单调
recursion:
  term: recursion
  definition: A function solving a problem by calling itself on a smaller one.
  chinese: 递归
base-case:
  term: base case
  definition: A case so small that a recursive function answers it without another call.
  chinese: 递归边界
call-stack:
  term: call stack
  definition: The pile of function calls that have started but not yet finished.
  chinese: 调用栈
memoisation:
  term: memoisation
  definition: Saving a function's answers so that none is worked out twice.
  chinese: 记忆化
divide-and-conquer:
  term: divide and conquer
  definition: Splitting a problem into smaller ones, solving them and combining the answers.
  chinese: 分治
fast-power:
  term: fast power
  definition: Working out a power by halving its exponent and squaring.
  chinese: 快速幂
merge-sort:
  term: merge sort
  definition: Sorting each half of an array and then merging the two halves.
  chinese: 归并排序
quicksort:
  term: quicksort
  definition: Sorting by splitting values around a pivot and then sorting each side.
  chinese: 快速排序
pivot:
  term: pivot
  definition: The value that quicksort compares the others with.
  chinese: 基准值
partition:
  term: partition
  definition: To move smaller values to one side of a pivot and the rest to the other.
  chinese: 划分
greedy-algorithm:
  term: greedy algorithm
  definition: An algorithm that takes the best-looking choice at each step and never undoes it.
  chinese: 贪心算法
counterexample:
  term: counterexample
  definition: One example that shows a rule is wrong.
  chinese: 反例
interval:
  term: interval
  definition: A stretch of time or numbers with a start and an end.
  chinese: 区间
two-pointers:
  term: two pointers
  definition: Using two indexes that move through an array without turning back.
  chinese: 双指针
depth-first-search:
  term: depth-first search
  definition: A search that follows one route as far as it can before going back to try another.
  chinese: 深度优先搜索
backtracking:
  term: backtracking
  definition: Undoing the latest choice so that a different one can be tried.
  chinese: 回溯
permutation:
  term: permutation
  definition: One way of putting some items in order, using each exactly once.
  chinese: 排列
flood-fill:
  term: flood fill
  definition: Marking every cell that can be reached from a starting cell.
  chinese: 泛洪算法
breadth-first-search:
  term: breadth-first search
  definition: A search that visits everything one step away, then two steps away, and so on.
  chinese: 广度优先搜索
queue:
  term: queue
  definition: A container in which the first item to go in is the first to come out.
  chinese: 队列
graph:
  term: graph
  definition: A set of vertices joined by edges.
  chinese: 图
vertex:
  term: vertex
  definition: One of the points in a graph.
  chinese: 顶点
edge:
  term: edge
  definition: A link between two vertices of a graph.
  chinese: 边
degree:
  term: degree
  definition: The number of edges that meet at a vertex.
  chinese: 度
adjacency-matrix:
  term: adjacency matrix
  definition: A table that says, for every two vertices, whether an edge joins them.
  chinese: 邻接矩阵
adjacency-list:
  term: adjacency list
  definition: A list of the neighbours of each vertex.
  chinese: 邻接表
connected-component:
  term: connected component
  definition: A group of vertices that can all reach each other, and nothing else.
  chinese: 连通分量
edge-weight:
  term: edge weight
  definition: A number on an edge, such as its length or cost.
  chinese: 边权
dijkstra-algorithm:
  term: Dijkstra's algorithm
  definition: Finding shortest paths by always finishing the nearest unfinished vertex.
  chinese: 迪杰斯特拉算法
relaxation:
  term: relaxation
  definition: Lowering the distance to a vertex when an edge gives a shorter route.
  chinese: 松弛
priority-queue:
  term: priority queue
  definition: A container that always hands out its most urgent item first.
  chinese: 优先队列
dynamic-programming:
  term: dynamic programming
  definition: Solving a problem by building a table of answers to smaller versions of it.
  chinese: 动态规划
transition:
  term: transition
  definition: The rule that works out one entry of a table from earlier entries.
  chinese: 状态转移方程
knapsack-problem:
  term: knapsack problem
  definition: Choosing items with the greatest total value that fit within a weight limit.
  chinese: 背包问题
subsequence:
  term: subsequence
  definition: What is left when some items, or none, are crossed out and the rest stay in order.
  chinese: 子序列
