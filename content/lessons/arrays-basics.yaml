unit: arrays
order: 1
title: A row of boxes
summary: Store many values under one name.
durationMin: 9
level: 3
tags: [arrays]
requiredUnits: []
animations: [reverse]
pages:
  - id: lockers
    kind: explain
    title: Numbered lockers
    body: |
      Thirty pupils each have a score. Making thirty variables would be awful. What you want is a row of numbered lockers.

      An [array](term:array) is a row of boxes with one name and one type.

      ```cpp
      int a[5] = {7, 4, 9, 2, 6};
      ```

      ![An array of five elements with indexes 0 to 4. a[2] is 9](course-array)

      Each box is an [element](term:element). Its number is its [index](term:index), and counting starts at **0**. So `a[0]` is the first element and `a[4]` is the last.

  - id: scores
    kind: example
    title: Pick a locker
    body: |
      An element works like any other variable. You can print it, change it or use it in a sum.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int a[5] = {7, 4, 9, 2, 6};
        cout << a[0] << endl;
        a[1] = 10;
        cout << a[1] + a[4] << endl;
        return 0;
      }
    output: |
      7
      16

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        int ages[4] = {8, 11, 9, 13};
        cout << ages[2];
      answer: '9'
      check: output
      explanation: 'The indexes go 0, 1, 2, so `ages[2]` is the third element. The second one, 11, is `ages[1]`.'

  - id: loops
    kind: explain
    title: Arrays love loops
    body: |
      An index can be a variable. So `for (int i = 0; i < n; i++)` can visit the first `n` elements as `a[i]`.

      An array's size is fixed. Make it big enough for the largest input, and use as much as you need.

      `int a[5];` has no `a[5]`. Going outside an array is called going [out of bounds](term:out-of-bounds). C++ does not check, and your program may crash or give nonsense.

      A new array in `main` holds rubbish. If you give it a short list, the rest is filled with zeros. So `int a[5] = {};` is all zeros.

  - id: backwards
    kind: example
    title: Say it backwards
    body: |
      To print numbers backwards, we must remember them all. One loop fills the array. Another walks from the last index, `n - 1`, down to 0.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int n, a[100];
        cin >> n;
        for (int i = 0; i < n; i++) {
          cin >> a[i];
        }
        for (int i = n - 1; i >= 0; i--) {
          cout << a[i] << " ";
        }
        return 0;
      }
    input: |
      4
      3 1 4 8
    output: "8 4 1 3 "

  - id: bounds
    kind: exercise
    item:
      type: choice
      stem: Which test prints every element exactly once?
      code: |
        int a[3] = {5, 6, 7};
        for (int i = 0; ____; i++) {
          cout << a[i];
        }
      options:
        - 'i < 2'
        - 'i < 3'
        - 'i > 3'
        - 'i == 3'
      optionFormat: code
      answer: B
      check: fill
      prints: '567'
      explanation: 'The indexes are 0, 1 and 2, which are all less than 3. `i < 2` would stop before the last element.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Who came where?
      stem: 'Runners cross the finish line one by one, and you note their shirt numbers. Then the judge asks, "Who came in place k?" The winner is in place 1.'
      inputFormat: An integer n, then n shirt numbers in finishing order, then k.
      outputFormat: The shirt number of the runner in place k.
      constraints: '1 ≤ k ≤ n ≤ 100. Shirt numbers are from 1 to 999.'
      samples:
        - input: |
            4
            17 5 23 8
            3
          expected: "23\n"
        - input: |
            2
            40 41
            1
          expected: "40\n"
      tests:
        - input: |
            1
            9
            1
          expected: "9\n"
        - input: |
            2
            3 7
            2
          expected: "7\n"
        - input: |
            5
            5 4 3 2 1
            1
          expected: "5\n"
        - input: |
            5
            5 4 3 2 1
            5
          expected: "1\n"
        - input: |
            3
            999 1 500
            2
          expected: "1\n"
        - generate: |
            100
            {permutation 100}
            100
          expected: "16\n"
        - generate: |
            100
            {permutation 100}
            1
          expected: "6\n"
        - generate: |
            70
            {permutation 70}
            38
          expected: "66\n"
      hints:
        - k comes last in the input, so store all the shirt numbers first.
        - Place 1 is at index 0. So which index holds place k?
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, k, shirt[105] = {};
          cin >> n;
          for (int i = 0; i < n; i++) {
            cin >> shirt[i];
          }
          cin >> k;
          // Place 1 is at index 0.
          cout << shirt[k - 1] << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, k, shirt[105] = {};
          cin >> n;
          for (int i = 0; i < n; i++) {
            cin >> shirt[i];
          }
          cin >> k;
          cout << shirt[k] << endl;
          return 0;
        }
      explanation: 'People count from 1 and arrays count from 0, so place k is `shirt[k - 1]`. `shirt[k]` is the runner just behind.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `int a[5];` makes five elements, `a[0]` to `a[4]`.
      - Use a loop variable as the index to visit them all.
      - `= {}` fills an array with zeros.
      - Never use an index outside the array.

quiz:
  - id: q1
    type: choice
    stem: 'Which is the last element of `int b[10];`?'
    options:
      - 'b[10]'
      - 'b[11]'
      - 'b[-1]'
      - 'b[9]'
    optionFormat: code
    answer: D
    explanation: 'Ten elements have the indexes 0 to 9. `b[10]` is out of bounds.'

  - id: q2
    type: choice
    stem: What does this print?
    code: |
      int a[4] = {3, 5};
      cout << a[1] << a[2] << a[3];
    options:
      - '500'
      - '555'
      - '350'
      - '535'
    optionFormat: code
    answer: A
    check: output
    explanation: 'The list fills `a[0]` and `a[1]`. The elements left over become 0. The list is not repeated.'

  - id: q3
    type: truefalse
    stem: 'C++ always shows an error message when you use an index that is out of bounds.'
    answer: false
    explanation: 'C++ does not check array indexes. The program may crash, or it may quietly give a wrong answer.'

  - id: q4
    type: blank
    stem: What does this print?
    code: |
      int a[4] = {2, 0, 3, 1};
      cout << a[a[0]];
    answer: '3'
    check: output
    explanation: 'Work from the inside. `a[0]` is 2, so this is `a[2]`, which holds 3. The 2 is only the index.'

  - id: q5
    type: choice
    stem: What does this print?
    code: |
      int a[3] = {1, 2, 3};
      swap(a[0], a[2]);
      a[1]++;
      cout << a[0] << a[1] << a[2];
    options:
      - '321'
      - '421'
      - '331'
      - '223'
    optionFormat: code
    answer: C
    check: output
    explanation: 'The swap trades the two ends, giving 3, 2, 1. Then `a[1]++` adds 1 to the middle element, not the first.'
