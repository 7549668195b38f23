unit: sorting
order: 4
title: Let C++ sort for you
summary: Sort anything, in any order, with one line.
durationMin: 9
level: 4
tags: [sorting]
requiredUnits: [arrays, functions, structs]
animations: [quick-sort, insertion-sort]
pages:
  - id: a-ready-made-sorter
    kind: explain
    title: A ready-made sorter
    body: |
      A fun run has 100,000 finishing times. Bubble sort would need about five billion comparisons. C++ has a sorter that needs only about two million.

      Add `#include <algorithm>` and write:

      ```cpp
      sort(a, a + n);
      ```

      `a` marks the start of the array. `a + n` marks the position **just after** the last value to sort.

      For a vector, write `sort(v.begin(), v.end())`.
  - id: the-middle-time
    kind: example
    title: The middle time
    body: |
      `sort` puts values in order from small to big. Once they are sorted, the middle one is easy to find.
    code: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int main() {
        int n, a[100];
        cin >> n;
        for (int i = 0; i < n; i++)
          cin >> a[i];
        sort(a, a + n);
        for (int i = 0; i < n; i++)
          cout << a[i] << " ";
        cout << "\nMiddle: " << a[n / 2];
        return 0;
      }
    input: |
      5
      42 35 58 31 47
    output: "31 35 42 47 58 \nMiddle: 42"
  - id: practice-1
    kind: exercise
    item:
      type: choice
      stem: |
        What does this print?
      code: |
        int a[5] = {9, 4, 7, 1, 3};
        sort(a, a + 3);
        for (int i = 0; i < 5; i++)
          cout << a[i] << " ";
      options:
        - '4 7 9 1 3'
        - '1 4 7 9 3'
        - '1 3 4 7 9'
        - '1 3 4 9 7'
      optionFormat: code
      answer: A
      check: output
      explanation: |
        `a + 3` is where sorting stops, so only indexes 0, 1 and 2 take part. The 1 at index 3 is left alone.
  - id: your-own-order
    kind: explain
    title: Your own order
    body: |
      To choose the order, give `sort` a [comparator](term:comparator). That is a function that answers one question: must `x` come **before** `y`?

      ```cpp
      bool isBigger(int x, int y) {
        return x > y;
      }
      ```

      Now `sort(a, a + n, isBigger)` puts big values first. Pass just the function's name.

      A comparator must say `false` for equal items, so never use `>=` or `<=`. And `sort` is not a [stable sort](term:stable-sort). If ties matter, add a rule for them.
  - id: a-league-table
    kind: example
    title: A league table
    body: |
      More points come first. Teams with equal points go in alphabetical order. Each struct moves as a whole, so a name stays with its points. Each inner pair of braces fills in one team.
    code: |
      #include <algorithm>
      #include <iostream>
      #include <string>
      using namespace std;

      struct Team {
        string name;
        int points;
      };

      bool isAhead(Team x, Team y) {
        if (x.points != y.points)
          return x.points > y.points;
        return x.name < y.name;
      }

      int main() {
        Team t[3] = {{"Owls", 6},
          {"Foxes", 9}, {"Bees", 6}};
        sort(t, t + 3, isAhead);
        for (int i = 0; i < 3; i++)
          cout << t[i].name << " "
               << t[i].points << endl;
        return 0;
      }
    output: |
      Foxes 9
      Bees 6
      Owls 6
  - id: practice-2
    kind: exercise
    item:
      type: blank
      stem: |
        Fill in the number that sorts the whole array and no more.
      code: |
        int a[4] = {8, 6, 5, 2};
        sort(a, a + ____);
        cout << a[0] << a[3];
      answer: '4'
      check: fill
      prints: '28'
      explanation: |
        Add the number of values, which is 4. Adding the last index, 3, would leave the 2 unsorted at the end.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Ranking the pumpkins
      stem: |
        There are n pumpkins, numbered from 1 in the order they arrive. The judges rank them from heaviest to lightest. If two weigh the same, the one that arrived first ranks higher. Print the pumpkins' numbers in rank order.
      inputFormat: The first line has n. The second has n weights.
      outputFormat: n pumpkin numbers on one line, separated by spaces.
      constraints: 1 ≤ n ≤ 500, and each weight is from 1 to 999.
      samples:
        - input: |
            3
            12 30 18
          expected: "2 3 1 "
        - input: |
            4
            5 9 5 9
          expected: "2 4 1 3 "
      tests:
        - input: |
            1
            1
          expected: "1 "
        - input: |
            2
            999 999
          expected: "1 2 "
        - input: |
            5
            1 2 3 4 5
          expected: "5 4 3 2 1 "
        - input: |
            5
            50 40 30 20 10
          expected: "1 2 3 4 5 "
        - input: |
            6
            7 7 7 7 7 7
          expected: "1 2 3 4 5 6 "
        - input: |
            4
            1 999 1 500
          expected: "2 4 1 3 "
        - generate: |
            500
            {ints 500 1 999}
          expected: "119 473 331 375 69 280 99 223 269 489 476 471 12 45 312 218 173 361 391 461 293 272 491 147 228 449 450 159 261 44 292 149 59 314 431 8 162 180 229 28 358 179 244 316 456 203 153 82 74 17 492 38 187 438 170 381 231 494 304 323 335 403 418 420 366 144 143 198 164 382 130 51 444 204 80 122 15 483 415 145 19 236 454 276 152 466 109 257 288 368 7 95 295 202 405 30 439 220 383 211 388 155 103 472 105 319 321 268 205 493 213 338 342 429 394 18 384 246 301 379 435 32 282 344 445 467 300 284 73 46 253 237 462 139 363 465 498 402 427 422 55 72 478 485 185 364 131 188 24 482 387 433 67 426 41 340 192 263 100 29 227 53 26 14 308 305 315 120 320 70 96 138 224 296 60 242 4 258 193 327 20 181 62 93 251 146 13 58 115 343 463 16 423 116 303 464 56 199 333 460 481 206 417 124 34 64 370 440 443 1 441 488 25 36 163 254 357 207 317 94 371 49 89 87 160 248 446 351 249 106 294 47 337 348 291 451 339 225 215 39 256 432 196 104 479 118 452 110 101 407 176 50 457 266 85 487 107 75 76 352 341 360 399 311 448 406 329 186 390 54 6 135 127 169 57 79 156 112 309 385 279 66 396 177 184 347 285 475 302 168 346 35 369 413 81 334 374 373 31 274 84 442 226 447 61 194 299 318 322 278 372 386 362 365 22 328 11 201 412 113 397 410 270 178 283 9 40 134 183 158 172 222 425 65 88 496 137 2 264 230 255 98 336 409 157 500 376 428 190 191 151 27 495 349 359 297 43 83 259 389 33 48 108 469 136 165 260 123 459 3 275 350 419 486 77 71 424 392 434 189 408 377 129 209 37 290 468 477 148 400 307 128 200 247 63 480 414 380 277 298 306 232 354 154 286 133 243 210 217 78 287 421 140 250 474 310 175 356 401 171 235 393 345 353 197 458 239 398 330 234 252 212 132 437 21 395 436 262 416 240 219 470 325 404 378 10 367 245 355 92 42 271 52 313 91 455 430 267 273 453 125 126 195 238 490 114 281 289 182 214 241 484 221 23 90 166 411 102 5 142 499 68 150 141 167 86 332 117 265 161 216 233 174 497 121 326 111 208 324 97 "
        - generate: |
            80
            {ints 80 1 4}
          expected: "3 5 14 15 18 23 24 25 26 29 30 32 33 36 38 39 43 44 45 57 58 72 74 79 1 2 6 10 22 37 49 50 54 59 61 67 71 73 76 77 4 9 11 16 17 27 31 34 41 42 46 48 52 56 62 64 68 69 70 75 78 80 7 8 12 13 19 20 21 28 35 40 47 51 53 55 60 63 65 66 "
      hints:
        - Store each pumpkin's number and weight together in a struct.
        - In the comparator, compare the weights if they differ. Otherwise the smaller number comes first.
      referenceCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        struct Pumpkin {
          int id, weight;
        };

        // Heavier first, then the lower id.
        bool isAhead(Pumpkin x, Pumpkin y) {
          if (x.weight != y.weight)
            return x.weight > y.weight;
          return x.id < y.id;
        }

        int main() {
          int n;
          Pumpkin p[500];
          cin >> n;
          for (int i = 0; i < n; i++) {
            p[i].id = i + 1;
            cin >> p[i].weight;
          }
          sort(p, p + n, isAhead);
          for (int i = 0; i < n; i++)
            cout << p[i].id << " ";
          return 0;
        }
      wrongCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        struct Pumpkin {
          int id, weight;
        };

        bool isAhead(Pumpkin x, Pumpkin y) {
          if (x.weight != y.weight)
            return x.weight > y.weight;
          return x.id > y.id;
        }

        int main() {
          int n;
          Pumpkin p[500];
          cin >> n;
          for (int i = 0; i < n; i++) {
            p[i].id = i + 1;
            cin >> p[i].weight;
          }
          sort(p, p + n, isAhead);
          for (int i = 0; i < n; i++)
            cout << p[i].id << " ";
          return 0;
        }
      explanation: |
        Sorting moves the pumpkins, so each must carry its own number. The second rule settles every tie.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `sort(a, a + n)` sorts n values from small to big.
      - A comparator says whether its first item must come before its second.
      - Use `<` or `>` in it, and add a rule for ties.
