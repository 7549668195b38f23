unit: operators
order: 2
title: Sharing and leftovers
summary: Divide whole numbers and find what is left.
durationMin: 8
level: 1
tags: [operators]
requiredUnits: []
animations: []
pages:
  - id: share
    kind: explain
    title: Whole shares only
    body: |
      Share 14 marbles between 4 friends. Each gets 3, and 2 are left over. Nobody wants half a marble!

      ![14 marbles make four shares of 3, with 2 left over](course-remainder)

      C++ divides whole numbers the same way. `14 / 4` is `3`. This is [integer division](term:integer-division). The fraction is dropped, never rounded up.

      The operator `%` gives the [remainder](term:remainder), so `14 % 4` is `2`. Say it "mod". It has nothing to do with percentages.

  - id: marbles
    kind: example
    title: Fair shares
    body: |
      `/` tells us how many each friend gets. `%` tells us how many stay in the bag.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int marbles, friends;
        cin >> marbles >> friends;
        cout << marbles / friends << " each\n";
        cout << marbles % friends << " left\n";
        return 0;
      }
    input: "14 4\n"
    output: |
      3 each
      2 left

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        cout << 19 / 5 << " " << 19 % 5;
      options:
        - '4 4'
        - '3.8 4'
        - '3 4'
        - '3 8'
      optionFormat: code
      answer: C
      check: output
      explanation: Three fives fit into 19, with 4 left over. Integer division drops the .8 and does not round up to 4.

  - id: uses
    kind: explain
    title: Handy remainders
    body: |
      Remainders turn up everywhere.

      - `n % 2` is 0 when `n` is even.
      - `n % 10` is the last digit of `n`.
      - `n % 60` is the seconds left after taking out whole minutes.

      `%` is on the same precedence step as `*` and `/`. It works only with whole numbers.

      With a negative number, the fraction is still just dropped: `-7 / 2` is `-3`, and `-7 % 2` is `-1`.

      Never use `/ 0` or `% 0`. Your program may crash.

  - id: song
    kind: example
    title: How long is the song?
    body: |
      A song lasts 200 seconds. Three whole minutes use up 180 of them, which leaves 20.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int total;
        cin >> total;
        cout << total / 60 << " min ";
        cout << total % 60 << " sec" << endl;
        return 0;
      }
    input: "200\n"
    output: "3 min 20 sec\n"

  - id: too-few
    kind: exercise
    item:
      type: blank
      stem: Three biscuits are shared between eight people. What does this print?
      code: |
        cout << 3 % 8;
      answer: '3'
      check: output
      explanation: 'There are too few for anyone to get a whole biscuit, so all 3 are left over. It is `3 / 8` that gives 0.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Packing eggs
      stem: 'A farmer packs eggs in boxes of 6. Print how many boxes she fills, and how many eggs are left. Then print how many boxes she needs to pack **every** egg.'
      inputFormat: One integer n, the number of eggs.
      outputFormat: 'Three integers on one line: full boxes, eggs left and boxes needed.'
      constraints: '0 ≤ n ≤ 10000'
      samples:
        - input: "20\n"
          expected: "3 2 4\n"
        - input: "12\n"
          expected: "2 0 2\n"
      tests:
        - input: "0\n"
          expected: "0 0 0\n"
        - input: "1\n"
          expected: "0 1 1\n"
        - input: "5\n"
          expected: "0 5 1\n"
        - input: "6\n"
          expected: "1 0 1\n"
        - input: "7\n"
          expected: "1 1 2\n"
        - input: "600\n"
          expected: "100 0 100\n"
        - input: "9999\n"
          expected: "1666 3 1667\n"
        - input: "10000\n"
          expected: "1666 4 1667\n"
      hints:
        - 'Use `/` and `%` for the first two. For the third, even one spare egg needs a box, but no spare eggs need none.'
        - 'Add 5 before dividing: `(n + 5) / 6`. That reaches the next box only if some eggs were left over.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          // Print the three numbers.
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          cout << n / 6 << " " << n % 6 << " ";
          // Adding 5 makes the division round up.
          cout << (n + 5) / 6 << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          cout << n / 6 << " " << n % 6 << " ";
          cout << n / 6 + 1 << endl;
          return 0;
        }
      explanation: '`(n + 5) / 6` rounds up. The tempting `n / 6 + 1` uses one box too many when the eggs fit exactly.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - With whole numbers, `/` drops the fraction.
      - `%` gives the remainder.
      - `n % 10` is the last digit, and `n % 2` is 0 for even numbers.
      - Never divide by zero.

quiz:
  - id: q1
    type: blank
    stem: How many whole weeks are in 34 days? Type what this prints.
    code: |
      cout << 34 / 7;
    answer: '4'
    check: output
    explanation: Four weeks use 28 days. Five would need 35. Being very close to 5 makes no difference, because the fraction is dropped.

  - id: q2
    type: choice
    stem: '`n` is a positive integer. Which expression gives its last digit?'
    options:
      - 'n / 10'
      - 'n % 2'
      - '10 % n'
      - 'n % 10'
    optionFormat: code
    answer: D
    explanation: 'Taking out all the tens leaves the last digit. `n / 10` does the opposite: it keeps everything except that digit.'

  - id: q3
    type: choice
    stem: What does this print?
    code: |
      cout << 7 / 2 * 2;
    options:
      - '7'
      - '6'
      - '1'
      - '8'
    optionFormat: code
    answer: B
    check: output
    explanation: '`7 / 2` is 3, and the half is gone for good. Multiplying by 2 gives 6, not the 7 we started with.'

  - id: q4
    type: truefalse
    stem: 'For a positive integer `n`, the value of `n % 5` can be 5.'
    answer: false
    explanation: With 5 left over, you could make one more group of five. So the remainder is always 0, 1, 2, 3 or 4.

  - id: q5
    type: choice
    stem: What does this print?
    code: |
      cout << 8 + 9 % 4;
    options:
      - '9'
      - '1'
      - '10'
      - '10.25'
    optionFormat: code
    answer: A
    check: output
    explanation: '`%` goes before `+`. So `9 % 4` is 1, and 8 + 1 is 9. You would only get 1 from `(8 + 9) % 4`.'
