level: 4
title: Sample paper C
kind: sample
premium: true
items:
  - id: c1
    type: choice
    stem: >-
      The picture shows the variables after the first three lines. What does the code print?
    code: |
      int x = 5, y = 9;
      int *p = &x, *q = &y;
      int **r = &p;
      **r += 1;
      *r = q;
      *p += 10;
      cout << x << " " << y;
    images:
      - id: paper-4c-pointer-chain
        description: >-
          r points to p, and p points to x, which holds 5. q points to y, which holds 9.
    options:
      - '16 9'
      - '6 19'
      - '5 20'
      - '19 9'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      `**r` is `x`, which becomes 6. `*r` is `p` itself, so `*r = q` makes `p` point to `y`, and the
      10 goes there. Missing that move gives 16 9.
    tags: [pointers]

  - id: c2
    type: choice
    stem: >-
      What does this flowchart print?
    images:
      - id: paper-4c-recurrence
        description: >-
          Set a and b to 1. While b is less than 20, set c to 2 times a plus b, then a to b, then b to
          c. Finally print a.
    options:
      - '13'
      - '17'
      - '21'
      - '11'
    answer: D
    explanation: >-
      The sequence goes 1, 1, 3, 5, 11, 21. The loop stops when `b` is 21, but the chart prints `a`,
      the term before it.
    tags: [recurrence, flowcharts]

  - id: c3
    type: choice
    stem: >-
      What does this code print?
    code: |
      int step(int x, int by = 3) {
        if (x > 10) return x - by;
        return x * by;
      }
      int main() {
        cout << step(step(4), step(1, 2));
      }
    options:
      - '24'
      - '9'
      - '10'
      - '6'
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      `step(4)` uses the default and gives 12. `step(1, 2)` gives 2. Then `step(12, 2)` returns 10
      at the first `return`. The default 3 is not used when a second argument is given, so it is not
      9.
    tags: [functions]

  - id: c4
    type: choice
    stem: >-
      What does this code print?
    code: |
      void mix(int &a, int &b) {
        a += b;
        b += a;
      }
      int main() {
        int n = 3;
        mix(n, n);
        cout << n;
      }
    options:
      - '3'
      - '12'
      - '6'
      - '9'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      Both `a` and `b` are names for `n`, so each line doubles it: 6, then 12. You get 9 if you
      think that `b` still holds the old 3.
    tags: [references]

  - id: c5
    type: choice
    stem: >-
      Selection sort finds the smallest remaining number and swaps it to the front of the unsorted
      part. What is 7, 4, 9, 1, 3 after two passes?
    options:
      - '4, 1, 3, 7, 9'
      - '1, 3, 9, 7, 4'
      - '1, 3, 7, 4, 9'
      - '4, 7, 9, 1, 3'
    answer: B
    explanation: >-
      Pass 1 swaps 1 with 7, and pass 2 swaps 3 with 4. Only two numbers move in a swap. Sliding the
      others along instead would give 1, 3, 7, 4, 9.
    tags: [sorting]

  - id: c6
    type: choice
    stem: |-
      `n` is a positive `int`. What is the time complexity of this code?

      ```cpp
      for (int i = 0; i < n; i++)
        for (int j = 0; j < 5; j++)
          sum += i * j;
      ```
    options:
      - 'O(1)'
      - 'O(n)'
      - 'O(n⁵)'
      - 'O(n²)'
    answer: B
    explanation: >-
      The inner loop always runs 5 times, so there are 5n steps, which is O(n). Nested loops give
      O(n²) only when both of them grow with n.
    tags: [complexity]

  - id: c7
    type: choice
    stem: >-
      A program tries every possible selection from n different toys, where each toy is either taken
      or left. How does the number of selections grow?
    options:
      - 'O(2ⁿ)'
      - 'O(n³)'
      - 'O(n²)'
      - 'O(n)'
    answer: A
    explanation: >-
      Every extra toy doubles the number of selections, so the growth is exponential. O(n²) would be
      enough only for trying pairs of toys.
    tags: [complexity, enumeration]

  - id: c8
    type: choice
    stem: >-
      What does this code print?
    code: |
      struct Point {
        int x, y;
      };
      struct Line {
        Point end[2];
      };
      int main() {
        Line a = {{{1, 2}, {6, 9}}};
        Point *p = a.end;
        p[1].x -= p->y;
        cout << a.end[1].x + a.end[0].x;
      }
    options:
      - '5'
      - '-2'
      - '7'
      - '6'
    optionFormat: code
    answer: A
    check: output
    explanation: >-
      `p` points at the first point, so `p->y` is 2 and `p[1].x` drops from 6 to 4. That changes `a`
      itself and not a copy, so the sum is 4 + 1 rather than 7.
    tags: [structs, arrays]

  - id: c9
    type: choice
    stem: >-
      What does this code print?
    code: |
      int a[2][3] = {{4, 8, 1}, {7, 2, 5}};
      int (*row)[3] = a;
      cout << *(*(row + 1) + 2);
      cout << **row + 1;
    options:
      - '58'
      - '27'
      - '75'
      - '55'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      `row + 1` moves on a whole row, so the first value is `a[1][2]`, which is 5. `**row + 1` reads
      `a[0][0]` first and then adds 1, giving 5 again. It does not move on to the 8.
    tags: [two-dimensional-arrays, pointers]

  - id: c10
    type: choice
    stem: >-
      What does this code print?
    code: |
      try {
        try {
          throw 4;
        } catch (int e) {
          cout << e;
          throw e + 1;
        }
        cout << 0;
      } catch (int e) {
        cout << e;
      }
      cout << 9;
    options:
      - '4059'
      - '449'
      - '459'
      - '409'
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      The inner handler prints 4 and throws a new exception, 5. That skips the rest of the outer
      `try`, so the 0 is never printed. The outer handler prints 5 and the program goes on.
    tags: [exceptions]

  - id: c11
    type: choice
    stem: >-
      Which statement opens `diary.txt` so that new text is added after what is already there?
    options:
      - 'ofstream f("diary.txt", ios::app);'
      - 'ifstream f("diary.txt", ios::in);'
      - 'ofstream f("diary.txt", ios::trunc);'
      - 'ofstream f("diary.txt", ios::out);'
    optionFormat: code
    answer: A
    explanation: >-
      `app` is short for append, which means add to the end. Opening with `ios::out` alone empties
      the file first, and an `ifstream` is for reading.
    tags: [files]

  - id: c12
    type: choice
    stem: >-
      This selection sort should print `13468`. What goes in the gap?
    code: |
      int a[5] = {6, 1, 8, 3, 4};
      for (int i = 0; i < 4; i++) {
        int low = i;
        for (int j = i + 1; j < 5; j++)
          if (____) low = j;
        swap(a[i], a[low]);
      }
      for (int x : a) cout << x;
    options:
      - 'a[j] > a[low]'
      - 'a[j] < a[i]'
      - 'a[j] < a[low]'
      - 'a[j] < low'
    optionFormat: code
    answer: C
    check: fill
    prints: '13468'
    explanation: >-
      Each element must be compared with the smallest found so far, `a[low]`. Comparing with `a[i]`
      picks the last element that is smaller than `a[i]`, which may not be the smallest.
    tags: [sorting]

  - id: c13
    type: choice
    stem: >-
      A function gets a very long `string`. It must not copy the string, and the compiler should
      stop it from changing the string. How should the parameter be written?
    options:
      - '`const string &s`'
      - '`string &s`'
      - '`const string s`'
      - '`static string &s`'
    answer: A
    explanation: >-
      The `&` avoids the copy and `const` forbids changes. `const string s` is safe too, but it
      still copies every character.
    tags: [references, functions]

  - id: c14
    type: choice
    stem: >-
      The code should print the total of each **column**: `5 7 9`. What goes in the gap?
    code: |
      int a[2][3] = {{1, 2, 3}, {4, 5, 6}};
      int total[3] = {};
      for (int i = 0; i < 2; i++)
        for (int j = 0; j < 3; j++)
          ____;
      for (int t : total) cout << t << " ";
    options:
      - 'total[i] += a[i][j]'
      - 'total[j] = a[i][j]'
      - 'total[j] += a[i][j]'
      - 'total[j] += a[0][j]'
    optionFormat: code
    answer: C
    check: fill
    prints: '5 7 9'
    explanation: >-
      The second index, `j`, is the column, so it chooses which total grows. `total[i]` would add up
      the rows instead.
    tags: [two-dimensional-arrays]

  - id: c15
    type: choice
    stem: >-
      What does this code print?
    code: |
      int a[5] = {2, 1, 3, 5, 4};
      int passes = 0;
      bool swapped = true;
      while (swapped) {
        swapped = false;
        passes++;
        for (int j = 0; j < 4; j++)
          if (a[j] > a[j + 1]) {
            swap(a[j], a[j + 1]);
            swapped = true;
          }
      }
      cout << passes;
    options:
      - '4'
      - '3'
      - '1'
      - '2'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      The first pass makes both swaps and sorts the array. The loop cannot know that yet, so it
      needs a second pass with no swaps before it stops.
    tags: [sorting]

  - id: t1
    type: truefalse
    stem: >-
      These two functions can be in the same program, because their return types differ.
    code: |
      int half(int n) { return n / 2; }
      double half(int n) { return n / 2.0; }
      int main() {
        cout << half(5);
      }
    answer: false
    check: compileError
    explanation: >-
      Functions that share a name must have different parameters. A different return type is not
      enough, so this does not compile.
    tags: [functions]

  - id: t2
    type: truefalse
    stem: >-
      It is safe for a function to return the address of one of its ordinary local variables, for
      the caller to use later.
    answer: false
    explanation: >-
      A local variable stops existing when its function returns. The pointer still holds an address,
      but there is no longer a variable there to use.
    tags: [pointers, scope]

  - id: t3
    type: truefalse
    stem: >-
      This code prints `1`, because the two structs hold equal values.
    code: |
      struct Card {
        int rank;
      };
      int main() {
        Card a = {4}, b = {4};
        cout << (a == b);
      }
    answer: false
    check: compileError
    explanation: >-
      You can copy a struct with `=`, but C++11 does not know how to compare two with `==`. The code
      does not compile. Compare `a.rank` with `b.rank` instead.
    tags: [structs]

  - id: t4
    type: truefalse
    stem: >-
      On an array that is already sorted, insertion sort takes O(n) time.
    answer: true
    explanation: >-
      Each element is compared once with its left neighbour and stays where it is. O(n²) is its
      worst case, for example when the array is in reverse order.
    tags: [sorting, complexity]

  - id: t5
    type: truefalse
    stem: >-
      To work out a sequence from a rule such as f(n) = f(n − 1) + f(n − 2), you also need its
      starting values.
    answer: true
    explanation: >-
      The rule only makes new terms from old ones. Starting from 1, 1 and starting from 2, 1 give
      different sequences, so the rule alone is not enough.
    tags: [recurrence]

  - id: t6
    type: truefalse
    stem: >-
      This code prints `2`.
    code: |
      int one = 1, two = 2;
      void aim(int *p) { p = &two; }
      int main() {
        int *p = &one;
        aim(p);
        cout << *p;
      }
    answer: false
    prints: '1'
    explanation: >-
      The pointer itself is passed by value, so `aim` moves only its own copy. The `p` in `main`
      still points to `one`.
    tags: [references, pointers]

  - id: t7
    type: truefalse
    stem: >-
      If `ifstream in("map.txt");` cannot find the file, the program carries on and `in.is_open()`
      is false.
    answer: true
    explanation: >-
      A failed open does not stop the program or create the file. That is why you should test the
      stream before reading.
    tags: [files]

  - id: t8
    type: truefalse
    stem: >-
      A bubble sort that swaps neighbours only when the left one is strictly greater is stable.
    answer: true
    explanation: >-
      Equal neighbours are never swapped, so equal items cannot pass each other. Swapping on `>=`
      would lose that.
    tags: [sorting]

  - id: t9
    type: truefalse
    stem: >-
      In C++, dividing an `int` by zero throws an exception that `catch (...)` is sure to catch.
    answer: false
    explanation: >-
      C++ does not throw an exception for this; the program usually just crashes. Test the divisor
      first, and throw an exception yourself if you want one.
    tags: [exceptions]

  - id: t10
    type: truefalse
    stem: >-
      This code prints `berry`.
    code: |
      char word[] = "blueberry";
      char *p = word + 4;
      cout << p;
    answer: true
    prints: 'berry'
    explanation: >-
      `cout` treats a `char` pointer as text and prints from there to the `'\0'`. To print just the
      one letter, you would write `*p`.
    tags: [pointers, strings]

  - id: p1
    type: program
    title: Badger watch
    stem: |-
      A nature club has n cameras. Camera i records from minute aᵢ until minute bᵢ, which is bᵢ − aᵢ minutes. Several cameras may record at once.

      For how many minutes in total is at least one camera recording? And how long is the longest stretch with no break? If one camera starts at the very minute that another stops, there is no break.
    inputFormat: >-
      The first line has n. Each of the next n lines has aᵢ and bᵢ. The cameras are in no special
      order.
    outputFormat: >-
      One line with the total minutes and the length of the longest stretch.
    constraints: >-
      1 ≤ n ≤ 300; 0 ≤ aᵢ < bᵢ ≤ 10⁹
    samples:
      - input: "3\n20 25\n1 6\n4 10\n"
        expected: "14 9\n"
      - input: "2\n5 8\n2 5\n"
        expected: "6 6\n"
    tests:
      - input: "1\n0 1\n"
        expected: "1 1\n"
      - input: "1\n0 1000000000\n"
        expected: "1000000000 1000000000\n"
      - input: "3\n1 100\n10 20\n30 40\n"
        expected: "99 99\n"
      - input: "4\n7 8\n5 6\n3 4\n1 2\n"
        expected: "4 1\n"
      - input: "3\n4 9\n4 9\n4 6\n"
        expected: "5 5\n"
      - input: "4\n30 40\n10 20\n20 30\n41 70\n"
        expected: "59 30\n"
      - input: "5\n900 1000000000\n0 50\n10 20\n45 60\n61 899\n"
        expected: "999999998 999999100\n"
      - generate: "6\n{intervals 6 0 1000}\n"
        expected: "989 989\n"
      - generate: "300\n{intervals 300 0 1000000000}\n"
        expected: "998144755 998144755\n"
      - input: "40\n253454709 273808733\n110773681 137352700\n514191760 524591774\n96744404 101208157\n21278532 48228849\n589915737 609335415\n859479167 863428327\n238293563 273212941\n576255771 600431398\n297085726 308673047\n887846706 894972547\n281019256 295407426\n27530394 44995755\n859474321 877711005\n207699913 218760680\n332698856 352136314\n673209924 698200802\n93113010 115755707\n721233951 747267617\n543263730 559965351\n190900744 207498258\n508511121 527301442\n95934753 132686176\n322386409 322870354\n313469978 351880864\n756888058 777810065\n821635620 855751913\n209514056 237293505\n454977783 474318798\n462828914 493120003\n173216680 188868158\n327611086 345036248\n872514353 875416038\n87054116 90162733\n496787855 515607410\n557134663 593012525\n695782642 727407029\n752562794 775570617\n155759950 168884666\n71337767 99039948\n"
        expected: "561600821 74057693\n"
    referenceCode: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      struct Clip {
        int from, to;
      };
      Clip c[300];

      bool isEarlier(Clip a, Clip b) {
        return a.from < b.from;
      }

      int main() {
        int n, total = 0, longest = 0;
        cin >> n;
        for (int i = 0; i < n; i++)
          cin >> c[i].from >> c[i].to;
        sort(c, c + n, isEarlier);
        int i = 0;
        while (i < n) {
          // Join every clip that starts by
          // the end of the current stretch.
          int from = c[i].from, to = c[i].to;
          while (i < n && c[i].from <= to) {
            to = max(to, c[i].to);
            i++;
          }
          total += to - from;
          longest = max(longest, to - from);
        }
        cout << total << " " << longest << endl;
        return 0;
      }
    wrongCode: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      struct Clip {
        int from, to;
      };
      Clip c[300];

      bool isEarlier(Clip a, Clip b) {
        return a.from < b.from;
      }

      int main() {
        int n, total = 0, longest = 0;
        cin >> n;
        for (int i = 0; i < n; i++)
          cin >> c[i].from >> c[i].to;
        sort(c, c + n, isEarlier);
        int i = 0;
        while (i < n) {
          int from = c[i].from, to = c[i].to;
          while (i < n && c[i].from <= to) {
            to = c[i].to;
            i++;
          }
          total += to - from;
          longest = max(longest, to - from);
        }
        cout << total << " " << longest << endl;
        return 0;
      }
    explanation: >-
      Sort the cameras by start time. Then grow a stretch for as long as the next camera starts no
      later than its end. Keep the larger end time, because a short recording can lie completely
      inside a long one. There are too many minutes to mark them all in an array.
    tags: [sorting, structs]

  - id: p2
    type: program
    title: Frames in a quilt
    stem: |-
      A quilt has n rows and m columns of patches, and each patch has a colour number. A **frame** is the border of a square of patches that is at least 2 × 2. A frame is neat if all the patches on that border have the same colour. The patches inside it do not matter.

      Count the neat frames, and find the side length of the largest one.
    inputFormat: >-
      The first line has n and m. Each of the next n lines has m colour numbers.
    outputFormat: >-
      One line with the number of neat frames and the largest side length. If there are none, print
      `0 0`.
    constraints: >-
      1 ≤ n, m ≤ 20; each colour is from 1 to 9
    samples:
      - input: "3 4\n1 1 1 1\n1 2 1 1\n1 1 1 3\n"
        expected: "2 3\n"
      - input: "2 2\n4 4\n4 5\n"
        expected: "0 0\n"
    tests:
      - input: "1 1\n7\n"
        expected: "0 0\n"
      - input: "1 5\n2 2 2 2 2\n"
        expected: "0 0\n"
      - input: "2 2\n9 9\n9 9\n"
        expected: "1 2\n"
      - input: "3 3\n1 1 1\n2 1 1\n1 1 1\n"
        expected: "2 2\n"
      - input: "4 4\n3 3 3 3\n3 5 5 3\n3 5 5 3\n3 3 3 3\n"
        expected: "2 4\n"
      - input: "3 3\n6 6 6\n6 1 2\n6 6 6\n"
        expected: "0 0\n"
      - generate: "20 20\n{matrix 20 20 8 8}\n"
        expected: "2470 20\n"
      - generate: "20 20\n{matrix 20 20 1 2}\n"
        expected: "80 3\n"
      - generate: "7 19\n{matrix 7 19 1 2}\n"
        expected: "14 2\n"
      - generate: "20 3\n{matrix 20 3 4 4}\n"
        expected: "56 3\n"
    referenceCode: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int a[20][20];

      // The corners are (r, c), (r + d, c + d).
      bool isNeat(int r, int c, int d) {
        int v = a[r][c];
        for (int k = 0; k <= d; k++) {
          if (a[r][c+k] != v) return false;
          if (a[r+d][c+k] != v) return false;
          if (a[r+k][c] != v) return false;
          if (a[r+k][c+d] != v) return false;
        }
        return true;
      }

      int main() {
        int n, m, count = 0, largest = 0;
        cin >> n >> m;
        for (int r = 0; r < n; r++)
          for (int c = 0; c < m; c++)
            cin >> a[r][c];
        // d is the side length minus 1.
        for (int d = 1; d < min(n, m); d++)
          for (int r = 0; r + d < n; r++)
            for (int c = 0; c + d < m; c++)
              if (isNeat(r, c, d)) {
                count++;
                largest = d + 1;
              }
        cout << count << " " << largest << endl;
        return 0;
      }
    wrongCode: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int a[20][20];

      bool isNeat(int r, int c, int d) {
        int v = a[r][c];
        for (int k = 0; k < d; k++) {
          if (a[r][c+k] != v) return false;
          if (a[r+d][c+k] != v) return false;
          if (a[r+k][c] != v) return false;
          if (a[r+k][c+d] != v) return false;
        }
        return true;
      }

      int main() {
        int n, m, count = 0, largest = 0;
        cin >> n >> m;
        for (int r = 0; r < n; r++)
          for (int c = 0; c < m; c++)
            cin >> a[r][c];
        for (int d = 1; d < min(n, m); d++)
          for (int r = 0; r + d < n; r++)
            for (int c = 0; c + d < m; c++)
              if (isNeat(r, c, d)) {
                count++;
                largest = d + 1;
              }
        cout << count << " " << largest << endl;
        return 0;
      }
    explanation: >-
      Try every size and every top left corner where the square fits. A function walks along all
      four sides and compares each patch with the corner. Make sure that it reaches the bottom right
      corner, which is easy to leave out.
    tags: [two-dimensional-arrays, enumeration, functions]
