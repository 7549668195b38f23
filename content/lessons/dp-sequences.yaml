unit: dp
order: 4
title: Hidden sequences
summary: Find the longest climb and the longest match.
durationMin: 10
level: 7
tags: [subsequences, dynamic-programming]
requiredUnits: [arrays, functions, grids]
animations: [lis, lcs]
pages:
  - id: always-climbing
    kind: explain
    title: Always climbing
    body: |
      Your scores in six games were 3, 1, 4, 2, 5, 9. Cross some out and keep the rest in order. What remains is a [subsequence](term:subsequence).

      3, 4, 5, 9 goes up at every step. No longer one does, so it is a **longest increasing subsequence**, or LIS.

      Let `dp[i]` be the length of the longest one that **ends at** `a[i]`. Alone, that value has length 1. It can also follow any earlier, smaller value. Choose the one with the longest subsequence, and add 1.
  - id: the-longest-climb
    kind: example
    title: The longest climb
    body: |
      We print every entry. The best subsequence could end anywhere, so the answer is the biggest entry, not always the last.
    code: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int main() {
        int a[6] = {3, 1, 4, 2, 5, 9};
        int dp[6], best = 0;
        for (int i = 0; i < 6; i++) {
          dp[i] = 1;
          for (int j = 0; j < i; j++)
            if (a[j] < a[i])
              dp[i] = max(dp[i], dp[j] + 1);
          best = max(best, dp[i]);
          cout << dp[i] << " ";
        }
        cout << "\nLongest: " << best << endl;
        return 0;
      }
    output: "1 1 2 2 3 4 \nLongest: 4\n"
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        How long is the longest increasing subsequence of 2, 8, 3, 5, 1, 6?
      answer: '4'
      explanation: |
        Keep 2, 3, 5 and 6. Taking the 8 just because it comes next would leave you stuck at length 2.
  - id: what-two-words-share
    kind: explain
    title: What two words share
    body: |
      The letters P, A, N, T hide in that order inside both PLANET and PAINT. They form the **longest common subsequence**, or LCS.

      ![Matching letters of PLANET and PAINT are joined by lines](algorithm-common-letters)

      Let `dp[i][j]` be the LCS length for the first i letters of one word and the first j of the other. Look at the last letter of each part.

      - **They match.** Pair them up: `dp[i-1][j-1] + 1`.
      - **They differ.** They cannot both end the match, so drop one. Keep the better of `dp[i-1][j]` and `dp[i][j-1]`.
  - id: match-two-words
    kind: example
    title: Match two words
    body: |
      Row 0 and column 0 stand for empty words, which share nothing. Strings start at index 0, so letter number i is `a[i - 1]`.
    code: |
      #include <algorithm>
      #include <iostream>
      #include <string>
      using namespace std;

      int dp[21][21];

      int main() {
        string a, b;
        cin >> a >> b;
        int n = a.size(), m = b.size();
        for (int i = 1; i <= n; i++)
          for (int j = 1; j <= m; j++) {
            if (a[i - 1] == b[j - 1])
              dp[i][j] = dp[i-1][j-1] + 1;
            else
              dp[i][j] = max(dp[i-1][j],
                             dp[i][j-1]);
          }
        cout << dp[n][m] << endl;
        return 0;
      }
    input: |
      PLANET PAINT
    output: "4\n"
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        Which of these is a subsequence of GARDEN?
      options:
        - 'RAG'
        - 'DEER'
        - 'NED'
        - 'GRN'
      answer: D
      explanation: |
        G, R and N appear in that order, and gaps are allowed. RAG uses letters from the word, but changes their order.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Matching necklaces
      stem: |
        Two friends have strings of lettered beads. They want the strings to read exactly the same from left to right. They may snip beads out of either string, but may not move any. What is the fewest beads they must remove altogether? Two empty strings count as the same.
      inputFormat: Two lines, each with a string of lower-case letters.
      outputFormat: The fewest beads removed.
      constraints: Each string has 1 to 150 letters.
      samples:
        - input: |
            bread
            bead
          expected: "1\n"
        - input: |
            cat
            act
          expected: "2\n"
      tests:
        - input: |
            a
            a
          expected: "0\n"
        - input: |
            a
            b
          expected: "2\n"
        - input: |
            abc
            xyz
          expected: "6\n"
        - input: |
            aaaa
            aa
          expected: "2\n"
        - input: |
            abcde
            edcba
          expected: "8\n"
        - input: |
            banana
            ananas
          expected: "2\n"
        - generate: |
            {word 150 abcd}
            {word 150 abcd}
          expected: "114\n"
        - generate: |
            {word 20 ab}
            {word 120 abc}
          expected: "100\n"
      hints:
        - The beads that stay must be a common subsequence. Keep as many as you can.
        - Find the LCS length. Each string loses its own length minus that many beads.
      referenceCode: |
        #include <algorithm>
        #include <iostream>
        #include <string>
        using namespace std;

        // dp[i][j]: LCS length of prefixes.
        int dp[151][151];

        int main() {
          string a, b;
          cin >> a >> b;
          int n = a.size(), m = b.size();
          for (int i = 1; i <= n; i++)
            for (int j = 1; j <= m; j++) {
              if (a[i - 1] == b[j - 1])
                dp[i][j] = dp[i-1][j-1] + 1;
              else
                dp[i][j] = max(dp[i-1][j],
                               dp[i][j-1]);
            }
          // Both strings keep dp[n][m] beads.
          cout << n + m - 2 * dp[n][m] << endl;
          return 0;
        }
      wrongCode: |
        #include <algorithm>
        #include <iostream>
        #include <string>
        using namespace std;

        int dp[151][151];

        int main() {
          string a, b;
          cin >> a >> b;
          int n = a.size(), m = b.size();
          for (int i = 1; i <= n; i++)
            for (int j = 1; j <= m; j++) {
              if (a[i - 1] == b[j - 1])
                dp[i][j] = dp[i-1][j-1] + 1;
              else
                dp[i][j] = max(dp[i-1][j],
                               dp[i][j-1]);
            }
          cout << max(n, m) - dp[n][m] << endl;
          return 0;
        }
      slowCode: |
        #include <algorithm>
        #include <iostream>
        #include <string>
        using namespace std;

        string a, b;

        int findLcs(int i, int j) {
          if (i == 0 || j == 0) return 0;
          if (a[i - 1] == b[j - 1])
            return findLcs(i - 1, j - 1) + 1;
          return max(findLcs(i - 1, j),
                     findLcs(i, j - 1));
        }

        int main() {
          cin >> a >> b;
          int n = a.size(), m = b.size();
          cout << n + m - 2 * findLcs(n, m) << endl;
          return 0;
        }
      explanation: |
        Removing the fewest means keeping the most, and that is the LCS. Count the beads removed from both strings, not only the longer one.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A subsequence keeps its order but may have gaps.
      - For LIS, `dp[i]` is the best length that ends at index i.
      - For LCS, a match adds 1 to the diagonal entry. Otherwise keep the better neighbour.

      That is the last lesson of the Algorithm Path. Well done! A mock exam is a good next step.
