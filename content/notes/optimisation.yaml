title: Optimisation
level: 8
tags: [optimisation]
body: |
  Your program is right, but too slow. Small tweaks will rarely save it. Look for a method that does less work.

  **Read the limits first.** An exam computer does roughly 10⁸ simple steps a second.

  | n up to | Aim for |
  | --- | --- |
  | 20 | O(2ⁿ) |
  | 400 | O(n³) |
  | 5000 | O(n²) |
  | 10⁵ | O(n log n) |
  | 10⁷ | O(n) |
  | 10¹⁸ | O(log n) |

  **Ways to save time**

  - **Use a formula.** 1 + 2 + … + n is n(n + 1) ÷ 2.
  - **Prepare once.** [Prefix sums](term:prefix-sum) or a [sieve](term:sieve) answer many questions quickly.
  - **Mark the ends.** To add x to a whole range, add x at its start and take x away just after its end. Prefix sums of these marks give the changes.
  - **Remember answers** with [memoisation](term:memoisation).
  - **Sort first.** Then use [binary search](term:binary-search) or [two pointers](term:two-pointers).
  - **Give up early** on hopeless choices. This is [pruning](term:pruning).
  - **Reuse the last answer.** When a window slides along, add the new value and take away the old one.

  ![A window of three slides one place along 4, 2, 7, 5, 1. Its sum changes from 13 to 14 by losing 4 and gaining 5](note-sliding-window)

  **Ways to save space**

  A million `int` values take about 4 MB. If each row of a table needs only the row before it, keep just two rows. This is a [rolling array](term:rolling-array). It saves memory, but not steps.

  **Count the total work**

  Big O is an upper limit on growth. **Θ** (say "theta") is exact: Θ(n²) grows just like n², no faster and no slower.

  A loop inside a loop is not always O(n²). If the inner index only ever moves forwards, it makes n moves in all. Inner loops of n, n ÷ 2, n ÷ 4 and so on add up to less than 2n. Inner loops of n, n ÷ 2, n ÷ 3 and so on add up to about n log n.

  Recursion that solves two halves and then does n steps is O(n log n). Solving just one half, with one extra step, is O(log n). If T(n) is the time for size n, these are written T(n) = 2T(n ÷ 2) + n and T(n) = T(n ÷ 2) + 1.
example:
  code: |
    #include <iostream>
    using namespace std;

    int main() {
      // The best sum of k neighbours,
      // found in one pass.
      int a[5] = {4, 2, 7, 5, 1};
      int k = 3, sum = 0, best = 0;
      for (int i = 0; i < 5; i++) {
        sum += a[i];
        if (i >= k) sum -= a[i - k];
        if (i >= k - 1 && sum > best)
          best = sum;
      }
      cout << best << endl;
      return 0;
    }
  output: "14\n"
questions:
  - id: q1
    type: choice
    stem: The array `a` is sorted. What is the time complexity of this code?
    code: |
      int j = 0;
      for (int i = 0; i < n; i++) {
        while (j < n && a[j] <= a[i] + 10)
          j++;
        best = max(best, j - i);
      }
    options: [O(n²), O(n log n), O(log n), O(n)]
    answer: D
    explanation: j never goes back, so `j++` runs at most n times in the whole program. It could be O(n²) only if j started again for each i.
  - id: q2
    type: choice
    stem: You must find the sums of 10⁵ ranges of an array of 10⁵ numbers that never change. What helps most?
    options: [Work out prefix sums first, Sort the array first, Use a rolling array, Add up each range backwards]
    answer: A
    explanation: After one pass, each sum takes one subtraction. Sorting would move the numbers and change what is in each range.
  - id: q3
    type: truefalse
    stem: A rolling array turns an O(n²) time solution into an O(n) time solution.
    answer: false
    explanation: Every cell is still worked out, so the time stays the same. It is the space that shrinks.
