unit: arrays
order: 6
title: A list that grows
summary: Add and remove elements with a vector.
durationMin: 9
level: 3
tags: [vectors]
requiredUnits: []
animations: [insert-delete]
pages:
  - id: grow
    kind: explain
    title: Room for one more
    body: |
      You are collecting shells, and have no idea how many you will find. An array makes you choose its size first. A [vector](term:vector) grows as you go.

      ```cpp
      vector<int> v;
      v.push_back(5);
      ```

      It needs `#include <vector>`. The type of its elements goes between `<` and `>`.

      ![push_back adds an element at the end, and pop_back removes the last one](course-vector)

      A new vector is empty. `v.size()` tells you how many elements it has now.

  - id: shells
    kind: example
    title: Filling the bucket
    body: |
      Three elements go in, and `pop_back` takes the last one out. `back()` looks at the last element without removing it.
    code: |
      #include <iostream>
      #include <vector>
      using namespace std;

      int main() {
        vector<int> v;
        v.push_back(5);
        v.push_back(8);
        v.push_back(2);
        cout << v.size() << endl;
        v.pop_back();
        cout << v[0] << " " << v.back();
        return 0;
      }
    output: "3\n5 8"

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        vector<int> v;
        v.push_back(4);
        v.push_back(7);
        v.pop_back();
        v.push_back(1);
        cout << v[0] << v[1];
      options:
        - '71'
        - '47'
        - '41'
        - '14'
      optionFormat: code
      answer: C
      check: output
      explanation: '`pop_back` removes the last element, 7, and not the first. Then 1 goes on the end, after the 4.'

  - id: start
    kind: explain
    title: Ways to begin
    body: |
      A vector need not start empty.

      - `vector<int> v(3);` holds three zeros.
      - `vector<int> v(3, 9);` holds three nines.
      - `vector<int> v = {3, 9};` holds a 3 and a 9.

      The size may be a variable, so `vector<int> v(n);` is always just big enough.

      Square brackets never make a vector grow. On an empty one, even `v[0]` is out of bounds. Check `v.empty()` before using `back` or `pop_back`.

      You can also work in the middle. `v.erase(v.begin() + i)` removes index `i`, and `v.insert(v.begin() + i, x)` puts `x` there. Later elements shuffle along.

  - id: keep
    kind: example
    title: Keep the long words
    body: |
      We do not know how many words will be long, so a vector is perfect. The short `for` loop works on vectors and arrays, as well as strings.
    code: |
      #include <iostream>
      #include <string>
      #include <vector>
      using namespace std;

      int main() {
        vector<string> kept;
        for (int i = 0; i < 4; i++) {
          string word;
          cin >> word;
          if (word.size() > 3) {
            kept.push_back(word);
          }
        }
        cout << kept.size() << " kept" << endl;
        for (string word : kept) {
          cout << word << endl;
        }
        return 0;
      }
    input: "sea shell on sand\n"
    output: |
      2 kept
      shell
      sand

  - id: size
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        vector<int> v(4);
        v.push_back(6);
        cout << v.size();
      answer: '5'
      check: output
      explanation: 'The vector starts with four zeros. `push_back` adds a fifth element. It does not fill one of the first four.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: The undo button
      stem: 'You build a tower of numbered blocks. A positive number puts that block on top. A 0 means undo: take off the top block, if there is one. Describe the final tower.'
      inputFormat: An integer n, then n integers.
      outputFormat: The number of blocks. Then, if there are any, a line with their numbers from bottom to top.
      constraints: '1 ≤ n ≤ 200. Each integer is from 0 to 99.'
      samples:
        - input: |
            5
            4 7 0 2 9
          expected: "3\n4 2 9 "
        - input: |
            3
            5 0 0
          expected: "0\n"
      tests:
        - input: |
            1
            0
          expected: "0\n"
        - input: |
            1
            99
          expected: "1\n99 "
        - input: |
            4
            0 0 3 1
          expected: "2\n3 1 "
        - input: |
            6
            1 2 3 0 0 0
          expected: "0\n"
        - input: |
            5
            8 8 8 0 8
          expected: "3\n8 8 8 "
        - input: |
            7
            1 0 2 0 3 4 0
          expected: "1\n3 "
        - generate: |
            200
            {ints 200 0 2}
          expected: "75\n1 2 1 1 1 1 2 2 1 1 2 1 1 2 1 1 1 2 1 2 1 2 2 1 2 1 1 1 1 1 1 2 1 1 2 2 2 1 1 1 2 2 1 1 2 2 1 2 2 1 1 1 1 1 2 1 2 2 1 1 1 2 1 1 2 1 1 1 1 1 1 1 2 2 2 "
        - generate: |
            200
            {ints 200 1 99}
          expected: "200\n42 67 70 19 56 60 3 81 72 61 90 62 25 95 52 59 28 91 24 11 86 84 25 42 29 83 29 34 89 13 18 52 78 68 30 27 4 7 17 91 64 93 27 62 50 55 37 40 59 98 26 9 67 57 47 88 48 87 92 8 43 88 79 53 33 66 72 65 53 21 63 27 18 3 69 25 63 27 81 98 33 11 22 94 62 42 38 19 80 30 22 48 95 34 4 32 84 97 58 75 71 77 55 2 6 36 53 19 78 22 14 7 63 81 1 32 56 40 22 65 30 23 19 18 28 19 97 6 61 14 31 74 5 92 74 48 57 58 58 63 89 88 72 98 78 93 8 63 80 11 94 41 92 10 35 35 47 84 14 51 43 86 49 98 89 19 67 7 13 4 32 1 24 97 36 84 35 65 96 25 45 91 27 86 48 54 5 7 59 70 27 80 77 10 75 56 92 28 34 80 "
      hints:
        - The end of a vector can be the top of the tower.
        - 'For a positive number, use `push_back`. For 0, use `pop_back`, but only if the vector is not empty.'
      referenceCode: |
        #include <iostream>
        #include <vector>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          vector<int> tower;
          for (int i = 0; i < n; i++) {
            int x;
            cin >> x;
            if (x > 0) {
              tower.push_back(x);
            } else if (!tower.empty()) {
              // Only undo if there is a block.
              tower.pop_back();
            }
          }
          cout << tower.size() << endl;
          for (int x : tower) {
            cout << x << " ";
          }
          return 0;
        }
      wrongCode: |
        #include <iostream>
        #include <vector>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          vector<int> tower;
          for (int i = 0; i < n; i++) {
            int x;
            cin >> x;
            if (x > 0) {
              tower.push_back(x);
            } else if (!tower.empty()) {
              tower.back() = 0;
            }
          }
          cout << tower.size() << endl;
          for (int x : tower) {
            cout << x << " ";
          }
          return 0;
        }
      explanation: '`pop_back` really removes the top block, so the size shrinks. Setting it to 0 would leave it in the tower.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A vector is an array that can change size.
      - `push_back` adds to the end, and `pop_back` removes from it.
      - `size()`, `empty()` and `back()` tell you about it.
      - Use `v[i]` only for elements that already exist.

