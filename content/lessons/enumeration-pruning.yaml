unit: enumeration
order: 3
title: Trying fewer answers
summary: Skip hopeless candidates and finish in a flash.
durationMin: 9
level: 3
tags: [enumeration]
requiredUnits: [loops]
animations: [linear-search]
pages:
  - id: even-computers-take-time
    kind: explain
    title: Even computers take time
    body: |
      One loop of 100 turns is quick. Put it inside another and there are 10,000 turns. Add a third and there are a million.

      ![Bars comparing three, two and one nested loops](algorithm-fewer-loops)

      [Time complexity](term:time-complexity) describes how the work grows with the input size, n. One loop to n is written **O(n)**. Two nested loops are **O(n²)**, where n² means n × n. Double n, and they do four times the work.
  - id: count-the-tries
    kind: example
    title: Count the tries
    body: |
      A farm has hens and goats. There are 20 heads and 56 legs. How many of each animal are there?

      Two loops find the answer, but look how many tries they need.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int tries = 0;
        for (int h = 0; h <= 20; h++)
          for (int g = 0; g <= 20; g++) {
            tries++;
            if (h + g == 20 &&
                2 * h + 4 * g == 56)
              cout << h << " hens, "
                   << g << " goats\n";
          }
        cout << tries << " tries\n";
        return 0;
      }
    output: |
      12 hens, 8 goats
      441 tries
  - id: practice-1
    kind: exercise
    item:
      type: choice
      stem: |
        An O(n²) program takes about 1 second when n is 1000. About how long does it take when n is 3000?
      options:
        - '3 seconds'
        - '6 seconds'
        - '1 second'
        - '9 seconds'
      answer: D
      explanation: |
        Both loops become 3 times as long, and 3 × 3 = 9. Three seconds would be right for a single loop.
  - id: work-it-out-instead
    kind: explain
    title: Work it out instead
    body: |
      If there are 12 hens and 20 heads, there **must** be 8 goats. Trying any other number is a waste.

      Skipping hopeless candidates is called [pruning](term:pruning), like cutting dead branches off a tree. Two good ways are:

      - **Calculate the last part** instead of looping over it.
      - **Stop early** when the candidates have grown too big.

      Pruning is safe only when the skipped candidates could never pass.
  - id: one-loop-is-enough
    kind: example
    title: One loop is enough
    body: |
      The goat loop has become one subtraction. We get the same answer in 21 tries instead of 441.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int tries = 0;
        for (int h = 0; h <= 20; h++) {
          int g = 20 - h;
          tries++;
          if (2 * h + 4 * g == 56)
            cout << h << " hens, "
                 << g << " goats\n";
        }
        cout << tries << " tries\n";
        return 0;
      }
    output: |
      12 hens, 8 goats
      21 tries
  - id: practice-2
    kind: exercise
    item:
      type: blank
      stem: |
        Ten bikes and tricycles have 24 wheels altogether. Type the number that makes this print how many are tricycles.
      code: |
        for (int b = 0; b <= 10; b++) {
          int t = ____ - b;
          if (2 * b + 3 * t == 24) cout << t;
        }
      answer: '10'
      check: fill
      prints: '4'
      explanation: |
        There are 10 vehicles, so `10 - b` of them are tricycles. The 24 counts wheels, and belongs in the test.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Bun boxes
      stem: |
        A bakery packs buns in small boxes of 4 and large boxes of 7. Every box must be full. In how many ways can it pack exactly n buns? It may use just one size. The order of the boxes does not matter.
      inputFormat: One integer, n.
      outputFormat: The number of ways, which may be 0.
      constraints: 1 ≤ n ≤ 100000
      samples:
        - input: |
            32
          expected: "2\n"
        - input: |
            9
          expected: "0\n"
      tests:
        - input: |
            1
          expected: "0\n"
        - input: |
            4
          expected: "1\n"
        - input: |
            7
          expected: "1\n"
        - input: |
            28
          expected: "2\n"
        - input: |
            17
          expected: "0\n"
        - input: |
            1000
          expected: "36\n"
        - input: |
            99999
          expected: "3572\n"
        - input: |
            100000
          expected: "3572\n"
      hints:
        - Loop over the number of large boxes only, starting at 0.
        - The buns that are left must be a multiple of 4. Having none left is fine too.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, ways = 0;
          cin >> n;
          for (int b = 0; b * 7 <= n; b++) {
            // rest must fill small boxes.
            int rest = n - b * 7;
            if (rest % 4 == 0) ways++;
          }
          cout << ways << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, ways = 0;
          cin >> n;
          for (int b = 1; b * 7 <= n; b++) {
            int rest = n - b * 7;
            if (rest % 4 == 0) ways++;
          }
          cout << ways << endl;
          return 0;
        }
      slowCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, ways = 0;
          cin >> n;
          for (int b = 0; b * 7 <= n; b++)
            for (int s = 0; s * 4 <= n; s++)
              if (b * 7 + s * 4 == n) ways++;
          cout << ways << endl;
          return 0;
        }
      explanation: |
        Choosing the large boxes decides the small ones. One loop needs about 14,000 tries at most. Two loops would need over 300 million.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Time complexity says how work grows: O(n) for one loop, O(n²) for two nested loops.
      - Pruning skips candidates that cannot pass.
      - If the other parts decide the last part, calculate it.
quiz:
  - id: q1
    type: choice
    stem: |
      Three numbers must add up to 50. You have chosen `a` and `b`. What is the only `c` worth trying?
    options:
      - '`50 - a - b`'
      - '`50 - a + b`'
      - '`a + b - 50`'
      - '`50 / 3`'
    answer: A
    explanation: |
      Take both chosen numbers away from 50. `50 - a + b` adds `b` when it should subtract it.
  - id: q2
    type: blank
    stem: |
      What does this print?
    code: |
      int tries = 0;
      for (int x = 1; x * x <= 40; x++)
        tries++;
      cout << tries;
    answer: '6'
    check: output
    explanation: |
      6 × 6 = 36 fits, but 7 × 7 = 49 does not. The loop stops long before `x` reaches 40.
  - id: q3
    type: truefalse
    stem: |
      Correct pruning makes a program faster without changing its answers.
    answer: true
    explanation: |
      It only skips candidates that would have failed anyway. If an answer goes missing, the pruning is wrong.
  - id: q4
    type: choice
    stem: |
      You are looking for multiples of 9 up to 900. Which loop tests the fewest candidates and misses none?
    options:
      - 'Start at 1 and add 9'
      - 'Start at 9 and add 9'
      - 'Start at 9 and add 18'
      - 'Start at 3 and add 3'
    answer: B
    explanation: |
      9, 18, 27 and so on are exactly the multiples. Adding 18 is quicker, but it jumps over half of them.
  - id: q5
    type: truefalse
    stem: |
      Two loops from 1 to n, one **after** the other, take O(n²) time.
    answer: false
    explanation: |
      They take n + n steps. Doubling n only doubles that, so it is O(n). Loops multiply when one is inside the other.
