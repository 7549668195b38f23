program:
  term: program
  definition: A list of instructions that a computer follows.
  chinese: 程序
statement:
  term: statement
  definition: One instruction in a program, usually ending with a semicolon.
  chinese: 语句
output:
  term: output
  definition: Anything that a program prints.
  chinese: 输出
main-function:
  term: main function
  definition: The part of a C++ program where running begins.
  chinese: 主函数
header:
  term: header
  definition: 'A file of ready-made tools that #include adds to a program.'
  chinese: 头文件
newline:
  term: newline
  definition: The invisible character that ends one line and starts the next.
  chinese: 换行符
escape-sequence:
  term: escape sequence
  definition: A backslash and the character after it, standing for one special character.
  chinese: 转义字符
expression:
  term: expression
  definition: A piece of code that works out a value, such as 2 + 3.
  chinese: 表达式
comment:
  term: comment
  definition: A note for people that the compiler skips.
  chinese: 注释
compiler:
  term: compiler
  definition: A tool that translates your code into instructions the computer can run.
  chinese: 编译器
compile-error:
  term: compile error
  definition: A mistake that breaks the rules of C++, so the program cannot start.
  chinese: 编译错误
bug:
  term: bug
  definition: A mistake that makes a program do the wrong thing.
  chinese: 程序错误
input:
  term: input
  definition: The information given to a program while it runs.
  chinese: 输入
integer:
  term: integer
  definition: A whole number, such as 7, 0 or -12.
  chinese: 整数
whitespace:
  term: whitespace
  definition: Spaces, tabs and newlines, which separate values in the input.
  chinese: 空白字符
string:
  term: string
  definition: A piece of text, made of characters in a row.
  chinese: 字符串
floating-point-number:
  term: floating-point number
  definition: A number that can have a decimal part, stored in a double or a float.
  chinese: 浮点数
variable:
  term: variable
  definition: A named box that holds one value.
  chinese: 变量
declaration:
  term: declaration
  definition: A statement that introduces a name and gives its type.
  chinese: 声明
assignment:
  term: assignment
  definition: Storing a value in a variable with =, replacing the old value.
  chinese: 赋值
initialisation:
  term: initialisation
  definition: Giving a variable its first value when it is made.
  chinese: 初始化
data-type:
  term: data type
  definition: The kind of value that a variable can hold, such as int or double.
  chinese: 数据类型
overflow:
  term: overflow
  definition: What happens when a result is too big for its type.
  chinese: 溢出
byte:
  term: byte
  definition: A small unit of computer memory, made of eight bits.
  chinese: 字节
character:
  term: character
  definition: One letter, digit, space or symbol, stored in a char.
  chinese: 字符
ascii:
  term: ASCII
  definition: The standard table that gives English letters, digits and symbols a code from 0 to 127.
  chinese: ASCII 码
boolean:
  term: Boolean
  definition: A value that is either true or false, stored in a bool.
  chinese: 布尔值
identifier:
  term: identifier
  definition: A name that you choose for something in your program.
  chinese: 标识符
keyword:
  term: keyword
  definition: A word that C++ keeps for itself, such as int or return.
  chinese: 关键字
constant:
  term: constant
  definition: A value that cannot change while the program runs.
  chinese: 常量
temporary-variable:
  term: temporary variable
  definition: A spare variable that keeps a value safe for a moment.
  chinese: 临时变量
operator:
  term: operator
  definition: A symbol that does something with values, such as + or *.
  chinese: 运算符
precedence:
  term: precedence
  definition: The rules that decide which operator is worked out first.
  chinese: 优先级
integer-division:
  term: integer division
  definition: Dividing one integer by another and dropping the fraction.
  chinese: 整数除法
remainder:
  term: remainder
  definition: What is left over after integer division, found with %.
  chinese: 余数
compound-assignment:
  term: compound assignment
  definition: An operator such as += that calculates and stores in one step.
  chinese: 复合赋值
increment:
  term: increment
  definition: To add 1 to a variable, written ++.
  chinese: 自增
decrement:
  term: decrement
  definition: To take 1 from a variable, written --.
  chinese: 自减
type-conversion:
  term: type conversion
  definition: Turning a value of one type into a value of another type.
  chinese: 类型转换
cast:
  term: cast
  definition: A conversion that you ask for by writing the new type in brackets.
  chinese: 强制类型转换
format-specifier:
  term: format specifier
  definition: A marker such as %d that shows printf or scanf where a value goes and what type it has.
  chinese: 格式说明符
