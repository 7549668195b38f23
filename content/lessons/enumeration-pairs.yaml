unit: enumeration
order: 2
title: Trying every pair
summary: Use two loops when an answer has two parts.
durationMin: 8
level: 3
tags: [enumeration]
requiredUnits: [loops, arrays]
animations: [linear-search]
pages:
  - id: two-things-to-choose
    kind: explain
    title: Two things to choose
    body: |
      Pencils cost 3 coins and erasers cost 5. You want to spend exactly 30 coins. How many of each can you buy?

      Now a [candidate](term:candidate) has two parts: a number of pencils and a number of erasers.

      Use one loop for each part. For **every** number of pencils, the inner loop tries **every** number of erasers. No combination can slip through.
  - id: spend-it-all
    kind: example
    title: Spend it all
    body: |
      Thirty coins buy at most 10 pencils or 6 erasers. Both loops start at 0, because buying none is allowed.

      Each line shows pencils, then erasers.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        for (int p = 0; p <= 10; p++)
          for (int r = 0; r <= 6; r++)
            if (3 * p + 5 * r == 30)
              cout << p << " " << r << endl;
        return 0;
      }
    output: |
      0 6
      5 3
      10 0
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        Two dice are rolled. What does this print?
      code: |
        int ways = 0;
        for (int a = 1; a <= 6; a++)
          for (int b = 1; b <= 6; b++)
            if (a + b == 10) ways++;
        cout << ways;
      answer: '3'
      check: output
      explanation: |
        The pairs are (4, 6), (5, 5) and (6, 4). The answer is not 2, because these loops try both orders.
  - id: each-pair-only-once
    kind: explain
    title: Each pair only once
    body: |
      Four players, numbered 0 to 3, all play each other at chess. Nobody plays themselves. And 0 against 1 is the same game as 1 against 0.

      ![A table of pairs with only the six above the diagonal marked](algorithm-pairs)

      Start the inner loop at `j = i + 1`. The smaller number now always comes first, so each pair appears once. With n players there are n × (n − 1) ÷ 2 pairs.
  - id: cards-that-make-ten
    kind: example
    title: Cards that make ten
    body: |
      Which pairs of cards add up to 10? There is only one 5. Because `j` starts after `i`, it cannot pair with itself.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int card[5] = {3, 5, 7, 1, 9};
        for (int i = 0; i < 5; i++)
          for (int j = i + 1; j < 5; j++)
            if (card[i] + card[j] == 10)
              cout << card[i] << " + "
                   << card[j] << endl;
        return 0;
      }
    output: |
      3 + 7
      1 + 9
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        Five friends each shake hands with every other friend once. Fill the gap to count the handshakes.
      code: |
        int shakes = 0;
        for (int i = 0; i < 5; i++)
          for (int j = ____; j < 5; j++)
            shakes++;
        cout << shakes;
      options:
        - 'i'
        - '0'
        - 'i + 1'
        - '1'
      optionFormat: code
      answer: C
      check: fill
      prints: '10'
      explanation: |
        Starting at `i + 1` gives 4 + 3 + 2 + 1 = 10. Starting at `i` would also count friends shaking their own hands.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: See-saw partners
      stem: |
        Two children can share a see-saw if their weights differ by at most d kilograms. How many different pairs of children could share it?
      inputFormat: The first line has n and d. The second has n weights.
      outputFormat: The number of pairs.
      constraints: 1 ≤ n ≤ 200, 0 ≤ d ≤ 50, and each weight is from 20 to 70.
      samples:
        - input: |
            4 2
            30 35 32 33
          expected: "3\n"
        - input: |
            3 0
            25 26 27
          expected: "0\n"
      tests:
        - input: |
            1 5
            40
          expected: "0\n"
        - input: |
            2 0
            30 30
          expected: "1\n"
        - input: |
            2 3
            50 20
          expected: "0\n"
        - input: |
            2 3
            20 50
          expected: "0\n"
        - input: |
            5 0
            33 33 33 33 33
          expected: "10\n"
        - input: |
            4 50
            20 70 20 70
          expected: "6\n"
        - generate: |
            200 5
            {ints 200 20 70}
          expected: "4019\n"
        - generate: |
            150 0
            {ints 150 20 30}
          expected: "1025\n"
      hints:
        - Read the weights into an array. Try each pair with `j` starting at `i + 1`.
        - Subtract the two weights. If the result is negative, change its sign before comparing it with d.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, d, w[200], pairs = 0;
          cin >> n >> d;
          for (int i = 0; i < n; i++)
            cin >> w[i];
          // j > i visits each pair once.
          for (int i = 0; i < n; i++)
            for (int j = i + 1; j < n; j++) {
              int gap = w[i] - w[j];
              if (gap < 0) gap = -gap;
              if (gap <= d) pairs++;
            }
          cout << pairs << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, d, w[200], pairs = 0;
          cin >> n >> d;
          for (int i = 0; i < n; i++)
            cin >> w[i];
          for (int i = 0; i < n; i++)
            for (int j = i + 1; j < n; j++) {
              int gap = w[i] - w[j];
              if (gap <= d) pairs++;
            }
          cout << pairs << endl;
          return 0;
        }
      explanation: |
        Try each pair once. Either child could be heavier, so make the gap positive first. Otherwise a gap of −30 would pass the test.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Use one loop for each part of a candidate.
      - Nested loops multiply: 4 choices and 3 choices make 12 candidates.
      - To pick two different items from one list, start `j` at `i + 1`.
quiz:
  - id: q1
    type: choice
    stem: |
      A café has 5 fillings and 3 kinds of bread. Two nested loops try every sandwich with one of each. How many do they try?
    options:
      - '8'
      - '15'
      - '10'
      - '125'
    answer: B
    explanation: |
      Each of the 5 fillings meets all 3 breads: 5 × 3. Adding to get 8 would describe two loops, one after the other.
  - id: q2
    type: choice
    stem: |
      What does this print?
    code: |
      for (int i = 1; i <= 3; i++)
        for (int j = i + 1; j <= 3; j++)
          cout << i << j << " ";
    options:
      - '12 23'
      - '11 12 13 22 23 33'
      - '12 13 23'
      - '12 13 21 23 31 32'
    optionFormat: code
    answer: C
    check: output
    explanation: |
      `j` takes every value bigger than `i`, not only the next one. So 13 appears, but 11 and 21 do not.
  - id: q3
    type: blank
    stem: |
      Six teams each play every other team once. How many matches are there?
    answer: '15'
    explanation: |
      6 × 5 ÷ 2 = 15. Without the halving you would get 30, which counts each match twice.
  - id: q4
    type: truefalse
    stem: |
      Two loops pair up cards, with `j` starting at `i + 1`. Two cards that show the same number can never be paired.
    answer: false
    explanation: |
      `i` and `j` are indexes, not values. Two different cards can both show 5, and that pair is tried.
  - id: q5
    type: truefalse
    stem: |
      If `i` and `j` both run through all the indexes of one array, an item is sometimes paired with itself.
    answer: true
    explanation: |
      It happens whenever `i == j`. Using two different variable names does not stop them holding the same index.
