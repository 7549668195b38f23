unit: recursion
order: 2
title: The Tower of Hanoi
summary: Crack a famous puzzle by trusting a smaller call.
durationMin: 9
level: 5
tags: [recursion]
requiredUnits: [functions]
animations: [hanoi]
pages:
  - id: three-pegs
    kind: explain
    title: Three pegs
    body: |
      A tower of discs stands on peg A, with the biggest at the bottom. Move it to peg C. Move one disc at a time, and never put a disc on a smaller one.

      The biggest disc can only go to C when all the others are out of the way, on B.

      ![Move the small tower to B, the biggest disc to C, and the small tower to C](algorithm-hanoi)

      Two of these steps move a **smaller tower**. That is the same puzzle again, so we can use [recursion](term:recursion).
  - id: print-every-move
    kind: example
    title: Print every move
    body: |
      Disc 1 is the smallest. The three letters say where the tower is, where it is going, and which peg is spare. They change jobs in each call.
    code: |
      #include <iostream>
      using namespace std;

      void moveTower(int n, char from,
                     char to, char spare) {
        if (n == 0) return;
        moveTower(n - 1, from, spare, to);
        cout << "Disc " << n << ": " << from
             << " to " << to << endl;
        moveTower(n - 1, spare, to, from);
      }

      int main() {
        moveTower(3, 'A', 'C', 'B');
        return 0;
      }
    output: |
      Disc 1: A to C
      Disc 2: A to B
      Disc 1: C to B
      Disc 3: A to C
      Disc 1: B to A
      Disc 2: B to C
      Disc 1: A to C
  - id: practice-1
    kind: exercise
    item:
      type: choice
      stem: |
        In the Tower of Hanoi, you are moving 5 discs from A to C in the fewest moves. Where are the other four when the biggest disc moves?
      options:
        - 'All on B'
        - 'All on C'
        - 'Two on B and two on C'
        - 'All on A'
      answer: A
      explanation: |
        They cannot be on A, covering it. They cannot be on C, because it may not land on a smaller disc. Only B is left.
  - id: trust-the-smaller-call
    kind: explain
    title: Trust the smaller call
    body: |
      Do not try to follow every call in your head. Check just two things:

      1. The [base case](term:base-case) is right. Zero discs need no moves.
      2. **If** the smaller calls work, this call works.

      Then 0 discs make 1 work, 1 makes 2 work, and so on for ever.

      The same thinking counts the moves. A tower needs the smaller tower's moves, then one move, then the smaller tower's moves again.
  - id: how-many-moves
    kind: example
    title: How many moves?
    body: |
      Each extra disc doubles the moves and adds one. With 64 discs and one move a second, you would need over 500 billion years!
    code: |
      #include <iostream>
      using namespace std;

      int countMoves(int n) {
        if (n == 0) return 0;
        return 2 * countMoves(n - 1) + 1;
      }

      int main() {
        for (int n = 1; n <= 6; n++)
          cout << countMoves(n) << " ";
        return 0;
      }
    output: "1 3 7 15 31 63 "
  - id: practice-2
    kind: exercise
    item:
      type: blank
      stem: |
        In the Tower of Hanoi, six discs take 63 moves. How many do seven discs take?
      answer: '127'
      explanation: |
        63 + 1 + 63. Doubling alone gives 126, which forgets the biggest disc's own move.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Heavy discs
      stem: |
        In a giant's Tower of Hanoi, disc 1 weighs 1 kg, disc 2 weighs 2 kg, and so on. Each move costs as much energy as the disc weighs. The giant moves n discs to another peg in the fewest moves. How much energy does he use?
      inputFormat: One integer, n.
      outputFormat: The total energy.
      constraints: 1 ≤ n ≤ 50
      samples:
        - input: |
            2
          expected: "4\n"
        - input: |
            3
          expected: "11\n"
      tests:
        - input: |
            1
          expected: "1\n"
        - input: |
            4
          expected: "26\n"
        - input: |
            5
          expected: "57\n"
        - input: |
            10
          expected: "2036\n"
        - input: |
            20
          expected: "2097130\n"
        - input: |
            31
          expected: "4294967263\n"
        - input: |
            40
          expected: "2199023255510\n"
        - input: |
            50
          expected: "2251799813685196\n"
      hints:
        - Use the same three steps. This time the middle step costs n, not 1.
        - Both smaller towers cost the same. Make one call and double it, using `long long`.
      referenceCode: |
        #include <iostream>
        using namespace std;

        long long getEnergy(int n) {
          if (n == 0) return 0;
          // Two towers of n - 1, and disc n.
          return 2 * getEnergy(n - 1) + n;
        }

        int main() {
          int n;
          cin >> n;
          cout << getEnergy(n) << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        long long getEnergy(int n) {
          if (n == 0) return 0;
          return 2 * getEnergy(n - 1) + 1;
        }

        int main() {
          int n;
          cin >> n;
          cout << getEnergy(n) << endl;
          return 0;
        }
      slowCode: |
        #include <iostream>
        using namespace std;

        long long getEnergy(int n) {
          if (n == 0) return 0;
          return getEnergy(n - 1) + n
               + getEnergy(n - 1);
        }

        int main() {
          int n;
          cin >> n;
          cout << getEnergy(n) << endl;
          return 0;
        }
      explanation: |
        The smaller tower moves twice, and disc n moves once. Doubling one call matters: two separate calls would double the work at every level.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Move n − 1 discs aside, move the biggest, then move them back on top.
      - Check the base case, then trust the smaller calls.
      - The moves go 1, 3, 7, 15: double and add one.
quiz:
  - id: q1
    type: choice
    stem: |
      In the Tower of Hanoi, you move **two** discs from A to C in the fewest moves. What is the first move?
    options:
      - 'Small disc to C'
      - 'Small disc to B'
      - 'Big disc to C'
      - 'Big disc to B'
    answer: B
    explanation: |
      The small disc must wait on the spare peg. On C it would block the big disc.
  - id: q2
    type: truefalse
    stem: |
      In the shortest solution to the Tower of Hanoi, the biggest disc moves exactly once.
    answer: true
    explanation: |
      It moves only in the middle step. The smaller calls make all the other moves, and never touch it.
  - id: q3
    type: choice
    stem: |
      What does this print?
    code: |
      void showDiscs(int n) {
        if (n == 0) return;
        showDiscs(n - 1);
        cout << n;
        showDiscs(n - 1);
      }
      int main() {
        showDiscs(3);
      }
    options:
      - '123321'
      - '3211211'
      - '12321'
      - '1213121'
    optionFormat: code
    answer: D
    check: output
    explanation: |
      The call for 2 prints 121. The call for 3 prints that, then 3, then all of 121 again. It is the order in which the discs move.
  - id: q4
    type: truefalse
    stem: |
      In the Tower of Hanoi, ten discs take about twice as many moves as five discs.
    answer: false
    explanation: |
      Five take 31 moves and ten take 1023. It takes just **one** more disc to double the work.
  - id: q5
    type: blank
    stem: |
      A Tower of Hanoi with four discs takes 15 moves. How many are made **before** the biggest disc moves?
    answer: '7'
    explanation: |
      The three smaller discs move aside first, which takes 7 moves. The biggest disc's own move is the eighth.
