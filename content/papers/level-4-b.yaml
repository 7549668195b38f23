level: 4
title: Sample paper B
kind: sample
premium: true
items:
  - id: c1
    type: choice
    stem: >-
      The picture shows `int a[3][4]`. Each `int` takes 4 bytes, and `a[0][0]` is at address 2000,
      written in decimal. What is the address of `a[2][1]`?
    images:
      - id: paper-4b-addresses
        description: >-
          A table with rows 0 to 2 and columns 0 to 3. The top left cell says 2000. The cell in row 2,
          column 1 has a question mark.
    options:
      - '2036'
      - '2028'
      - '2040'
      - '2009'
    answer: A
    explanation: >-
      Two full rows and one more element come before it: 2 × 4 + 1 = 9 elements. They take 36 bytes.
      The answer 2009 counts elements instead of bytes.
    tags: [two-dimensional-arrays, pointers]

  - id: c2
    type: choice
    stem: >-
      A snail goes from S to F, one square at a time. It moves only right or down, and cannot enter
      the pond. How many routes are there?
    images:
      - id: paper-4b-garden
        description: >-
          A grid with 3 rows and 4 columns. S is top left and F is bottom right. The pond is in the
          top row and third column.
    options:
      - '7'
      - '10'
      - '6'
      - '9'
    answer: A
    explanation: |-
      The routes to a square are those from above plus those from the left, and the pond has 0. The rows are 1 1 0 0, then 1 2 2 2, then 1 3 5 7. Without the pond there would be 10, but it blocks three of them, not one.
    tags: [recurrence, two-dimensional-arrays]

  - id: c3
    type: choice
    stem: >-
      What does this code print?
    code: |
      int a[4] = {10, 20, 30, 40};
      int *p = a;
      (*p)++;
      p++;
      *p++ = 5;
      cout << a[0] << " " << a[1] << " ";
      cout << *p;
    options:
      - '11 6 6'
      - '10 5 30'
      - '11 5 30'
      - '11 20 5'
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      `(*p)++` adds 1 to `a[0]`, and `p++` moves on to `a[1]`. `*p++ = 5` stores 5 at the old
      position and only then moves to `a[2]`. Moving first would give 11 20 5.
    tags: [pointers]

  - id: c4
    type: choice
    stem: >-
      What does this code print?
    code: |
      void show(int x) { cout << "i"; }
      void show(double x) { cout << "d"; }
      void show(char x) { cout << "c"; }
      int main() {
        show(7 / 2);
        show('a');
        show('a' + 1);
        show(4.0);
      }
    options:
      - 'dccd'
      - 'iccd'
      - 'icii'
      - 'icid'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      C++ picks the function whose parameter matches the argument's type. `7 / 2` is an `int`, and
      so is `'a' + 1`, even though it starts from a `char`. `4.0` is a `double`.
    tags: [functions]

  - id: c5
    type: choice
    stem: >-
      What does this code print?
    code: |
      struct Bag {
        int item[2];
      };
      void load(Bag b) { b.item[0] = 8; }
      void pack(Bag &b) { b.item[1] = 9; }
      int main() {
        Bag b = {{1, 2}};
        load(b);
        pack(b);
        cout << b.item[0] << b.item[1];
      }
    options:
      - '12'
      - '19'
      - '89'
      - '82'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      A struct passed by value is copied whole, including the array inside it, so `load` changes
      only a copy. `pack` gets a reference. A bare array would not have been copied, which makes 89
      tempting.
    tags: [references, structs]

  - id: c6
    type: choice
    stem: >-
      Bubble sort puts 5, 1, 4, 2, 3 in increasing order by swapping neighbours. How many swaps does
      it make?
    options:
      - '3'
      - '10'
      - '4'
      - '6'
    answer: D
    explanation: >-
      Each swap fixes one pair that is in the wrong order. The 5 is in front of four smaller numbers
      and the 4 is in front of two. 10 is the number of all pairs, including those already in order.
    tags: [sorting]

  - id: c7
    type: choice
    stem: >-
      This insertion sort should print `23578`. What goes in the gap?
    code: |
      int a[5] = {5, 8, 3, 7, 2};
      for (int i = 1; i < 5; i++) {
        int key = a[i], j = i;
        while (j > 0 && a[j - 1] > key) {
          a[j] = a[j - 1];
          j--;
        }
        ____;
      }
      for (int x : a) cout << x;
    options:
      - 'a[j] = a[i]'
      - 'a[j] = key'
      - 'key = a[j]'
      - 'a[i] = key'
    optionFormat: code
    answer: B
    check: fill
    prints: '23578'
    explanation: >-
      The larger values have moved right, leaving a space at `j` for the saved `key`. `a[i]` cannot
      be used for this, because the first shift overwrote it.
    tags: [sorting]

  - id: c8
    type: choice
    stem: |-
      Bubble sort makes O(n²) comparisons. This code counts them for n = 5 and n = 10. What does it print?
    code: |
      for (int n = 5; n <= 10; n += 5) {
        int steps = 0;
        for (int p = 1; p < n; p++)
          for (int j = 0; j < n - p; j++)
            steps++;
        cout << steps << " ";
      }
    options:
      - "10 20"
      - "25 100"
      - "10 45"
      - "15 55"
    optionFormat: code
    answer: C
    check: output
    explanation: |-
      The passes make (n − 1) + … + 2 + 1 comparisons. Doubling n makes roughly four times the work, not twice. O(n²) describes that growth and does not mean exactly n² steps.
    tags: [complexity]

  - id: c9
    type: choice
    stem: >-
      What does this code print?
    code: |
      int share(int n, int k) {
        if (k == 0) throw string("none");
        return n / k;
      }
      int main() {
        try {
          for (int k = 2; k >= -1; k--) {
            int each = share(6, k);
            cout << each << " ";
          }
        } catch (string e) {
          cout << e;
        }
      }
    options:
      - '3 6 none'
      - '3 6 none-6'
      - '3 6 0 -6'
      - 'none'
    optionFormat: code
    answer: A
    check: output
    explanation: >-
      The exception leaves both the function and the loop, because the `try` is outside the loop. So
      `k` never reaches −1. What was printed earlier stays printed.
    tags: [exceptions, functions]

  - id: c10
    type: choice
    stem: >-
      A function must accept the array `int board[4][6]`. Which declaration works?
    options:
      - 'void draw(int b[][]);'
      - 'void draw(int **b);'
      - 'void draw(int b[4][]);'
      - 'void draw(int b[][6]);'
    optionFormat: code
    answer: D
    explanation: >-
      The compiler needs the length of a row to find each element, so only the first size may be
      left out. `int **` is a pointer to a pointer, which a two-dimensional array is not.
    tags: [two-dimensional-arrays, functions]

  - id: c11
    type: choice
    stem: >-
      What does this code print?
    code: |
      ofstream out("pets.txt");
      out << 12 << 3 << " " << 4;
      out.close();
      ifstream in("pets.txt");
      int x, sum = 0;
      while (in >> x) sum += x;
      cout << sum;
    options:
      - '123'
      - '19'
      - '127'
      - '10'
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      Nothing is written between 12 and 3, so the file holds `123 4`. It is read back as two
      numbers. With a space after 12, the sum would be 19.
    tags: [files]

  - id: c12
    type: choice
    stem: >-
      What does this code print?
    code: |
      int a[3][3] = {{1, 2, 3},
                     {4, 5, 6},
                     {7, 8, 9}};
      for (int i = 0; i < 3; i++)
        for (int j = 0; j < 3; j++)
          swap(a[i][j], a[j][i]);
      cout << a[0][1] << a[2][0];
    options:
      - '27'
      - '23'
      - '43'
      - '47'
    optionFormat: code
    answer: A
    check: output
    explanation: >-
      Each pair is swapped twice, once as (i, j) and once as (j, i), so the table ends as it began.
      To flip it and get 43, the inner loop should stop at `j < i`.
    tags: [two-dimensional-arrays]

  - id: c13
    type: choice
    stem: >-
      A struct `Book` has a member `pages`, and `p` is a `Book *` that points to one. Which
      expression gives that book's pages?
    options:
      - '*p.pages'
      - '(*p).pages'
      - '(&p)->pages'
      - 'p.pages'
    optionFormat: code
    answer: B
    explanation: >-
      First follow the pointer, then take the member. `p->pages` is the short way to write it.
      Without the brackets the dot is done first, and a pointer has no members.
    tags: [structs, pointers]

  - id: c14
    type: choice
    stem: >-
      The code should work out 1! + 2! + 3! + 4!, where 4! means 1 × 2 × 3 × 4, and print `33`. What
      goes in the gap?
    code: |
      int term = 1, sum = 0;
      for (int i = 1; i <= 4; i++) {
        term = ____;
        sum += term;
      }
      cout << sum;
    options:
      - 'term + i'
      - 'term * (i + 1)'
      - 'i * (i - 1)'
      - 'term * i'
    optionFormat: code
    answer: D
    check: fill
    prints: '33'
    explanation: >-
      Each term is the one before it times `i`: 1, 2, 6, 24. `i * (i - 1)` multiplies only two
      numbers, so it gives 12 instead of 24.
    tags: [recurrence]

  - id: c15
    type: choice
    stem: >-
      What does this code print?
    code: |
      int total = 1;
      int add(int total) {
        total += 5;
        return total;
      }
      int main() {
        add(total);
        int result = add(total + 1);
        cout << total << " " << result;
      }
    options:
      - '1 12'
      - '1 7'
      - '6 12'
      - '12 12'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      Inside `add`, the parameter hides the global with the same name, so the global stays 1. The
      first call's result is thrown away. The second returns 2 + 5.
    tags: [scope, references]

  - id: t1
    type: truefalse
    stem: >-
      This code prints `any`.
    code: |
      try {
        throw 'x';
      } catch (int e) {
        cout << "int";
      } catch (...) {
        cout << "any";
      }
    answer: true
    prints: 'any'
    explanation: >-
      A thrown `char` does not match `catch (int e)`, even though a `char` normally converts to
      `int`. `catch (...)` takes every type.
    tags: [exceptions]

  - id: t2
    type: truefalse
    stem: >-
      A function may be defined after `main` and still be called from `main`, if it is declared
      before `main`.
    answer: true
    explanation: >-
      A declaration such as `int cube(int n);` tells the compiler all it needs for the call. The
      body does not have to come first.
    tags: [functions]

  - id: t3
    type: truefalse
    stem: >-
      If `int *p = nullptr;` then `*p` is a safe way to get the value 0.
    answer: false
    explanation: >-
      A null pointer points to no variable at all, so `*p` must never be used. It usually crashes
      the program.
    tags: [pointers]

  - id: t4
    type: truefalse
    stem: >-
      Two O(n) loops, one after the other, take O(n²) time in total.
    answer: false
    explanation: >-
      Loops in a row add their work, and n + n is still O(n). The work is multiplied only when one
      loop is inside the other.
    tags: [complexity]

  - id: t5
    type: truefalse
    stem: >-
      This code prints `ox`.
    code: |
      bool shorter(string a, string b) {
        return a.size() < b.size();
      }
      int main() {
        string s[3] = {"bear", "ox", "ant"};
        sort(s, s + 3, shorter);
        cout << s[0];
      }
    answer: true
    prints: 'ox'
    explanation: >-
      The third argument tells `sort` which item goes first, so the shortest word leads. Without it,
      dictionary order would put ant first.
    tags: [sorting, functions]

  - id: t6
    type: truefalse
    stem: >-
      `int cube[2][3][4];` has 24 elements.
    answer: true
    explanation: >-
      The sizes are multiplied, not added: 2 layers, each with 3 rows of 4.
    tags: [two-dimensional-arrays]

  - id: t7
    type: truefalse
    stem: >-
      This code prints `3`.
    code: |
      for (int i = 0; i < 3; i++) {
        int last = i + 1;
      }
      cout << last;
    answer: false
    check: compileError
    explanation: >-
      `last` exists only inside the braces where it is declared. Outside them the name is unknown,
      so the code does not compile.
    tags: [scope]

  - id: t8
    type: truefalse
    stem: >-
      This code prints `5 5`.
    code: |
      int a = 2, b = 5;
      int &r = a;
      r = b;
      b = 9;
      cout << a << " " << r;
    answer: true
    prints: '5 5'
    explanation: >-
      `r` is another name for `a` for its whole life. `r = b` copies 5 into `a`; it does not make
      `r` follow `b`.
    tags: [references]

  - id: t9
    type: truefalse
    stem: >-
      After `freopen("out.txt", "w", stdout);`, text printed with `cout` goes both to the file and
      to the screen.
    answer: false
    explanation: >-
      The output is redirected, not copied. It goes to the file instead of the screen.
    tags: [files]

  - id: t10
    type: truefalse
    stem: >-
      Selection sort that swaps the smallest remaining item into place is always stable.
    answer: false
    explanation: >-
      A long swap can jump an item over its equal. Sorting red 2, blue 2, 1 swaps the red 2 to the
      end, behind the blue one.
    tags: [sorting]

  - id: p1
    type: program
    title: Slippery stones
    stem: |-
      A frog crosses a stream on stones numbered 1 to n. She starts on stone 1 and must finish on stone n. Each jump takes her 1, 2 or 3 stones forwards. Some stones are slippery, and she never lands on those.

      How many different ways can she cross? The number can be huge, so print its remainder when divided by 10007.
    inputFormat: >-
      The first line has n. The second line has n characters, one for each stone: `o` is safe and
      `x` is slippery.
    outputFormat: >-
      One whole number: the number of ways, modulo 10007. If n is 1, there is one way: she stays
      still.
    constraints: >-
      1 ≤ n ≤ 5000; the first and last stones are safe
    samples:
      - input: "6\nooxooo\n"
        expected: "5\n"
      - input: "5\noxxxo\n"
        expected: "0\n"
    tests:
      - input: "1\no\n"
        expected: "1\n"
      - input: "2\noo\n"
        expected: "1\n"
      - input: "3\noxo\n"
        expected: "1\n"
      - input: "4\noooo\n"
        expected: "4\n"
      - input: "10\noxxoxxoxxo\n"
        expected: "1\n"
      - input: "12\noooooxxxoooo\n"
        expected: "0\n"
      - generate: "40\no{word 39 o}\n"
        expected: "6125\n"
      - generate: "5000\no{word 4999 o}\n"
        expected: "1026\n"
      - generate: "3000\no{word 2998 ooooooooooooooooooooooooooooooooooooooox}o\n"
        expected: "9801\n"
      - generate: "60\no{word 58 oooox}o\n"
        expected: "7576\n"
    referenceCode: |
      #include <iostream>
      #include <string>
      using namespace std;

      const int MOD = 10007;
      // ways[i] counts the routes to index i.
      int ways[5000];

      int main() {
        int n;
        string stones;
        cin >> n >> stones;
        ways[0] = 1;
        for (int i = 1; i < n; i++) {
          // A slippery stone keeps 0 routes.
          if (stones[i] == 'x') continue;
          for (int j = 1; j <= 3; j++)
            if (j <= i) ways[i] += ways[i - j];
          ways[i] %= MOD;
        }
        cout << ways[n - 1] << endl;
        return 0;
      }
    wrongCode: |
      #include <iostream>
      #include <string>
      using namespace std;

      const int MOD = 10007;
      unsigned ways[5000];

      int main() {
        int n;
        string stones;
        cin >> n >> stones;
        ways[0] = 1;
        for (int i = 1; i < n; i++) {
          if (stones[i] == 'x') continue;
          for (int j = 1; j <= 3; j++)
            if (j <= i) ways[i] += ways[i - j];
        }
        cout << ways[n - 1] % MOD << endl;
        return 0;
      }
    explanation: >-
      The last jump onto a stone came from one of the three stones before it, so add up their
      counts. A slippery stone has 0. Take the remainder at every stone; waiting until the end lets
      the numbers overflow.
    tags: [recurrence, arrays]

  - id: p2
    type: program
    title: Turn and flip
    stem: |-
      A picture is made of n rows and m columns of characters. A photo app has three buttons:

      - `R` turns the picture a quarter turn clockwise.
      - `M` mirrors it, swapping left and right.
      - `F` flips it, swapping top and bottom.

      Print the picture after a list of button presses.
    inputFormat: >-
      The first line has n and m. The next n lines are the picture, made of small letters, `.` and
      `#`. The last line has the presses, in order.
    outputFormat: >-
      The final picture, one row per line.
    constraints: >-
      1 ≤ n, m ≤ 20; there are 1 to 50 presses
    samples:
      - input: "2 3\nabc\ndef\nR\n"
        expected: |
          da
          eb
          fc
      - input: "2 3\n#..\n##.\nMRF\n"
        expected: |
          ##
          #.
          ..
    tests:
      - input: "1 1\nz\nRMF\n"
        expected: "z\n"
      - input: "1 5\nhello\nR\n"
        expected: |
          h
          e
          l
          l
          o
      - input: "4 1\na\nb\nc\nd\nRM\n"
        expected: "abcd\n"
      - input: "2 2\nab\ncd\nRRRR\n"
        expected: |
          ab
          cd
      - input: "3 3\nabc\ndef\nghi\nF\n"
        expected: |
          ghi
          def
          abc
      - input: "2 4\nabcd\nefgh\nM\n"
        expected: |
          dcba
          hgfe
      - generate: "20 20\n{grid 20 20 abcdef.#}\n{word 50 RMF}\n"
        expected: |
          #c.acfbe###ee.aecfdb
          #e.#.cfac.ab#.fffb#.
          adfbefbfceeecbae#dad
          ddcbef...ecd.eebbadd
          .bf#dd.#becdfe#acedc
          ccddb#b#cc#eeddfd#ad
          b#def#fffd.feeb.acfd
          a##fdddbf##afbdcc.fc
          c.babfb#edcbcdbfffad
          #dfcb#c#dffd..caefde
          bcf.efdfce#efddaeabe
          cc.ae#bc.c#fcd#dd#e.
          #e.bbecbfa#db#ee..#a
          #fca.c.dacabd.acdd.d
          b#adfab.b##cfbfbaaad
          cbceaadc#afc.da.bdcb
          d##fecbfc.a#abfdeb.a
          db.defb.#bfd.afffccc
          f###fcae.ffbbdd.f#.c
          b##efecffcf.bae#cbda
      - generate: "3 20\n{grid 3 20 xyz.}\nRRR\n"
        expected: |
          ..x
          zy.
          z..
          zyy
          yy.
          yyx
          .xz
          .x.
          yxy
          yxx
          yz.
          .y.
          zy.
          .xz
          yzz
          ...
          yxx
          zy.
          xyy
          y.y
      - generate: "17 6\n{grid 17 6 .#}\n{word 33 RRMF}\n"
        expected: |
          ....##..#...#.##.
          ..#########..###.
          #.#..#.#.##..#..#
          .##..#...###.....
          ....##.#########.
          #....######.####.
    referenceCode: |
      #include <iostream>
      #include <string>
      using namespace std;

      char a[20][20], b[20][20];
      int n, m;

      // Builds the result in b, then copies it.
      void pressButton(char key) {
        for (int i = 0; i < n; i++)
          for (int j = 0; j < m; j++) {
            char c = a[i][j];
            if (key == 'R') b[j][n-1-i] = c;
            if (key == 'M') b[i][m-1-j] = c;
            if (key == 'F') b[n-1-i][j] = c;
          }
        // A turn exchanges height and width.
        if (key == 'R') swap(n, m);
        for (int i = 0; i < n; i++)
          for (int j = 0; j < m; j++)
            a[i][j] = b[i][j];
      }

      int main() {
        cin >> n >> m;
        for (int i = 0; i < n; i++)
          for (int j = 0; j < m; j++)
            cin >> a[i][j];
        string keys;
        cin >> keys;
        for (char key : keys) pressButton(key);
        for (int i = 0; i < n; i++) {
          for (int j = 0; j < m; j++)
            cout << a[i][j];
          cout << endl;
        }
        return 0;
      }
    wrongCode: |
      #include <iostream>
      #include <string>
      using namespace std;

      char a[20][20], b[20][20];
      int n, m;

      void pressButton(char key) {
        for (int i = 0; i < n; i++)
          for (int j = 0; j < m; j++) {
            char c = a[i][j];
            if (key == 'R') b[j][i] = c;
            if (key == 'M') b[i][m-1-j] = c;
            if (key == 'F') b[n-1-i][j] = c;
          }
        if (key == 'R') swap(n, m);
        for (int i = 0; i < n; i++)
          for (int j = 0; j < m; j++)
            a[i][j] = b[i][j];
      }

      int main() {
        cin >> n >> m;
        for (int i = 0; i < n; i++)
          for (int j = 0; j < m; j++)
            cin >> a[i][j];
        string keys;
        cin >> keys;
        for (char key : keys) pressButton(key);
        for (int i = 0; i < n; i++) {
          for (int j = 0; j < m; j++)
            cout << a[i][j];
          cout << endl;
        }
        return 0;
      }
    explanation: >-
      For each press, work out where every character goes and write it into a second array. A
      clockwise turn sends row i, column j to row j, column n − 1 − i, and swaps n and m. Just
      exchanging i and j gives a mirror image instead.
    tags: [two-dimensional-arrays, functions, simulation]
