title: More DP patterns
level: 7
tags: [dp-patterns, dynamic-programming]
body: |
  Many [dynamic programming](term:dynamic-programming) puzzles are old friends with one thing changed.

  **Edit distance**

  A spelling checker looks for the closest word. The [edit distance](term:edit-distance) is the fewest inserts, deletes and replacements that turn one word into another. BOAT becomes COAT and then COAST, so that distance is 2.

  Let `dp[i][j]` be the distance between the first i letters of one word and the first j of the other. If their last letters match, copy `dp[i-1][j-1]`. Otherwise add 1 to the smallest of these.

  | Edit | Entry |
  | --- | --- |
  | Delete | `dp[i-1][j]` |
  | Insert | `dp[i][j-1]` |
  | Replace | `dp[i-1][j-1]` |

  **A faster LIS**

  For each length, keep the **smallest ending** of an increasing [subsequence](term:subsequence). Each new value replaces the first ending that is at least as big. If there is none, it goes on the end.

  | New value | Endings |
  | --- | --- |
  | 5 | 5 |
  | 8 | 5 8 |
  | 6 | 5 6 |
  | 7 | 5 6 7 |
  | 3 | 3 6 7 |

  The LIS has length 3, although 3, 6, 7 is not itself a subsequence. The endings stay sorted, so [binary search](term:binary-search) makes this O(n log n).

  **One more index**

  If the next choice depends on something else too, add it to the state. A van with limits on both weight and space needs `dp[weight][space]`. The sizes multiply, and so does the time.

  **Fewer rows**

  If a row needs only the row above, keep just two. Often one is enough. Go left to right when you need the **new** value on the left. Go right to left when you need the **old** one.
example:
  code: |
    #include <algorithm>
    #include <iostream>
    #include <string>
    using namespace std;

    int dp[51][51];

    int main() {
      string a, b;
      cin >> a >> b;
      int n = a.size(), m = b.size();
      // One word empty: edit every letter.
      for (int i = 0; i <= n; i++)
        dp[i][0] = i;
      for (int j = 0; j <= m; j++)
        dp[0][j] = j;
      for (int i = 1; i <= n; i++)
        for (int j = 1; j <= m; j++) {
          int best = dp[i-1][j-1];
          if (a[i-1] != b[j-1]) {
            best = min(best, dp[i-1][j]);
            best = min(best, dp[i][j-1]) + 1;
          }
          dp[i][j] = best;
        }
      cout << dp[n][m] << endl;
      return 0;
    }
  input: "BOAT COAST\n"
  output: "2\n"
questions:
  - id: q1
    type: choice
    stem: In an edit distance table, the two last letters differ. What fills the gap so that the code prints the new entry?
    code: |
      int above = 3, left = 5, corner = 4;
      int best = min(above, min(left, corner));
      cout << ____;
    options: ['best', 'corner + 1', 'best + 1', 'best - 1']
    optionFormat: code
    answer: C
    check: fill
    prints: '4'
    explanation: Different letters cost one edit, on top of the cheapest neighbour. Here deleting is cheapest. Using the corner would always replace the letter.
  - id: q2
    type: choice
    stem: These are the smallest endings so far, and the next value is 6. What does the code print?
    code: |
      int e[4] = {2, 4, 8, 9};
      int k = lower_bound(e, e + 4, 6) - e;
      e[k] = 6;
      for (int x : e) cout << x;
    options: ['2689', '2469', '24689', '2486']
    optionFormat: code
    answer: B
    check: output
    explanation: The 6 can follow the 4, so a subsequence of length 3 can now end at 6 instead of 8. It replaces that ending. The list grows only when a value beats every ending.
  - id: q3
    type: choice
    stem: This code turns one row of a table into the next. What does it print?
    code: |
      int row[4] = {2, 1, 3, 1};
      for (int j = 3; j >= 1; j--)
        row[j] += row[j - 1];
      for (int x : row) cout << x;
    options: ['2344', '2367', '3441', '7541']
    optionFormat: code
    answer: A
    check: output
    explanation: Going right to left, each entry adds the old value on its left. Going left to right would add the new values and give 2367.
