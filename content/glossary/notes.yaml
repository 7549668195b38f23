cpu: { term: CPU, definition: The chip that follows a program's instructions and does the calculations., chinese: 中央处理器 }
hardware: { term: hardware, definition: The parts of a computer that you can touch., chinese: 硬件 }
software: { term: software, definition: The programs that run on a computer., chinese: 软件 }
operating-system: { term: operating system, definition: The software that manages a computer and lets other programs run on it., chinese: 操作系统 }
bit: { term: bit, definition: 'The smallest piece of data, either 0 or 1.', chinese: 位 }
ram: { term: RAM, definition: Working memory that is wiped when the power goes off., chinese: 随机存取存储器 }
rom: { term: ROM, definition: Read-only memory that keeps its contents without power., chinese: 只读存储器 }
cache: { term: cache, definition: 'A small, very fast memory between the CPU and RAM.', chinese: 高速缓存 }
ip-address: { term: IP address, definition: The number that identifies a device on a network., chinese: IP 地址 }
protocol: { term: protocol, definition: A set of rules that computers follow to talk to each other., chinese: 协议 }
machine-language: { term: machine language, definition: Instructions in 0s and 1s that a CPU can run directly., chinese: 机器语言 }
assembly-language: { term: assembly language, definition: A language with a short word for each machine instruction., chinese: 汇编语言 }
high-level-language: { term: high-level language, definition: A language close to words and maths that works on many kinds of CPU., chinese: 高级语言 }
interpreter: { term: interpreter, definition: A program that translates and runs another program as it goes., chinese: 解释器 }
flowchart: { term: flowchart, definition: A picture of a program's steps made of shapes and arrows., chinese: 流程图 }
random-seed: { term: seed, definition: The starting number that decides a whole list of random-looking numbers., chinese: 随机数种子 }
number-base: { term: base, definition: How many different digits a way of writing numbers uses., chinese: 进制 }
binary: { term: binary, definition: 'Base 2, which uses only the digits 0 and 1.', chinese: 二进制 }
hexadecimal: { term: hexadecimal, definition: 'Base 16, which uses 0 to 9 and A to F.', chinese: 十六进制 }
sign-magnitude: { term: sign-magnitude, definition: A sign bit followed by the size of the number in binary., chinese: 原码 }
ones-complement: { term: ones' complement, definition: A code that writes a negative number by flipping every bit of the positive one., chinese: 反码 }
twos-complement: { term: two's complement, definition: A code that writes a negative number by flipping every bit of the positive one and adding 1., chinese: 补码 }
bitwise-operator: { term: bitwise operator, definition: An operator that works on the separate bits of whole numbers., chinese: 位运算符 }
exclusive-or: { term: XOR, definition: An operation that gives 1 where two bits differ and 0 where they match., chinese: 异或 }
pseudocode: { term: pseudocode, definition: 'Code-like steps written for people, not for a compiler.', chinese: 伪代码 }
memory-address: { term: address, definition: The number that says where a value is in memory., chinese: 地址 }
pointer: { term: pointer, definition: A variable that holds an address., chinese: 指针 }
dereference: { term: dereference, definition: To follow a pointer to the value that it points at., chinese: 解引用 }
space-complexity: { term: space complexity, definition: How the memory that a program needs grows with the size of its input., chinese: 空间复杂度 }
redirection: { term: redirection, definition: Making the usual input or output use a file., chinese: 重定向 }
exception: { term: exception, definition: A value that is thrown to report a problem while a program runs., chinese: 异常 }
congruent: { term: congruent, definition: Leaving the same remainder when divided by a given number., chinese: 同余 }
big-integer: { term: big integer, definition: 'A whole number too large for the built-in types, stored digit by digit.', chinese: 高精度整数 }
linked-list: { term: linked list, definition: A chain of nodes in which each one points to the next., chinese: 链表 }
node: { term: node, definition: 'One item of a linked list or tree, with its value and its links.', chinese: 结点 }
stack: { term: stack, definition: A pile of values where the last one in is the first one out., chinese: 栈 }
circular-queue: { term: circular queue, definition: A queue in an array whose positions wrap round to the start., chinese: 循环队列 }
tree: { term: tree, definition: Nodes joined so that there is exactly one route between any two., chinese: 树 }
leaf: { term: leaf, definition: A node with no children., chinese: 叶子结点 }
binary-tree: { term: binary tree, definition: A tree in which each node has at most a left child and a right child., chinese: 二叉树 }
complete-binary-tree: { term: complete binary tree, definition: A binary tree filled level by level from left to right with no gaps., chinese: 完全二叉树 }
tree-traversal: { term: traversal, definition: A walk that visits every node once., chinese: 遍历 }
binary-search-tree: { term: binary search tree, definition: A binary tree with smaller values to the left of each node and larger values to the right., chinese: 二叉排序树 }
huffman-code: { term: Huffman code, definition: A code that gives common symbols short bit patterns to make a message as short as it can., chinese: 哈夫曼编码 }
gray-code: { term: Gray code, definition: An order of bit patterns in which neighbours differ in exactly one bit., chinese: 格雷码 }
class: { term: class, definition: A type that keeps data together with the functions that use it., chinese: 类 }
object: { term: object, definition: One value made from a class., chinese: 对象 }
constructor: { term: constructor, definition: The function that sets up a new object., chinese: 构造函数 }
destructor: { term: destructor, definition: The function that runs when an object's life ends., chinese: 析构函数 }
encapsulation: { term: encapsulation, definition: Hiding an object's data so that only its own functions can change it., chinese: 封装 }
inheritance: { term: inheritance, definition: Making a new class that starts with the members of another., chinese: 继承 }
polymorphism: { term: polymorphism, definition: One call doing different things for different kinds of object., chinese: 多态 }
virtual-function: { term: virtual function, definition: A function whose version is chosen by the real type of the object., chinese: 虚函数 }
radian: { term: radian, definition: A unit of angle in which half a turn is π., chinese: 弧度 }
logarithm: { term: logarithm, definition: The power to which a base must be raised to make a number., chinese: 对数 }
interval-dp: { term: interval DP, definition: Dynamic programming that solves short stretches of a row before longer ones., chinese: 区间动态规划 }
hash-table: { term: hash table, definition: An array in which a key's slot is calculated from the key., chinese: 哈希表 }
hash-function: { term: hash function, definition: The rule that turns a key into a slot number., chinese: 哈希函数 }
hash-collision: { term: collision, definition: Two different keys being given the same slot., chinese: 冲突 }
combination: { term: combination, definition: A choice of things in which order does not matter., chinese: 组合 }
binary-lifting: { term: binary lifting, definition: 'Making a long jump out of stored jumps of 1, 2, 4, 8 and so on.', chinese: 倍增法 }
lowest-common-ancestor: { term: lowest common ancestor, definition: The deepest node that lies on the way from both of two nodes to the root., chinese: 最近公共祖先 }
linear-equation: { term: linear equation, definition: An equation in which the unknowns are only multiplied by numbers and added., chinese: 一次方程 }
minimum-spanning-tree: { term: minimum spanning tree, definition: The cheapest set of edges that joins every vertex of a graph., chinese: 最小生成树 }
disjoint-set: { term: disjoint-set union, definition: A structure that joins groups and tells whether two items are in the same group., chinese: 并查集 }
floyd-algorithm: { term: Floyd's algorithm, definition: A method that finds the shortest distance between every pair of vertices., chinese: 弗洛伊德算法 }
rolling-array: { term: rolling array, definition: Keeping only the latest rows of a table to save memory., chinese: 滚动数组 }
euler-path: { term: Euler path, definition: A route that uses every edge of a graph exactly once., chinese: 欧拉路径 }
bipartite-graph: { term: bipartite graph, definition: A graph whose vertices form two groups with every edge joining one group to the other., chinese: 二分图 }
strongly-connected-component: { term: strongly connected component, definition: A largest possible group of vertices that can all reach each other along the arrows., chinese: 强连通分量 }
topological-order: { term: topological order, definition: An order of the vertices in which every arrow points forwards., chinese: 拓扑排序 }
edit-distance: { term: edit distance, definition: 'The fewest inserts, deletes and replacements that turn one string into another.', chinese: 编辑距离 }
pigeonhole-principle: { term: pigeonhole principle, definition: 'If there are more things than boxes, some box must hold at least two.', chinese: 鸽巢原理 }
catalan-number: { term: Catalan number, definition: The number of ways to write n pairs of brackets so that they all match., chinese: 卡特兰数 }
derangement: { term: derangement, definition: An order in which nothing is in its own position., chinese: 错排 }
probability: { term: probability, definition: 'How likely something is, from 0 for impossible to 1 for certain.', chinese: 概率 }
