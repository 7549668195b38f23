unit: recurrence
order: 3
title: Pascal's triangle
summary: Grow a table of numbers that counts your choices.
durationMin: 9
level: 4
tags: [recurrence]
requiredUnits: [loops, grids]
animations: [pascal-triangle]
pages:
  - id: a-wall-of-numbers
    kind: explain
    title: A wall of numbers
    body: |
      Build a triangle with 1 at both ends of every row. Make each other number by adding the two just above it.

      ![Rows 0 to 5 of the triangle, with 3 and 3 adding to 6](algorithm-pascal)

      This is [Pascal's triangle](term:pascal-triangle). In China it is named after Yang Hui, who wrote about it centuries before Pascal did.

      It is a [recurrence](term:recurrence) with two indexes: the row, and the position in the row. Both start at 0.
  - id: build-five-rows
    kind: example
    title: Build five rows
    body: |
      In an array the rows line up on the left. The two numbers above `c[n][k]` are then `c[n-1][k-1]` and `c[n-1][k]`.

      Unused cells hold 0, so the rule makes the last 1 of each row for us.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int c[5][5] = {};
        for (int n = 0; n < 5; n++) {
          c[n][0] = 1;
          for (int k = 1; k <= n; k++)
            c[n][k] = c[n-1][k-1] + c[n-1][k];
          for (int k = 0; k <= n; k++)
            cout << c[n][k] << " ";
          cout << endl;
        }
        return 0;
      }
    output: "1 \n1 1 \n1 2 1 \n1 3 3 1 \n1 4 6 4 1 \n"
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        Row 5 of Pascal's triangle is 1, 5, 10, 10, 5, 1. What is the biggest number in row 6?
      answer: '20'
      explanation: |
        The middle of row 6 sits under both tens: 10 + 10. Its neighbours are only 5 + 10 = 15.
  - id: what-the-numbers-count
    kind: explain
    title: What the numbers count
    body: |
      `c[n][k]` is the number of ways to **choose k things from n**, when order does not matter.

      Why? Say you pick 2 of 4 fruits, and one of the four is a mango.

      - **Take the mango.** Pick 1 more from the other 3. That is 3 ways.
      - **Leave the mango.** Pick both from the other 3. That is 3 ways too.

      Together they make 6. Those are exactly the two numbers above it in the triangle!
  - id: pizza-toppings
    kind: example
    title: Pizza toppings
    body: |
      How many pizzas can you make with 3 different toppings out of 8? Build the triangle, then look the answer up.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int c[11][11] = {};
        for (int n = 0; n <= 10; n++) {
          c[n][0] = 1;
          for (int k = 1; k <= n; k++)
            c[n][k] = c[n-1][k-1] + c[n-1][k];
        }
        int toppings, picks;
        cin >> toppings >> picks;
        cout << c[toppings][picks] << endl;
        return 0;
      }
    input: |
      8 3
    output: "56\n"
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        You may take 2 of your 5 books on holiday. Which entry of Pascal's triangle counts your choices?
      options:
        - '`c[2][5]`'
        - '`c[5][2]`'
        - '`c[4][1]`'
        - '`c[5][1]`'
      answer: B
      explanation: |
        The row is how many you have, and the position is how many you take. `c[2][5]` would mean taking 5 books out of 2.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The quiz team
      stem: |
        A club has n members, and you are one of them. It must pick a team of k. You are the captain, so you are always in the team. How many different teams are possible?
      inputFormat: Two integers, n and k.
      outputFormat: The number of teams that include you.
      constraints: 1 ≤ k ≤ n ≤ 50
      samples:
        - input: |
            5 3
          expected: "6\n"
        - input: |
            4 1
          expected: "1\n"
      tests:
        - input: |
            1 1
          expected: "1\n"
        - input: |
            2 2
          expected: "1\n"
        - input: |
            6 2
          expected: "5\n"
        - input: |
            10 5
          expected: "126\n"
        - input: |
            50 50
          expected: "1\n"
        - input: |
            50 25
          expected: "63205303218876\n"
        - input: |
            40 20
          expected: "68923264410\n"
        - input: |
            50 2
          expected: "49\n"
      hints:
        - Your own seat is taken. How many seats are left, and how many people could fill them?
        - Build the triangle in a `long long` array and print `c[n - 1][k - 1]`.
      referenceCode: |
        #include <iostream>
        using namespace std;

        long long c[51][51];

        int main() {
          int n, k;
          cin >> n >> k;
          for (int i = 0; i <= n; i++) {
            c[i][0] = 1;
            for (int j = 1; j <= i; j++)
              c[i][j] = c[i-1][j-1] + c[i-1][j];
          }
          // Choose k - 1 of the other members.
          cout << c[n - 1][k - 1] << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        long long c[51][51];

        int main() {
          int n, k;
          cin >> n >> k;
          for (int i = 0; i <= n; i++) {
            c[i][0] = 1;
            for (int j = 1; j <= i; j++)
              c[i][j] = c[i-1][j-1] + c[i-1][j];
          }
          cout << c[n][k] << endl;
          return 0;
        }
      slowCode: |
        #include <iostream>
        using namespace std;

        long long countTeams(int n, int k) {
          if (k == 0 || k == n) return 1;
          return countTeams(n - 1, k - 1)
               + countTeams(n - 1, k);
        }

        int main() {
          int n, k;
          cin >> n >> k;
          cout << countTeams(n - 1, k - 1) << endl;
          return 0;
        }
      explanation: |
        With you already picked, the club chooses k − 1 people from the other n − 1. `c[n][k]` would also count teams without you.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Each row begins and ends with 1.
      - Inside, `c[n][k] = c[n-1][k-1] + c[n-1][k]`.
      - `c[n][k]` counts the ways to choose k things from n.
      - The two parts mean "take it" and "leave it".
quiz:
  - id: q1
    type: choice
    stem: |
      Which row of Pascal's triangle comes straight after 1, 3, 3, 1?
    options:
      - '1, 4, 6, 4, 1'
      - '1, 4, 4, 4, 1'
      - '1, 4, 9, 4, 1'
      - '1, 4, 4, 1'
    answer: A
    explanation: |
      Add neighbours to get 4, 6 and 4, then put a 1 at each end. The middle is 3 + 3, not 3 × 3.
  - id: q2
    type: truefalse
    stem: |
      Choosing 2 things from 7 can be done in as many ways as choosing 5 things from 7.
    answer: true
    explanation: |
      Picking 2 to take is the same as picking 5 to leave. Choosing more things does not always give more ways.
  - id: q3
    type: blank
    stem: |
      What does this print?
    code: |
      int row[5] = {1, 4, 6, 4, 1};
      int total = 0;
      for (int k = 0; k < 5; k++)
        total += row[k];
      cout << total;
    answer: '16'
    check: output
    explanation: |
      Each number feeds two numbers below it, so the row totals double: 1, 2, 4, 8, 16. Leaving out the ones would give 14.
  - id: q4
    type: truefalse
    stem: |
      In Pascal's triangle, `c[6][0]` is 0, because you are choosing nothing.
    answer: false
    explanation: |
      There is exactly one way to choose nothing: leave everything. So `c[6][0]` is 1.
  - id: q5
    type: choice
    stem: |
      How does the time to build n rows of Pascal's triangle grow?
    options:
      - 'O(n)'
      - 'O(1)'
      - 'O(n³)'
      - 'O(n²)'
    answer: D
    explanation: |
      There are n rows with up to n entries each, filled by two nested loops. O(n) would cover only one row.
