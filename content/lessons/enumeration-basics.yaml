unit: enumeration
order: 1
title: Try every answer
summary: Let the computer test every possibility for you.
durationMin: 7
level: 3
tags: [enumeration]
requiredUnits: [branches, loops]
animations: [linear-search]
pages:
  - id: the-forgotten-code
    kind: explain
    title: The forgotten code
    body: |
      You have forgotten the code of your bike lock. You could try 000, then 001, then 002. It is dull, but the lock must open in the end.

      A list of exact steps like this is an [algorithm](term:algorithm). This one is called [enumeration](term:enumeration): test every possible answer in turn.

      Each possible answer is a [candidate](term:candidate). A computer tests millions of them without getting bored.
  - id: equal-teams
    kind: example
    title: Equal teams
    body: |
      Twelve children want to make equal teams. Which team sizes work?

      ![The sizes 1 to 12, with 1, 2, 3, 4, 6 and 12 marked](algorithm-candidates)

      The loop offers each candidate. The `if` keeps those that leave nobody over.

      Like an `if`, a loop needs no braces when its body is just one statement.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int n;
        cin >> n;
        for (int size = 1; size <= n; size++)
          if (n % size == 0)
            cout << size << " ";
        return 0;
      }
    input: |
      12
    output: "1 2 3 4 6 12 "
  - id: practice-1
    kind: exercise
    item:
      type: choice
      stem: |
        What does this print?
      code: |
        for (int x = 1; x <= 20; x++)
          if (x % 4 == 0 && x % 3 != 0)
            cout << x << " ";
      options:
        - '4 8 12 16 20'
        - '4 8 16 20'
        - '4 8 16'
        - '12'
      optionFormat: code
      answer: B
      check: output
      explanation: |
        A candidate must pass both tests. 12 is a multiple of 4, but it is also a multiple of 3, so it fails. 20 is tested because the loop uses `<=`.
  - id: three-questions
    kind: explain
    title: Three questions
    body: |
      Before you write the loop, ask:

      1. **Range.** What are the smallest and biggest candidates?
      2. **Test.** How do I recognise an answer?
      3. **Result.** Do I need all the answers, how many there are, or just the first?

      Enumeration cannot miss an answer inside its range. So most mistakes are at the ends. Check both!
  - id: a-jar-of-marbles
    kind: example
    title: A jar of marbles
    body: |
      Count the marbles in fives and 3 are left. Count them in sevens and 2 are left. There are at most 100. What is the smallest possible number?

      We count upwards, so the first answer is the smallest. `break` stops there.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        for (int m = 1; m <= 100; m++) {
          if (m % 5 == 3 && m % 7 == 2) {
            cout << m << endl;
            break;
          }
        }
        return 0;
      }
    output: "23\n"
  - id: practice-2
    kind: exercise
    item:
      type: blank
      stem: |
        Type the keyword that stops the loop at the first answer, so that only 8 is printed.
      code: |
        for (int x = 1; x <= 10; x++) {
          if (x * x > 50) {
            cout << x;
            ____;
          }
        }
      answer: 'break'
      check: fill
      prints: '8'
      explanation: |
        `break` leaves the loop. `continue` would only move on to the next candidate, so 9 and 10 would be printed too.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Raffle winners
      stem: |
        At the school fair, a raffle ticket wins if its number is a multiple of 7 or ends in 7. Mei holds every ticket from a to b, including both. How many of her tickets win?
      inputFormat: Two integers, a and b.
      outputFormat: The number of winning tickets.
      constraints: 1 ≤ a ≤ b ≤ 10000
      samples:
        - input: |
            1 20
          expected: "3\n"
        - input: |
            30 34
          expected: "0\n"
      tests:
        - input: |
            7 7
          expected: "1\n"
        - input: |
            1 1
          expected: "0\n"
        - input: |
            17 17
          expected: "1\n"
        - input: |
            70 77
          expected: "2\n"
        - input: |
            1 10000
          expected: "2285\n"
        - input: |
            9990 9997
          expected: "2\n"
        - input: |
            8 14
          expected: "1\n"
        - input: |
            123 4567
          expected: "1016\n"
      hints:
        - Loop from a to b, and keep a counter that starts at 0.
        - The last digit of t is `t % 10`. Join the two tests with `||`.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int a, b, wins = 0;
          cin >> a >> b;
          // The range includes both a and b.
          for (int t = a; t <= b; t++)
            if (t % 7 == 0 || t % 10 == 7)
              wins++;
          cout << wins << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int a, b, wins = 0;
          cin >> a >> b;
          for (int t = a; t < b; t++)
            if (t % 7 == 0 || t % 10 == 7)
              wins++;
          cout << wins << endl;
          return 0;
        }
      explanation: |
        Test each ticket once. One `if` with `||` counts a ticket such as 77 only once, even though it passes both tests.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Enumeration tests every candidate.
      - A loop covers the range, and an `if` does the test.
      - Count upwards and `break` to find the smallest answer.
      - Always check both ends of the range.
quiz:
  - id: q1
    type: choice
    stem: |
      You need the **biggest** number up to 500 that passes a test. Which plan works?
    options:
      - 'Count up from 1 and stop at the first pass'
      - 'Count down from 500 and stop at the first failure'
      - 'Test only 500 and the number just below it'
      - 'Count down from 500 and stop at the first pass'
    answer: D
    explanation: |
      Counting down meets big candidates first, so the first one that passes is the biggest. Counting up finds the smallest instead.
  - id: q2
    type: blank
    stem: |
      What does this print?
    code: |
      int total = 0;
      for (int d = 1; d <= 10; d++)
        if (10 % d == 0) total++;
      cout << total;
    answer: '4'
    check: output
    explanation: |
      1, 2, 5 and 10 all divide 10. It is easy to forget 1 and 10, but both are in the range.
  - id: q3
    type: truefalse
    stem: |
      A loop starts at 10 and runs while `x < 99`, adding 1 each time. It tests every two-digit number.
    answer: false
    explanation: |
      It stops before 99, which has two digits. Use `x <= 99`.
  - id: q4
    type: choice
    stem: |
      Which test finds the number that gives 30 when you add it to its own square?
    code: |
      for (int x = 1; x <= 30; x++)
        if (____) cout << x;
    options:
      - 'x * x + x == 30'
      - 'x * 2 + x == 30'
      - 'x * x == 30'
      - 'x + x == 30'
    optionFormat: code
    answer: A
    check: fill
    prints: '5'
    explanation: |
      A square is `x * x`, and 25 + 5 is 30. `x * 2` doubles the number instead of squaring it.
  - id: q5
    type: truefalse
    stem: |
      An enumeration can test every candidate and find no answer at all.
    answer: true
    explanation: |
      Perhaps nothing passes. No whole number from 1 to 10 has a square of 50, for example. A loop does not promise that an answer exists.
