unit: recurrence
order: 2
title: Running totals
summary: Add up any stretch with one subtraction.
durationMin: 9
level: 4
tags: [prefix-sums, recurrence]
requiredUnits: [loops, arrays]
animations: [prefix-sums, running-sum]
pages:
  - id: the-bookmark-trick
    kind: explain
    title: The bookmark trick
    body: |
      You read 3, 1, 4, 2 and 5 pages on five days. Each night you note how many pages you have finished so far: 3, 4, 8, 10, 15.

      Each of these running totals is a [prefix sum](term:prefix-sum). A prefix is the front part of a list.

      They follow a [recurrence](term:recurrence). Today's total is yesterday's total plus today's pages:

      ```cpp
      sum[i] = sum[i - 1] + a[i];
      ```
  - id: build-the-totals
    kind: example
    title: Build the totals
    body: |
      We number the days from 1. That leaves `sum[0]` to hold 0, the total before you began.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int a[6], sum[6] = {};
        for (int i = 1; i <= 5; i++) {
          cin >> a[i];
          sum[i] = sum[i - 1] + a[i];
          cout << sum[i] << " ";
        }
        return 0;
      }
    input: |
      3 1 4 2 5
    output: "3 4 8 10 15 "
  - id: practice-1
    kind: exercise
    item:
      type: choice
      stem: |
        What are the prefix sums of 2, 5, 1, 3?
      options:
        - '2, 7, 8, 11'
        - '2, 7, 6, 4'
        - '11, 9, 4, 3'
        - '1, 3, 6, 11'
      answer: A
      explanation: |
        Each total includes everything so far. The list 2, 7, 6, 4 adds only two neighbours each time.
  - id: take-away-the-front
    kind: explain
    title: Take away the front
    body: |
      How many pages did you read from day 2 to day 4? Take the total after day 4. Remove what you had read **before** day 2.

      ![Days 2 to 4 add up to sum 4 minus sum 1](algorithm-prefix-sums)

      For any stretch from `l` on the left to `r` on the right:

      ```cpp
      sum[r] - sum[l - 1]
      ```

      It takes one subtraction, however long the stretch. Work that does not grow with n is called **O(1)**.
  - id: quick-questions
    kind: example
    title: Quick questions
    body: |
      Here are three questions about the same totals. The second starts on day 1, and uses `sum[0]`. The third asks about just one day.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int sum[6] = {0, 3, 4, 8, 10, 15};
        for (int q = 0; q < 3; q++) {
          int l, r;
          cin >> l >> r;
          cout << sum[r] - sum[l - 1] << endl;
        }
        return 0;
      }
    input: |
      2 4
      1 5
      3 3
    output: |
      7
      15
      4
  - id: practice-2
    kind: exercise
    item:
      type: blank
      stem: |
        Fill in the index to print the total of days 3 to 5.
      code: |
        int sum[6] = {0, 2, 9, 10, 14, 20};
        cout << sum[5] - sum[____];
      answer: '2'
      check: fill
      prints: '11'
      explanation: |
        Remove days 1 and 2 only. Subtracting `sum[3]` would remove day 3 too, and we want to keep it.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Apple orchard
      stem: |
        An orchard has n trees in a row, numbered from 1. You know how many apples are on each. The farmer asks q questions: how many apples are on trees l to r, including both?
      inputFormat: The first line has n and q. The second has n apple counts. Each of the next q lines has l and r.
      outputFormat: One line for each question, with its total.
      constraints: 1 ≤ n ≤ 1000, 1 ≤ q ≤ 300, 1 ≤ l ≤ r ≤ n, and each count is from 0 to 99.
      samples:
        - input: |
            5 2
            4 0 6 2 7
            1 3
            3 5
          expected: |
            10
            15
        - input: |
            3 1
            8 1 5
            2 2
          expected: "1\n"
      tests:
        - input: |
            1 1
            9
            1 1
          expected: "9\n"
        - input: |
            1 1
            0
            1 1
          expected: "0\n"
        - input: |
            4 2
            0 0 0 0
            1 4
            2 3
          expected: |
            0
            0
        - input: |
            4 3
            99 99 99 99
            1 4
            4 4
            1 1
          expected: |
            396
            99
            99
        - input: |
            6 3
            1 2 3 4 5 6
            2 5
            2 5
            5 6
          expected: |
            14
            14
            11
        - input: |
            2 3
            7 3
            1 1
            2 2
            1 2
          expected: |
            7
            3
            10
        - generate: |
            1000 100
            {ints 1000 0 99}
            {intervals 100 1 1000}
          expected: "25881\n4402\n2332\n43663\n11406\n18360\n21190\n1838\n33000\n2945\n15566\n1404\n26895\n2667\n4165\n31198\n26337\n7208\n5758\n9585\n12807\n22075\n33170\n2593\n16083\n8257\n9664\n12681\n26549\n40334\n25881\n25525\n12505\n34781\n4223\n22766\n7224\n26589\n870\n22260\n33364\n13718\n1289\n15735\n22210\n2413\n22913\n22727\n4160\n3718\n10284\n30152\n11837\n26818\n22003\n6895\n2463\n5610\n44537\n32991\n36568\n37089\n24095\n8317\n3029\n26758\n17451\n7715\n21041\n4532\n17007\n39549\n43190\n13323\n13347\n33670\n30870\n11395\n31542\n36202\n10388\n31424\n8898\n33321\n17421\n22834\n22126\n15426\n4895\n13614\n9200\n13130\n25219\n10762\n11516\n14364\n7246\n6620\n16065\n9157\n"
        - generate: |
            50 20
            {ints 50 0 99}
            {intervals 20 1 50}
          expected: |
            841
            2088
            707
            70
            1442
            1758
            314
            1581
            1277
            649
            1879
            1456
            2108
            558
            2269
            393
            163
            471
            556
            660
      hints:
        - Build the prefix sums once, while you read the apples.
        - Answer each question with `sum[r] - sum[l - 1]`.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, q, sum[1001] = {};
          cin >> n >> q;
          // sum[i] totals trees 1 to i.
          for (int i = 1; i <= n; i++) {
            int apples;
            cin >> apples;
            sum[i] = sum[i - 1] + apples;
          }
          for (int i = 0; i < q; i++) {
            int l, r;
            cin >> l >> r;
            cout << sum[r] - sum[l - 1] << endl;
          }
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, q, sum[1001] = {};
          cin >> n >> q;
          for (int i = 1; i <= n; i++) {
            int apples;
            cin >> apples;
            sum[i] = sum[i - 1] + apples;
          }
          for (int i = 0; i < q; i++) {
            int l, r;
            cin >> l >> r;
            cout << sum[r] - sum[l] << endl;
          }
          return 0;
        }
      explanation: |
        One pass builds the totals. After that, each question costs a single subtraction instead of a walk along the trees.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `sum[i]` is the total of the first i values, and `sum[0]` is 0.
      - Build it with `sum[i - 1] + a[i]`.
      - The stretch from l to r totals `sum[r] - sum[l - 1]`.
