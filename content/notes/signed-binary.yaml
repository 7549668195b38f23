title: Negative numbers in binary
level: 3
tags: [signed-binary]
body: |
  Memory has no minus sign, only bits. So the leftmost bit is used as the **sign bit**. It is 1 for a negative number and 0 otherwise.

  There are three codes to know. A **positive** number is the same in all three: with 8 bits, 6 is 00000110. Here is how to write −6.

  1. [Sign-magnitude](term:sign-magnitude): write 6 and make the sign bit 1.
  2. [Ones' complement](term:ones-complement): keep the sign bit and flip all the others.
  3. [Two's complement](term:twos-complement): add 1 to that.

  ![Minus 6 is 10000110 in sign-magnitude, 11111001 in ones' complement and 11111010 in two's complement](note-signed-codes)

  Computers use **two's complement**, because ordinary adding then works for negative numbers too. It also has only one zero. The other two codes have both +0 and −0.

  **Reading two's complement:** with 8 bits, the sign bit is worth **−128**. The other columns are worth the usual amounts. So 11111010 is −128 + 122 = −6. All ones is always −1.

  | 8 bits | Range |
  | --- | --- |
  | Sign-magnitude | −127 to 127 |
  | Ones' complement | −127 to 127 |
  | Two's complement | −128 to 127 |
  | Unsigned | 0 to 255 |

  With n bits, two's complement goes from −2ⁿ⁻¹ to 2ⁿ⁻¹ − 1.
example:
  code: |
    #include <iostream>
    using namespace std;

    int main() {
      int n;
      cin >> n;
      // In 8 bits, -6 looks like 256 - 6.
      if (n < 0) n += 256;
      for (int c = 128; c >= 1; c /= 2) {
        cout << n / c;
        n %= c;
      }
      cout << endl;
      return 0;
    }
  input: "-6\n"
  output: "11111010\n"
questions:
  - id: q1
    type: choice
    stem: What is −9 in 8-bit two's complement?
    options: ['10001001', '11110110', '11110111', '01110111']
    optionFormat: code
    answer: C
    explanation: Sign-magnitude is 10001001. Flipping all but the sign bit gives 11110110. You must still add 1, which gives 11110111.
  - id: q2
    type: blank
    stem: The 8-bit two's complement code `10000011` stands for which decimal number?
    answer: '-125'
    explanation: The sign bit is worth −128 and the rest is 3, which makes −125. It would be −3 only in sign-magnitude.
  - id: q3
    type: truefalse
    stem: To write +20 in two's complement, you flip its bits and add 1.
    answer: false
    explanation: A positive number is written in plain binary in all three codes. Flipping every bit and adding 1 would give −20.
