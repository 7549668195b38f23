title: Binary lifting
level: 8
tags: [binary-lifting]
body: |
  Each square of a board game has an arrow to another square. Where are you after a million moves? Following the arrows one at a time is slow.

  [Binary lifting](term:binary-lifting) prepares jumps of 1, 2, 4, 8 and so on. Any number is a sum of different powers of two, so a few jumps reach anywhere.

  ![Thirteen steps are covered by three jumps, of 1, 4 and 8](note-binary-jumps)

  **Build the table**

  `up[v][j]` is where you land after 2ʲ moves from v. `up[v][0]` is just v's arrow. A big jump is two half-size jumps.

  ```cpp
  int half = up[v][j - 1];
  up[v][j] = up[half][j - 1];
  ```

  Put j in the **outer** loop, so that all the shorter jumps are ready. To make k moves, take jump j for each bit j of k that is 1.

  For n squares and up to k moves, the table takes O(n log k) time and space. Each question then takes O(log k).

  **In a tree**

  Let each arrow lead to the parent. To find the [lowest common ancestor](term:lowest-common-ancestor) of two nodes:

  1. Lift the deeper node until both are equally deep. If they meet, you have finished.
  2. Try jumps from largest to smallest. Lift both only if they would land on **different** nodes.
  3. Their parent is the answer.

  The same doubling idea gives [fast powers](term:fast-power). It also gives the **sparse table**, which stores the largest value in every stretch of length 2ʲ. Any range is covered by two such stretches, one from each end. Indexes 2 to 7 are 2 to 5 and 4 to 7. The overlap cannot change the largest value, so each question takes O(1).
example:
  code: |
    #include <iostream>
    using namespace std;

    int up[5][20];

    int main() {
      int arrow[5] = {1, 2, 3, 4, 2};
      for (int v = 0; v < 5; v++)
        up[v][0] = arrow[v];
      for (int j = 1; j < 20; j++)
        for (int v = 0; v < 5; v++) {
          int half = up[v][j - 1];
          up[v][j] = up[half][j - 1];
        }

      int k, square = 0;
      cin >> k;
      for (int j = 0; j < 20; j++)
        if ((k >> j) & 1)
          square = up[square][j];
      cout << square << endl;
      return 0;
    }
  input: "1000000\n"
  output: "4\n"
questions:
  - id: q1
    type: blank
    stem: Each jump is a power of two. What is the fewest jumps that make exactly 44 moves?
    answer: 3
    explanation: 44 = 32 + 8 + 4. There is one jump for each 1 in its binary form, 101100.
  - id: q2
    type: choice
    stem: '`up[v][j]` is the square 2ʲ moves after v. How many moves after v is `up[up[v][3]][3]`?'
    options: ['6', '64', '16', '9']
    answer: C
    explanation: It is a jump of 2³ = 8 followed by another 8. The jumps add up to 16. They do not multiply to make 64.
  - id: q3
    type: truefalse
    stem: Once the table is built, binary lifting finds a lowest common ancestor in a tree of n nodes in O(log n) time.
    answer: true
    explanation: There are only about log n jump sizes, and each stage tries each size once.
