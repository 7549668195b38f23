unit: recursion
order: 1
title: A function that calls itself
summary: Solve a problem by asking for a smaller one.
durationMin: 9
level: 5
tags: [recursion]
requiredUnits: [branches, functions]
animations: [factorial-stack]
pages:
  - id: which-row-am-i-in
    kind: explain
    title: Which row am I in?
    body: |
      You are in a dark cinema and want to know your row. You ask the person in front for theirs, and will add 1.

      They do not know either, so they ask the person in front. At last the question reaches someone with nobody ahead. "Row 1!" Then the answers travel back: 2, 3, 4.

      A function that calls itself like this uses [recursion](term:recursion). The case it can answer without asking is the [base case](term:base-case).
  - id: lift-off
    kind: example
    title: Lift-off
    body: |
      Counting down from 3 means saying 3, then counting down from 2. The base case is 0.

      Without it, the calls would go on until the program ran out of memory.
    code: |
      #include <iostream>
      using namespace std;

      void countDown(int n) {
        if (n == 0) {
          cout << "Lift-off!" << endl;
          return;
        }
        cout << n << endl;
        countDown(n - 1);
      }

      int main() {
        countDown(3);
        return 0;
      }
    output: |
      3
      2
      1
      Lift-off!
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        What does this print?
      code: |
        int addUpTo(int n) {
          if (n == 0) return 0;
          return n + addUpTo(n - 1);
        }
        int main() {
          cout << addUpTo(4);
        }
      answer: '10'
      check: output
      explanation: |
        It works out 4 + 3 + 2 + 1 + 0. The inner call does not just give 3. It gives the whole sum up to 3.
  - id: a-pile-of-waiting-calls
    kind: explain
    title: A pile of waiting calls
    body: |
      The **factorial** of 4 is 4 × 3 × 2 × 1. That is 4 times the factorial of 3.

      ![Calls go down to the base case, and answers come back up](algorithm-calls)

      Each call has its **own** `n`, and waits while the smaller call works. The waiting calls form the [call stack](term:call-stack). The last call to start is the first to finish.
  - id: there-and-back-again
    kind: example
    title: There and back again
    body: |
      This function prints on the way in and on the way out. Notice that the answers come back in the opposite order.
    code: |
      #include <iostream>
      using namespace std;

      int getFactorial(int n) {
        cout << "start " << n << endl;
        if (n == 1) return 1;
        int f = n * getFactorial(n - 1);
        cout << n << " gives " << f << endl;
        return f;
      }

      int main() {
        getFactorial(4);
        return 0;
      }
    output: |
      start 4
      start 3
      start 2
      start 1
      2 gives 2
      3 gives 6
      4 gives 24
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        Look carefully at where the `cout` is. What is printed?
      code: |
        void showNumbers(int n) {
          if (n == 0) return;
          showNumbers(n - 1);
          cout << n;
        }
        int main() {
          showNumbers(3);
        }
      options:
        - '321'
        - '123'
        - '0123'
        - '3'
      optionFormat: code
      answer: B
      check: output
      explanation: |
        Each call waits for the smaller one before it prints, so 1 comes first. Printing before the call would give 321.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The orange pyramid
      stem: |
        A grocer stacks oranges in square layers. The top layer has 1 orange, the next has 2 × 2, and the bottom layer has n × n. Write a recursive function to count the oranges in a pyramid of n layers.
      inputFormat: One integer, n.
      outputFormat: The number of oranges.
      constraints: 0 ≤ n ≤ 500
      samples:
        - input: |
            3
          expected: "14\n"
        - input: |
            1
          expected: "1\n"
      tests:
        - input: |
            0
          expected: "0\n"
        - input: |
            2
          expected: "5\n"
        - input: |
            4
          expected: "30\n"
        - input: |
            10
          expected: "385\n"
        - input: |
            24
          expected: "4900\n"
        - input: |
            100
          expected: "338350\n"
        - input: |
            499
          expected: "41541750\n"
        - input: |
            500
          expected: "41791750\n"
      hints:
        - Lift off everything above the bottom layer. You are holding a pyramid of n − 1 layers.
        - Return 0 when n is 0. Otherwise return `n * n` plus the count for `n - 1`.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int countOranges(int n) {
          // Base case: no layers.
          if (n == 0) return 0;
          return n * n + countOranges(n - 1);
        }

        int main() {
          int n;
          cin >> n;
          cout << countOranges(n) << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int countOranges(int n) {
          if (n <= 1) return 1;
          return n * n + countOranges(n - 1);
        }

        int main() {
          int n;
          cin >> n;
          cout << countOranges(n) << endl;
          return 0;
        }
      explanation: |
        A pyramid is one layer with a smaller pyramid on top. Using 0 as the base case handles the empty pyramid too.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A recursive function calls itself on a smaller problem.
      - It needs a base case, and every call must move towards it.
      - Each call has its own variables.
      - Code after the call runs on the way back.
quiz:
  - id: q1
    type: choice
    stem: |
      A function stops when `n == 0`, and otherwise calls itself with `n - 2`. Which starting value never reaches the base case?
    options:
      - '8'
      - '2'
      - '7'
      - '0'
    answer: C
    explanation: |
      From 7 it goes 5, 3, 1, −1 and jumps over 0. Starting at 0 is fine, because that is the base case itself.
  - id: q2
    type: blank
    stem: |
      What does this print?
    code: |
      int addDigits(int n) {
        if (n < 10) return n;
        return n % 10 + addDigits(n / 10);
      }
      int main() {
        cout << addDigits(472);
      }
    answer: '13'
    check: output
    explanation: |
      The calls give 2 + 7 + 4. The base case returns the 4, so the first digit is not lost.
  - id: q3
    type: truefalse
    stem: |
      All the calls of a recursive function share one copy of its parameter `int n`.
    answer: false
    explanation: |
      Each call gets its own copy. That is how a waiting call still knows its `n` when the answer comes back.
  - id: q4
    type: choice
    stem: |
      What does this print?
    code: |
      void showEcho(int n) {
        if (n == 0) return;
        cout << n;
        showEcho(n - 1);
        cout << n;
      }
      int main() {
        showEcho(2);
      }
    options:
      - '2121'
      - '2211'
      - '21'
      - '2112'
    optionFormat: code
    answer: D
    check: output
    explanation: |
      The call for 2 prints, waits while the call for 1 prints twice, and then prints again. The inner call finishes first, so it is not 2121.
  - id: q5
    type: truefalse
    stem: |
      Recursion that never reaches a base case can fill up the call stack.
    answer: true
    explanation: |
      Every waiting call takes some memory, and none of them ever finishes. C++ does not stop at 0 by itself.
