unit: dp
order: 3
title: Packing the best bag
summary: Choose the most valuable things that fit.
durationMin: 10
level: 6
tags: [knapsack, dynamic-programming]
requiredUnits: [arrays, functions, grids]
animations: [knapsack]
pages:
  - id: take-it-or-leave-it
    kind: explain
    title: Take it or leave it
    body: |
      Your bag holds 5 kg. There are three treasures, and only one of each.

      | Treasure | Weight | Value |
      | --- | --- | --- |
      | Cup | 2 kg | 3 |
      | Lamp | 3 kg | 4 |
      | Crown | 4 kg | 6 |

      The crown is worth most, but then nothing else fits. The cup and lamp together are worth 7.

      This is the [knapsack problem](term:knapsack-problem). Let `dp[i][c]` be the best value using the first i treasures, with a limit of c kg. Either **leave** treasure i, or **take** it and fill the remaining room with earlier ones.
  - id: one-row-for-each-treasure
    kind: example
    title: One row for each treasure
    body: |
      Leaving copies the entry above. Taking looks in the row above, `w[i]` columns to the left, and adds the value. The last entry is the answer.
    code: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int main() {
        int w[4] = {0, 2, 3, 4};
        int v[4] = {0, 3, 4, 6};
        int dp[4][6] = {};
        for (int i = 1; i <= 3; i++) {
          for (int c = 0; c <= 5; c++) {
            dp[i][c] = dp[i - 1][c];
            if (c >= w[i])
              dp[i][c] = max(dp[i][c],
                dp[i - 1][c - w[i]] + v[i]);
            cout << dp[i][c] << " ";
          }
          cout << endl;
        }
        return 0;
      }
    output: "0 0 3 3 3 3 \n0 0 3 4 4 7 \n0 0 3 4 6 7 \n"
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        A bag holds 6 kg. A 4 kg vase is worth 7. Two different 3 kg books are worth 5 each. What is the best total value?
      answer: '10'
      explanation: |
        Take both books. The vase is the most valuable item, but it leaves only 2 kg of room, so you would get 7.
  - id: one-row-is-enough
    kind: explain
    title: One row is enough
    body: |
      Each row uses only the row above, and only entries in the same column or further left.

      ![The entry for 5 kg comes from the entries for 2 kg and 5 kg above](algorithm-knapsack)

      So we can reuse a single array, if we update it from **right to left**. The entries on the left are then still the old ones.

      Going left to right would read entries that already include this treasure, and pack it again. That is useful only when you have an endless supply of each.
  - id: the-short-version
    kind: example
    title: The short version
    body: |
      Notice that `c` counts **down**. With n treasures and a limit of W, this takes O(n × W) time.
    code: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int main() {
        int w[3] = {2, 3, 4};
        int v[3] = {3, 4, 6};
        int dp[6] = {};
        for (int i = 0; i < 3; i++)
          for (int c = 5; c >= w[i]; c--)
            dp[c] = max(dp[c],
                        dp[c - w[i]] + v[i]);
        cout << dp[5] << endl;
        return 0;
      }
    output: "7\n"
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        There is one item, with weight 2 and value 5. This loop counts **up**. What is printed?
      code: |
        int dp[7] = {};
        for (int c = 2; c <= 6; c++)
          dp[c] = max(dp[c], dp[c - 2] + 5);
        cout << dp[6];
      options:
        - '5'
        - '10'
        - '15'
        - '25'
      optionFormat: code
      answer: C
      check: output
      explanation: |
        `dp[2]` becomes 5, `dp[4]` builds on it to make 10, and `dp[6]` makes 15. The item is packed three times. Counting down would give 5.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The talent show
      stem: |
        The school talent show can last at most t minutes. There are n acts. Each takes some minutes and earns some cheers. An act can perform once or not at all. What is the most cheers the show can earn?
      inputFormat: The first line has n and t. Each of the next n lines has an act's minutes and cheers.
      outputFormat: The greatest total of cheers.
      constraints: 1 ≤ n ≤ 60, 1 ≤ t ≤ 300, each act takes 1 to 60 minutes and earns 1 to 100 cheers.
      samples:
        - input: |
            3 10
            6 9
            5 7
            5 6
          expected: "13\n"
        - input: |
            2 4
            5 20
            2 3
          expected: "3\n"
      tests:
        - input: |
            1 1
            1 1
          expected: "1\n"
        - input: |
            1 5
            6 100
          expected: "0\n"
        - input: |
            1 300
            1 100
          expected: "100\n"
        - input: |
            3 6
            1 1
            2 2
            3 3
          expected: "6\n"
        - input: |
            3 7
            4 8
            3 5
            5 11
          expected: "13\n"
        - input: |
            4 9
            3 4
            3 4
            3 4
            3 4
          expected: "12\n"
        - generate: |
            60 300
            {rows 60 1..60 1..100}
          expected: "1288\n"
        - generate: |
            40 50
            {rows 40 1..15 1..100}
          expected: "831\n"
      hints:
        - Minutes are the weights, and cheers are the values.
        - For each act, loop `c` from t down to its minutes. Keep the better of leaving it and taking it.
      referenceCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        // dp[c]: most cheers within c minutes.
        int dp[301];

        int main() {
          int n, t;
          cin >> n >> t;
          for (int i = 0; i < n; i++) {
            int w, v;
            cin >> w >> v;
            // Descending c uses an act once.
            for (int c = t; c >= w; c--)
              dp[c] = max(dp[c], dp[c - w] + v);
          }
          cout << dp[t] << endl;
          return 0;
        }
      wrongCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int dp[301];

        int main() {
          int n, t;
          cin >> n >> t;
          for (int i = 0; i < n; i++) {
            int w, v;
            cin >> w >> v;
            for (int c = w; c <= t; c++)
              dp[c] = max(dp[c], dp[c - w] + v);
          }
          cout << dp[t] << endl;
          return 0;
        }
      slowCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int n, w[60], v[60];

        int findBest(int i, int t) {
          if (i == n) return 0;
          int best = findBest(i + 1, t);
          if (w[i] > t) return best;
          int rest = findBest(i + 1, t - w[i]);
          return max(best, v[i] + rest);
        }

        int main() {
          int t;
          cin >> n >> t;
          for (int i = 0; i < n; i++)
            cin >> w[i] >> v[i];
          cout << findBest(0, t) << endl;
          return 0;
        }
      explanation: |
        This is a knapsack whose bag is made of time. Counting down stops a popular act from performing twice.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - For each item, keep the better of leaving it and taking it.
      - Taking it gives `dp[c - w] + v`.
      - Count `c` down when each item can be used once.
      - Count `c` up when items can be used again and again.
