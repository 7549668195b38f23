unit: binary-search
order: 3
title: Guess the answer
summary: Turn a hard question into a few easy checks.
durationMin: 10
level: 5
tags: [binary-search]
requiredUnits: [loops, arrays, functions]
animations: [binary-search]
pages:
  - id: cutting-ribbons
    kind: explain
    title: Cutting ribbons
    body: |
      You have ribbons 11 cm and 10 cm long. You need 4 equal pieces, each a whole number of centimetres. How long can the pieces be?

      That is tricky. But **checking** a guess is easy. Would 3 cm work? The ribbons give 11 / 3 = 3 pieces and 10 / 3 = 3 pieces. Six is plenty, so yes.

      When checking is easier than solving, we can search for the answer itself.
  - id: check-every-length
    kind: example
    title: Check every length
    body: |
      First, let us check lengths one by one. Look at the pattern in the output.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        for (int len = 1; len <= 8; len++) {
          int pieces = 11 / len + 10 / len;
          cout << len;
          if (pieces >= 4) cout << " yes\n";
          else cout << " no\n";
        }
        return 0;
      }
    output: |
      1 yes
      2 yes
      3 yes
      4 yes
      5 yes
      6 no
      7 no
      8 no
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        You have ribbons of 9, 7 and 3 cm. How many 4 cm pieces can you cut? Scraps cannot be joined.
      answer: '3'
      explanation: |
        The ribbons give 2, 1 and 0 pieces. Dividing the total, 19, by 4 would use the scraps.
  - id: yes-yes-yes-no-no
    kind: explain
    title: Yes, yes, yes, no, no
    body: |
      If a length works, every shorter one works too. If it fails, every longer one fails.

      ![Lengths 1 to 5 say yes, and 6 to 8 say no](algorithm-yes-no)

      The results change only once. We call that [monotonic](term:monotonic), and it is all that [binary search](term:binary-search) needs.

      Check the middle length. On a yes, note it and try longer. On a no, try shorter.
  - id: much-longer-ribbons
    kind: example
    title: Much longer ribbons
    body: |
      These ribbons are 1100 and 950 cm, and we need 7 pieces. Instead of 1100 checks, we make about ten.
    code: |
      #include <iostream>
      using namespace std;

      bool canCut(int len) {
        return 1100 / len + 950 / len >= 7;
      }

      int main() {
        int low = 1, high = 1100, best = 0;
        while (low <= high) {
          int mid = (low + high) / 2;
          if (canCut(mid)) {
            best = mid;
            low = mid + 1;
          } else {
            high = mid - 1;
          }
        }
        cout << best << endl;
        return 0;
      }
    output: "275\n"
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        You want the **smallest** bag that holds all your shopping. Size 40 works. What should you do?
      options:
        - 'Note 40 and try bigger sizes'
        - 'Stop, because 40 is the answer'
        - 'Note 40 and try smaller sizes'
        - 'Forget 40 and try bigger sizes'
      answer: C
      explanation: |
        Bigger bags certainly work, so they tell you nothing new. A better answer can only be smaller. Keep 40 in case there is none.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The holiday reading plan
      stem: |-
        You have n books to finish in d days, and you read just one book each day. You pick a number k. On your first day with a book, you read up to k pages. By then the story is exciting, so on each later day with it you read up to 2 × k pages. What is the smallest k that gets every book read in time?
      inputFormat: The first line has n and d. The second has the number of pages in each book.
      outputFormat: The smallest k.
      constraints: 1 ≤ n ≤ 200, n ≤ d ≤ 1,000,000, and each book has 1 to 1,000,000 pages.
      samples:
        - input: |
            3 6
            10 25 12
          expected: "9\n"
        - input: |
            2 2
            7 30
          expected: "30\n"
      tests:
        - input: |
            1 1
            1
          expected: "1\n"
        - input: |
            1 3
            10
          expected: "2\n"
        - input: |
            1 1000000
            1000000
          expected: "1\n"
        - input: |
            1 1
            1000000
          expected: "1000000\n"
        - input: |
            3 100
            5 6 7
          expected: "1\n"
        - input: |
            4 8
            20 20 20 20
          expected: "7\n"
        - generate: |
            200 200
            {ints 200 900000 1000000}
          expected: "999767\n"
        - generate: |
            200 350
            {ints 200 1 1000000}
          expected: "320688\n"
      hints:
        - "A book takes one day, plus its remaining pages divided by 2 × k, rounded up. To round x ÷ y up, use `(x + y - 1) / y`."
        - "Binary search for k from 1 to 1,000,000. When a k works, note it and try smaller."
      referenceCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int n, d, pages[200];

        bool canFinish(int k) {
          int days = 0;
          // One slow day, then the fast days,
          // rounded up.
          for (int i = 0; i < n; i++) {
            int rest = max(0, pages[i] - k);
            days += 1 + (rest + 2*k - 1) / (2*k);
          }
          return days <= d;
        }

        int main() {
          cin >> n >> d;
          for (int i = 0; i < n; i++)
            cin >> pages[i];
          int low = 1, high = 1000000, best = 0;
          while (low <= high) {
            int mid = (low + high) / 2;
            if (canFinish(mid)) {
              best = mid;
              high = mid - 1;
            } else {
              low = mid + 1;
            }
          }
          cout << best << endl;
          return 0;
        }
      wrongCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int n, d, pages[200];

        bool canFinish(int k) {
          int days = 0;
          for (int i = 0; i < n; i++) {
            int rest = max(0, pages[i] - k);
            days += 1 + rest / (2*k);
          }
          return days <= d;
        }

        int main() {
          cin >> n >> d;
          for (int i = 0; i < n; i++)
            cin >> pages[i];
          int low = 1, high = 1000000, best = 0;
          while (low <= high) {
            int mid = (low + high) / 2;
            if (canFinish(mid)) {
              best = mid;
              high = mid - 1;
            } else {
              low = mid + 1;
            }
          }
          cout << best << endl;
          return 0;
        }
      slowCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int n, d, pages[200];

        bool canFinish(int k) {
          int days = 0;
          for (int i = 0; i < n; i++) {
            int rest = max(0, pages[i] - k);
            days += 1 + (rest + 2*k - 1) / (2*k);
          }
          return days <= d;
        }

        int main() {
          cin >> n >> d;
          for (int i = 0; i < n; i++)
            cin >> pages[i];
          int k = 1;
          while (!canFinish(k)) k++;
          cout << k << endl;
          return 0;
        }
      explanation: |
        A higher limit never takes more days, so the checks go no, no, yes, yes. Binary search finds the first yes in about 20 checks, not a million.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Write a function that checks one guess.
      - Make sure its results are monotonic.
      - Binary search the range of possible answers.
      - Note each yes, then look for a better one.
