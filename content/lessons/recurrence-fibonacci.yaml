unit: recurrence
order: 1
title: Building on earlier answers
summary: Count the ways up a staircase without listing them.
durationMin: 8
level: 4
tags: [recurrence]
requiredUnits: [loops, arrays]
animations: [fibonacci]
pages:
  - id: climbing-the-stairs
    kind: explain
    title: Climbing the stairs
    body: |
      You can climb one step or two steps at a time. How many ways are there to reach step 5?

      Think about your **last** move. You came from step 4 or from step 3. There is no other way in.

      ![Steps 1 to 5 can be reached in 1, 2, 3, 5 and 8 ways](algorithm-stairs)

      So add the ways to reach those two steps. A rule that builds an answer from earlier answers is a [recurrence](term:recurrence).
  - id: fill-the-table
    kind: example
    title: Fill the table
    body: |
      Step 1 has one way. Step 2 has two: 1 + 1, or a single jump. The loop builds the rest from small to big, so the answers it needs are always ready.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int ways[9];
        ways[1] = 1;
        ways[2] = 2;
        for (int i = 3; i <= 8; i++)
          ways[i] = ways[i - 1] + ways[i - 2];
        for (int i = 1; i <= 8; i++)
          cout << ways[i] << " ";
        return 0;
      }
    output: "1 2 3 5 8 13 21 34 "
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        You climb one or two steps at a time. There are 21 ways to reach step 7 and 34 ways to reach step 8. How many ways reach step 9?
      answer: '55'
      explanation: |
        Add the two steps you could come from: 21 + 34. Do not add 1 for the last move. It makes each route longer, but creates no extra route.
  - id: a-start-and-a-rule
    kind: explain
    title: A start and a rule
    body: |
      Every recurrence needs **starting values** and a **rule**.

      Start with 1 and 1, and keep adding the last two numbers. You get the famous [Fibonacci sequence](term:fibonacci-sequence):

      1, 1, 2, 3, 5, 8, 13, …

      Each number in a sequence is called a **term**. These terms grow fast. The 47th is too big for an `int`, so use `long long`.
  - id: only-two-boxes
    kind: example
    title: Only two boxes
    body: |
      The rule looks back just two terms, so two variables are enough. Work out the new term first, then slide both along. This prints the 50th term.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int n;
        cin >> n;
        long long a = 1, b = 1;
        for (int i = 3; i <= n; i++) {
          long long next = a + b;
          a = b;
          b = next;
        }
        cout << b << endl;
        return 0;
      }
    input: |
      50
    output: "12586269025\n"
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        This recurrence has a different rule. What is printed?
      code: |
        int f[5];
        f[1] = 1;
        for (int i = 2; i <= 4; i++)
          f[i] = 2 * f[i - 1] + 1;
        cout << f[4];
      options:
        - '7'
        - '9'
        - '8'
        - '15'
      optionFormat: code
      answer: D
      check: output
      explanation: |
        The terms are 1, 3, 7 and 15. The rule doubles the previous **term**. Doubling the index 4 and adding 1 would give 9.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The kangaroo's path
      stem: |
        A young kangaroo starts on stone 0. Each hop takes her forward exactly 1 stone or exactly 3 stones. In how many different ways can she land on stone n? Hops in a different order count as a different way.
      inputFormat: One integer, n.
      outputFormat: The number of ways.
      constraints: 1 ≤ n ≤ 80
      samples:
        - input: |
            4
          expected: "3\n"
        - input: |
            6
          expected: "6\n"
      tests:
        - input: |
            1
          expected: "1\n"
        - input: |
            2
          expected: "1\n"
        - input: |
            3
          expected: "2\n"
        - input: |
            10
          expected: "28\n"
        - input: |
            25
          expected: "8641\n"
        - input: |
            59
          expected: "3808901426\n"
        - input: |
            70
          expected: "255197244033\n"
        - input: |
            80
          expected: "11666626519000\n"
      hints:
        - Her last hop came from stone n − 1 or stone n − 3.
        - Stones 0, 1 and 2 each have one way. Fill a `long long` array from stone 3 upwards.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          // f[i] counts the routes to stone i.
          long long f[81] = {1, 1, 1};
          for (int i = 3; i <= n; i++)
            f[i] = f[i - 1] + f[i - 3];
          cout << f[n] << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          long long f[81] = {1, 1, 1};
          for (int i = 3; i <= n; i++)
            f[i] = f[i - 1] + f[i - 2];
          cout << f[n] << endl;
          return 0;
        }
      slowCode: |
        #include <iostream>
        using namespace std;

        long long countWays(int n) {
          if (n < 3) return 1;
          return countWays(n - 1)
               + countWays(n - 3);
        }

        int main() {
          int n;
          cin >> n;
          cout << countWays(n) << endl;
          return 0;
        }
      explanation: |
        Every route ends with a short hop or a long one, never both. So adding the two groups counts every route once.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A recurrence has starting values and a rule.
      - To find the rule, ask what the last move could be.
      - Work from small to big.
      - Counts grow quickly, so use `long long`.
quiz:
  - id: q1
    type: choice
    stem: |
      You can climb 1, 2 or 3 steps at a time. Which rule gives `f[i]`, the ways to reach step i?
    options:
      - '`f[i-1] * f[i-2] * f[i-3]`'
      - '`f[i-1] + 3`'
      - '`f[i-1] + f[i-2] + f[i-3]`'
      - '`3 * f[i-1]`'
    answer: C
    explanation: |
      The last move starts on one of three steps. A route uses only one of them, so we add the counts and do not multiply.
  - id: q2
    type: blank
    stem: |
      What does this print?
    code: |
      int a = 2, b = 1;
      for (int i = 0; i < 3; i++) {
        int next = a + b;
        a = b;
        b = next;
      }
      cout << b;
    answer: '7'
    check: output
    explanation: |
      The sequence goes 2, 1, 3, 4, 7. It has Fibonacci's rule, but a different start gives different terms.
  - id: q3
    type: truefalse
    stem: |
      You can fill a Fibonacci array from the last index down to the first, using `f[i] = f[i-1] + f[i-2]`.
    answer: false
    explanation: |
      Each term needs two earlier terms. Going downwards, they have not been worked out yet.
  - id: q4
    type: choice
    stem: |
      A rule uses the previous two terms. How many starting values does it need?
    options:
      - 'One'
      - 'Two'
      - 'None'
      - 'Three'
    answer: B
    explanation: |
      The first use of the rule needs two terms to look back at. With only one, half of the sum would be missing.
  - id: q5
    type: truefalse
    stem: |
      Finding the nth Fibonacci term with one loop takes O(n) time.
    answer: true
    explanation: |
      Each term costs one addition. The numbers grow very quickly, but the number of steps does not.
