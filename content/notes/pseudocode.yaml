title: Pseudocode
level: 3
tags: [pseudocode]
body: |
  An [algorithm](term:algorithm) is a list of steps that solves a problem, like a recipe. Each step must be clear and possible, and the steps must come to an end. It may have no input, but it always has a result.

  You can describe an algorithm in three ways without a real programming language.

  - **Everyday language** is easy to write, but can be misunderstood.
  - A [flowchart](term:flowchart) shows the paths clearly, but takes a lot of room.
  - [Pseudocode](term:pseudocode) looks like code, but is written for people. It has no strict rules, and a compiler cannot run it.

  This pseudocode finds the tallest of n sunflowers.

  ```text
  read n
  best ← 0
  for i ← 1 to n
    read height
    if height > best then
      best ← height
  print best
  ```

  **How to read it**

  - `x ← 5` or `x := 5` puts 5 into x.
  - `=` in a question compares, like `==` in C++.
  - `for i ← 1 to n` **includes** n.
  - `mod` is the remainder, like `%`.
  - Lines that are pushed to the right belong to the `if` or the loop above them.

  Trace pseudocode just as you trace C++. Write down each variable, and change it one step at a time.
example:
  code: |
    #include <iostream>
    using namespace std;

    int main() {
      int n, best = 0;
      cin >> n;
      for (int i = 1; i <= n; i++) {
        int height;
        cin >> height;
        if (height > best) best = height;
      }
      cout << best << endl;
      return 0;
    }
  input: "4\n120 185 90 160\n"
  output: "185\n"
questions:
  - id: q1
    type: choice
    stem: |
      What does this pseudocode print?

      ```text
      total ← 0
      for i ← 1 to 6
        if i mod 2 = 0 then
          total ← total + i
      print total
      ```
    options: ['6', '12', '9', '21']
    answer: B
    explanation: It adds the even numbers 2, 4 and 6. The loop includes 6. Stopping just before it would give only 2 + 4.
  - id: q2
    type: choice
    stem: Which C++ statement means `a ← b`?
    options: ['a = b;', 'b = a;', 'a == b;', 'a < -b;']
    optionFormat: code
    answer: A
    explanation: The arrow shows which way the value travels, from b into a. `b = a;` copies it the other way.
  - id: q3
    type: truefalse
    stem: Pseudocode is wrong if a line has no semicolon at the end.
    answer: false
    explanation: Pseudocode is for people, so it only has to be clear. Semicolons are a rule of C++.
