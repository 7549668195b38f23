title: Congruence
level: 5
tags: [congruence]
body: |
  On a clock, 3, 15 and 27 hours after midnight all look the same. Each leaves remainder 3 when divided by 12.

  ![A clock marked 0 to 11. The numbers 3, 15 and 27 all land on 3](note-remainder-clock)

  Numbers with the same remainder are [congruent](term:congruent). We write **15 ≡ 3 (mod 12)**. Another way to test it: their difference is a multiple of 12.

  **Take remainders early**

  When you add, subtract or multiply, you may swap any number for its remainder. The final remainder stays the same. This keeps huge answers small.

  ```cpp
  sum = (a % m + b % m) % m;
  product = (a % m) * (b % m) % m;
  difference = (a % m - b % m + m) % m;
  ```

  **Three traps**

  - In C++, `-7 % 5` is −2, not 3. That is why the difference above adds m. For any x, `(x % m + m) % m` is from 0 to m − 1.
  - Two remainders near 10⁹ make a product near 10¹⁸. Use `long long`.
  - **Dividing does not work** this way. 12 ≡ 2 (mod 10), but halving both gives 6 and 1, which are not congruent.

  **Powers go round in circles**

  The last digit of a number is its remainder mod 10. Powers of 2 end in 2, 4, 8, 6, 2, 4, 8, 6 and so on. The pattern repeats every 4, so 2¹⁰ ends like 2², in 4.
example:
  code: |
    #include <iostream>
    using namespace std;

    int main() {
      // The last three digits of 7 to the
      // power n, without overflow.
      int n;
      cin >> n;
      int result = 1;
      for (int i = 0; i < n; i++)
        result = result * 7 % 1000;
      cout << result << endl;
      return 0;
    }
  input: "99\n"
  output: "143\n"
questions:
  - id: q1
    type: choice
    stem: Which number is congruent to 17 (mod 5)?
    options: ['35', '51', '42', '23']
    answer: C
    explanation: 17 and 42 both leave remainder 2, and 42 − 17 = 25 is a multiple of 5. The number 23 leaves 3.
  - id: q2
    type: blank
    stem: Powers of 3 end in 3, 9, 7, 1, 3, 9 and so on. What is the last digit of 3²³?
    answer: 7
    explanation: The pattern repeats every 4. Since 23 % 4 is 3, the power ends like 3³ = 27.
  - id: q3
    type: truefalse
    stem: This code prints `3`.
    code: cout << (2 - 6) % 7;
    answer: false
    prints: '-4'
    explanation: In C++ the remainder keeps the sign of the number being divided, so it prints −4. Add 7 to get 3.