condition:
  term: condition
  definition: An expression that is tested to see whether it is true or false.
  chinese: 条件
comparison-operator:
  term: comparison operator
  definition: An operator such as < or == that compares two values and gives true or false.
  chinese: 关系运算符
block:
  term: block
  definition: A group of statements between curly braces.
  chinese: 语句块
branch:
  term: branch
  definition: One of the paths that a program can choose between.
  chinese: 分支
logical-operator:
  term: logical operator
  definition: An operator that joins or flips conditions, meaning and, or, or not.
  chinese: 逻辑运算符
short-circuit-evaluation:
  term: short-circuit evaluation
  definition: Skipping the right side of a logical operator when the left side settles the answer.
  chinese: 短路求值
nesting:
  term: nesting
  definition: Putting one structure, such as an if or a loop, inside another.
  chinese: 嵌套
conditional-operator:
  term: conditional operator
  definition: 'The ? and : pair, which picks one of two values.'
  chinese: 条件运算符
fall-through:
  term: fall-through
  definition: Running on from one case of a switch into the next because there is no break.
  chinese: case 穿透
loop:
  term: loop
  definition: Code that repeats while a condition is true.
  chinese: 循环
loop-body:
  term: loop body
  definition: The statements that a loop repeats.
  chinese: 循环体
infinite-loop:
  term: infinite loop
  definition: A loop that never ends.
  chinese: 死循环
loop-variable:
  term: loop variable
  definition: The variable that counts the rounds of a loop.
  chinese: 循环变量
flag:
  term: flag
  definition: A bool variable that remembers whether something has happened.
  chinese: 标志变量
digit:
  term: digit
  definition: One of the symbols 0 to 9 in a written number.
  chinese: 数位
nested-loop:
  term: nested loop
  definition: A loop inside another loop.
  chinese: 嵌套循环
array:
  term: array
  definition: A row of boxes of the same type that share one name.
  chinese: 数组
element:
  term: element
  definition: One of the values in an array or vector.
  chinese: 元素
index:
  term: index
  definition: The number that gives a position in an array or string, counting from 0.
  chinese: 下标
out-of-bounds:
  term: out of bounds
  definition: Using an index that lies outside an array.
  chinese: 越界
counting-array:
  term: counting array
  definition: An array whose element at index v records how often v has appeared.
  chinese: 计数数组
concatenation:
  term: concatenation
  definition: Joining strings end to end.
  chinese: 字符串拼接
substring:
  term: substring
  definition: A run of neighbouring characters taken from a string.
  chinese: 子串
vector:
  term: vector
  definition: An array that can grow and shrink while the program runs.
  chinese: 动态数组
function:
  term: function
  definition: A named piece of code that does one job when it is called.
  chinese: 函数
function-call:
  term: function call
  definition: Running a function by writing its name and round brackets.
  chinese: 函数调用
parameter:
  term: parameter
  definition: A variable of a function that receives a value from the call.
  chinese: 形参
argument:
  term: argument
  definition: A value that a call hands to a function.
  chinese: 实参
return-value:
  term: return value
  definition: The answer that a function hands back to its caller.
  chinese: 返回值
scope:
  term: scope
  definition: The part of a program where a name can be used.
  chinese: 作用域
local-variable:
  term: local variable
  definition: A variable declared inside a function or block, and usable only there.
  chinese: 局部变量
global-variable:
  term: global variable
  definition: A variable declared outside all functions, which the functions below it share.
  chinese: 全局变量
pass-by-value:
  term: pass by value
  definition: Giving a function its own copy of an argument.
  chinese: 值传递
reference:
  term: reference
  definition: Another name for a variable that already exists.
  chinese: 引用
absolute-value:
  term: absolute value
  definition: How far a number is from zero, ignoring its sign.
  chinese: 绝对值
square-root:
  term: square root
  definition: The number, zero or above, that gives a value when multiplied by itself.
  chinese: 平方根
struct:
  term: struct
  definition: A type that you design, which keeps several named values together.
  chinese: 结构体
member:
  term: member
  definition: One of the named values inside a struct.
  chinese: 成员
two-dimensional-array:
  term: two-dimensional array
  definition: An array arranged in rows and columns, where each element has two indexes.
  chinese: 二维数组
main-diagonal:
  term: main diagonal
  definition: The cells of a square grid from top left to bottom right, where row equals column.
  chinese: 主对角线
direction-array:
  term: direction array
  definition: An array of the row or column changes that lead to each neighbouring cell.
  chinese: 方向数组