quiz:
  - id: q1
    type: choice
    stem: |
      Which row of check results can be binary searched?
    options:
      - 'no, no, no, yes, yes'
      - 'no, yes, no, yes, yes'
      - 'yes, no, no, no, yes'
      - 'no, yes, yes, no, no'
    answer: A
    explanation: |
      The results must change only once. When yes sits between two runs of no, a no does not tell you which way to go.
  - id: q2
    type: blank
    stem: |
      What does this print?
    code: |
      int low = 1, high = 20, best = 0;
      while (low <= high) {
        int mid = (low + high) / 2;
        if (mid * mid <= 75) {
          best = mid;
          low = mid + 1;
        } else {
          high = mid - 1;
        }
      }
      cout << best;
    answer: '8'
    check: output
    explanation: |
      This finds the biggest number whose square is at most 75. 8 × 8 = 64 passes, and 9 × 9 = 81 does not.
  - id: q3
    type: truefalse
    stem: |
      To binary search for an answer, you must first store all the possible answers in an array.
    answer: false
    explanation: |
      `low` and `high` describe the range by themselves. Only the few guesses you check are ever worked out.
  - id: q4
    type: choice
    stem: |
      A search for the longest ribbon piece checks each guess with `ribbon / mid`. Why does it start with `low = 1` and not 0?
    options:
      - 'Binary search cannot use zero'
      - 'The check would divide by zero'
      - 'Arrays are numbered from one'
      - 'It makes the search twice as fast'
    answer: B
    explanation: |
      The check divides by the length, and `mid` could reach 0. In other problems, 0 is a perfectly good end of the range.
  - id: q5
    type: truefalse
    stem: |
      If cutting ribbons into 30 cm pieces gives too few, there is no need to check 31 cm.
    answer: true
    explanation: |
      Longer pieces can never be more numerous. That is why one no rules out every longer length.
