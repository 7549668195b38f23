level: 4
title: Sample paper A
kind: sample
premium: false
items:
  - id: c1
    type: choice
    stem: >-
      The pointers `p` and `q` point into an array, as in the picture. What does the code print?
    code: |
      int a[6] = {8, 3, 9, 4, 7, 2};
      int *p = a + 1, *q = &a[4];
      cout << q - p << " " << *q - *p;
      cout << " " << *(p + 1);
    images:
      - id: paper-4a-two-pointers
        description: >-
          Array a holds 8, 3, 9, 4, 7, 2 at indexes 0 to 5. p points to index 1 and q points to index 4.
    options:
      - '4 3 9'
      - '3 4 4'
      - '12 4 9'
      - '3 4 9'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      Subtracting pointers counts elements, not bytes, so `q - p` is 3 and not 12. `*q - *p` is 7 −
      3. `*(p + 1)` is the element after the 3, which is 9.
    tags: [pointers, arrays]

  - id: c2
    type: choice
    stem: >-
      What does this code print?
    code: |
      void feed(int cat, int &dog) {
        cat += 2;
        dog += cat;
      }
      int main() {
        int a = 1, b = 10;
        feed(a, b);
        feed(b, a);
        cout << a << " " << b;
      }
    options:
      - '18 15'
      - '1 28'
      - '16 13'
      - '1 10'
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      `cat` is a copy and `dog` is a reference, so only the second argument changes. The first call
      adds 3 to `b`, and the second adds 15 to `a`. 18 15 would need both to be references.
    tags: [references, functions]

  - id: c3
    type: choice
    stem: >-
      What does this code print?
    code: |
      int n = 5;
      void grow() { n *= 2; }
      int main() {
        int n = 1;
        grow();
        {
          int n = 7;
          n++;
        }
        cout << n << " " << ::n;
      }
    options:
      - '2 10'
      - '2 5'
      - '8 10'
      - '1 10'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      There are three variables called `n`. `grow` can see only the global one, so it does not
      double the one in `main`. The innermost one ends with its block, and `::n` names the global.
    tags: [scope]

  - id: c4
    type: choice
    stem: >-
      What does this code print?
    code: |
      int a[3][3] = {{1, 2}, {3}, {4, 5, 6}};
      int sum = 0;
      for (int i = 0; i < 3; i++)
        sum += a[i][2 - i] + a[i][1];
      cout << sum;
    options:
      - '14'
      - '15'
      - '7'
      - '11'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      Each inner list fills one row, and missing values are 0. The rows add 0 + 2, 0 + 0 and 4 + 5.
      The values do not slide up to fill the gaps in earlier rows, which would give 15.
    tags: [two-dimensional-arrays]

  - id: c5
    type: choice
    stem: >-
      The picture shows an array after each of the first three passes of a sort. Which sort is it?
    images:
      - id: paper-4a-sort-passes
        description: >-
          Start 6, 2, 8, 4, 1. After pass 1 it is 2, 6, 8, 4, 1. After pass 2 it is unchanged. After
          pass 3 it is 2, 4, 6, 8, 1.
    options:
      - 'Bubble sort, moving large values right'
      - 'Selection sort, picking the smallest'
      - 'Insertion sort'
      - 'Selection sort, picking the largest'
    answer: C
    explanation: >-
      The sorted part on the left grows by one element each pass, and the rest is untouched. That is
      insertion sort. Bubble sort would have carried the 8 to the end in pass 1, and selection sort
      would have placed the 1 or the 8.
    tags: [sorting]

  - id: c6
    type: choice
    stem: >-
      What does this code print?
    code: |
      struct Pet {
        string name;
        int age;
      };
      int main() {
        Pet a = {"Rex", 3};
        Pet b = a;
        Pet *p = &a;
        b.age += 4;
        p->name = "Max";
        cout << a.name << a.age << " ";
        cout << b.name << b.age;
      }
    options:
      - 'Max3 Max7'
      - 'Rex3 Rex7'
      - 'Max7 Max7'
      - 'Max3 Rex7'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      `b = a` copies every member, so the two pets are separate from then on. `p` points to `a`, so
      only `a` is renamed. They would both be Max7 only if `b` were a reference.
    tags: [structs]

  - id: c7
    type: choice
    stem: >-
      A path is n metres long. It is covered from end to end with red slabs 1 m long, blue slabs 2 m
      long and green slabs 2 m long. f(n) is the number of different patterns. Which rule is right
      for n ≥ 3?
    options:
      - 'f(n) = f(n − 1) × f(n − 2) × 2'
      - 'f(n) = 2 × f(n − 1) + f(n − 2)'
      - 'f(n) = f(n − 1) + 2 × f(n − 2)'
      - 'f(n) = f(n − 1) + f(n − 2)'
    answer: C
    explanation: >-
      Look at the last slab. Red leaves n − 1 metres, while blue and green each leave n − 2. The
      three cases are added. Counting f(n − 2) only once forgets that there are two long colours.
    tags: [recurrence]

  - id: c8
    type: choice
    stem: |-
      What is the time complexity of this loop, as `n` grows?

      ```cpp
      for (int i = 0; i < n; i++)
        for (int j = 0; j < i; j++)
          count++;
      ```
    options:
      - 'O(n²)'
      - 'O(n)'
      - 'O(n log n)'
      - 'O(2ⁿ)'
    answer: A
    explanation: >-
      The inner line runs 0 + 1 + … + (n − 1) times, which is about n² ÷ 2. Stopping at `i` only
      halves the work, and constant factors are ignored, so it does not become O(n log n).
    tags: [complexity]

  - id: c9
    type: choice
    stem: >-
      This bubble sort should print `12459`. What goes in the gap?
    code: |
      int a[5] = {9, 4, 5, 2, 1};
      for (int i = 0; i < 4; i++)
        for (int j = 0; j < 4 - i; j++)
          if (____)
            swap(a[j], a[j + 1]);
      for (int x : a) cout << x;
    options:
      - 'a[j] < a[j + 1]'
      - 'a[j] > a[j + 1]'
      - 'a[j] != a[j + 1]'
      - 'a[i] > a[j]'
    optionFormat: code
    answer: B
    check: fill
    prints: '12459'
    explanation: >-
      Bubble sort swaps two neighbours when the left one is larger, so large values move right. With
      `<` it would sort from largest to smallest.
    tags: [sorting]

  - id: c10
    type: choice
    stem: >-
      What does this code print?
    code: |
      try {
        cout << "A";
        throw 7;
        cout << "B";
      } catch (double e) {
        cout << "C";
      } catch (int e) {
        cout << "D";
      }
      cout << "E";
    options:
      - 'ADBE'
      - 'ADE'
      - 'ACE'
      - 'AD'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      `throw` abandons the rest of the `try` block. The thrown value is an `int`, and it is not
      converted to match `double`. After the handler, the program carries on below the last `catch`,
      not back at B.
    tags: [exceptions]

  - id: c11
    type: choice
    stem: >-
      Which statement makes later `cin` statements read from the file `maze.txt`?
    options:
      - 'freopen("maze.txt", "r", stdin);'
      - 'freopen("maze.txt", "w", stdin);'
      - 'freopen("maze.txt", "r", stdout);'
      - 'ifstream fin("maze.txt");'
    optionFormat: code
    answer: A
    explanation: >-
      `"r"` means read, and `stdin` is where `cin` gets its input. The `ifstream` does open the
      file, but you would have to read from `fin`; `cin` is unchanged.
    tags: [files]

  - id: c12
    type: choice
    stem: >-
      Which function declaration is allowed in C++?
    options:
      - 'int area(int w, h);'
      - 'int area(int w, int h = 1);'
      - 'int area(int w; int h);'
      - 'int area(int w = 1, int h);'
    optionFormat: code
    answer: B
    explanation: >-
      Parameters with default values must come last, because arguments are matched from the left.
      Every parameter also needs its own type, and commas go between them.
    tags: [functions]

  - id: c13
    type: choice
    stem: >-
      What does this code print?
    code: |
      int f[7] = {1, 1, 1};
      for (int i = 3; i < 7; i++)
        f[i] = f[i - 1] + f[i - 3];
      cout << f[6];
    options:
      - '6'
      - '4'
      - '8'
      - '9'
    optionFormat: code
    answer: A
    check: output
    explanation: >-
      The new values are `f[3]` = 2, `f[4]` = 3, `f[5]` = 4 and `f[6]` = 4 + 2 = 6. The answer 4 is
      the sixth element, but that has index 5.
    tags: [recurrence]

  - id: c14
    type: choice
    stem: >-
      What does it mean to say that a sort is **stable**?
    options:
      - 'Items with equal keys stay in their original order'
      - 'It takes the same time whatever order the items are in'
      - 'It never moves an item that starts in the right place'
      - 'It needs no second array to hold the items'
    answer: A
    explanation: >-
      If two pupils have the same score, a stable sort keeps the earlier one in front. The word says
      nothing about how steady the running time is.
    tags: [sorting]

  - id: c15
    type: choice
    stem: >-
      The code should double `score` and print `14`. What goes in the gap?
    code: |
      void twice(int *p) {
        ____;
      }
      int main() {
        int score = 7;
        twice(&score);
        cout << score;
      }
    options:
      - '*p * 2'
      - 'p = p + 1'
      - '*p *= 2'
      - 'p *= 2'
    optionFormat: code
    answer: C
    check: fill
    prints: '14'
    explanation: >-
      `*p` is the variable that `p` points to, so `*p *= 2` changes `score`. `p` alone is an
      address, which cannot be multiplied. `*p * 2` works out 14 but stores it nowhere.
    tags: [pointers, references]

  - id: t1
    type: truefalse
    stem: >-
      This code prints `123`.
    code: |
      void ticket() {
        static int number = 0;
        cout << ++number;
      }
      int main() {
        ticket();
        ticket();
        ticket();
      }
    answer: true
    prints: '123'
    explanation: >-
      A `static` local variable is set up once and keeps its value between calls. Without `static`,
      the output would be 111.
    tags: [scope, functions]

  - id: t2
    type: truefalse
    stem: >-
      A `void` function is not allowed to contain `return`.
    answer: false
    explanation: >-
      It may use `return;` to finish early. It just does not give a value back.
    tags: [functions]

  - id: t3
    type: truefalse
    stem: >-
      This code prints `6`.
    code: |
      int g[2][3] = {1, 2, 3, 4, 5, 6};
      cout << g[1][1] + g[0][1];
    answer: false
    prints: '7'
    explanation: >-
      The rows are 1 2 3 and 4 5 6, so `g[1][1]` is 5 and `g[0][1]` is 2. It prints 7. You get 6
      only by filling rows of two instead of three.
    tags: [two-dimensional-arrays]

  - id: t4
    type: truefalse
    stem: >-
      In memory, the elements of `int a[3][4]` are stored row by row, so `a[1][0]` comes straight
      after `a[0][3]`.
    answer: true
    explanation: >-
      C++ stores all of row 0, then all of row 1, with no gaps. It does not store the array column
      by column.
    tags: [two-dimensional-arrays]

  - id: t5
    type: truefalse
    stem: >-
      Opening an existing file with `ofstream out("log.txt");` wipes what was in it.
    answer: true
    explanation: >-
      By default, an `ofstream` starts the file again from empty. To add to the end, open it with
      `ios::app`.
    tags: [files]

  - id: t6
    type: truefalse
    stem: >-
      This code prints `8`.
    code: |
      int x = 3, y = 8;
      int *p = &x;
      p = &y;
      cout << x;
    answer: false
    prints: '3'
    explanation: >-
      `p = &y` only makes the pointer point somewhere else. To copy 8 into `x`, the line would have
      to be `*p = y`.
    tags: [pointers]

  - id: t7
    type: truefalse
    stem: >-
      Selection sort makes only O(n) comparisons when the array is already sorted.
    answer: false
    explanation: >-
      It still searches the whole unsorted part on every pass, so it makes O(n²) comparisons. It is
      insertion sort that speeds up on sorted data.
    tags: [complexity, sorting]

  - id: t8
    type: truefalse
    stem: >-
      If an exception is thrown and nothing catches it, the program skips that line and carries on.
    answer: false
    explanation: >-
      An exception that is never caught ends the program. It carries on only if a matching `catch`
      handles it.
    tags: [exceptions]

  - id: t9
    type: truefalse
    stem: >-
      This code prints `9`.
    code: |
      void mark(int a[]) { a[0] = 9; }
      int main() {
        int b[2] = {1, 2};
        mark(b);
        cout << b[0];
      }
    answer: true
    prints: '9'
    explanation: >-
      An array is not copied when it is passed. The function gets a pointer to its first element, so
      it changes the original.
    tags: [references, arrays]

  - id: t10
    type: truefalse
    stem: >-
      One `struct` can have an array, a `string` and another `struct` as its members.
    answer: true
    explanation: >-
      The members of a struct may all have different types. It is an array whose elements must share
      one type.
    tags: [structs]

  - id: p1
    type: program
    title: The owl's lookout
    stem: |-
      A map of a forest has n rows and m columns. `#` is a tree and `.` is grass. An owl wants to sit on a grass square. From there she can see up, down, left and right in straight lines, until a tree or the edge of the map blocks her view.

      Find the square from which she sees the most grass squares, counting her own. If there is a tie, choose the smallest row, and then the smallest column.
    inputFormat: >-
      The first line has n and m. Each of the next n lines has m characters.
    outputFormat: >-
      One line with the row, the column and the number of squares seen. Rows and columns are
      numbered from 1.
    constraints: >-
      1 ≤ n, m ≤ 30; there is at least one grass square
    samples:
      - input: "3 4\n.#..\n....\n#.#.\n"
        expected: "2 4 6\n"
      - input: "2 2\n#.\n.#\n"
        expected: "1 2 1\n"
    tests:
      - input: "1 1\n.\n"
        expected: "1 1 1\n"
      - input: "1 7\n..#...#\n"
        expected: "1 4 3\n"
      - input: "5 1\n#\n.\n#\n.\n.\n"
        expected: "4 1 2\n"
      - input: "3 3\n###\n###\n##.\n"
        expected: "3 3 1\n"
      - input: "5 5\n##.##\n##.##\n.....\n##.##\n##.##\n"
        expected: "3 3 9\n"
      - generate: "30 30\n{grid 30 30 .}\n"
        expected: "1 1 59\n"
      - generate: "30 30\n{grid 30 30 ....#}\n"
        expected: "8 6 50\n"
      - generate: "12 25\n{grid 12 25 .#}\n"
        expected: "7 12 11\n"
      - generate: "30 8\n{grid 30 8 ..#}\n"
        expected: "17 8 17\n"
    referenceCode: |
      #include <iostream>
      using namespace std;

      // Unused cells hold 0 and block the view.
      char g[32][32];

      // Counts the grass in one direction.
      int countGrass(int r, int c,
                     int dr, int dc) {
        int count = 0;
        while (g[r + dr][c + dc] == '.') {
          r += dr;
          c += dc;
          count++;
        }
        return count;
      }

      int main() {
        int n, m, best = 0, row = 0, col = 0;
        cin >> n >> m;
        for (int r = 1; r <= n; r++)
          for (int c = 1; c <= m; c++)
            cin >> g[r][c];
        for (int r = 1; r <= n; r++)
          for (int c = 1; c <= m; c++) {
            if (g[r][c] != '.') continue;
            int seen = 1;
            seen += countGrass(r, c, -1, 0);
            seen += countGrass(r, c, 1, 0);
            seen += countGrass(r, c, 0, -1);
            seen += countGrass(r, c, 0, 1);
            if (seen > best) {
              best = seen;
              row = r;
              col = c;
            }
          }
        cout << row << " " << col << " ";
        cout << best << endl;
        return 0;
      }
    wrongCode: |
      #include <iostream>
      using namespace std;

      char g[32][32];

      int countGrass(int r, int c,
                     int dr, int dc) {
        int count = 0;
        while (g[r + dr][c + dc] == '.') {
          r += dr;
          c += dc;
          count++;
        }
        return count;
      }

      int main() {
        int n, m, best = 0, row = 0, col = 0;
        cin >> n >> m;
        for (int r = 1; r <= n; r++)
          for (int c = 1; c <= m; c++)
            cin >> g[r][c];
        for (int r = 1; r <= n; r++)
          for (int c = 1; c <= m; c++) {
            int seen = 1;
            seen += countGrass(r, c, -1, 0);
            seen += countGrass(r, c, 1, 0);
            seen += countGrass(r, c, 0, -1);
            seen += countGrass(r, c, 0, 1);
            if (seen > best) {
              best = seen;
              row = r;
              col = c;
            }
          }
        cout << row << " " << col << " ";
        cout << best << endl;
        return 0;
      }
    explanation: >-
      Write one function that walks in a given direction and counts grass, then call it four times
      for each grass square. An empty border round the map stops the walk at the edges. Update the
      best only when it is beaten, so that the first square wins a tie.
    tags: [two-dimensional-arrays, functions]

  - id: p2
    type: program
    title: The puzzle hunt
    stem: |-
      n teams take part in a puzzle hunt. A team ranks higher if it solves more puzzles. If two teams solve the same number, the one that used fewer minutes ranks higher. Teams that are equal in both share a place.

      A team's place is 1 more than the number of teams that rank higher. Print the results table. Teams that share a place stay in the order of the input.
    inputFormat: >-
      The first line has n. Each of the next n lines has a team's name, its puzzles solved and its
      minutes.
    outputFormat: >-
      n lines, best team first, each with the place and the name.
    constraints: >-
      1 ≤ n ≤ 200; a name has 1 to 10 small letters or digits; 0 ≤ puzzles ≤ 20; 0 ≤ minutes ≤ 600
    samples:
      - input: "4\nowls 5 90\nfoxes 7 120\nbees 5 90\nmoles 5 95\n"
        expected: |
          1 foxes
          2 owls
          2 bees
          4 moles
      - input: "2\nred 3 40\nblue 3 35\n"
        expected: |
          1 blue
          2 red
    tests:
      - input: "1\nsolo 0 0\n"
        expected: "1 solo\n"
      - input: "3\nzed 2 10\nmay 2 10\nabe 2 10\n"
        expected: |
          1 zed
          1 may
          1 abe
      - input: "3\na 1 1\nb 2 2\nc 3 3\n"
        expected: |
          1 c
          2 b
          3 a
      - input: "4\np 0 600\nq 20 600\nr 0 0\ns 20 0\n"
        expected: |
          1 s
          2 q
          3 r
          4 p
      - input: "5\ne 4 9\nd 4 9\nc 6 9\nb 6 9\na 1 9\n"
        expected: |
          1 c
          1 b
          3 e
          3 d
          5 a
      - input: "2\nslow 9 500\nquick 8 5\n"
        expected: |
          1 slow
          2 quick
      - generate: "40\n{rows 40 100..999 0..2 10..12}\n"
        expected: "1 113\n1 794\n1 804\n4 471\n4 127\n6 405\n6 145\n6 106\n6 612\n10 588\n10 535\n12 529\n12 109\n12 135\n12 826\n16 226\n16 230\n16 146\n16 669\n16 834\n16 544\n16 939\n16 916\n16 434\n25 222\n25 691\n25 157\n25 591\n29 208\n29 899\n29 187\n29 186\n29 257\n29 342\n29 857\n36 677\n36 416\n36 251\n36 234\n36 945\n"
      - generate: "200\n{rows 200 1..999999 0..20 0..600}\n"
        expected: "1 248990\n2 601883\n3 565207\n4 204131\n5 879018\n6 121793\n7 59633\n8 321370\n9 440132\n10 33677\n11 648978\n12 335636\n13 823446\n14 684796\n15 920162\n16 910075\n17 543917\n18 173650\n19 991123\n20 696343\n21 287102\n22 173329\n23 613353\n24 999683\n25 108575\n26 623926\n27 974955\n28 475704\n29 231203\n30 985744\n31 956790\n32 98758\n33 971016\n34 486637\n35 261510\n36 770379\n37 842752\n38 823428\n39 775055\n40 303597\n41 78223\n42 516796\n43 811229\n44 571207\n45 525852\n46 502436\n47 51414\n48 682970\n49 253934\n50 98975\n51 68683\n52 492671\n53 949488\n53 197081\n55 421418\n56 365794\n57 27205\n58 135431\n59 760052\n60 340703\n61 550109\n62 366450\n63 169098\n64 211341\n65 935771\n66 130214\n67 443755\n68 607263\n69 708099\n70 644459\n71 609033\n72 273286\n73 866419\n74 720899\n75 729559\n76 167363\n77 557311\n78 68100\n79 382499\n80 864733\n81 927618\n82 383649\n83 416497\n84 564110\n85 598541\n86 920687\n87 935964\n88 710898\n89 784161\n90 787631\n91 942892\n92 703423\n93 988650\n94 957516\n95 853896\n96 18414\n97 507476\n98 1266\n99 546013\n100 814466\n101 204606\n102 287579\n103 994642\n104 511151\n105 538490\n105 306724\n107 749908\n108 591227\n109 902908\n110 284093\n111 891968\n112 727222\n113 322816\n114 522847\n115 969699\n116 398696\n117 218439\n118 869105\n119 625073\n120 368946\n121 778503\n122 246142\n123 907093\n124 208737\n125 897283\n126 994141\n127 58575\n128 913959\n129 392008\n130 741458\n131 459311\n132 736163\n133 146773\n134 711899\n135 123450\n136 449252\n137 190567\n138 301884\n139 159245\n140 572098\n141 191382\n142 972895\n143 964879\n144 753709\n145 834896\n146 518741\n147 853081\n148 703448\n149 165241\n150 47075\n151 73217\n152 868542\n153 395126\n154 471351\n155 354849\n156 452970\n157 549185\n158 521524\n159 678966\n160 348431\n161 836634\n162 932387\n163 874681\n164 637955\n165 916753\n166 717699\n167 116219\n168 117379\n169 862535\n170 775407\n171 839259\n172 257532\n173 628559\n174 383007\n175 613618\n176 30501\n177 616365\n178 460303\n179 5144\n180 234572\n181 95160\n182 396157\n183 854417\n184 966446\n185 426108\n186 310229\n187 323273\n188 861821\n189 859583\n190 520154\n191 153815\n192 598684\n193 769618\n194 645861\n195 130478\n196 977858\n197 487071\n198 247551\n199 790354\n200 116356\n"
      - generate: "200\n{rows 200 1..999999 18..20 1..5}\n"
        expected: "1 581191\n1 706116\n1 994575\n1 779180\n1 810996\n1 886819\n1 676591\n1 27386\n1 94089\n1 725636\n1 517666\n1 568829\n1 854210\n1 49871\n1 303126\n1 815474\n1 644653\n1 58943\n19 512002\n19 578652\n19 713095\n19 557067\n19 955178\n19 82074\n19 460741\n19 657969\n19 996318\n19 822405\n19 798634\n30 618985\n30 113990\n30 638291\n30 224465\n30 741231\n30 897777\n30 625243\n30 85437\n30 431577\n30 956351\n30 448632\n30 589517\n30 479859\n30 606549\n30 890249\n45 929222\n45 684713\n45 5537\n45 577556\n45 766573\n45 494448\n45 186325\n45 808161\n45 463370\n45 944543\n45 716864\n45 244056\n45 692425\n45 50551\n45 203921\n45 491960\n45 63257\n45 893550\n45 515944\n45 118873\n45 3755\n45 59244\n67 250884\n67 9214\n67 17928\n67 78630\n67 544846\n67 461449\n67 429156\n67 798420\n67 689704\n67 958998\n77 901470\n77 85197\n77 201805\n77 49497\n77 362770\n77 220954\n77 59705\n77 51167\n77 406272\n77 618559\n77 154112\n77 401921\n77 360807\n77 372658\n77 49940\n92 333233\n92 292370\n92 258080\n92 320598\n92 104498\n92 296376\n92 176962\n92 767203\n92 443669\n101 721286\n101 30694\n101 764146\n101 357451\n101 738754\n101 633255\n101 897039\n101 862185\n101 452730\n101 570823\n111 481660\n111 517161\n111 715554\n111 257965\n111 55550\n111 64410\n111 704323\n111 842555\n111 509198\n111 518553\n111 564555\n111 220922\n111 980455\n111 94328\n111 434129\n126 581381\n126 521621\n126 142007\n126 300243\n126 920266\n126 370339\n126 996758\n126 703402\n126 613881\n126 801541\n126 338802\n126 353975\n126 683580\n139 142130\n139 708442\n139 126592\n139 226370\n139 28041\n139 328036\n139 76036\n139 381787\n139 337322\n139 763058\n139 554679\n139 974969\n139 596108\n139 350034\n139 250359\n139 282450\n139 456533\n139 461551\n157 613917\n157 532593\n157 64832\n157 341494\n157 712621\n157 520117\n157 814516\n157 833660\n157 13469\n157 102359\n157 296082\n157 270568\n157 763472\n157 265221\n171 359018\n171 720619\n171 730651\n171 554011\n171 713531\n171 782852\n171 463878\n171 210840\n171 790160\n171 406258\n171 45976\n182 784725\n182 399622\n182 695657\n182 416599\n182 943944\n182 854150\n182 561763\n182 369699\n190 566062\n190 587927\n190 485145\n190 77073\n190 575199\n190 625\n190 22580\n190 225561\n190 225963\n190 193325\n190 649275\n"
    referenceCode: |
      #include <iostream>
      #include <string>
      using namespace std;

      struct Team {
        string name;
        int solved, minutes;
      };
      Team t[200];

      bool isHigher(Team &a, Team &b) {
        if (a.solved != b.solved)
          return a.solved > b.solved;
        return a.minutes < b.minutes;
      }

      int main() {
        int n;
        cin >> n;
        // Insertion sort keeps ties in order.
        for (int i = 0; i < n; i++) {
          Team x;
          cin >> x.name >> x.solved;
          cin >> x.minutes;
          int j = i;
          while (j > 0 && isHigher(x, t[j-1])) {
            t[j] = t[j - 1];
            j--;
          }
          t[j] = x;
        }
        int place = 1;
        for (int i = 0; i < n; i++) {
          if (i > 0 && isHigher(t[i-1], t[i]))
            place = i + 1;
          cout << place << " ";
          cout << t[i].name << endl;
        }
        return 0;
      }
    wrongCode: |
      #include <iostream>
      #include <string>
      using namespace std;

      struct Team {
        string name;
        int solved, minutes;
      };
      Team t[200];

      bool isHigher(Team &a, Team &b) {
        if (a.solved != b.solved)
          return a.solved > b.solved;
        return a.minutes < b.minutes;
      }

      int main() {
        int n;
        cin >> n;
        for (int i = 0; i < n; i++) {
          Team x;
          cin >> x.name >> x.solved;
          cin >> x.minutes;
          int j = i;
          while (j > 0 && isHigher(x, t[j-1])) {
            t[j] = t[j - 1];
            j--;
          }
          t[j] = x;
        }
        int place = 1;
        for (int i = 0; i < n; i++) {
          if (i > 0 && isHigher(t[i-1], t[i]))
            place++;
          cout << place << " ";
          cout << t[i].name << endl;
        }
        return 0;
      }
    explanation: >-
      Keep each team in a struct and use a stable sort, such as insertion sort. A team that ties
      with the one above keeps the same place; any other team's place is its position. After two
      teams share 2nd place, the next is 4th, not 3rd.
    tags: [structs, sorting]
