title: Complexity
level: 4
tags: [complexity]
body: |
  Ten children each wave to the teacher: 10 waves. Each waves to every other child: 90 waves. With 1000 children, that is 1000 waves against nearly a million!

  [Time complexity](term:time-complexity) says how the number of steps **grows** with the input size n. We write it with a big O. Keep only the fastest-growing part, and drop any fixed multiplier. So 3n² + 5n + 8 is O(n²).

  ![As n grows, log n stays almost flat, n rises steadily and n squared shoots upwards](note-growth)

  | Growth | Example |
  | --- | --- |
  | O(1) | reading `a[i]` |
  | O(log n) | halving n down to 1 |
  | O(n) | one loop |
  | O(n log n) | `sort` |
  | O(n²) | bubble sort |
  | O(2ⁿ) | trying every subset |

  Here log n is how many times you can halve n before you reach 1. For a million, that is about 20.

  **Counting loops**

  - Loops one **after** another add up: n + n is O(n).
  - Loops **inside** each other multiply: n × n is O(n²).
  - An inner loop that runs up to i makes about n² ÷ 2 steps in all. That is still O(n²).

  Unless a question says otherwise, think of the **worst case**. An exam computer does roughly 10⁸ simple steps a second.

  [Space complexity](term:space-complexity) counts memory in the same way. An n by n table takes O(n²).
example:
  code: |
    #include <iostream>
    using namespace std;

    int main() {
      int n;
      cin >> n;
      int halves = 0, pairs = 0;
      for (int i = n; i > 1; i /= 2)
        halves++;
      for (int i = 0; i < n; i++)
        for (int j = 0; j < i; j++)
          pairs++;
      cout << "halves " << halves << endl;
      cout << "pairs " << pairs << endl;
      return 0;
    }
  input: "256\n"
  output: |
    halves 8
    pairs 32640
questions:
  - id: q1
    type: choice
    stem: What is the time complexity of this code?
    code: |
      for (int i = 0; i < n; i++)
        for (int j = 1; j < n; j *= 2)
          steps++;
    options: [O(n log n), O(n²), O(n), O(log n)]
    answer: A
    explanation: j doubles, so the inner loop runs about log n times for each of the n outer turns. It would be O(n²) with `j++`.
  - id: q2
    type: choice
    stem: An O(n²) program takes 1 second when n is 10,000. About how long will it take when n is 30,000?
    options: [3 seconds, 9 seconds, 6 seconds, 1 second]
    answer: B
    explanation: n is 3 times as large, so n² is 3 × 3 = 9 times as large. An O(n) program would take 3 times as long.
  - id: q3
    type: truefalse
    stem: Two loops of n steps each, one after the other, take O(n²) time.
    answer: false
    explanation: They take n + n steps, which is O(n). You multiply only when one loop is inside the other.
