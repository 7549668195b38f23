title: Flowcharts
level: 2
tags: [flowcharts]
body: |
  A [flowchart](term:flowchart) is a map of a program. Put your finger on Start and follow the arrows.

  | Shape | Meaning |
  | --- | --- |
  | Rounded box | start or end |
  | Rectangle | do something |
  | Slanted box | input or output |
  | Diamond | ask yes or no |

  ![Start, read n, set s to 0. While n is above 0, add n to s and take 1 from n. Then print s and end](note-flowchart-sum)

  Every program is built from three structures.

  - **Sequence:** one step after another.
  - **Branch:** a diamond splits the path, and both ways carry on forwards. This is `if`.
  - **Loop:** an arrow goes back to an earlier step. This is `while` or `for`.

  To work out what a chart prints, make a table. Write down the variables each time you reach the diamond. Here is the table for input 3.

  | n | s | n > 0? |
  | --- | --- | --- |
  | 3 | 0 | yes |
  | 2 | 3 | yes |
  | 1 | 5 | yes |
  | 0 | 6 | no |

  The chart prints 6. Always check which arrow says yes and which says no. The example is the same chart in C++.
example:
  code: |
    #include <iostream>
    using namespace std;

    int main() {
      int n;
      cin >> n;
      int s = 0;
      while (n > 0) {
        s = s + n;
        n = n - 1;
      }
      cout << s << endl;
      return 0;
    }
  input: "3\n"
  output: "6\n"
questions:
  - id: q1
    type: choice
    stem: Which shape would hold the question "Is age at least 10?"
    options: [A diamond, A rectangle, A slanted box, A rounded box]
    answer: A
    explanation: A diamond holds a question and has two ways out. A rectangle holds an action and has only one.
  - id: q2
    type: choice
    stem: The input is 4. How many times is the question in the diamond asked?
    images:
      - id: note-flowchart-sum
        description: Start, read n, set s to 0. While n is above 0, add n to s and take 1 from n. Then print s and end
    options: ['3', '4', '5', '10']
    answer: C
    explanation: It is asked when n is 4, 3, 2, 1 and 0. The loop body runs four times, but one more question is needed to leave.
  - id: q3
    type: truefalse
    stem: A flowchart with a diamond always has a loop.
    answer: false
    explanation: A diamond can be a plain `if`. There is a loop only when an arrow leads back to an earlier step.
