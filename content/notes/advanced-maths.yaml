title: Trigonometry and logarithms
level: 7
tags: [advanced-maths]
body: |
  These functions come from `<cmath>`. With whole numbers or `double` values, they all return a `double`.

  **Angles**

  A ramp makes a right-angled triangle. Its angle decides how the sides compare.

  ![A right-angled triangle with its angle marked. The side across from the angle is the opposite, the side beside it is the adjacent, and the longest side is the hypotenuse](note-right-triangle)

  - `sin` is opposite ÷ hypotenuse.
  - `cos` is adjacent ÷ hypotenuse.
  - `tan` is opposite ÷ adjacent.

  C++ measures angles in [radians](term:radian), **not degrees**. 180° is π radians, so multiply degrees by π ÷ 180. `asin`, `acos` and `atan` go back from a ratio to an angle, and `acos(-1)` gives π.

  Remember that sin 30° = cos 60° = 0.5, sin 90° = cos 0° = 1, and tan 45° = 1. For every angle, sin²x + cos²x = 1.

  Past 90°, picture a point going anticlockwise round a circle of radius 1, starting on the right. The cosine is how far right of the centre it is, and the sine is how far up. So cos 120° is −0.5.

  **Powers and logarithms**

  `pow(2, 5)` is 32. A [logarithm](term:logarithm) asks the opposite question: 2 to the power of what makes 32?

  | Call | Base | Result |
  | --- | --- | --- |
  | `log2(32)` | 2 | 5 |
  | `log10(1000)` | 10 | 3 |
  | `log(1)` | e | 0 |

  Plain `log` uses the special number e, about 2.718. `exp(x)` is e to the power x. For any other base b, use `log(x) / log(b)`.

  Logarithms turn multiplying into adding: log(a × b) = log a + log b. They turn powers into multiplying: log(aᵏ) = k × log a. Only positive numbers have them.

  To count a whole number's digits, round its `log10` down and add 1. For 4500 that is 3 + 1.

  Results can be a tiny bit off, so do not compare them with `==`. Check that the difference is very small.
example:
  code: |
    #include <cmath>
    #include <iostream>
    using namespace std;

    int main() {
      // How high does a 10 m ramp rise
      // at 30 degrees?
      double pi = acos(-1);
      double angle = 30 * pi / 180;
      cout << 10 * sin(angle) << endl;

      // How many doublings make 1024?
      cout << log2(1024) << endl;
      return 0;
    }
  output: |
    5
    10
questions:
  - id: q1
    type: choice
    stem: '`pi` holds π. Which gives the cosine of 60 degrees?'
    options: ['cos(pi / 3)', 'cos(60)', 'cos(60 * 180 / pi)', 'acos(pi / 3)']
    optionFormat: code
    answer: A
    explanation: 60 × π ÷ 180 is π ÷ 3. `cos(60)` would use an angle of 60 radians.
  - id: q2
    type: blank
    stem: What does this print?
    code: cout << log2(64) + log10(100);
    answer: 8
    check: output
    explanation: 2⁶ is 64 and 10² is 100, so the sum is 6 + 2.
  - id: q3
    type: truefalse
    stem: This code prints `1`.
    code: cout << log(10);
    answer: false
    prints: '2.30259'
    explanation: '`log` uses base e, so it prints about 2.3. It is `log10(10)` that gives 1.'
