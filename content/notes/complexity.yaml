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
    stem: |-
      Here n starts at 100 and is then doubled. What does this print?
    code: |
      for (int n = 100; n <= 200; n *= 2) {
        int steps = 0;
        for (int i = n; i > 1; i /= 2)
          steps++;
        cout << steps << " ";
      }
    options:
      - "6 12"
      - "50 100"
      - "6 7"
      - "99 199"
    optionFormat: code
    answer: C
    check: output
    explanation: |-
      The inner loop is O(log n). Its first halving turns 200 into 100, so doubling n adds one step. It does not double the steps.
  - id: q3
    type: choice
    stem: |-
      These loops count their own steps. What do they print?
    code: |
      int n = 10, a = 0, b = 0;
      for (int i = 0; i < n; i++)
        for (int j = 0; j < 3; j++) a++;
      for (int i = 0; i < n; i++)
        for (int j = i; j < n; j++) b++;
      cout << a << " " << b;
    options:
      - "30 55"
      - "30 100"
      - "13 55"
      - "30 45"
    optionFormat: code
    answer: A
    check: output
    explanation: |-
      The first pair makes 3n steps, which is O(n). The second makes 10 + 9 + … + 1. That is about half of n², so it is O(n²), but it is not the full 100.
