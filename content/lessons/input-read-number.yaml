unit: input
order: 1
title: Reading a number
summary: Write a program that listens.
durationMin: 7
level: 1
tags: [input]
requiredUnits: []
animations: []
pages:
  - id: box
    kind: explain
    title: A box for the answer
    body: |
      So far, your programs say the same thing every time. What if one could ask your age, and use the answer?

      Information given to a program is its [input](term:input). Reading it takes two steps.

      ```cpp
      int age;
      cin >> age;
      ```

      The first line makes a box named `age`. The word `int` says it holds an [integer](term:integer): a whole number.

      The second line reads a number into the box. Say `cin` as "see in".

      ![The number 9 travels from the input into the box named age, and then to the screen](course-cin)

  - id: age
    kind: example
    title: Next birthday
    body: |
      The input is 9, so the box holds 9. When we write `age` without quotes, C++ looks inside the box and uses that number.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int age;
        cin >> age;
        cout << "Next year you will be ";
        cout << age + 1 << endl;
        return 0;
      }
    input: "9\n"
    output: "Next year you will be 10\n"

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        int n;
        cin >> n;
        cout << "n" << n;
      input: "5\n"
      options:
        - n5
        - '55'
        - nn
        - '5n'
      optionFormat: code
      answer: A
      check: output
      explanation: 'With quotes, `"n"` is just a letter. Without quotes, `n` means the number in the box, which is 5.'

  - id: judge
    kind: explain
    title: Follow the arrows
    body: |
      The arrows show which way things travel.

      - `cin >> n` moves a number **into** the box.
      - `cout << n` sends a copy **out** to the screen. The box keeps its number.

      Soon you will write a program yourself. It will be tested with several hidden inputs, just as in the exam.

      The test compares your output with the right answer. So print **only** what the task asks for. Even a friendly "Type a number" would count as wrong.

      A task also promises how big the input can be. `0 ≤ n ≤ 1000` means that n is from 0 to 1000. Your program does not need to check this.

  - id: square
    kind: example
    title: Use it again and again
    body: |
      A square garden has sides of `side` metres. We read the number once and use it three times. The first answer is the length of the fence. The second is the area.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int side;
        cin >> side;
        cout << side * 4 << endl;
        cout << side * side << endl;
        return 0;
      }
    input: "6\n"
    output: |
      24
      36

  - id: arrows
    kind: exercise
    item:
      type: blank
      stem: 'Type the two symbols that read the input into `cats`.'
      code: |
        int cats;
        cin ____ cats;
        cout << cats * 4 << " paws";
      input: "3\n"
      answer: '>>'
      check: fill
      prints: '12 paws'
      explanation: 'The number travels from `cin` into `cats`, so the arrows point at `cats`. The other pair, `<<`, belongs with `cout`.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Boots for beetles
      stem: It is raining, and the beetles want boots. Every beetle has 6 legs. Read the number of beetles and print how many boots they need.
      inputFormat: One integer n, the number of beetles.
      outputFormat: One integer, the number of boots.
      constraints: '0 ≤ n ≤ 1000'
      samples:
        - input: "2\n"
          expected: "12\n"
        - input: "10\n"
          expected: "60\n"
      tests:
        - input: "0\n"
          expected: "0\n"
        - input: "1\n"
          expected: "6\n"
        - input: "3\n"
          expected: "18\n"
        - input: "6\n"
          expected: "36\n"
        - input: "17\n"
          expected: "102\n"
        - input: "250\n"
          expected: "1500\n"
        - input: "999\n"
          expected: "5994\n"
        - input: "1000\n"
          expected: "6000\n"
      hints:
        - 'The starter code already reads the number into `n`. Each beetle needs 6 boots, so multiply.'
        - 'Add the line `cout << n * 6;` after the `cin` line. Use no quotes.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          // Print the number of boots here.
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          // Each beetle needs 6 boots.
          cout << n * 6 << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          cout << 12 << endl;
          return 0;
        }
      explanation: '`n * 6` works for any number of beetles. Printing `12` would match the first sample, but fail on other inputs.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `int n;` makes a box for one whole number.
      - `cin >> n;` reads the input into it. Make the box first.
      - `n` without quotes means the number in the box.
      - In a task, print only what is asked for.

quiz:
  - id: q1
    type: blank
    stem: What does this print?
    code: |
      int sweets;
      cin >> sweets;
      cout << sweets - 3;
    input: "11\n"
    answer: '8'
    check: output
    explanation: The box holds 11, and 11 - 3 is 8. The input itself is not part of the output.

  - id: q2
    type: choice
    stem: 'You have made a box named `score`. Which statement reads a number into it?'
    options:
      - 'cin << score;'
      - 'cout << score;'
      - 'cin >> score;'
      - 'cin >> "score";'
    optionFormat: code
    answer: C
    explanation: '`cin` reads, and its arrows point towards the box. The name has no quotes, because quotes would make it text.'

  - id: q3
    type: truefalse
    stem: This code reads a number and prints it.
    code: |
      cin >> x;
      int x;
      cout << x;
    answer: false
    check: compileError
    explanation: 'It does not compile. The first line uses `x` before the box has been made. `int x;` must come first.'

  - id: q4
    type: choice
    stem: What does this print?
    code: |
      int k;
      cin >> k;
      cout << k + 1 << " " << k;
    input: "4\n"
    options:
      - '5 5'
      - '5 4'
      - '4 4'
      - '41 4'
    optionFormat: code
    answer: B
    check: output
    explanation: '`k + 1` works out 5, but it does not change the box. So `k` is still 4 when it is printed.'

  - id: q5
    type: choice
    stem: 'A task says "Read a number and print double that number". The input is 7. Which output passes?'
    options:
      - The answer is 14
      - '7 14'
      - 'Type a number: 14'
      - '14'
    answer: D
    explanation: The task asks only for the doubled number. Extra words may be polite, but they make the output different from the answer.