quiz:
  - id: q1
    type: blank
    stem: |
      The prefix sums `sum[3]` and `sum[4]` are 12 and 19. What is `a[4]`?
    answer: '7'
    explanation: |
      The total grew by 19 − 12 when `a[4]` was added. The 19 itself includes all four values.
  - id: q2
    type: choice
    stem: |
      What does this print?
    code: |
      int a[5] = {0, 5, -2, 4, 1};
      for (int i = 1; i <= 4; i++)
        a[i] += a[i - 1];
      cout << a[3];
    options:
      - '2'
      - '4'
      - '11'
      - '7'
    optionFormat: code
    answer: D
    check: output
    explanation: |
      The array turns into its own prefix sums: 5, 3, 7, 8. By the time we reach index 3, `a[2]` holds 3 and not −2.
  - id: q3
    type: truefalse
    stem: |
      Prefix sums can only go up, even if the array holds negative numbers.
    answer: false
    explanation: |
      Adding a negative number lowers the total. The subtraction trick still works, though.
  - id: q4
    type: choice
    stem: |
      When do prefix sums save the most time?
    options:
      - 'For finding the biggest value in an array'
      - 'For one total of a short array'
      - 'For many range totals of an unchanging array'
      - 'For an array that changes before every question'
    answer: C
    explanation: |
      You pay once to build them, and then every total is quick. If the array keeps changing, you have to keep rebuilding.
  - id: q5
    type: truefalse
    stem: |
      If `a[2]` changes, the prefix sum `sum[5]` has to change too.
    answer: true
    explanation: |
      `sum[5]` includes `a[2]`. So does every total from `sum[2]` onwards, not only `sum[2]` itself.
