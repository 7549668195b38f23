unit: operators
order: 3
title: Handy short cuts
summary: 'Update variables with += and ++.'
durationMin: 7
level: 1
tags: [operators]
requiredUnits: []
animations: []
pages:
  - id: compound
    kind: explain
    title: Say the name once
    body: |
      Games change the score all the time. Writing `score = score + 10;` gets tiring, so C++ has a short cut.

      | Short | Means |
      | --- | --- |
      | `x += 3` | `x = x + 3` |
      | `x -= 3` | `x = x - 3` |
      | `x *= 3` | `x = x * 3` |
      | `x /= 3` | `x = x / 3` |
      | `x %= 3` | `x = x % 3` |

      This is [compound assignment](term:compound-assignment). The whole right side is worked out first, so `x *= 1 + 2` multiplies `x` by 3.

  - id: score
    kind: example
    title: A round of a game
    body: |
      The score goes from 20 to 30, then to 60, and then to 55.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int score = 20;
        score += 10; // found a gem
        score *= 2;  // double bonus
        score -= 5;  // hit a wall
        cout << score << endl;
        return 0;
      }
    output: "55\n"

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        int n = 17;
        n -= 2;
        n /= 4;
        cout << n;
      answer: '3'
      check: output
      explanation: '`n` becomes 15, and then 15 / 4. This is still integer division, so the answer is 3 and not 3.75.'

  - id: increment
    kind: explain
    title: One more, one less
    body: |
      Adding 1 is so common that it has its own operator. `n++` adds 1, which is called an [increment](term:increment). `n--` takes 1 away: a [decrement](term:decrement).

      On a line of their own, `n++;` and `++n;` do the same thing. They differ when you also use the value:

      - `n++` gives the **old** value, then adds 1.
      - `++n` adds 1, then gives the **new** value.

      Think of reading from left to right: which do you meet first, the name or the `++`?

      Never change the same variable twice in one expression. C++ does not promise what will happen.

  - id: tickets
    kind: example
    title: Take a ticket
    body: |
      `first` gets the old number, 5, and the machine moves on to 6. Then `++ticket` moves on to 7 before handing over the number.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int ticket = 5;
        int first = ticket++;
        int second = ++ticket;
        cout << first << " " << second << " ";
        cout << ticket << endl;
        return 0;
      }
    output: "5 7 7\n"

  - id: countdown
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        int a = 9;
        int b = a--;
        cout << a << " " << b;
      options:
        - '8 8'
        - '9 8'
        - '9 9'
        - '8 9'
      optionFormat: code
      answer: D
      check: output
      explanation: 'The `--` comes after the name, so `b` gets the old value, 9. `a` still goes down to 8.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: The frog pond
      stem: A pond has n frogs. In spring, the number triples. In summer, k frogs hop away. In autumn, one new frog arrives. In winter, half the frogs hide, rounding down. How many hide?
      inputFormat: Two integers n and k.
      outputFormat: The number of frogs that hide.
      constraints: '0 ≤ n ≤ 1000, and 0 ≤ k ≤ 3 × n'
      samples:
        - input: "4 3\n"
          expected: "5\n"
        - input: "5 1\n"
          expected: "7\n"
      tests:
        - input: "0 0\n"
          expected: "0\n"
        - input: "1 0\n"
          expected: "2\n"
        - input: "1 3\n"
          expected: "0\n"
        - input: "1 2\n"
          expected: "1\n"
        - input: "1000 0\n"
          expected: "1500\n"
        - input: "1000 3000\n"
          expected: "0\n"
        - input: "77 20\n"
          expected: "106\n"
        - input: "10 9\n"
          expected: "11\n"
      hints:
        - 'Write one statement for each season, in order, and keep changing `n`.'
        - 'You need `*=`, `-=`, `++` and `/=`. Integer division rounds down here by itself.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, k;
          cin >> n >> k;
          // One statement for each season.

          cout << n << endl;
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, k;
          cin >> n >> k;
          // Spring, summer, autumn, winter.
          n *= 3;
          n -= k;
          n++;
          n /= 2;
          cout << n << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, k;
          cin >> n >> k;
          n *= 3;
          n -= k;
          n + 1;
          n /= 2;
          cout << n << endl;
          return 0;
        }
      explanation: 'Each short cut stores its result back in `n`. A statement like `n + 1;` works out a value and then throws it away.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `+=`, `-=`, `*=`, `/=` and `%=` calculate and store.
      - `++` adds 1 and `--` takes 1 away.
      - `n++` gives the old value. `++n` gives the new one.

quiz:
  - id: q1
    type: choice
    stem: 'Which statement does **not** add 1 to the variable `k`?'
    options:
      - 'k++;'
      - 'k + 1;'
      - 'k += 1;'
      - '++k;'
    optionFormat: code
    answer: B
    explanation: '`k + 1` works out a value but never stores it. The other three all change `k`.'

  - id: q2
    type: choice
    stem: What does this print?
    code: |
      int x = 4;
      x *= 2 + 3;
      cout << x;
    options:
      - '11'
      - '5'
      - '20'
      - '9'
    optionFormat: code
    answer: C
    check: output
    explanation: 'The whole right side comes first, so this is `4 * 5`. It is not `4 * 2 + 3`.'

  - id: q3
    type: blank
    stem: What does this print?
    code: |
      int laps = 2;
      cout << ++laps;
    answer: '3'
    check: output
    explanation: 'The `++` comes first, so 1 is added before the value is used. `laps++` would have printed 2.'

  - id: q4
    type: truefalse
    stem: 'This prints `2`.'
    code: |
      int hour = 26;
      hour %= 24;
      cout << hour;
    answer: true
    prints: '2'
    explanation: 'It means `hour = hour % 24`. The remainder, 2, is stored. The number of whole days would come from `/=` instead.'

  - id: q5
    type: choice
    stem: What does this print?
    code: |
      int c = 1;
      cout << c++;
      cout << c;
    options:
      - '12'
      - '22'
      - '11'
      - '23'
    optionFormat: code
    answer: A
    check: output
    explanation: '`c++` hands over the old value, 1, and then `c` becomes 2. The second line sees the new value.'
