level: 5
title: Sample paper C
kind: sample
premium: true
items:
  - id: c1
    type: choice
    stem: |-
      In this circular list, `p` starts at node 1. One round runs `p = p->next;` and then removes the node after `p`. Which two nodes are left after three rounds?
    images:
      - id: paper-5c-circular
        description: |-
          A circular singly linked list holding 1, 2, 3, 4 and 5, where 5 points back to 1. The pointer p points to 1.
    options:
      - '3 and 5'
      - '1 and 2'
      - '1 and 4'
      - '2 and 4'
    answer: C
    explanation: |-
      `p` moves to 2 and removes 3, moves to 4 and removes 5, then moves to 1 and removes 2. It is tempting to remove 1 in the third round, but `p` steps on to it first.
    tags: [linked-lists]

  - id: c2
    type: choice
    stem: |-
      The code should insert the new node `s` just after `p` and then print 6259. What goes in the gap?
    code: |
      struct Node { int value; Node* next; };
      Node c{9}, b{2, &c}, a{6, &b}, d{5};
      Node *head = &a, *p = &b, *s = &d;
      ____
      for (int i = 0; i < 4 && head; i++) {
        cout << head->value;
        head = head->next;
      }
    images:
      - id: paper-5c-insert-node
        description: |-
          A singly linked list holding 6, 2 and 9. The pointer head points to 6 and p points to 2.
    options:
      - |-
        s->next = p;
        p->next = s;
      - |-
        s->next = p->next;
        p = s;
      - |-
        s->next = p->next;
        p->next = s;
      - |-
        p->next = s;
        s->next = p->next;
    optionFormat: code
    answer: C
    check: fill
    prints: '6259'
    explanation: |-
      `s` must copy the link to 9 before that link is overwritten. With the two statements the other way round, `s` ends up pointing to itself and 9 is lost.
    tags: [linked-lists, pointers]

  - id: c3
    type: choice
    stem: |-
      What is the running time of the sieve of Eratosthenes on the numbers up to n, when only primes cross out their multiples?
    options:
      - 'O(log n)'
      - 'O(√n log n)'
      - 'O(n / log n)'
      - 'O(n log log n)'
    answer: D
    explanation: |-
      Each prime p crosses out about n / p numbers, and these add up to about n log log n. There are only about n / log n primes, but the sieve must still visit all n numbers.
    tags: [primes, complexity]

  - id: c4
    type: choice
    stem: |-
      `getLcm` should return the least common multiple of two positive integers. What goes in the gap?
    code: |
      int getGcd(int a, int b) {
        return b ? getGcd(b, a % b) : a;
      }
      int getLcm(int a, int b) {
        int g = getGcd(a, b);
        return ____;
      }
      int main() { cout << getLcm(20, 30); }
    options:
      - 'a / b * g'
      - 'a / g * b'
      - 'a * b * g'
      - 'a / g * (b / g)'
    optionFormat: code
    answer: B
    check: fill
    prints: '60'
    explanation: |-
      The product a × b contains the shared factor g twice, so it is divided by g once. Dividing both numbers by g removes the shared factor completely and gives 6 instead of 60.
    tags: [gcd]

  - id: c5
    type: choice
    stem: |-
      What does this code print?
    code: |
      int n = 36, total = 0;
      for (int d = 1; d * d <= n; d++)
        if (n % d == 0)
          total += d + n / d;
      cout << total;
    options:
      - '91'
      - '55'
      - '85'
      - '97'
    optionFormat: code
    answer: D
    check: output
    explanation: |-
      The pairs add 37, 20, 15, 13 and 12. The divisors of 36 really add up to 91, but this code counts 6 twice because 6 is its own partner.
    tags: [factorisation]

  - id: c6
    type: choice
    stem: |-
      Three ribbons are to be cut into at least 7 pieces of the same whole length. Scraps are thrown away. The code should print the greatest possible length. What goes in the gap?
    code: |
      int a[3] = {23, 14, 31};
      int lo = 1, hi = 31, best = 0;
      while (lo <= hi) {
        int mid = (lo + hi) / 2, pieces = 0;
        for (int x : a) pieces += x / mid;
        if (pieces >= 7) { ____ }
        else hi = mid - 1;
      }
      cout << best;
    options:
      - 'best = mid; lo = mid + 1;'
      - 'best = mid; hi = mid - 1;'
      - 'best += mid; lo = mid + 1;'
      - 'best = pieces; lo = mid + 1;'
    optionFormat: code
    answer: A
    check: fill
    prints: '7'
    explanation: |-
      A length that works is remembered, and then longer ones are tried. Moving `hi` down would search for the shortest length that works, which is always 1.
    tags: [binary-search, greedy]

  - id: c7
    type: choice
    stem: |-
      What does this code print?
    code: |
      int f(int a, int b) {
        if (b == 0) return 0;
        int t = f(a + a, b / 2);
        return b % 2 ? t + a : t;
      }
      int main() { cout << f(7, 11); }
    options:
      - '105'
      - '21'
      - '77'
      - '70'
    optionFormat: code
    answer: C
    check: output
    explanation: |-
      The calls have b = 11, 5, 2, 1 and a = 7, 14, 28, 56. Only those with odd b add their a: 7 + 14 + 56 = 77, which is 7 × 11. Adding every a gives 105.
    tags: [recursion]

  - id: c8
    type: choice
    stem: |-
      The code should print 47 × 86. Digits are stored units first. What goes in the gap?
    code: |
      int a[2] = {7, 4}, b[2] = {6, 8};
      int c[4] = {};
      for (int i = 0; i < 2; i++)
        for (int j = 0; j < 2; j++)
          ____;
      for (int i = 0; i < 3; i++) {
        c[i + 1] += c[i] / 10;
        c[i] %= 10;
      }
      for (int i = 3; i >= 0; i--)
        cout << c[i];
    options:
      - 'c[i * j] += a[i] * b[j]'
      - 'c[i + j] += a[i] * b[j]'
      - 'c[i + j + 1] += a[i] * b[j]'
      - 'c[i + j] = a[i] * b[j]'
    optionFormat: code
    answer: B
    check: fill
    prints: '4042'
    explanation: |-
      A digit worth 10ⁱ times a digit worth 10ʲ belongs in column i + j. Two products land in the tens column, so `=` would overwrite one of them.
    tags: [big-integers]

  - id: c9
    type: choice
    stem: |-
      This merge sort should print 12358. What goes in the gap?
    code: |
      int a[5] = {5, 2, 8, 1, 3}, b[5];
      void sortRange(int l, int r) {
        if (l == r) return;
        int m = (l + r) / 2;
        sortRange(l, m);
        sortRange(m + 1, r);
        int i = l, j = m + 1;
        for (int k = l; k <= r; k++) {
          if (j > r || (i <= m && ____))
            b[k] = a[i++];
          else b[k] = a[j++];
        }
        copy(b + l, b + r + 1, a + l);
      }
      int main() {
        sortRange(0, 4);
        for (int x : a) cout << x;
      }
    options:
      - 'a[i] >= a[j]'
      - 'a[i] <= a[m]'
      - 'a[i] <= a[j]'
      - 'a[l] <= a[r]'
    optionFormat: code
    answer: C
    check: fill
    prints: '12358'
    explanation: |-
      Merging compares the first unused value of each half, `a[i]` and `a[j]`, and takes the smaller. With `>=` it takes the larger and sorts into decreasing order.
    tags: [divide-and-conquer, sorting]

  - id: c10
    type: choice
    stem: |-
      Quicksort has just partitioned an array once, with smaller values to the left of the pivot and larger ones to its right. The array is now 3, 1, 4, 6, 5, 9, 7. Which value was the pivot?
    options:
      - '4'
      - '9'
      - '5'
      - '6'
    answer: A
    explanation: |-
      Only 4 has nothing larger on its left and nothing smaller on its right. The 6 is in the middle position, but the smaller 5 comes after it.
    tags: [sorting, divide-and-conquer]

  - id: c11
    type: choice
    stem: |-
      Each boat holds one or two people, with a total weight of at most 100. What does this code print?
    code: |
      int w[7] = {20, 35, 45, 50, 60, 70, 90};
      int i = 0, j = 6, boats = 0;
      while (i <= j) {
        if (i < j && w[i] + w[j] <= 100) i++;
        j--;
        boats++;
      }
      cout << boats << " " << i;
    options:
      - '5 2'
      - '4 3'
      - '3 3'
      - '4 4'
    optionFormat: code
    answer: B
    check: output
    explanation: |-
      The 90 goes alone, then come the pairs 20 + 70, 35 + 60 and 45 + 50. That is 4 boats, but `i` moves only for the 3 shared ones.
    tags: [greedy]

  - id: c12
    type: choice
    stem: |-
      Counting a bag of marbles in fives leaves 3 over, and counting it in sevens leaves 2 over. The bag holds between 40 and 80 marbles. How many are left over when it is counted in nines?
    options:
      - '8'
      - '6'
      - '5'
      - '4'
    answer: D
    explanation: |-
      The smallest number that fits both clues is 23, and the others are 35 apart. So the bag holds 58 = 6 × 9 + 4. Using 23, which is too few marbles, gives 5.
    tags: [congruence]

  - id: c13
    type: choice
    stem: |-
      What does this code print?
    code: |
      int calls = 0;
      void split(int n) {
        calls++;
        if (n == 1) return;
        for (int i = 0; i < 3; i++)
          split(n / 2);
      }
      int main() {
        split(8);
        cout << calls;
      }
    options:
      - "27"
      - "15"
      - "13"
      - "40"
    optionFormat: code
    answer: D
    check: output
    explanation: |-
      The sizes are 8, 4, 2 and 1, and each level has three times the calls of the one before: 1 + 3 + 9 + 27. The answer 27 counts only the base cases.
    tags: [recursion, complexity]

  - id: c14
    type: choice
    stem: |-
      What does this code print?
    code: |
      int c[31] = {};
      for (int i = 2; i <= 30; i++)
        if (c[i] == 0)
          for (int j = i; j <= 30; j += i)
            c[j]++;
      cout << c[16] << c[24] << c[29] << c[30];
    options:
      - '1213'
      - '4413'
      - '4717'
      - '1203'
    optionFormat: code
    answer: A
    check: output
    explanation: |-
      Only a prime still has `c[i] == 0` when it is reached, and it adds 1 to each of its multiples. So `c` counts different prime factors. The number 16 has just one, although 2 divides it four times.
    tags: [primes]

  - id: c15
    type: choice
    stem: |-
      Let a = 2⁴ × 3 × 5² and b = 2² × 3³ × 7. What is gcd(a, b)?
    options:
      - '2² × 3'
      - '2 × 3'
      - '2⁴ × 3³'
      - '2² × 3 × 5 × 7'
    answer: A
    explanation: |-
      The GCD takes each shared prime with its smaller exponent. The larger exponents belong to the LCM, and 5 and 7 each divide only one of the numbers.
    tags: [factorisation, gcd]

  - id: t1
    type: truefalse
    stem: |-
      A singly linked list keeps pointers to its first and last nodes. Removing its last node therefore takes O(1) time.
    answer: false
    explanation: |-
      The node before the last must become the new last node, and the only way to find it is to walk from the start, in O(n). A doubly linked list can do it in O(1).
    tags: [linked-lists]

  - id: t2
    type: truefalse
    stem: |-
      Two consecutive positive integers always have a GCD of 1.
    answer: true
    explanation: |-
      A common divisor of n and n + 1 also divides their difference, which is 1. Neither number has to be prime: think of 14 and 15.
    tags: [gcd]

  - id: t3
    type: truefalse
    stem: |-
      If 4 × a and 4 × b are congruent modulo 6, then the integers a and b must be congruent modulo 6.
    answer: false
    explanation: |-
      Take a = 1 and b = 4: both 4 and 16 leave remainder 4, but 1 and 4 differ. A factor can be safely cancelled only when it is coprime with the modulus.
    tags: [congruence]

  - id: t4
    type: truefalse
    stem: |-
      This program prints `pool`.
    code: |
      string f(string s) {
        if (s.empty()) return s;
        return f(s.substr(1)) + s[0];
      }
      int main() { cout << f("loop"); }
    answer: true
    prints: 'pool'
    explanation: |-
      Each call reverses everything after the first letter and then puts that letter at the end. That reverses the whole word, rather than moving just one letter.
    tags: [recursion, strings]

  - id: t5
    type: truefalse
    stem: |-
      This search prints `found`, because 2 is in the array.
    code: |
      int a[5] = {4, 6, 8, 2, 9};
      int lo = 0, hi = 4;
      bool seen = false;
      while (lo <= hi) {
        int mid = (lo + hi) / 2;
        if (a[mid] == 2) seen = true;
        if (a[mid] < 2) lo = mid + 1;
        else hi = mid - 1;
      }
      cout << (seen ? "found" : "missing");
    answer: false
    prints: 'missing'
    explanation: |-
      The middle value 8 is larger than 2, so the right side is thrown away, and the 2 with it. Binary search can be trusted only on sorted data.
    tags: [binary-search]

  - id: t6
    type: truefalse
    stem: |-
      Choosing each pivot at random makes the worst case of quicksort O(n log n).
    answer: false
    explanation: |-
      Random pivots make the average time O(n log n) on different values in any order. A very unlucky run can still pick the smallest value every time and take O(n²).
    tags: [sorting, complexity]

  - id: t7
    type: truefalse
    stem: |-
      This subtraction stores its digits units first, and it prints 0997.
    code: |
      int a[4] = {3, 0, 0, 1}, b[4] = {6};
      for (int i = 0; i < 4; i++) {
        a[i] -= b[i];
        if (a[i] < 0) {
          a[i] += 10;
          a[i + 1]--;
        }
      }
      for (int i = 3; i >= 0; i--)
        cout << a[i];
    answer: true
    prints: '0997'
    explanation: |-
      It works out 1003 − 6. Borrowing from a 0 makes that digit −1, so it borrows in its own turn. All four digits are printed, including the leading zero.
    tags: [big-integers]

  - id: t8
    type: truefalse
    stem: |-
      You may take any fraction of each of several spices, up to a total weight limit. Taking the spices in order of value per gram, highest first, gives the greatest total value.
    answer: true
    explanation: |-
      Swapping a gram of a cheaper spice for a gram of a more valuable one never loses value. The rule can fail only when things must be taken whole.
    tags: [greedy]

  - id: t9
    type: truefalse
    stem: |-
      This program prints 3, because each call halves the range.
    code: |
      int a[8] = {4, 9, 1, 7, 3, 8, 2, 6};
      int joins = 0;
      int findMax(int l, int r) {
        if (l == r) return a[l];
        int m = (l + r) / 2;
        int x = findMax(l, m);
        int y = findMax(m + 1, r);
        joins++;
        return max(x, y);
      }
      int main() {
        findMax(0, 7);
        cout << joins;
      }
    answer: false
    prints: '7'
    explanation: |-
      There are 3 levels of joining, but both halves are visited each time, so there are 1 + 2 + 4 = 7 joins.
    tags: [divide-and-conquer]

  - id: t10
    type: truefalse
    stem: |-
      Every composite number n has a prime factor that is at most √n.
    answer: true
    explanation: |-
      If n = a × b and both were above √n, their product would be above n. Other prime factors may be larger, like the 13 in 26, but one is always small enough.
    tags: [primes, factorisation]

  - id: p1
    type: program
    title: Posts along the pier
    stem: |-
      A straight pier is L metres long. It has n lamp posts, and post i stands xᵢ metres from the shore. No two stand in the same place.

      The harbour master wants a post at the shore, a post at the far end, and the same distance between every two neighbouring posts. No post may be moved, and she will add as few as she can. What is the distance between posts, and how many does she add?
    inputFormat: |-
      The first line has n and L. The second line has the n positions xᵢ, in no special order.
    outputFormat: |-
      Two integers: the distance between neighbouring posts and the number of new posts.
    constraints: |-
      1 ≤ n ≤ 1000, 0 < xᵢ < L ≤ 10⁹
    samples:
      - input: "2 20\n12 4\n"
        expected: "4 4\n"
      - input: "2 15\n6 12\n"
        expected: "3 4\n"
    tests:
      - input: "1 2\n1\n"
        expected: "1 2\n"
      - input: "1 1000000000\n500000000\n"
        expected: "500000000 2\n"
      - input: "4 50\n40 30 20 10\n"
        expected: "10 2\n"
      - input: "3 31\n6 12 18\n"
        expected: "1 29\n"
      - input: "1 1000000000\n1\n"
        expected: "1 1000000000\n"
      - input: "1 999999999\n499999999\n"
        expected: "1 999999999\n"
      - input: "3 1000000000\n300000000 900000000 700000000\n"
        expected: "100000000 8\n"
      - input: "5 2002\n1001 91 364 1911 728\n"
        expected: "91 18\n"
      - generate: "1000 1001\n{permutation 1000}\n"
        expected: "1 2\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int getGcd(int a, int b) {
        return b ? getGcd(b, a % b) : a;
      }

      int main() {
        int n, length;
        cin >> n >> length;
        // The spacing must divide the length
        // and every distance from the shore.
        int step = length;
        for (int i = 0; i < n; i++) {
          int x;
          cin >> x;
          step = getGcd(step, x);
        }
        // A row has one more post than gaps.
        int added = length / step + 1 - n;
        cout << step << " " << added << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int getGcd(int a, int b) {
        return b ? getGcd(b, a % b) : a;
      }

      int main() {
        int n, length;
        cin >> n >> length;
        int step = 0;
        for (int i = 0; i < n; i++) {
          int x;
          cin >> x;
          step = getGcd(step, x);
        }
        int added = length / step + 1 - n;
        cout << step << " " << added << endl;
      }
    slowCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int getGcd(int a, int b) {
        int d = min(a, b);
        while (a % d != 0 || b % d != 0) d--;
        return d;
      }

      int main() {
        int n, length;
        cin >> n >> length;
        int step = length;
        for (int i = 0; i < n; i++) {
          int x;
          cin >> x;
          step = getGcd(step, x);
        }
        int added = length / step + 1 - n;
        cout << step << " " << added << endl;
      }
    explanation: |-
      The posts stand at multiples of the spacing, so it must divide every xᵢ and also L. The widest such spacing, their GCD, needs the fewest posts. Leaving L out can miss the far end. Use Euclid's algorithm, because counting down to find the GCD can take hundreds of millions of steps.
    tags: [gcd]

  - id: p2
    type: program
    title: The snail parade
    stem: |-
      There are n snails crawling in a line along an endless path, all in the same direction. They are numbered from the back of the line to the front, and snail i has speed vᵢ.

      Sooner or later, a snail overtakes every snail ahead of it that is slower. Snails with the same speed never pass each other. How many times in total does one snail overtake another?
    inputFormat: |-
      The first line has n. The second line has the n speeds, from the back of the line to the front.
    outputFormat: |-
      One integer: the number of overtakes.
    constraints: |-
      1 ≤ n ≤ 15000, 1 ≤ vᵢ ≤ 999
    samples:
      - input: "4\n5 2 6 1\n"
        expected: "4\n"
      - input: "3\n3 3 4\n"
        expected: "0\n"
    tests:
      - input: "1\n7\n"
        expected: "0\n"
      - input: "2\n999 1\n"
        expected: "1\n"
      - input: "5\n4 4 4 4 4\n"
        expected: "0\n"
      - input: "6\n6 5 4 3 2 1\n"
        expected: "15\n"
      - input: "7\n2 1 2 1 2 1 2\n"
        expected: "6\n"
      - generate: "200\n{sorted 200 1 999}\n"
        expected: "0\n"
      - generate: "999\n{permutation 999}\n"
        expected: "253191\n"
      - generate: "3000\n{ints 3000 1 3}\n"
        expected: "1523306\n"
      - generate: "15000\n{ints 15000 1 999}\n"
        expected: "56350994\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int v[15000], merged[15000];

      // Sorts v[l..r] and returns the number
      // of overtakes inside that range.
      int countPairs(int l, int r) {
        if (l == r) return 0;
        int m = (l + r) / 2;
        int total = countPairs(l, m);
        total += countPairs(m + 1, r);
        int i = l, j = m + 1, k = l;
        while (i <= m && j <= r) {
          if (v[i] <= v[j]) {
            merged[k++] = v[i++];
          } else {
            // All of v[i..m] overtake v[j].
            total += m - i + 1;
            merged[k++] = v[j++];
          }
        }
        while (i <= m) merged[k++] = v[i++];
        // v[j..r] is already in position.
        for (i = l; i < k; i++)
          v[i] = merged[i];
        return total;
      }

      int main() {
        int n;
        cin >> n;
        for (int i = 0; i < n; i++)
          cin >> v[i];
        cout << countPairs(0, n - 1) << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int v[15000], merged[15000];

      int countPairs(int l, int r) {
        if (l == r) return 0;
        int m = (l + r) / 2;
        int total = countPairs(l, m);
        total += countPairs(m + 1, r);
        int i = l, j = m + 1, k = l;
        while (i <= m && j <= r) {
          if (v[i] < v[j]) {
            merged[k++] = v[i++];
          } else {
            total += m - i + 1;
            merged[k++] = v[j++];
          }
        }
        while (i <= m) merged[k++] = v[i++];
        for (i = l; i < k; i++)
          v[i] = merged[i];
        return total;
      }

      int main() {
        int n;
        cin >> n;
        for (int i = 0; i < n; i++)
          cin >> v[i];
        cout << countPairs(0, n - 1) << endl;
      }
    slowCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int v[15000];

      int main() {
        int n, total = 0;
        cin >> n;
        for (int i = 0; i < n; i++) {
          cin >> v[i];
          for (int j = 0; j < i; j++)
            if (v[j] > v[i]) total++;
        }
        cout << total << endl;
      }
    explanation: |-
      We need the number of pairs i < j with vᵢ > vⱼ. Merge sort can count them: when a value is taken from the right half, every value still waiting in the left half is larger. On a tie, take the left value first, or equal speeds are counted too. Checking every pair takes over 10⁸ steps.
    tags: [divide-and-conquer, sorting]
