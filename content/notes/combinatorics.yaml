title: Counting and combinations
level: 8
tags: [combinatorics]
body: |
  A café has 3 cakes and 4 drinks. Choose a cake **or** a drink, and you have 3 + 4 = 7 ways. Choose a cake **and** a drink, and you have 3 × 4 = 12. Add separate cases, and multiply steps.

  **When order matters**

  Five runners can win gold, silver and bronze in 5 × 4 × 3 = 60 ways. These are [permutations](term:permutation), written A(5, 3) or P(5, 3). Lining up all five gives 5! = 5 × 4 × 3 × 2 × 1 = 120 ways.

  **When it does not**

  Pick a team of three instead. Each team was counted 3! = 6 times above, so there are 60 ÷ 6 = 10 teams. These are [combinations](term:combination).

  C(n, k) = n! ÷ (k! × (n − k)!)

  [Pascal's triangle](term:pascal-triangle) lists them all, because C(n, k) = C(n − 1, k − 1) + C(n − 1, k). The last person is either in the team or not.

  ![Rows 0 to 5 of Pascal's triangle. The 6 and 4 in row 4 add up to the 10 below them, which is 5 choose 3](note-pascal-choose)

  Row n adds up to 2ⁿ and reads the same backwards. It also gives the numbers in front of the terms when you multiply out (a + b)ⁿ.

  **Handy tricks**

  - **Must be together:** glue them into one block, then multiply by the orders inside it.
  - **Must be apart:** line up the others, then choose gaps.
  - **At least one:** count everything, and take away the ways with none.
  - **One or the other:** add both counts, then take away those counted twice.
  - **Repeated letters:** divide by their orders. NOON has 4! ÷ (2! × 2!) = 6.
  - **Round table:** n people have (n − 1)! orders.
  - **Sharing** n identical sweets among k children, at least one each: C(n − 1, k − 1).
  - **Repeats allowed:** 4 flags, each in any of 3 colours, give 3⁴ = 81.
  - **Grid routes:** for 4 steps right and 2 up, choose which steps go up: C(6, 2) = 15.

  **More things than boxes**

  Put 13 socks into 4 drawers. With 3 in each, only 12 would fit, so some drawer holds at least 4. This is the [pigeonhole principle](term:pigeonhole-principle): divide, and round up.

  **Two famous sequences**

  Three pairs of brackets can match up in 5 ways, such as `(())()`. For 0, 1, 2 and more pairs, the counts are the [Catalan numbers](term:catalan-number): 1, 1, 2, 5, 14, 42.

  The other pairs go inside the first pair or after it. Multiply the ways for each split, and add: 1 × 2 + 1 × 1 + 2 × 1 = 5. Shapes of [binary tree](term:binary-tree) split in the same way, into a left and a right side.

  Friends swap presents so that nobody gets their own. That is a [derangement](term:derangement). For 1, 2, 3 and more friends there are 0, 1, 2, 9, 44 ways. For n friends, add the two counts before and multiply by n − 1.

  **Chances**

  When all results are equally likely, a [probability](term:probability) is the results you want ÷ all the results. Three coins can land in 8 ways, and only one has no heads. So at least one head has probability 7/8.
example:
  code: |
    #include <iostream>
    using namespace std;

    long long c[61][61];

    int main() {
      int n, k;
      cin >> n >> k;
      for (int i = 0; i <= n; i++) {
        c[i][0] = 1;
        for (int j = 1; j <= i; j++)
          c[i][j] = c[i - 1][j - 1]
                  + c[i - 1][j];
      }
      cout << c[n][k] << endl;
      return 0;
    }
  input: "30 11\n"
  output: "54627300\n"
questions:
  - id: q1
    type: choice
    stem: A pizza shop has 7 toppings. How many ways can you pick 2 different ones?
    options: ['21', '42', '49', '14']
    answer: A
    explanation: 7 × 6 = 42 counts each pair twice, once in each order. Order does not matter on a pizza, so halve it.
  - id: q2
    type: choice
    stem: Five children line up for a photo. Two of them are twins, who must stand side by side. How many orders are there?
    options: ['24', '48', '60', '120']
    answer: B
    explanation: Glue the twins together to leave 4 things, with 4! = 24 orders. The twins can also swap places, which doubles it to 48.
  - id: q3
    type: truefalse
    stem: C(20, 3) equals C(20, 17).
    answer: true
    explanation: Choosing 3 to take is the same as choosing 17 to leave behind.
