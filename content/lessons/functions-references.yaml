unit: functions
order: 4
title: Copies and originals
summary: Let a function change your variable.
durationMin: 9
level: 4
tags: [references]
requiredUnits: []
animations: []
pages:
  - id: copy
    kind: explain
    title: Only a photocopy
    body: |
      You give a friend a photocopy of your drawing. They scribble on it. Your own drawing is fine.

      An ordinary parameter is a photocopy. The function gets the argument's value in a new box of its own. This is called [pass by value](term:pass-by-value).

      Usually that is just what you want. A function cannot spoil your variables by accident.

  - id: no-change
    kind: example
    title: The coins that never arrive
    body: |
      The copy goes up to 15 and then disappears. Back in `main`, the purse still holds 5.
    code: |
      #include <iostream>
      using namespace std;

      void addTen(int coins) {
        coins += 10;
        cout << "Inside: " << coins << endl;
      }

      int main() {
        int purse = 5;
        addTen(purse);
        cout << "Outside: " << purse << endl;
        return 0;
      }
    output: |
      Inside: 15
      Outside: 5

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        void reset(int n) {
          n = 0;
        }

        int main() {
          int n = 6;
          reset(n);
          cout << n;
        }
      answer: '6'
      check: output
      explanation: Only the copy is set to 0. Having the same name does not make the two variables the same box.

  - id: reference
    kind: explain
    title: Hand over the real thing
    body: |
      To let a function change your variable, put `&` before the parameter's name.

      ```cpp
      void addTen(int &coins)
      ```

      Now `coins` is a [reference](term:reference): a second name for the very same box, like a nickname.

      ![By value there are two boxes. By reference there is one box with two names](course-reference)

      The call looks just the same. But the argument must be a variable, not a plain number.

      **Arrays are different.** A parameter like `int a[]` always works on the original array. Strings and vectors are copied unless you use `&`.

  - id: order
    kind: example
    title: Smallest first
    body: |
      A function can return only one value. With references, it can change two. This one puts a pair of numbers in order.
    code: |
      #include <iostream>
      using namespace std;

      void sortPair(int &a, int &b) {
        if (a > b) {
          int temp = a;
          a = b;
          b = temp;
        }
      }

      int main() {
        int x = 9, y = 4;
        sortPair(x, y);
        cout << x << " " << y << endl;
        return 0;
      }
    output: "4 9\n"

  - id: mixed
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        void grow(int a, int &b) {
          a++;
          b++;
        }

        int main() {
          int x = 1, y = 1;
          grow(x, y);
          cout << x << y;
        }
      options:
        - '22'
        - '12'
        - '11'
        - '21'
      optionFormat: code
      answer: B
      check: output
      explanation: 'Only `b` has an `&`, so only `y` changes. Each parameter is a copy or a reference on its own.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Moving the clock on
      stem: 'A 24-hour clock shows an hour and a minute. Move it on by some minutes. After 23:59 it goes back to 0:00. Write a function that updates both variables.'
      inputFormat: 'Three integers: the hour h, the minute m and the minutes to add k.'
      outputFormat: The new hour and minute, separated by a space, with no extra zeros.
      constraints: '0 ≤ h ≤ 23, 0 ≤ m ≤ 59, and 0 ≤ k ≤ 10000'
      samples:
        - input: "9 50 25\n"
          expected: "10 15\n"
        - input: "23 30 45\n"
          expected: "0 15\n"
      tests:
        - input: "0 0 0\n"
          expected: "0 0\n"
        - input: "23 59 1\n"
          expected: "0 0\n"
        - input: "0 59 1\n"
          expected: "1 0\n"
        - input: "12 0 1440\n"
          expected: "12 0\n"
        - input: "5 5 54\n"
          expected: "5 59\n"
        - input: "23 59 10000\n"
          expected: "22 39\n"
        - input: "7 15 120\n"
          expected: "9 15\n"
        - input: "18 40 321\n"
          expected: "0 1\n"
      hints:
        - 'Add `k` to the minutes. Then `m / 60` whole hours carry over, and `m % 60` minutes stay.'
        - 'Use `% 24` on the hour. Both `h` and `m` must be reference parameters.'
      referenceCode: |
        #include <iostream>
        using namespace std;

        // Moves the time h:m on by k minutes.
        void addTime(int &h, int &m, int k) {
          m += k;
          h = (h + m / 60) % 24;
          m %= 60;
        }

        int main() {
          int h, m, k;
          cin >> h >> m >> k;
          addTime(h, m, k);
          cout << h << " " << m << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        void addTime(int h, int m, int k) {
          m += k;
          h = (h + m / 60) % 24;
          m %= 60;
        }

        int main() {
          int h, m, k;
          cin >> h >> m >> k;
          addTime(h, m, k);
          cout << h << " " << m << endl;
          return 0;
        }
      explanation: 'With `&`, the function changes the variables in `main`. Without it, the sums are right but the clock never moves.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - An ordinary parameter is a copy.
      - A parameter with `&` is another name for the original.
      - Arrays are never copied into a function.
      - Strings and vectors are copied unless you add `&`.

quiz:
  - id: q1
    type: choice
    stem: 'Which function can change the caller''s `int` variable?'
    options:
      - 'void heal(int health)'
      - 'void heal(int &health)'
      - 'int heal(int health)'
      - 'void heal(const int health)'
    optionFormat: code
    answer: B
    explanation: 'Only the `&` shares the caller''s box. Returning an `int` hands back a value, but does not change the argument.'

  - id: q2
    type: blank
    stem: What does this print?
    code: |
      void setFirst(int a[]) {
        a[0] = 8;
      }

      int main() {
        int b[2] = {1, 2};
        setFirst(b);
        cout << b[0];
      }
    answer: '8'
    check: output
    explanation: 'An array is not copied, even with no `&`. The function changes the original, so the 1 is replaced.'

  - id: q3
    type: truefalse
    stem: 'You can call `void twice(int &n)` by writing `twice(5);`.'
    answer: false
    explanation: A reference is another name for a box, and 5 is not a box. Store it in a variable first, and pass that.

  - id: q4
    type: choice
    stem: What does this print?
    code: |
      void shout(string s) {
        s += "!";
      }

      int main() {
        string word = "hey";
        shout(word);
        cout << word;
      }
    options:
      - hey
      - hey!
      - '!'
      - word
    optionFormat: code
    answer: A
    check: output
    explanation: A string is passed by value, unlike an array. Only the copy gets the exclamation mark.

  - id: q5
    type: choice
    stem: A reference can be made outside a parameter list too. What does this print?
    code: |
      int robert = 3;
      int &bob = robert;
      bob += 4;
      cout << robert << " " << bob;
    options:
      - '3 7'
      - '3 4'
      - '7 7'
      - '7 3'
    optionFormat: code
    answer: C
    check: output
    explanation: '`bob` is a nickname for `robert`. There is only one box, so both names show 7.'
