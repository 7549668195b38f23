unit: dp
order: 1
title: The best of every choice
summary: Build a table that beats greedy guessing.
durationMin: 10
level: 6
tags: [dynamic-programming]
requiredUnits: [loops, arrays, functions]
animations: [fibonacci]
pages:
  - id: back-to-the-strange-coins
    kind: explain
    title: Back to the strange coins
    body: |
      With coins of 1, 3 and 4, a [greedy algorithm](term:greedy-algorithm) made 6 badly. Let us stop guessing and try **every** last coin.

      If the last coin is 4, the others make 2. If it is 3, they make 3. If it is 1, they make 5.

      ![The fewest coins for each amount from 0 to 6](algorithm-coin-table)

      Suppose we already know the best way to make those amounts. Just pick the best of them and add one coin. Building a table like this is [dynamic programming](term:dynamic-programming), or DP.
  - id: the-fewest-coins
    kind: example
    title: The fewest coins
    body: |
      `dp[x]` is the fewest coins that make x. We start each entry at 1000, which is worse than any real answer, and then improve it.
    code: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int main() {
        int coin[3] = {1, 3, 4}, dp[7] = {};
        for (int x = 1; x <= 6; x++) {
          dp[x] = 1000;
          for (int i = 0; i < 3; i++) {
            int rest = x - coin[i];
            if (rest >= 0)
              dp[x] = min(dp[x], dp[rest] + 1);
          }
          cout << dp[x] << " ";
        }
        return 0;
      }
    output: "1 2 1 1 2 2 "
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        `dp[x]` is the fewest coins that make x, using coins of 1, 3 and 4. You know that `dp[3]` is 1, `dp[4]` is 1 and `dp[6]` is 2. What is `dp[7]`?
      answer: '2'
      explanation: |
        The best of the three entries is 1, and the last coin adds one more: 3 + 4. Coming from `dp[6]` would use three coins.
  - id: four-questions
    kind: explain
    title: Four questions
    body: |
      Every DP answers the same questions.

      1. **Meaning.** What exactly does `dp[i]` hold?
      2. **Rule.** How does it come from earlier entries? This is the [transition](term:transition).
      3. **Start.** Which entries do we know already?
      4. **Order.** Are the entries we need filled in first?

      Try it on a row of gift boxes. You may not open two neighbours. Let `dp[i]` be the most sweets from the first i boxes. Either skip box i, or open it and leave box i − 1 shut.
  - id: no-two-neighbours
    kind: example
    title: No two neighbours
    body: |
      Skipping gives `dp[i - 1]`. Opening gives `dp[i - 2] + a[i]`. We keep the bigger. Grabbing the 9 first would lose both of its neighbours.
    code: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int main() {
        int a[5] = {0, 6, 9, 7, 2}, dp[5];
        dp[0] = 0;
        dp[1] = a[1];
        for (int i = 2; i <= 4; i++)
          dp[i] = max(dp[i - 1],
                      dp[i - 2] + a[i]);
        cout << dp[4] << endl;
        return 0;
      }
    output: "13\n"
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        Boxes hold 5, 1, 1 and 5 sweets. You may not open two neighbours. What is the most you can get?
      options:
        - '6'
        - '11'
        - '12'
        - '10'
      answer: D
      explanation: |
        Open the two ends. Opening every second box gives only 6, and you are allowed to skip two in a row.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Nettle path
      stem: |
        A path has n stones, numbered from 1, each with some nettles. You start on stone 1 and must end on stone n. Each step takes you forward 1 or 2 stones. You get one sting for every nettle on the stones you stand on, including the first and last. What is the fewest stings?
      inputFormat: The first line has n. The second has the nettles on each stone.
      outputFormat: The fewest stings.
      constraints: 1 ≤ n ≤ 1000, and each stone has 0 to 99 nettles.
      samples:
        - input: |
            5
            1 5 2 9 1
          expected: "4\n"
        - input: |
            4
            0 1 2 3
          expected: "4\n"
      tests:
        - input: |
            1
            7
          expected: "7\n"
        - input: |
            2
            4 6
          expected: "10\n"
        - input: |
            3
            0 99 0
          expected: "0\n"
        - input: |
            6
            0 0 0 0 0 0
          expected: "0\n"
        - input: |
            5
            0 1 2 50 0
          expected: "2\n"
        - input: |
            6
            9 9 9 9 9 9
          expected: "36\n"
        - generate: |
            1000
            {ints 1000 0 99}
          expected: "20169\n"
        - generate: |
            40
            {ints 40 0 9}
          expected: "75\n"
      hints:
        - Let `dp[i]` be the fewest stings on a walk that ends on stone i.
        - You arrive from stone i − 1 or i − 2. Take the smaller entry and add `a[i]`. Stones 1 and 2 need their own starting values.
      referenceCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int a[1001], dp[1001];

        int main() {
          int n;
          cin >> n;
          for (int i = 1; i <= n; i++)
            cin >> a[i];
          // dp[i] is the least cost to stone i.
          dp[1] = a[1];
          dp[2] = a[1] + a[2];
          for (int i = 3; i <= n; i++)
            dp[i] = min(dp[i - 1], dp[i - 2])
                  + a[i];
          cout << dp[n] << endl;
          return 0;
        }
      wrongCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int a[1001], dp[1001];

        int main() {
          int n;
          cin >> n;
          for (int i = 1; i <= n; i++)
            cin >> a[i];
          dp[1] = a[1];
          dp[2] = a[2];
          for (int i = 3; i <= n; i++)
            dp[i] = min(dp[i - 1], dp[i - 2])
                  + a[i];
          cout << dp[n] << endl;
          return 0;
        }
      slowCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int a[1001];

        int countStings(int i) {
          if (i == 1) return a[1];
          if (i == 2) return a[1] + a[2];
          return a[i] + min(countStings(i - 1),
                            countStings(i - 2));
        }

        int main() {
          int n;
          cin >> n;
          for (int i = 1; i <= n; i++) cin >> a[i];
          cout << countStings(n) << endl;
          return 0;
        }
      explanation: |
        The best walk to a stone continues the best walk to one of the two before it. Stone 2 can only be reached from stone 1, so it pays for both.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - DP fills a table with the answers to smaller problems.
      - Decide the meaning, the rule, the start and the order.
      - Try every last choice and keep the best.
      - Each entry is worked out only once.
