unit: arrays
order: 5
title: String tools
summary: Join, compare, cut and search text.
durationMin: 10
level: 3
tags: [strings]
requiredUnits: []
animations: []
pages:
  - id: join
    kind: explain
    title: Joining and comparing
    body: |
      Put "snow" and "ball" together and you get a new word. With strings, `+` does just that. It is called [concatenation](term:concatenation).

      `s += "!"` adds to the end of `s`. At least one side of `+` must be a `string` variable, not two pieces of quoted text.

      You can compare strings too. `==` checks that they match exactly.

      `<` uses dictionary order: the first character that differs decides. So `"apple"` comes before `"pear"`, even though it is longer. Capitals come before small letters, as in ASCII.

  - id: compound
    kind: example
    title: Making new words
    body: |
      First we join the two words. Then we check which comes first in a dictionary.
    code: |
      #include <iostream>
      #include <string>
      using namespace std;

      int main() {
        string a, b;
        cin >> a >> b;
        string both = a + b;
        both += "s";
        cout << both << endl;
        if (b < a) {
          cout << b << " is first" << endl;
        }
        return 0;
      }
    input: "snow ball\n"
    output: |
      snowballs
      ball is first

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: |-
        What does this print?
      code: |
        string a = "up", b = "set";
        a += b;
        b = "re" + b;
        cout << a << " " << b;
      options:
        - "upset reset"
        - "upreset reset"
        - "setup setre"
        - "up reset"
      optionFormat: code
      answer: A
      check: output
      explanation: |-
        `+=` adds `set` to the end of `a`. Changing `b` afterwards does not change `a` again.

  - id: cut
    kind: explain
    title: Cutting and finding
    body: |
      A piece of a string is a [substring](term:substring). `s.substr(start, count)` copies `count` characters, beginning at index `start`.

      ![substr(2, 3) takes the letters ANE from PLANET](course-substring)

      Leave out `count` to copy everything to the end.

      `s.find("NET")` gives the index where that text first starts. If it is missing, you get a special value named `string::npos`.

      And to read a **whole line**, spaces included, use `getline(cin, s);`.

  - id: sentence
    kind: example
    title: Split a line
    body: |
      `getline` reads both words. We find the space, then cut on each side of it.

      If you use `getline` after `cin >>`, put `cin >> ws;` between them. It skips the newline that was left behind.
    code: |
      #include <iostream>
      #include <string>
      using namespace std;

      int main() {
        string line;
        getline(cin, line);
        int gap = line.find(" ");
        cout << gap << endl;
        cout << line.substr(0, gap) << endl;
        cout << line.substr(gap + 1) << endl;
        return 0;
      }
    input: "red panda\n"
    output: |
      3
      red
      panda

  - id: piece
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        string s = "teacher";
        cout << s.substr(1, 4);
      answer: each
      check: output
      explanation: Start at index 1 and take four characters. The 4 is how many to take, not the index to stop before.

  - id: char-arrays
    kind: example
    title: Two more for the exam
    body: |
      A `string` can be edited. `s.erase(start, count)` cuts characters out, and `s.insert(start, text)` puts some in. `s.replace(start, count, text)` does both.

      Older programs keep text in a `char` array. The invisible character `'\0'` marks its end, so `"cat"` needs **four** elements.

      Its tools are in `<cstring>`. `strlen` counts the characters before the marker. `strcmp` gives 0 when two texts match.
    code: |
      #include <cstring>
      #include <iostream>
      #include <string>
      using namespace std;

      int main() {
        string s = "boat";
        s.erase(1, 1);
        s.insert(2, "s");
        s.replace(0, 1, "f");
        cout << s << endl;

        char pet[4] = "cat";
        cout << strlen(pet) << endl;
        cout << strcmp(pet, "cat") << endl;
        return 0;
      }
    output: |
      fast
      3
      0
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Name and ending
      stem: 'A file name such as `rocket.cpp` has a name, a dot and an ending. Print the name and the ending on separate lines.'
      inputFormat: One file name, made of letters and exactly one dot.
      outputFormat: The part before the dot, then the part after it on a new line.
      constraints: Each part has 1 to 20 letters.
      samples:
        - input: "rocket.cpp\n"
          expected: |
            rocket
            cpp
        - input: "cat.jpeg\n"
          expected: |
            cat
            jpeg
      tests:
        - input: "a.b\n"
          expected: |
            a
            b
        - input: "a.long\n"
          expected: |
            a
            long
        - input: "homework.c\n"
          expected: |
            homework
            c
        - input: "Song.MP\n"
          expected: |
            Song
            MP
        - input: "same.same\n"
          expected: |
            same
            same
        - input: "abcdefghijklmnopqrst.txt\n"
          expected: |
            abcdefghijklmnopqrst
            txt
        - input: "x.abcdefghijklmnopqrst\n"
          expected: |
            x
            abcdefghijklmnopqrst
        - input: "holiday.png\n"
          expected: |
            holiday
            png
      hints:
        - 'Use `find` to get the index of the dot. That is also the length of the name.'
        - 'The name is `s.substr(0, dot)`. The ending starts one character after the dot.'
      referenceCode: |
        #include <iostream>
        #include <string>
        using namespace std;

        int main() {
          string s;
          cin >> s;
          int dot = s.find(".");
          cout << s.substr(0, dot) << endl;
          // Start just after the dot.
          cout << s.substr(dot + 1) << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        #include <string>
        using namespace std;

        int main() {
          string s;
          cin >> s;
          int dot = s.find(".");
          cout << s.substr(0, dot) << endl;
          cout << s.substr(dot) << endl;
          return 0;
        }
      explanation: '`find` locates the dot, however long the name is. Starting the second piece at `dot` would include the dot itself.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `+` and `+=` join strings.
      - `<` compares in dictionary order.
      - `substr(start, count)` copies a piece.
      - `find` gives an index, or `string::npos`.
      - `getline(cin, s)` reads a whole line.
      - Text in a `char` array ends with `'\0'`.

quiz:
  - id: q1
    type: blank
    stem: What does this print?
    code: |
      string s = "cocoa";
      cout << s.find("co");
    answer: '0'
    check: output
    explanation: '`find` reports the first match, which starts at index 0. It does not count the matches or go on to the one at index 2.'

  - id: q2
    type: choice
    stem: |-
      Remember that true prints as 1. What does this print?
    code: |
      string a = "zoo", b = "apple";
      string c = "Zoo";
      cout << (a < b) << (c < b);
    options:
      - "00"
      - "11"
      - "01"
      - "10"
    optionFormat: code
    answer: C
    check: output
    explanation: |-
      `zoo` comes after `apple`, even though it is shorter. But capitals come before all small letters, so `Zoo` comes first.

  - id: q3
    type: choice
    stem: What does this print?
    code: |
      string s = "top", t = "";
      for (char c : s) {
        t = c + t;
      }
      cout << t;
    options:
      - top
      - 'p'
      - ttt
      - pot
    optionFormat: code
    answer: D
    check: output
    explanation: 'Each character is joined on at the front: t, ot, pot. Writing `t + c` would rebuild `top`.'

  - id: q4
    type: choice
    stem: 'Which statement reads all of the line `see you soon` into `s`?'
    options:
      - 'getline(cin, s);'
      - 'cin >> s;'
      - 'cin >> s >> s >> s;'
      - 's.find(cin);'
    optionFormat: code
    answer: A
    explanation: '`getline` keeps going to the end of the line. `cin >> s` reads one word, and each new read replaces the word before.'

  - id: q5
    type: choice
    stem: What does this print?
    code: |
      string s = "sunset";
      string t = s.substr(3);
      cout << t << " " << s;
    options:
      - sun sunset
      - set sunset
      - set sun
      - nset sunset
    optionFormat: code
    answer: B
    check: output
    explanation: 'With one number, `substr` copies from that index to the end. It makes a copy, so `s` is not changed.'
