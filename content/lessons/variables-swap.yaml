unit: variables
order: 5
title: Swapping two values
summary: Trade places without losing anything.
durationMin: 7
level: 1
tags: [variables]
requiredUnits: []
animations: [swap]
pages:
  - id: problem
    kind: explain
    title: Two full glasses
    body: |
      One glass holds milk and another holds juice. You want to swap the drinks. If you pour one straight into the other, you get a mess.

      Variables have a similar problem. This looks like a swap, but it is not:

      ```cpp
      a = b;
      b = a;
      ```

      The first line wipes out the old value of `a`. By the second line, there is nothing left to copy back.

  - id: lost
    kind: example
    title: Watch it go wrong
    body: |
      Follow the values line by line. This is called **tracing**, and it is the best way to find a bug. The 3 disappears at the very first step.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int a = 3, b = 8;
        a = b;
        cout << a << " " << b << endl;
        b = a;
        cout << a << " " << b << endl;
        return 0;
      }
    output: |
      8 8
      8 8

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        int x = 1, y = 6;
        y = x;
        x = y;
        cout << x << " " << y;
      options:
        - '6 1'
        - '1 1'
        - '6 6'
        - '1 6'
      optionFormat: code
      answer: B
      check: output
      explanation: '`y = x` replaces the 6 with 1. Then `x = y` copies that same 1 back. It is not a swap, because the 6 was lost.'

  - id: spare
    kind: explain
    title: Fetch a third glass
    body: |
      With a spare glass, swapping drinks is easy. In code, the spare is a [temporary variable](term:temporary-variable), often named `temp`.

      ![Three steps swap a and b: a is copied to temp, b to a, and temp to b](course-swap)

      Each step overwrites only a value that already has a safe copy.

      C++ also has a ready-made tool for this. Add `#include <algorithm>`, and `swap(a, b);` does all three steps for you.

  - id: seats
    kind: example
    title: There and back again
    body: |
      First we swap the drinks with three assignments. Then `swap` puts them back. `temp` must have the same type as the values it looks after.
    code: |
      #include <iostream>
      #include <string>
      #include <algorithm>
      using namespace std;

      int main() {
        string a = "milk", b = "juice";
        string temp = a;
        a = b;
        b = temp;
        cout << a << " " << b << endl;
        swap(a, b);
        cout << a << " " << b << endl;
        return 0;
      }
    output: |
      juice milk
      milk juice

  - id: finish
    kind: exercise
    item:
      type: blank
      stem: 'Type the variable that finishes the swap, so this prints `9 4`.'
      code: |
        int p = 4, q = 9;
        int keep = p;
        p = q;
        q = ____;
        cout << p << " " << q;
      answer: keep
      check: fill
      prints: '9 4'
      explanation: 'The old 4 is safe in `keep`. By now `p` holds 9, so copying from `p` would give two nines.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Pass the parcels
      stem: |-
        Three friends hold parcels numbered a, b and c. When the music stops, the first friend takes the second's parcel. The second takes the third's. The third takes the one that the first had.

        Move the values between the variables, then print them.
      inputFormat: Three integers a, b and c.
      outputFormat: The three friends' new parcel numbers, separated by spaces.
      constraints: '0 ≤ a, b, c ≤ 100'
      samples:
        - input: "1 2 3\n"
          expected: "2 3 1"
        - input: "40 7 15\n"
          expected: "7 15 40"
      tests:
        - input: "0 0 0\n"
          expected: "0 0 0"
        - input: "5 5 9\n"
          expected: "5 9 5"
        - input: "9 5 5\n"
          expected: "5 5 9"
        - input: "5 9 5\n"
          expected: "9 5 5"
        - input: "100 0 50\n"
          expected: "0 50 100"
        - input: "3 2 1\n"
          expected: "2 1 3"
        - input: "0 100 100\n"
          expected: "100 100 0"
        - input: "11 22 33\n"
          expected: "22 33 11"
      hints:
        - '`a` is overwritten first, so save its value before you start.'
        - 'After `int temp = a;`, copy `b` into `a` and `c` into `b`. What goes into `c`?'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int a, b, c;
          cin >> a >> b >> c;
          // Move the values here.

          cout << a << " " << b << " " << c;
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int a, b, c;
          cin >> a >> b >> c;
          // Save a before it is overwritten.
          int temp = a;
          a = b;
          b = c;
          c = temp;
          cout << a << " " << b << " " << c;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int a, b, c;
          cin >> a >> b >> c;
          int temp = a;
          a = b;
          b = c;
          c = a;
          cout << a << " " << b << " " << c;
          return 0;
        }
      explanation: 'One temporary variable is enough. Writing `c = a` at the end fails, because `a` already holds the second parcel.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - An assignment wipes out the old value.
      - To swap, save one value first: `temp = a; a = b; b = temp;`.
      - `swap(a, b);` does the same job.
      - Trace code by writing down the values after every line.

quiz:
  - id: q1
    type: choice
    stem: '`t` is a spare variable. Which lines swap `m` and `n`?'
    options:
      - 'm = n; t = m; n = t;'
      - 't = m; n = t; m = n;'
      - 't = m; m = n; n = t;'
      - 't = n; m = n; n = t;'
    optionFormat: code
    answer: C
    explanation: 'Save `m`, overwrite `m`, then give the saved value to `n`. Starting with `m = n` loses a value before it has been saved.'

  - id: q2
    type: blank
    stem: What does this print?
    code: |
      int a = 2, b = 5;
      int temp = a;
      a = b;
      b = temp;
      cout << temp;
    answer: '2'
    check: output
    explanation: '`temp` was given the old value of `a`. Copying it into `b` does not empty it, and it does not follow `a` to 5.'

  - id: q3
    type: truefalse
    stem: Swapping the same two variables twice puts both values back where they began.
    answer: true
    explanation: The first swap trades the values and the second trades them back. A proper swap never loses a value.

  - id: q4
    type: choice
    stem: What does this print?
    code: |
      int a = 1, b = 2, c = 3;
      swap(a, b);
      swap(b, c);
      cout << a << b << c;
    options:
      - '231'
      - '312'
      - '213'
      - '321'
    optionFormat: code
    answer: A
    check: output
    explanation: 'After the first swap the values are 2, 1, 3. The second swap uses the new `b`, which is 1, and gives 2, 3, 1.'

  - id: q5
    type: choice
    stem: Trace this one carefully. What does it print?
    code: |
      int a = 7, b = 4;
      a = a + b;
      b = a - b;
      a = a - b;
      cout << a << " " << b;
    options:
      - '7 4'
      - '3 3'
      - '11 7'
      - '4 7'
    optionFormat: code
    answer: D
    check: output
    explanation: '`a` becomes 11. Then `b` becomes 11 - 4, which is 7, and `a` becomes 11 - 7, which is 4. Each line uses the newest values.'
