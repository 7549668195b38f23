level: 2
title: Sample paper B
kind: sample
premium: true
items:
  - id: c1
    type: choice
    stem: >-
      The picture shows places where a computer keeps data, from the fastest to the slowest. What
      belongs in the marked box?
    images:
      - id: paper-2b-storage
        description: >-
          Four boxes from fastest to slowest: registers, a question mark, RAM and disk.
    options:
      - 'Cloud storage'
      - 'ROM'
      - 'A USB drive'
      - 'Cache'
    answer: D
    explanation: >-
      Cache is a small, very fast memory that keeps copies of what the CPU has just used, so it
      waits less for RAM. ROM holds start-up instructions and is not there for speed.
    tags: [storage]

  - id: c2
    type: choice
    stem: >-
      Which kind of language can a CPU carry out directly, with no translation?
    options:
      - 'Machine language'
      - 'Assembly language'
      - 'A block language such as Scratch'
      - 'A compiled language such as C++'
    answer: A
    explanation: >-
      Machine language is the CPU's own instructions, written in 0s and 1s. Assembly is close to it,
      but its short words must still be translated by an assembler.
    tags: [languages]

  - id: c3
    type: choice
    stem: >-
      You type a website's name into a browser. Which service finds the IP address that goes with
      the name?
    options:
      - 'Wi-Fi'
      - 'DNS'
      - 'HTML'
      - 'HTTP'
    answer: B
    explanation: >-
      DNS, the domain name system, looks up the address for a name. HTTP is used afterwards, to ask
      the computer at that address for the page.
    tags: [networks]

  - id: c4
    type: choice
    stem: >-
      Which code does the same as the middle of this flowchart, for every input `n`?
    images:
      - id: paper-2b-test-last
        description: >-
          Read n. Take 4 from n. If n is greater than 0, go back and take 4 again. Otherwise print n.
    options:
      - |-
        do {
          n -= 4;
        } while (n <= 0);
      - |-
        while (n > 0) {
          n -= 4;
        }
      - |-
        n -= 4;
        if (n > 0)
          n -= 4;
      - |-
        do {
          n -= 4;
        } while (n > 0);
    optionFormat: code
    answer: D
    explanation: >-
      The subtraction comes before the question, and Yes goes round again, so this is `do … while (n
      > 0)`. The plain `while` loop differs when the input is 0: it leaves 0, but the chart prints
      −4.
    tags: [flowcharts, loops]

  - id: c5
    type: choice
    stem: >-
      What does this code print?
    code: |
      int hits = 3, shots = 8;
      cout << hits / shots * 100.0 << " ";
      cout << 100.0 * hits / shots;
    options:
      - '0 37'
      - '37 37.5'
      - '37.5 37.5'
      - '0 37.5'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      The first line starts with 3 / 8 in whole numbers, which is 0. The second starts with 100.0 ×
      3, a `double`, so its division keeps the fraction. The order matters.
    tags: [type-conversion]

  - id: c6
    type: choice
    stem: >-
      What does this code print?
    code: |
      for (int i = 0; i < 4; i++) {
        int k = ('x' - 'a' + i * 2) % 26;
        cout << char('a' + k);
      }
    options:
      - 'xzac'
      - 'xyza'
      - 'xzbd'
      - 'zbdf'
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      x is 23 letters after a, so `k` is 23, 25, 1 and 3. After z, `% 26` wraps round through a (0)
      to b (1), so the third letter is b and not a.
    tags: [ascii]

  - id: c7
    type: choice
    stem: >-
      What does this code print?
    code: |
      double x = -2.4;
      cout << floor(x) << " " << ceil(x);
      cout << " " << fabs(x);
    options:
      - '-3 -2 2'
      - '-2 -3 2.4'
      - '-3 -2 2.4'
      - '-2 -2 2.4'
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      `floor` goes down the number line to −3 and `ceil` goes up to −2. For a negative number, down
      means further from zero. `fabs` removes only the sign.
    tags: [maths-functions]

  - id: c8
    type: choice
    stem: >-
      What does this code print?
    code: |
      int count = 0;
      for (int a = 1; a <= 6; a++)
        for (int b = a + 1; b <= 6; b++)
          if ((a + b) % 3 == 0)
            count++;
      cout << count;
    options:
      - '10'
      - '5'
      - '12'
      - '7'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      `b` is always greater than `a`, so the pairs are (1, 2), (1, 5), (2, 4), (3, 6) and (4, 5).
      Counting (3, 3) and (6, 6) too would give 7.
    tags: [nested-loops]

  - id: c9
    type: choice
    stem: |-
      The code should print this shape. What goes in the gap?

      ```text
      ..*
      .***
      *****
      ```
    code: |
      for (int i = 1; i <= 3; i++) {
        for (int j = 1; j <= 3 - i; j++)
          cout << ".";
        for (int j = 1; j <= ____; j++)
          cout << "*";
        cout << endl;
      }
    options:
      - '2 * i + 1'
      - 'i * i'
      - '2 * i - 1'
      - 'i + 2'
    optionFormat: code
    answer: C
    check: fill
    prints: |-
      ..*
      .***
      *****
    explanation: >-
      Rows 1, 2 and 3 need 1, 3 and 5 stars, which is 2 × i − 1. `2 * i + 1` would be right only if
      `i` started at 0.
    tags: [nested-loops]

  - id: c10
    type: choice
    stem: >-
      What does this code print?
    code: |
      int x = 0;
      for (int i = 0; i < 5; i++) {
        switch (i % 3) {
          case 0: x += 1; break;
          case 1: continue;
          default: x += 10;
        }
        x += 100;
      }
      cout << x;
    options:
      - '1'
      - '312'
      - '512'
      - '332'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      `break` leaves only the `switch`, so 100 is still added when `i` is 0 or 3. `continue` skips
      the rest of the loop body when `i` is 1 or 4, so those passes do not add 100. The total is 101
      + 110 + 101.
    tags: [branches, loops]

  - id: c11
    type: choice
    stem: >-
      A palindrome reads the same both ways. The code should print `yes`, because 4774 is one. What
      goes in the gap?
    code: |
      int n = 4774, m = n, r = 0;
      while (m > 0) {
        r = r * 10 + m % 10;
        m /= 10;
      }
      cout << (____ ? "yes" : "no");
    options:
      - 'r == n'
      - 'm == n'
      - 'r != n'
      - 'r == m'
    optionFormat: code
    answer: A
    check: fill
    prints: 'yes'
    explanation: >-
      `r` is the number reversed, and it must equal the untouched `n`. The copy `m` has been divided
      down to 0 by then, so comparing with `m` fails.
    tags: [loops]

  - id: c12
    type: choice
    stem: >-
      Which value can `rand() % 4 * 3 + 1` have?
    options:
      - '12'
      - '3'
      - '10'
      - '13'
    answer: C
    explanation: >-
      `rand() % 4` is 0, 1, 2 or 3, so the result is 1, 4, 7 or 10. To reach 13 the remainder would
      have to be 4, which cannot happen.
    tags: [random-numbers]

  - id: c13
    type: choice
    stem: >-
      What does this code print?
    code: |
      int n = 7985;
      while (n >= 10) {
        int s = 0;
        for (; n > 0; n /= 10)
          s += n % 10;
        n = s;
        cout << n << " ";
      }
    options:
      - '29 11 2'
      - '29 40 44'
      - '29 11'
      - '29'
    optionFormat: code
    answer: A
    check: output
    explanation: >-
      Each pass replaces `n` with the sum of its digits: 29, then 11, then 2. The 2 is printed too,
      because the condition is tested only after the printing.
    tags: [nested-loops]

  - id: c14
    type: choice
    stem: >-
      What does this code print?
    code: |
      int y = 2100;
      if (y % 4 == 0) {
        if (y % 100 != 0)
          cout << 366;
        else if (y % 400 == 0)
          cout << 366;
        else
          cout << 365;
      } else {
        cout << 0;
      }
    options:
      - '0'
      - '366'
      - '3650'
      - '365'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      2100 is a multiple of 4 and of 100 but not of 400, so the inner `else` runs. Passing the outer
      test is not enough to print 366.
    tags: [branches, logic]

  - id: c15
    type: choice
    stem: >-
      The code should round two positive prices to the nearest whole number and print `3 8`. What
      goes in the gap?
    code: |
      double x;
      while (cin >> x)
        cout << ____ << " ";
    input: "3.2 7.6\n"
    options:
      - '(int)x + 0.5'
      - '(int)(x + 0.5)'
      - '(int)(x + 1.0)'
      - '(int)x'
    optionFormat: code
    answer: B
    check: fill
    prints: '3 8'
    explanation: >-
      Adding 0.5 and then chopping gives 3.7 → 3 and 8.1 → 8. Without the brackets the chopping
      happens first, and the output is 3.5 7.5.
    tags: [type-conversion, maths-functions]

  - id: t1
    type: truefalse
    stem: >-
      If a program starts with `srand(7);`, `rand()` gives the same list of numbers each time you
      run it on the same computer.
    answer: true
    explanation: >-
      `rand` works its numbers out from the seed, so the same seed gives the same list. For a
      different list, use a seed that changes, such as the time.
    tags: [random-numbers]

  - id: t2
    type: truefalse
    stem: >-
      This line prints `1`, because the letter a comes before Z.
    code: |
      cout << ('a' < 'Z');
    answer: false
    prints: '0'
    explanation: >-
      Characters are compared by ASCII code, and all the capitals come before all the small letters.
      97 < 90 is false.
    tags: [ascii]

  - id: t3
    type: truefalse
    stem: >-
      This code prints `3`.
    code: |
      int count = 0;
      for (char c = 'b'; c < 'h'; c += 2)
        count++;
      cout << count;
    answer: true
    prints: '3'
    explanation: >-
      A `char` can count in a loop. It takes the values b, d and f. The next value is h, which fails
      the `<` test.
    tags: [loops]

  - id: t4
    type: truefalse
    stem: >-
      This code prints `11`.
    code: |
      for (int i = 1; i <= 2; i++)
        for (int j = 1; j <= 2; j++) {
          if (j == 2) break;
          cout << i << j;
        }
    answer: false
    prints: '1121'
    explanation: >-
      `break` ends only the loop that it is directly inside. The outer loop goes on to `i` = 2, so
      the output is 1121.
    tags: [nested-loops]

  - id: t5
    type: truefalse
    stem: >-
      `sqrt(49)` gives a `double`, even though the answer is a whole number.
    answer: true
    explanation: >-
      The type of a result does not depend on its value. `sqrt(49)` is the `double` 7.0, although
      `cout` shows it as 7.
    tags: [maths-functions, data-types]

  - id: t6
    type: truefalse
    stem: >-
      An IPv6 address has the same number of bits as an IPv4 address.
    answer: false
    explanation: >-
      IPv4 uses 32 bits and IPv6 uses 128. The longer addresses were invented because the short ones
      were running out.
    tags: [networks]

  - id: t7
    type: truefalse
    stem: >-
      ROM keeps its contents when the computer is switched off.
    answer: true
    explanation: >-
      ROM holds the instructions that start the computer, so it has to last without power. It is RAM
      that forgets.
    tags: [storage]

  - id: t8
    type: truefalse
    stem: >-
      This code prints `36`.
    code: |
      int s = 0;
      for (int i = 1; i <= 3; i++)
        for (int j = 1; j <= 3; j++)
          s += i * j;
      cout << s;
    answer: true
    prints: '36'
    explanation: >-
      The three rows add 6, 12 and 18. Every pair is used, not just 1 × 1, 2 × 2 and 3 × 3.
    tags: [nested-loops]

  - id: t9
    type: truefalse
    stem: >-
      This code prints `6`.
    code: |
      double price = 6.75;
      int pounds = (int)price;
      cout << price;
    answer: false
    prints: '6.75'
    explanation: >-
      A cast makes a new value and leaves the variable alone. `pounds` is 6, but `price` is still
      6.75.
    tags: [type-conversion]

  - id: t10
    type: truefalse
    stem: >-
      This code prints `same`.
    code: |
      int a = 3, b = 3, c = 3;
      if (a == b == c) cout << "same";
      else cout << "different";
    answer: false
    prints: 'different'
    explanation: >-
      `a == b` is worked out first and gives 1. Then `1 == c` is false. To compare all three, write
      `a == b && b == c`.
    tags: [logic, branches]

  - id: p1
    type: program
    title: A square yard and a long yard
    stem: |-
      A farmer has n square paving stones. He wants to lay **all** of them as two yards. One must be a square. The other must be exactly twice as long as it is wide. Each yard is at least 1 stone wide. For example, 17 stones make a 3 × 3 yard and a 2 × 4 yard.

      For each of t piles of stones, count the ways to choose the sizes of the yards.
    inputFormat: >-
      The first line has t. Each of the next t lines has one number, n.
    outputFormat: >-
      t lines, each with the number of ways for that pile.
    constraints: >-
      1 ≤ t ≤ 50; 1 ≤ n ≤ 1000000
    samples:
      - input: "3\n17\n7\n27\n"
        expected: |
          1
          0
          2
      - input: "2\n8\n9\n"
        expected: |
          0
          1
    tests:
      - input: "1\n1\n"
        expected: "0\n"
      - input: "2\n2\n3\n"
        expected: |
          0
          1
      - input: "3\n50\n200\n18\n"
        expected: |
          0
          0
          1
      - input: "4\n4\n33\n99\n169\n"
        expected: |
          0
          2
          3
          0
      - input: "2\n1000000\n999999\n"
        expected: |
          0
          0
      - input: "3\n561\n1089\n10659\n"
        expected: |
          4
          4
          8
      - input: "2\n531441\n437019\n"
        expected: |
          6
          16
      - generate: "50\n{rows 50 1..200}\n"
        expected: "0\n0\n0\n1\n1\n0\n0\n0\n0\n1\n1\n0\n0\n1\n0\n1\n2\n0\n0\n0\n1\n0\n0\n1\n1\n0\n0\n0\n0\n0\n1\n0\n1\n1\n0\n0\n0\n1\n1\n0\n0\n0\n1\n0\n1\n1\n0\n0\n1\n0\n"
      - generate: "50\n{rows 50 900000..1000000}\n"
        expected: "0\n0\n0\n2\n0\n0\n0\n0\n2\n3\n3\n0\n0\n3\n0\n2\n0\n3\n2\n0\n0\n0\n0\n0\n1\n2\n0\n0\n0\n0\n0\n1\n0\n0\n0\n0\n0\n0\n0\n0\n0\n1\n1\n0\n0\n0\n0\n2\n0\n0\n"
    referenceCode: |
      #include <cmath>
      #include <iostream>
      using namespace std;

      int main() {
        int t;
        cin >> t;
        while (t--) {
          int n, ways = 0;
          cin >> n;
          // a is the long yard's width.
          for (int a = 1; 2*a*a < n; a++) {
            int rest = n - 2 * a * a;
            int b = round(sqrt(rest));
            if (b * b == rest) ways++;
          }
          cout << ways << endl;
        }
        return 0;
      }
    wrongCode: |
      #include <cmath>
      #include <iostream>
      using namespace std;

      int main() {
        int t;
        cin >> t;
        while (t--) {
          int n, ways = 0;
          cin >> n;
          for (int a = 1; 2*a*a <= n; a++) {
            int rest = n - 2 * a * a;
            int b = round(sqrt(rest));
            if (b * b == rest) ways++;
          }
          cout << ways << endl;
        }
        return 0;
      }
    explanation: |-
      Try each width a for the long yard, which uses 2 × a × a stones. What is left must be a square number, and `sqrt` finds its side. Stop before the long yard uses every stone, because a square of side 0 is not allowed.
    tags: [nested-loops, enumeration]

  - id: p2
    type: program
    title: The winding seats
    stem: |-
      A theatre has r rows of c seats. The seats are numbered from 1 along a winding path. Row 1 is numbered from left to right, row 2 from right to left, row 3 from left to right again, and so on.

      Print the seating plan. Every seat whose number is a multiple of k is booked, so print `X` in place of its number.
    inputFormat: >-
      One line with three whole numbers: r, c and k.
    outputFormat: >-
      r lines, each with c seats from left to right, separated by single spaces.
    constraints: >-
      1 ≤ r, c ≤ 30; 1 ≤ k ≤ 1000
    samples:
      - input: "3 4 5\n"
        expected: |
          1 2 3 4
          8 7 6 X
          9 X 11 12
      - input: "2 3 10\n"
        expected: |
          1 2 3
          6 5 4
    tests:
      - input: "1 1 1\n"
        expected: "X\n"
      - input: "1 1 2\n"
        expected: "1\n"
      - input: "1 9 3\n"
        expected: "1 2 X 4 5 X 7 8 X\n"
      - input: "7 1 2\n"
        expected: |
          1
          X
          3
          X
          5
          X
          7
      - input: "2 2 4\n"
        expected: |
          1 2
          X 3
      - input: "4 5 1\n"
        expected: |
          X X X X X
          X X X X X
          X X X X X
          X X X X X
      - input: "6 7 6\n"
        expected: |
          1 2 3 4 5 X 7
          14 13 X 11 10 9 8
          15 16 17 X 19 20 21
          28 27 26 25 X 23 22
          29 X 31 32 33 34 35
          X 41 40 39 38 37 X
      - input: "30 30 1000\n"
        expected: "1 2 3 4 5 6 7 8 9 10 11 12 13 14 15 16 17 18 19 20 21 22 23 24 25 26 27 28 29 30\n60 59 58 57 56 55 54 53 52 51 50 49 48 47 46 45 44 43 42 41 40 39 38 37 36 35 34 33 32 31\n61 62 63 64 65 66 67 68 69 70 71 72 73 74 75 76 77 78 79 80 81 82 83 84 85 86 87 88 89 90\n120 119 118 117 116 115 114 113 112 111 110 109 108 107 106 105 104 103 102 101 100 99 98 97 96 95 94 93 92 91\n121 122 123 124 125 126 127 128 129 130 131 132 133 134 135 136 137 138 139 140 141 142 143 144 145 146 147 148 149 150\n180 179 178 177 176 175 174 173 172 171 170 169 168 167 166 165 164 163 162 161 160 159 158 157 156 155 154 153 152 151\n181 182 183 184 185 186 187 188 189 190 191 192 193 194 195 196 197 198 199 200 201 202 203 204 205 206 207 208 209 210\n240 239 238 237 236 235 234 233 232 231 230 229 228 227 226 225 224 223 222 221 220 219 218 217 216 215 214 213 212 211\n241 242 243 244 245 246 247 248 249 250 251 252 253 254 255 256 257 258 259 260 261 262 263 264 265 266 267 268 269 270\n300 299 298 297 296 295 294 293 292 291 290 289 288 287 286 285 284 283 282 281 280 279 278 277 276 275 274 273 272 271\n301 302 303 304 305 306 307 308 309 310 311 312 313 314 315 316 317 318 319 320 321 322 323 324 325 326 327 328 329 330\n360 359 358 357 356 355 354 353 352 351 350 349 348 347 346 345 344 343 342 341 340 339 338 337 336 335 334 333 332 331\n361 362 363 364 365 366 367 368 369 370 371 372 373 374 375 376 377 378 379 380 381 382 383 384 385 386 387 388 389 390\n420 419 418 417 416 415 414 413 412 411 410 409 408 407 406 405 404 403 402 401 400 399 398 397 396 395 394 393 392 391\n421 422 423 424 425 426 427 428 429 430 431 432 433 434 435 436 437 438 439 440 441 442 443 444 445 446 447 448 449 450\n480 479 478 477 476 475 474 473 472 471 470 469 468 467 466 465 464 463 462 461 460 459 458 457 456 455 454 453 452 451\n481 482 483 484 485 486 487 488 489 490 491 492 493 494 495 496 497 498 499 500 501 502 503 504 505 506 507 508 509 510\n540 539 538 537 536 535 534 533 532 531 530 529 528 527 526 525 524 523 522 521 520 519 518 517 516 515 514 513 512 511\n541 542 543 544 545 546 547 548 549 550 551 552 553 554 555 556 557 558 559 560 561 562 563 564 565 566 567 568 569 570\n600 599 598 597 596 595 594 593 592 591 590 589 588 587 586 585 584 583 582 581 580 579 578 577 576 575 574 573 572 571\n601 602 603 604 605 606 607 608 609 610 611 612 613 614 615 616 617 618 619 620 621 622 623 624 625 626 627 628 629 630\n660 659 658 657 656 655 654 653 652 651 650 649 648 647 646 645 644 643 642 641 640 639 638 637 636 635 634 633 632 631\n661 662 663 664 665 666 667 668 669 670 671 672 673 674 675 676 677 678 679 680 681 682 683 684 685 686 687 688 689 690\n720 719 718 717 716 715 714 713 712 711 710 709 708 707 706 705 704 703 702 701 700 699 698 697 696 695 694 693 692 691\n721 722 723 724 725 726 727 728 729 730 731 732 733 734 735 736 737 738 739 740 741 742 743 744 745 746 747 748 749 750\n780 779 778 777 776 775 774 773 772 771 770 769 768 767 766 765 764 763 762 761 760 759 758 757 756 755 754 753 752 751\n781 782 783 784 785 786 787 788 789 790 791 792 793 794 795 796 797 798 799 800 801 802 803 804 805 806 807 808 809 810\n840 839 838 837 836 835 834 833 832 831 830 829 828 827 826 825 824 823 822 821 820 819 818 817 816 815 814 813 812 811\n841 842 843 844 845 846 847 848 849 850 851 852 853 854 855 856 857 858 859 860 861 862 863 864 865 866 867 868 869 870\n900 899 898 897 896 895 894 893 892 891 890 889 888 887 886 885 884 883 882 881 880 879 878 877 876 875 874 873 872 871\n"
      - input: "29 30 7\n"
        expected: "1 2 3 4 5 6 X 8 9 10 11 12 13 X 15 16 17 18 19 20 X 22 23 24 25 26 27 X 29 30\n60 59 58 57 X 55 54 53 52 51 50 X 48 47 46 45 44 43 X 41 40 39 38 37 36 X 34 33 32 31\n61 62 X 64 65 66 67 68 69 X 71 72 73 74 75 76 X 78 79 80 81 82 83 X 85 86 87 88 89 90\n120 X 118 117 116 115 114 113 X 111 110 109 108 107 106 X 104 103 102 101 100 99 X 97 96 95 94 93 92 X\n121 122 123 124 125 X 127 128 129 130 131 132 X 134 135 136 137 138 139 X 141 142 143 144 145 146 X 148 149 150\n180 179 178 177 176 X 174 173 172 171 170 169 X 167 166 165 164 163 162 X 160 159 158 157 156 155 X 153 152 151\n181 X 183 184 185 186 187 188 X 190 191 192 193 194 195 X 197 198 199 200 201 202 X 204 205 206 207 208 209 X\n240 239 X 237 236 235 234 233 232 X 230 229 228 227 226 225 X 223 222 221 220 219 218 X 216 215 214 213 212 211\n241 242 243 244 X 246 247 248 249 250 251 X 253 254 255 256 257 258 X 260 261 262 263 264 265 X 267 268 269 270\n300 299 298 297 296 295 X 293 292 291 290 289 288 X 286 285 284 283 282 281 X 279 278 277 276 275 274 X 272 271\nX 302 303 304 305 306 307 X 309 310 311 312 313 314 X 316 317 318 319 320 321 X 323 324 325 326 327 328 X 330\n360 359 358 X 356 355 354 353 352 351 X 349 348 347 346 345 344 X 342 341 340 339 338 337 X 335 334 333 332 331\n361 362 363 X 365 366 367 368 369 370 X 372 373 374 375 376 377 X 379 380 381 382 383 384 X 386 387 388 389 390\nX 419 418 417 416 415 414 X 412 411 410 409 408 407 X 405 404 403 402 401 400 X 398 397 396 395 394 393 X 391\n421 422 423 424 425 426 X 428 429 430 431 432 433 X 435 436 437 438 439 440 X 442 443 444 445 446 447 X 449 450\n480 479 478 477 X 475 474 473 472 471 470 X 468 467 466 465 464 463 X 461 460 459 458 457 456 X 454 453 452 451\n481 482 X 484 485 486 487 488 489 X 491 492 493 494 495 496 X 498 499 500 501 502 503 X 505 506 507 508 509 510\n540 X 538 537 536 535 534 533 X 531 530 529 528 527 526 X 524 523 522 521 520 519 X 517 516 515 514 513 512 X\n541 542 543 544 545 X 547 548 549 550 551 552 X 554 555 556 557 558 559 X 561 562 563 564 565 566 X 568 569 570\n600 599 598 597 596 X 594 593 592 591 590 589 X 587 586 585 584 583 582 X 580 579 578 577 576 575 X 573 572 571\n601 X 603 604 605 606 607 608 X 610 611 612 613 614 615 X 617 618 619 620 621 622 X 624 625 626 627 628 629 X\n660 659 X 657 656 655 654 653 652 X 650 649 648 647 646 645 X 643 642 641 640 639 638 X 636 635 634 633 632 631\n661 662 663 664 X 666 667 668 669 670 671 X 673 674 675 676 677 678 X 680 681 682 683 684 685 X 687 688 689 690\n720 719 718 717 716 715 X 713 712 711 710 709 708 X 706 705 704 703 702 701 X 699 698 697 696 695 694 X 692 691\nX 722 723 724 725 726 727 X 729 730 731 732 733 734 X 736 737 738 739 740 741 X 743 744 745 746 747 748 X 750\n780 779 778 X 776 775 774 773 772 771 X 769 768 767 766 765 764 X 762 761 760 759 758 757 X 755 754 753 752 751\n781 782 783 X 785 786 787 788 789 790 X 792 793 794 795 796 797 X 799 800 801 802 803 804 X 806 807 808 809 810\nX 839 838 837 836 835 834 X 832 831 830 829 828 827 X 825 824 823 822 821 820 X 818 817 816 815 814 813 X 811\n841 842 843 844 845 846 X 848 849 850 851 852 853 X 855 856 857 858 859 860 X 862 863 864 865 866 867 X 869 870\n"
    referenceCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int r, c, k;
        cin >> r >> c >> k;
        for (int i = 1; i <= r; i++) {
          for (int j = 1; j <= c; j++) {
            int seat = (i - 1) * c + j;
            // Even rows count down from i * c.
            if (i % 2 == 0)
              seat = i * c - j + 1;
            if (j > 1) cout << " ";
            if (seat % k == 0) cout << "X";
            else cout << seat;
          }
          cout << endl;
        }
        return 0;
      }
    wrongCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int r, c, k;
        cin >> r >> c >> k;
        for (int i = 1; i <= r; i++) {
          for (int j = 1; j <= c; j++) {
            int seat = (i - 1) * r + j;
            if (i % 2 == 0)
              seat = i * c - j + 1;
            if (j > 1) cout << " ";
            if (seat % k == 0) cout << "X";
            else cout << seat;
          }
          cout << endl;
        }
        return 0;
      }
    explanation: >-
      Printing always goes from left to right, so work out each seat's number from its row and
      column. The earlier rows hold (i − 1) × c seats. An odd row counts up from there, and an even
      row counts down from i × c.
    tags: [nested-loops, branches]
