title: Random numbers
level: 2
tags: [random-numbers]
body: |
  A dice game needs surprises. `rand()`, from `<cstdlib>`, gives a whole number from 0 up to a large limit called `RAND_MAX`.

  Use the [remainder](term:remainder) to shrink it to the range that you need.

  | Code | Gives |
  | --- | --- |
  | `rand() % 6` | 0 to 5 |
  | `rand() % 6 + 1` | 1 to 6 |
  | `rand() % 11 - 5` | −5 to 5 |

  The number after `%` is **how many** values there can be. The number added is the **smallest** value. So for any range from `a` to `b`, with both ends included:

  ```cpp
  rand() % (b - a + 1) + a
  ```

  **Not truly random**

  `rand()` follows a formula, so its numbers are called pseudo-random. The formula starts from a [seed](term:random-seed), which you set with `srand`. The same seed gives the same numbers again. With no `srand`, every run uses the same seed.

  For a different game each time, use the clock as the seed. Call `srand(time(0))` **once**, at the start of `main`. `time` comes from `<ctime>`.

  Random numbers can repeat, just as a die can show 4 twice in a row. The example rolls 1000 times and finds the smallest and largest roll.
example:
  code: |
    #include <cstdlib>
    #include <iostream>
    using namespace std;

    int main() {
      srand(7);
      int low = 100, high = 0;
      for (int i = 0; i < 1000; i++) {
        int roll = rand() % 6 + 1;
        if (roll < low) low = roll;
        if (roll > high) high = roll;
      }
      cout << low << " to " << high << endl;
      return 0;
    }
  output: "1 to 6\n"
questions:
  - id: q1
    type: choice
    stem: Which can give every whole number from 10 to 20, and no others?
    options: ['rand() % 10 + 10', 'rand() % 20 + 10', 'rand() % 10 + 11', 'rand() % 11 + 10']
    optionFormat: code
    answer: D
    explanation: From 10 to 20 there are 11 values, and the smallest is 10. `rand() % 10 + 10` stops at 19.
  - id: q2
    type: blank
    stem: What is the largest value that `rand() % 8 + 3` can give?
    answer: 10
    explanation: The largest remainder after dividing by 8 is 7, and 7 + 3 = 10.
  - id: q3
    type: truefalse
    stem: This code always prints `same`.
    code: |
      srand(42);
      int first = rand();
      srand(42);
      int second = rand();
      if (first == second) cout << "same";
    answer: true
    prints: same
    explanation: Setting the same seed starts the same list of numbers again, so both variables get the first number in that list.