quiz:
  - id: q1
    type: choice
    stem: |
      Your values are in `a[1]` to `a[n]`. Which call sorts exactly those?
    options:
      - '`sort(a + 1, a + n)`'
      - '`sort(a, a + n)`'
      - '`sort(a + 1, a + n + 1)`'
      - '`sort(a, a + n + 1)`'
    answer: C
    explanation: |
      Start at index 1 and stop just after index n. Stopping at `a + n` would leave out the last value.
  - id: q2
    type: blank
    stem: |
      What does this print?
    code: |
      bool isBefore(int x, int y) {
        return x % 10 < y % 10;
      }
      int main() {
        int a[3] = {19, 52, 31};
        sort(a, a + 3, isBefore);
        cout << a[0];
      }
    answer: '31'
    check: output
    explanation: |
      The comparator looks only at last digits: 9, 2 and 1. So 31 comes first, even though 19 is the smallest number.
  - id: q3
    type: truefalse
    stem: |
      `return x >= y;` is a safe comparator for sorting from big to small.
    answer: false
    explanation: |
      It claims that each of two equal values must come before the other. That can break `sort`. Use `x > y`.
  - id: q4
    type: choice
    stem: |
      What does this print?
    code: |
      string w[3] = {"pear", "fig", "apple"};
      sort(w, w + 3);
      cout << w[0] << " " << w[2];
    options:
      - 'apple pear'
      - 'fig apple'
      - 'pear apple'
      - 'apple fig'
    optionFormat: code
    answer: A
    check: output
    explanation: |
      Lower-case words sort in dictionary order: apple, fig, pear. Being the shortest does not put fig first.
  - id: q5
    type: truefalse
    stem: |
      After sorting numbers from small to big, equal values are always next to each other.
    answer: true
    explanation: |
      Anything between two equal values would have to be equal too. It does not matter how far apart they began.
