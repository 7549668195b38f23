title: Bitwise operators
level: 3
tags: [bitwise]
body: |
  Think of a number as a row of light switches. A [bitwise operator](term:bitwise-operator) works on each switch separately. Write both numbers in binary, then go column by column.

  - `a & b` (AND) gives 1 where **both** bits are 1.
  - `a | b` (OR) gives 1 where **at least one** is 1.
  - `a ^ b` ([XOR](term:exclusive-or)) gives 1 where they **differ**. It does not mean "to the power of".

  ![12 is 1100 and 10 is 1010. AND gives 1000, which is 8. OR gives 1110, which is 14. XOR gives 0110, which is 6](note-bitwise-columns)

  - `~a` (NOT) flips every bit. For an `int`, that makes `-a - 1`.
  - `a << k` slides the bits left, doubling the number k times.
  - `a >> k` slides them right, halving it k times and rounding down.

  **Useful tricks**

  - `n & 1` is 1 when n is odd.
  - `(n >> k) & 1` reads bit k. The rightmost bit is bit 0.
  - `n | (1 << k)` switches bit k on.
  - `n & (n - 1)` switches off the lowest 1.
  - `n ^ n` is 0, and `n ^ 0` is n. So using XOR twice undoes it.

  **Use brackets.** `+` is done before `<<`, and `==` is done before `&`. Write `(n & 1) == 0`.

  Do not mix up `&` and `&&`. `4 & 2` is 0, but `4 && 2` is true.
example:
  code: |
    #include <iostream>
    using namespace std;

    int main() {
      int a = 12, b = 10;
      cout << "AND " << (a & b) << endl;
      cout << "OR " << (a | b) << endl;
      cout << "XOR " << (a ^ b) << endl;
      cout << "NOT " << ~a << endl;
      cout << "left " << (a << 1) << endl;
      cout << "right " << (a >> 2) << endl;
      return 0;
    }
  output: |
    AND 8
    OR 14
    XOR 6
    NOT -13
    left 24
    right 3
questions:
  - id: q1
    type: choice
    stem: What does this print?
    code: cout << (5 ^ 3);
    options: ['125', '7', '1', '6']
    optionFormat: code
    answer: D
    check: output
    explanation: 101 and 011 differ in the left two columns, giving 110, or 6. In C++, `^` never means a power, so the result is not 125.
  - id: q2
    type: blank
    stem: What does this print?
    code: |
      int n = 22, steps = 0;
      while (n > 0) {
        n = n & (n - 1);
        steps++;
      }
      cout << steps;
    answer: 3
    check: output
    explanation: Each step switches off one 1. In binary 22 is 10110, which has three of them.
  - id: q3
    type: truefalse
    stem: This code prints `8`.
    code: cout << (1 << 2 + 1);
    answer: true
    prints: '8'
    explanation: The adding is done first, so this is `1 << 3`, which is 8. You would get 5 from `(1 << 2) + 1`.