quiz:
  - id: q1
    type: choice
    stem: |-
      Each entry is the length of the longest **falling** subsequence that ends there. What does this print?
    code: |
      int a[5] = {6, 8, 4, 5, 1}, dp[5];
      for (int i = 0; i < 5; i++) {
        dp[i] = 1;
        for (int j = 0; j < i; j++)
          if (a[j] > a[i])
            dp[i] = max(dp[i], dp[j] + 1);
        cout << dp[i];
      }
    options:
      - "11234"
      - "12121"
      - "11223"
      - "11213"
    optionFormat: code
    answer: C
    check: output
    explanation: |-
      Both 4 and 5 can follow the 8, and the 1 can follow either of them. The 5 does not start again at 1, because a subsequence may skip the 4.
  - id: q2
    type: blank
    stem: |
      How long is the longest common subsequence of STONE and TOKEN?
    answer: '3'
    explanation: |
      TOE and TON both work. The words share four letters, but N and E come in opposite orders.
  - id: q3
    type: truefalse
    stem: |
      With the test `a[j] < a[i]`, the LIS of 4, 4, 4 has length 3.
    answer: false
    explanation: |
      No value is smaller than another, so every entry stays 1. Equal values would count only with `<=`.
  - id: q4
    type: choice
    stem: |
      In an LCS table, the two letters differ. The entry above is 3, the one on the left is 2, and the diagonal one is 2. What goes here?
    options:
      - '2'
      - '3'
      - '4'
      - '5'
    answer: B
    explanation: |
      Keep the better of above and left. There is no new matching pair, so nothing is added.
  - id: q5
    type: truefalse
    stem: |
      The LCS of two words can never be longer than the shorter word.
    answer: true
    explanation: |
      Every letter of the LCS uses up a letter of each word. Extra letters in the longer word have nothing left to match.
