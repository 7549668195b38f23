title: Files
level: 4
tags: [files]
body: |
  Variables vanish when a program ends. To keep a high score for tomorrow, write it to a file.

  **File streams**

  Include `<fstream>`. Then use `<<` and `>>` just as you do with `cout` and `cin`.

  - `ofstream` is for **output**: it writes to a file.
  - `ifstream` is for **input**: it reads from a file.
  - `fstream` can do both.

  Opening an `ofstream` creates the file, or **empties** it if it is already there. To add to the end instead, open it with `ios::app`.

  ```cpp
  ofstream out("scores.txt", ios::app);
  ```

  Opening can fail, for example when the file to read is missing. Check with `is_open()`. Call `close()` when you have finished, so that everything is saved.

  `while (in >> x)` keeps reading until there is nothing left.

  **Redirection**

  [Redirection](term:redirection) makes your usual input and output use files. Put these lines, from `<cstdio>`, at the start of `main`.

  ```cpp
  freopen("game.in", "r", stdin);
  freopen("game.out", "w", stdout);
  ```

  On a computer, `cin` and `scanf` now read `game.in`. `cout` and `printf` write to `game.out`, not to the screen. `"r"` means read, `"w"` means write and `"a"` means add to the end.

  A **text file** holds characters that you can read. A **binary file**, such as a photo, holds raw bytes.
example:
  code: |
    #include <fstream>
    #include <iostream>
    using namespace std;

    int main() {
      ofstream out("scores.txt");
      out << 30 << " " << 45 << endl;
      out.close();

      ifstream in("scores.txt");
      int score, total = 0;
      while (in >> score) total += score;
      in.close();
      cout << total << endl;
      return 0;
    }
  output: "75\n"
questions:
  - id: q1
    type: choice
    stem: What does this print?
    code: |
      ofstream first("pet.txt");
      first << "cat";
      first.close();
      ofstream second("pet.txt");
      second << "ox";
      second.close();
      ifstream in("pet.txt");
      string word;
      in >> word;
      cout << word;
    options: [catox, cat, ox, oxt]
    optionFormat: code
    answer: C
    check: output
    explanation: Opening the file for writing again empties it, so `cat` is gone. With `ios::app` the file would hold `catox`.
  - id: q2
    type: choice
    stem: Which line makes `cin` read from `maze.in`?
    options:
      - freopen("maze.in", "w", stdin);
      - ofstream in("maze.in");
      - freopen("maze.in", "r", stdout);
      - freopen("maze.in", "r", stdin);
    optionFormat: code
    answer: D
    explanation: '`cin` reads from `stdin`, and `"r"` opens the file for reading. `"w"` would empty the file.'
  - id: q3
    type: truefalse
    stem: An `ifstream` creates its file if the file is missing.
    answer: false
    explanation: Opening a missing file for reading just fails, and `is_open()` gives false. It is `ofstream` that creates files.