quiz:
  - id: q1
    type: choice
    stem: |
      In a one-row knapsack table, what does `dp[8]` hold at the end?
    options:
      - 'The best value weighing at most 8'
      - 'The best value using exactly 8 items'
      - 'The value of the eighth item'
      - 'The lightest load worth at least 8'
    answer: A
    explanation: |
      The index is a weight limit, and the entry is a value. It says nothing about how many items are packed.
  - id: q2
    type: blank
    stem: |
      In a knapsack table, before a new item, `dp[4]` is 6 and `dp[7]` is 10. The item weighs 3 and is worth 5. What does `dp[7]` become?
    answer: '11'
    explanation: |
      Taking it leaves room for 4, so we get 6 + 5, which beats 10. Adding 5 to the old 10 could overfill the bag.
  - id: q3
    type: truefalse
    stem: |
      Always taking the item with the best value per kilogram solves the take-it-or-leave-it knapsack.
    answer: false
    explanation: |
      It can leave a gap that nothing fits. In a 6 kg bag, a 4 kg item worth 7 has the best rate, but two 3 kg items worth 5 each beat it.
  - id: q4
    type: choice
    stem: |
      Fill the gap so that the item, with weight 3 and value 4, is packed if it helps.
    code: |
      int dp[6] = {0, 0, 3, 3, 3, 3};
      for (int c = 5; c >= 3; c--)
        dp[c] = max(dp[c], ____);
      cout << dp[3] << dp[4] << dp[5];
    options:
      - 'dp[c] + 4'
      - 'dp[c - 1] + 4'
      - 'dp[c - 3] + 4'
      - 'dp[c - 3] + 3'
    optionFormat: code
    answer: C
    check: fill
    prints: '447'
    explanation: |
      Make room by subtracting the weight, then add the value. `dp[c] + 4` takes the value without making any room.
  - id: q5
    type: truefalse
    stem: |
      A knapsack's best value is the same whatever order the items are listed in.
    answer: true
    explanation: |
      Every item gets both choices, so every combination is covered. Unlike many greedy algorithms, this needs no sorting.
