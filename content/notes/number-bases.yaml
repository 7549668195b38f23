title: Number bases
level: 3
tags: [number-bases]
body: |
  We count with ten digits, so we use [base](term:number-base) 10, or decimal. Each column is worth ten times the column on its right.

  [Binary](term:binary) is base 2. Its digits are 0 and 1, and each column is worth **twice** the one on its right.

  ![The binary digits 1, 1, 0, 1 sit in columns worth 8, 4, 2 and 1, which makes 8 plus 4 plus 1, or 13](note-binary-columns)

  Octal is base 8, with digits 0 to 7. [Hexadecimal](term:hexadecimal), or hex, is base 16. After 9 it uses A to F for 10 to 15.

  **To decimal:** multiply each digit by its column and add. Hex 2F is 2 × 16 + 15 = 47.

  **From decimal:** keep dividing by the base. Read the remainders from **last to first**. So 13 is 1101.

  | Divide | Result | Remainder |
  | --- | --- | --- |
  | 13 ÷ 2 | 6 | 1 |
  | 6 ÷ 2 | 3 | 0 |
  | 3 ÷ 2 | 1 | 1 |
  | 1 ÷ 2 | 0 | 1 |

  **A shortcut:** one hex digit is four bits, and one octal digit is three. Group the bits from the right. 101111 is 10 1111, or hex 2F. It is also 101 111, or octal 57.

  **After the point,** binary columns are worth 0.5, 0.25, 0.125 and so on. Binary 0.11 is 0.75.

  **In C++,** a number starting with `0x` is hex, and `0b` is binary. One starting with just `0` is octal, so `010` is eight!
example:
  code: |
    #include <iostream>
    #include <string>
    using namespace std;

    int main() {
      int n, base;
      cin >> n >> base;
      string digits = "0123456789ABCDEF";
      string result = "";
      do {
        // Each new digit goes in front.
        result = digits[n % base] + result;
        n /= base;
      } while (n > 0);
      cout << result << endl;
      return 0;
    }
  input: "47 16\n"
  output: "2F\n"
questions:
  - id: q1
    type: choice
    stem: What is decimal 22 in binary?
    options: ['01101', '10110', '11010', '10101']
    optionFormat: code
    answer: B
    explanation: 22 = 16 + 4 + 2, so those three columns hold a 1. You get 01101 if you read the remainders in the wrong order.
  - id: q2
    type: choice
    stem: What does this print?
    code: cout << 0x1A + 012;
    options: ['36', '38', '32', '122']
    optionFormat: code
    answer: A
    check: output
    explanation: '`0x1A` is 16 + 10 = 26. The leading zero makes `012` octal, so it is 8 + 2 = 10, not twelve.'
  - id: q3
    type: truefalse
    stem: 781 can be an octal number.
    answer: false
    explanation: Octal has eight digits, 0 to 7. There is no digit 8, just as decimal has no single digit for ten.