quiz:
  - id: q1
    type: choice
    stem: 'What does `vector<int> v(2, 5);` hold?'
    options:
      - Two fives
      - Five twos
      - A 2 and a 5
      - The numbers 2 to 5
    answer: A
    explanation: 'In round brackets, the size comes first and then the value. A 2 and a 5 would be written `{2, 5}`.'

  - id: q2
    type: truefalse
    stem: 'After `vector<int> v;`, the statement `v[0] = 7;` is a safe way to add the first element.'
    answer: false
    explanation: 'The vector is empty, so index 0 is out of bounds. Use `v.push_back(7);` to make it grow.'

  - id: q3
    type: blank
    stem: What does this print?
    code: |
      vector<int> v = {3, 6, 9};
      v.pop_back();
      cout << v.back();
    answer: '6'
    check: output
    explanation: The 9 has been removed, so the last element is now 6.

  - id: q4
    type: choice
    stem: What does this print?
    code: |
      vector<int> v = {5, 6, 7, 8};
      v.erase(v.begin() + 1);
      for (int x : v) {
        cout << x;
      }
    options:
      - '678'
      - '578'
      - '5078'
      - '567'
    optionFormat: code
    answer: B
    check: output
    explanation: Index 1 holds the 6. It is removed and the later elements close the gap, so no zero is left behind.

  - id: q5
    type: choice
    stem: Which makes an empty list of names that can grow?
    options:
      - 'string names[10];'
      - 'vector names<string>;'
      - 'vector<char> names;'
      - 'vector<string> names;'
    optionFormat: code
    answer: D
    explanation: 'The element type goes straight after `vector`, and a name is a `string`. An array of 10 can never grow.'
