unit: input
order: 2
title: Reading several numbers
summary: Fill more than one box, in the right order.
durationMin: 7
level: 1
tags: [input]
requiredUnits: []
animations: []
pages:
  - id: chain
    kind: explain
    title: One box for each number
    body: |
      Two teams play a match. To add their goals, you need two numbers, so you need two boxes.

      ```cpp
      int home, away;
      cin >> home >> away;
      ```

      The comma lets one `int` make both boxes. In the `cin` line, each box gets its own `>>`.

      The numbers wait in a queue. The first one goes into the first box that `cin` names.

      ![The input 3 1 fills home with 3 and away with 1](course-input-order)

  - id: goals
    kind: example
    title: Total goals
    body: |
      `home` gets 3 and `away` gets 1. Good names make it easy to remember which is which.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int home, away;
        cin >> home >> away;
        cout << home << " - " << away << endl;
        cout << home + away << " goals";
        return 0;
      }
    input: "3 1\n"
    output: "3 - 1\n4 goals"

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: 'Look closely at the `cin` line. What does this print?'
      code: |
        int a, b;
        cin >> b >> a;
        cout << a - b;
      input: "2 9\n"
      options:
        - '-7'
        - '11'
        - '2'
        - '7'
      optionFormat: code
      answer: D
      check: output
      explanation: '`cin` names `b` first, so `b` is 2 and `a` is 9. That gives 9 - 2. The order in the `int` line does not matter.'

  - id: whitespace
    kind: explain
    title: Spaces or lines?
    body: |
      How does `cin` know where one number ends? It looks for a gap.

      Spaces and newlines are both gaps. Together they are called [whitespace](term:whitespace), and `cin >>` skips over all of it.

      So `4 5` on one line works just like this:

      ```text
      4
      5
      ```

      You can also split the reading into several statements. Each `cin` carries on from where the last one stopped.

  - id: bricks
    kind: example
    title: A block of cubes
    body: |
      A block is 4 cubes long, 3 wide and 2 high. The input is on two lines, but one `cin` statement reads all three numbers.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int length, width, height;
        cin >> length >> width >> height;
        cout << length * width * height;
        return 0;
      }
    input: |
      4 3
      2
    output: "24"

  - id: carry-on
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        int x, y;
        cin >> x;
        cin >> y;
        cout << y;
      input: |
        10 20
        30
      answer: '20'
      check: output
      explanation: 'The second `cin` takes the next number in the queue, which is 20. It does not jump to the next line. The 30 is never read.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: The school bus
      stem: A bus has some children on it. At the next stop, some get off and then some get on. How many children are on the bus now?
      inputFormat: 'Three integers: a (on the bus), b (getting off) and c (getting on).'
      outputFormat: The number of children now on the bus.
      constraints: '0 ≤ b ≤ a ≤ 60, and 0 ≤ c ≤ 60'
      samples:
        - input: "10 3 5\n"
          expected: "12\n"
        - input: "8 8 2\n"
          expected: "2\n"
      tests:
        - input: "0 0 0\n"
          expected: "0\n"
        - input: "0 0 7\n"
          expected: "7\n"
        - input: "5 5 0\n"
          expected: "0\n"
        - input: "60 0 60\n"
          expected: "120\n"
        - input: "60 60 60\n"
          expected: "60\n"
        - input: "21 4 0\n"
          expected: "17\n"
        - input: "33 12 19\n"
          expected: "40\n"
        - input: "1 1 60\n"
          expected: "60\n"
      hints:
        - 'Read all three numbers in order, with `>>` before each box.'
        - 'Start with `a`. Take away those who get off, then add those who get on.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int a, b, c;
          // Read the three numbers.

          // Print how many are on the bus.
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int a, b, c;
          cin >> a >> b >> c;
          // b get off, then c get on.
          cout << a - b + c << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int a, b, c;
          cin >> a >> b >> c;
          cout << a + b - c << endl;
          return 0;
        }
      explanation: 'The answer is `a - b + c`. Read the input format carefully: mixing up the second and third numbers gives a different answer.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `int a, b;` makes two boxes.
      - `cin >> a >> b;` fills them from left to right.
      - Spaces and newlines both separate numbers.
      - Each `cin` carries on where the last one stopped.

quiz:
  - id: q1
    type: choice
    stem: 'Which statement reads numbers into both `p` and `q`?'
    options:
      - 'cin >> p, q;'
      - 'cin >> p q;'
      - 'cin >> p >> q;'
      - 'cin >> p + q;'
    optionFormat: code
    answer: C
    explanation: 'Every box needs its own `>>`. The version with a comma compiles, but it only reads into `p`.'

  - id: q2
    type: choice
    stem: What does this print?
    code: |
      int a, b, c;
      cin >> a >> b >> c;
      cout << c << a;
    input: "1 2 3\n"
    options:
      - '31'
      - '13'
      - '3 1'
      - '32'
    optionFormat: code
    answer: A
    check: output
    explanation: '`c` holds 3 and `a` holds 1. The spaces in the input are skipped, so they do not turn up in the output.'

  - id: q3
    type: truefalse
    stem: '`cin >> a >> b;` works even if the two numbers are on different lines.'
    answer: true
    explanation: '`cin >>` skips newlines just as it skips spaces. The two numbers can be on one line or on two.'

  - id: q4
    type: blank
    stem: What does this print?
    code: |
      int rows, seats;
      cin >> rows >> seats;
      cout << rows * seats;
    input: |
      12
      5
    answer: '60'
    check: output
    explanation: '`rows` gets the whole number 12, not only its first digit. `seats` gets 5 from the next line, and 12 times 5 is 60.'

  - id: q5
    type: choice
    stem: 'The input is `8 6 4`. After `cin >> z >> x >> y;`, what is in `x`?'
    options:
      - '8'
      - '6'
      - '4'
      - '864'
    answer: B
    explanation: '`x` is the second box named, so it gets the second number. Alphabetical order has nothing to do with it.'
