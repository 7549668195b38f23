unit: search
order: 1
title: Choose, explore, undo
summary: Try every arrangement without getting lost.
durationMin: 10
level: 6
tags: [dfs, recursion]
requiredUnits: [arrays, functions]
animations: [n-queens]
pages:
  - id: a-tree-of-choices
    kind: explain
    title: A tree of choices
    body: |
      You are threading a bracelet with red and green beads. Each bead is a choice, and each choice leads to more choices.

      ![Two choices of bead lead to RR, RG, GR and GG](algorithm-choice-tree)

      To find every bracelet, follow one branch right to its end. Then step back to the last choice and try the other way.

      This is [depth-first search](term:depth-first-search), or DFS. [Recursion](term:recursion) suits it, because each waiting call remembers which choice to try next.
  - id: every-bracelet
    kind: example
    title: Every bracelet
    body: |
      Each call adds one bead. When the string has three, we print it and return to the call before.
    code: |
      #include <iostream>
      #include <string>
      using namespace std;

      void addBead(string beads) {
        if (beads.size() == 3) {
          cout << beads << endl;
          return;
        }
        addBead(beads + "R");
        addBead(beads + "G");
      }

      int main() {
        addBead("");
        return 0;
      }
    output: |
      RRR
      RRG
      RGR
      RGG
      GRR
      GRG
      GGR
      GGG
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        With two colours, how many different strings of **four** beads would a depth-first search find?
      answer: '16'
      explanation: |
        Each bead doubles the number of branches: 2 × 2 × 2 × 2. Working out 2 × 4 would count single choices, not whole strings.
  - id: put-it-back
    kind: explain
    title: Put it back
    body: |
      Now line up three toys in every possible order. Each order is a [permutation](term:permutation). A toy can be used only once, so we mark it in a `used` array.

      1. **Choose** a free toy and mark it.
      2. **Explore** all the ways to finish the line.
      3. **Undo** the mark, so other lines can use that toy.

      Undoing a choice is called [backtracking](term:backtracking). Skipping a toy that breaks a rule is [pruning](term:pruning): it cuts off a whole branch.
  - id: every-order
    kind: example
    title: Every order
    body: |
      `pos` is the position we are filling. Find the choose, explore and undo steps inside the loop.
    code: |
      #include <iostream>
      using namespace std;

      int line[3];
      bool used[4];

      void fillLine(int pos) {
        if (pos == 3) {
          cout << line[0] << line[1]
               << line[2] << endl;
          return;
        }
        for (int toy = 1; toy <= 3; toy++) {
          if (used[toy]) continue;
          used[toy] = true;
          line[pos] = toy;
          fillLine(pos + 1);
          used[toy] = false;
        }
      }

      int main() {
        fillLine(0);
        return 0;
      }
    output: |
      123
      132
      213
      231
      312
      321
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        A search lists the orders of toys 1, 2 and 3, trying small numbers first. What does it print if you remove the undo step, `used[toy] = false;`?
      options:
        - 'All six orders'
        - 'Nothing at all'
        - '111, 112, 113 and so on'
        - 'Only 123'
      answer: D
      explanation: |
        The first line uses all three toys, and none is ever put back. Every later branch finds no free toy.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The chatty runners
      stem: |
        Runners wear the numbers 1 to n and stand in a row for a photo. Two runners whose numbers differ by exactly k always chat, so they must not stand side by side. How many different rows are possible? A row and its reverse count as different.
      inputFormat: Two integers, n and k.
      outputFormat: The number of rows.
      constraints: 1 ≤ n ≤ 7, 1 ≤ k ≤ 7
      samples:
        - input: |
            4 1
          expected: "2\n"
        - input: |
            3 2
          expected: "2\n"
      tests:
        - input: |
            1 1
          expected: "1\n"
        - input: |
            2 1
          expected: "0\n"
        - input: |
            3 1
          expected: "0\n"
        - input: |
            5 1
          expected: "14\n"
        - input: |
            6 2
          expected: "152\n"
        - input: |
            7 1
          expected: "646\n"
        - input: |
            7 3
          expected: "1392\n"
        - input: |
            7 7
          expected: "5040\n"
      hints:
        - Build permutations, and pass the last runner's number to each call.
        - Skip a runner who is used, or who differs from the last by k. Count 1 whenever a row is complete.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int n, k, rows = 0;
        bool used[8];

        void fillRow(int pos, int last) {
          if (pos == n) {
            rows++;
            return;
          }
          for (int x = 1; x <= n; x++) {
            if (used[x]) continue;
            // Prune neighbours k apart.
            if (x - last == k) continue;
            if (last - x == k) continue;
            used[x] = true;
            fillRow(pos + 1, x);
            used[x] = false;
          }
        }

        int main() {
          cin >> n >> k;
          // last = -100 allows any first x.
          fillRow(0, -100);
          cout << rows << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int n, k, rows = 0;
        bool used[8];

        void fillRow(int pos, int last) {
          if (pos == n) {
            rows++;
            return;
          }
          for (int x = 1; x <= n; x++) {
            if (used[x]) continue;
            if (x - last == k) continue;
            used[x] = true;
            fillRow(pos + 1, x);
            used[x] = false;
          }
        }

        int main() {
          cin >> n >> k;
          fillRow(0, -100);
          cout << rows << endl;
          return 0;
        }
      explanation: |
        Check each runner as you add them, in both directions. A bad pair is dropped at once, with every row that would have grown from it.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Depth-first search follows one branch to its end before trying another.
      - Backtracking means choose, explore, undo.
      - Prune a branch as soon as it breaks a rule.
      - The branches multiply quickly, so keep n small.
quiz:
  - id: q1
    type: choice
    stem: |
      What does this print?
    code: |
      void addLetter(string s) {
        if (s.size() == 2) {
          cout << s << " ";
          return;
        }
        addLetter(s + "b");
        addLetter(s + "a");
      }
      int main() {
        addLetter("");
      }
    options:
      - 'bb ba ab aa'
      - 'aa ab ba bb'
      - 'bb ab ba aa'
      - 'ba ab'
    optionFormat: code
    answer: A
    check: output
    explanation: |
      The b branch is tried first, and is finished completely before any string starts with a. The order of the calls decides it, not the alphabet.
  - id: q2
    type: blank
    stem: |
      How many permutations do four different toys have?
    answer: '24'
    explanation: |
      There are 4 choices, then 3, then 2, then 1. It is not 4 × 4 × 4 × 4, because a toy cannot be used twice.
  - id: q3
    type: truefalse
    stem: |
      In backtracking, a choice should be undone just **before** the recursive call that explores it.
    answer: false
    explanation: |
      The deeper calls need to see the mark. Undo it after the call returns.
  - id: q4
    type: choice
    stem: |
      A depth-first search lists the permutations of 1 to 4, trying small numbers first. Which comes straight after 1243?
    options:
      - '1342'
      - '2134'
      - '1324'
      - '1423'
    answer: C
    explanation: |
      Both orders that begin with 12 are done, so it backs up and tries 13. It will not change the first number until every order starting with 1 is done.
  - id: q5
    type: truefalse
    stem: |
      Rejecting one early choice can skip many complete arrangements.
    answer: true
    explanation: |
      Every arrangement that begins that way is skipped too. The earlier you prune, the bigger the branch you cut off.