quiz:
  - id: q1
    type: choice
    stem: |
      How does DP differ from a greedy algorithm?
    options:
      - 'It compares all the choices for each entry'
      - 'It always takes the biggest item first'
      - 'It lists every complete solution'
      - 'It needs the input to be sorted'
    answer: A
    explanation: |
      DP tries each last choice, using saved answers. Those answers are why it does not have to list every complete solution.
  - id: q2
    type: choice
    stem: |
      What does this print?
    code: |
      int a[5] = {0, 2, 7, 3, 4};
      int dp[5] = {0, 2};
      for (int i = 2; i <= 4; i++)
        dp[i] = max(dp[i - 1],
                    dp[i - 2] + a[i]);
      cout << dp[3] << " " << dp[4];
    options:
      - '5 11'
      - '7 7'
      - '7 11'
      - '10 14'
    optionFormat: code
    answer: C
    check: output
    explanation: |
      For three boxes, skipping the third keeps 7, which beats 2 + 3. For four boxes, 7 + 4 is best.
  - id: q3
    type: truefalse
    stem: |
      In a table of the fewest coins for each amount, every entry could start at 0 before we take minimums.
    answer: false
    explanation: |
      No real choice is smaller than 0, so every entry would stay 0. Only `dp[0]` starts there. The rest need a big value.
  - id: q4
    type: blank
    stem: |
      `dp[x]` is the fewest coins that make x. With coins of 2 and 5, what is `dp[8]`?
    answer: '4'
    explanation: |
      Use four 2s. Taking a 5 leaves 3, which these coins cannot make.
  - id: q5
    type: truefalse
    stem: |
      A DP table and memoisation both avoid solving the same small problem twice.
    answer: true
    explanation: |
      Both save answers. A table fills them in with a loop, while memoisation saves them as the calls ask for them.
