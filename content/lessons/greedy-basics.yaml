unit: greedy
order: 1
title: Take the best bite
summary: Make the best choice now, and learn when that works.
durationMin: 8
level: 5
tags: [greedy]
requiredUnits: [loops, arrays]
animations: [selection-sort]
pages:
  - id: giving-change
    kind: explain
    title: Giving change
    body: |
      You owe a customer 38 pence. You have coins worth 20, 10, 5, 2 and 1. How do you use as few as possible?

      Most people take the biggest coin that fits, and then do the same with what is left.

      ![38 is made from 20, 10, 5, 2 and 1](algorithm-coins)

      That is a [greedy algorithm](term:greedy-algorithm). It makes the choice that looks best right now, and never takes it back.
  - id: biggest-coin-first
    kind: example
    title: Biggest coin first
    body: |
      The coins are listed from big to small. We use each one for as long as it fits.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int coin[5] = {20, 10, 5, 2, 1};
        int owed;
        cin >> owed;
        for (int i = 0; i < 5; i++) {
          while (owed >= coin[i]) {
            cout << coin[i] << " ";
            owed -= coin[i];
          }
        }
        return 0;
      }
    input: |
      38
    output: "20 10 5 2 1 "
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        With coins of 20, 10, 5, 2 and 1, how many coins does the greedy rule use for 49?
      answer: '5'
      explanation: |
        It takes 20, 20, 5, 2 and 2. A coin can be used again, so there is no need for a 10.
  - id: greedy-can-be-wrong
    kind: explain
    title: Greedy can be wrong
    body: |
      On another planet, coins are worth 4, 3 and 1. To make 6, greedy takes 4 + 1 + 1. But 3 + 3 is better! One [counterexample](term:counterexample) like this sinks a rule.

      So how can you trust one? Try a **swap argument**.

      Say you want as many toys as you can afford. If your basket has an expensive toy while a cheaper one is on the shelf, swap them. You have just as many toys, and more money. So cheapest first can never lose.
  - id: as-many-toys-as-possible
    kind: example
    title: As many toys as possible
    body: |
      Many greedy algorithms begin with `sort`. Then the best choice is always the next one in the array.
    code: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int main() {
        int price[5] = {8, 3, 12, 2, 6};
        int money = 13, toys = 0;
        sort(price, price + 5);
        for (int i = 0; i < 5; i++) {
          if (price[i] > money) break;
          money -= price[i];
          toys++;
        }
        cout << toys << " toys, " << money
             << " left" << endl;
        return 0;
      }
    output: "3 toys, 2 left\n"
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        Coins are worth 5, 4 and 1. Which amount shows that biggest first does **not** always use the fewest coins?
      options:
        - '6'
        - '8'
        - '9'
        - '10'
      answer: B
      explanation: |
        Greedy makes 8 as 5 + 1 + 1 + 1, but 4 + 4 needs only two coins. For 9 it finds 5 + 4, which is the best.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Filling the paddling pool
      stem: |
        A paddling pool needs at least w litres. You have n full buckets, and can carry each one once. What is the smallest number of buckets that will do? Print -1 if all of them together are not enough.
      inputFormat: The first line has n and w. The second has the litres in each bucket.
      outputFormat: The smallest number of buckets, or -1.
      constraints: 1 ≤ n ≤ 1000, 1 ≤ w ≤ 100000, and each bucket holds 1 to 99 litres.
      samples:
        - input: |
            4 15
            3 9 4 7
          expected: "2\n"
        - input: |
            2 10
            4 5
          expected: "-1\n"
      tests:
        - input: |
            1 5
            5
          expected: "1\n"
        - input: |
            1 6
            5
          expected: "-1\n"
        - input: |
            3 1
            2 3 4
          expected: "1\n"
        - input: |
            4 10
            1 2 3 4
          expected: "4\n"
        - input: |
            5 99
            1 1 99 1 1
          expected: "1\n"
        - input: |
            4 12
            4 4 4 4
          expected: "3\n"
        - generate: |
            1000 30000
            {ints 1000 1 99}
          expected: "361\n"
        - generate: |
            1000 100000
            {ints 1000 1 99}
          expected: "-1\n"
      hints:
        - A bigger bucket always helps at least as much as a smaller one.
        - Sort, then work from the last index downwards until the pool has enough.
      referenceCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int main() {
          int n, w, a[1000], used = 0;
          cin >> n >> w;
          for (int i = 0; i < n; i++)
            cin >> a[i];
          sort(a, a + n);
          // Largest first, until w is met.
          for (int i = n - 1; i >= 0; i--) {
            if (w <= 0) break;
            w -= a[i];
            used++;
          }
          if (w > 0) cout << -1 << endl;
          else cout << used << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, w, a[1000], used = 0;
          cin >> n >> w;
          for (int i = 0; i < n; i++)
            cin >> a[i];

          for (int i = n - 1; i >= 0; i--) {
            if (w <= 0) break;
            w -= a[i];
            used++;
          }
          if (w > 0) cout << -1 << endl;
          else cout << used << endl;
          return 0;
        }
      explanation: |
        Swapping a small bucket for a bigger unused one never leaves you with less water. So taking the biggest first is safe.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A greedy algorithm takes the best-looking choice and never goes back.
      - It often starts by sorting.
      - One counterexample shows that a rule is wrong.
      - A swap argument can show that it is right.
quiz:
  - id: q1
    type: truefalse
    stem: |
      A greedy rule that works on three examples must work on every input.
    answer: false
    explanation: |
      The next input could be a counterexample. You need a reason, such as a swap argument, to be sure.
  - id: q2
    type: blank
    stem: |
      What does this print?
    code: |
      int coin[3] = {10, 6, 1};
      int owed = 12, used = 0;
      for (int i = 0; i < 3; i++) {
        used += owed / coin[i];
        owed %= coin[i];
      }
      cout << used;
    answer: '3'
    check: output
    explanation: |
      The program takes 10 + 1 + 1. Two sixes would be better, but a greedy algorithm never reconsiders the 10.
  - id: q3
    type: choice
    stem: |
      You have one hour, and want to finish as many jobs as possible. Which should you do first?
    options:
      - 'The longest job'
      - 'The first job on the list'
      - 'The job nearest to one hour'
      - 'The shortest job'
    answer: D
    explanation: |
      The shortest job leaves the most time for others. A long job uses more time but still counts as only one.
  - id: q4
    type: choice
    stem: |
      You may scoop 3 kg of spice. There are 2 kg worth 9 coins a kilo, and 5 kg worth 4 coins a kilo. What is the most your scoop can be worth?
    options:
      - '27'
      - '18'
      - '22'
      - '12'
    answer: C
    explanation: |
      Take both kilos of the 9-coin spice, then one of the other: 18 + 4. There is not enough of the 9-coin spice to make 27.
  - id: q5
    type: truefalse
    stem: |
      A greedy algorithm is often fast because it does not try every combination.
    answer: true
    explanation: |
      It follows just one line of choices. Trying every combination is enumeration, which is safer but slower.
