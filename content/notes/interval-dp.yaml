title: Interval DP
level: 7
tags: [interval-dp]
body: |
  Piles of sand stand in a row. You may join two **neighbouring** piles, and the cost is their total size. What is the cheapest way to make one pile?

  Think about the **last** join. It joins a left part to a right part, and each part is a smaller copy of the same puzzle.

  ![The piles 4, 1 and 2 can be split after the 4, costing 10 in all, or after the 1, costing 12](note-interval-splits)

  That is [interval DP](term:interval-dp).

  - **State:** `dp[l][r]` is the least cost of joining piles l to r.
  - **Start:** `dp[i][i]` is 0. One pile needs no work.
  - **Transition:** try each split k from l to r − 1. Take the smallest `dp[l][k] + dp[k + 1][r]`, then add the total of piles l to r.

  **Short before long**

  A long interval needs the answers for shorter ones. So the outer loop goes through the **lengths**. The next loop slides the interval along, and the inner loop picks the split.

  There are about n² intervals, with up to n splits each. That is O(n³) time and O(n²) space. [Prefix sums](term:prefix-sum) give each total in one step.

  If the piles stand in a **ring**, write the row out twice. Then take the best interval of length n.

  Some puzzles shrink from the ends instead of splitting. A word is a palindrome if its end letters match and the part between them is a palindrome.

  Games shrink like this too. Two players take turns to pick a coin from either end of a row. Your best total is all the coins, minus the other player's best from what you leave.
example:
  code: |
    #include <algorithm>
    #include <iostream>
    using namespace std;

    int sum[51], dp[51][51];

    int main() {
      int n;
      cin >> n;
      for (int i = 1; i <= n; i++) {
        cin >> sum[i];
        sum[i] += sum[i - 1];
      }
      for (int len = 2; len <= n; len++) {
        for (int r = len; r <= n; r++) {
          int l = r - len + 1;
          int best = 1000000000;
          for (int k = l; k < r; k++)
            best = min(best,
              dp[l][k] + dp[k + 1][r]);
          int total = sum[r] - sum[l - 1];
          dp[l][r] = best + total;
        }
      }
      cout << dp[1][n] << endl;
      return 0;
    }
  input: "3\n4 1 2\n"
  output: "10\n"
questions:
  - id: q1
    type: blank
    stem: Piles of 2, 6 and 3 stand in a row. Joining two neighbours costs their total size. What is the least cost of making one pile?
    answer: 19
    explanation: Joining 2 and 6 costs 8, and the last join costs 11, which makes 19. Starting with 6 and 3 costs 20. The 2 and 3 are not neighbours.
  - id: q2
    type: choice
    stem: Which order is safe for filling in `dp[l][r]`?
    options: [Longest intervals first, Shortest intervals first, 'l going up, then r going up', Any order at all]
    answer: B
    explanation: Both parts of a split are shorter, so they are ready. With l going up in the outer loop, `dp[k + 1][r]` would be used before it is filled in.
  - id: q3
    type: truefalse
    stem: Trying every split of every interval of n piles takes O(n²) time.
    answer: false
    explanation: There are O(n²) intervals, and each has up to n − 1 splits to try. That makes O(n³).
