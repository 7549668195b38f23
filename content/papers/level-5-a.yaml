level: 5
title: Sample paper A
kind: sample
premium: false
items:
  - id: c1
    type: choice
    stem: |-
      You hold a pointer to one node in the middle of a long singly linked list, and no other pointer. Which job always takes O(1) time?
    options:
      - 'Inserting a new node just after it'
      - 'Finding the node just before it'
      - 'Finding the last node of the list'
      - 'Counting the nodes that come after it'
    answer: A
    explanation: |-
      Inserting after a known node changes just two pointers. Finding the node before it sounds as easy, but the links only point forwards, so it cannot be reached from here. The other jobs walk along the list.
    tags: [linked-lists]

  - id: c2
    type: choice
    stem: |-
      In this doubly linked list every node has `prev` and `next` pointers. Which code takes node `p` out, so that the list still works in both directions?
    images:
      - id: paper-5a-doubly-linked
        description: |-
          A doubly linked list holding 4, 9, 2 and 7. The pointer head points to 4 and p points to 2.
    options:
      - |-
        p->prev->next = p->prev;
        p->next->prev = p->next;
      - |-
        p->prev->next = p->next;
        p->next->prev = p->prev;
      - |-
        p->next->next = p->prev;
        p->prev->prev = p->next;
      - |-
        p->prev = p->next;
        p->next = p->prev;
    optionFormat: code
    answer: B
    explanation: |-
      The two neighbours must point at each other: 9's `next` becomes 7, and 7's `prev` becomes 9. Changing only the pointers inside `p` leaves both neighbours still pointing at `p`.
    tags: [linked-lists, pointers]

  - id: c3
    type: choice
    stem: |-
      What does this code print?
    code: |
      int calls = 0;
      int gcd(int a, int b) {
        calls++;
        if (b == 0) return a;
        return gcd(b, a % b);
      }
      int main() {
        int g = gcd(42, 120);
        cout << g << " " << calls;
      }
    options:
      - '6 4'
      - '2 5'
      - '6 3'
      - '6 5'
    optionFormat: code
    answer: D
    check: output
    explanation: |-
      The calls are (42, 120), (120, 42), (42, 36), (36, 6) and (6, 0). It is easy to count only 4, but the first call, which just swaps the numbers, and the last, which returns 6, both count.
    tags: [gcd, recursion]

  - id: c4
    type: choice
    stem: |-
      This sieve should count the primes up to 30. What goes in the gap?
    code: |
      bool crossed[31] = {};
      int total = 0;
      for (int i = 2; i <= 30; i++) {
        if (crossed[i]) continue;
        total++;
        for (____)
          crossed[j] = true;
      }
      cout << total;
    options:
      - 'int j = i + i; j <= 30; j += 2'
      - 'int j = i * i; j < 30; j += i'
      - 'int j = i * i; j <= 30; j *= i'
      - 'int j = i * i; j <= 30; j += i'
    optionFormat: code
    answer: D
    check: fill
    prints: '10'
    explanation: |-
      The multiples of i are i apart, and those below i × i are already crossed out. Stopping at `j < 30` leaves 30 looking prime, and `j *= i` crosses out only the powers of i.
    tags: [primes]

  - id: c5
    type: choice
    stem: |-
      The code should print how many positive divisors 504 = 2³ × 3² × 7 has. What goes in the gap?
    code: |
      int n = 504, total = 1;
      for (int p = 2; n > 1; p++) {
        int e = 0;
        while (n % p == 0) {
          n /= p;
          e++;
        }
        if (e > 0) ____;
      }
      cout << total;
    options:
      - 'total += e + 1'
      - 'total *= e'
      - 'total *= e + 1'
      - 'total *= p * e'
    optionFormat: code
    answer: C
    check: fill
    prints: '24'
    explanation: |-
      A divisor uses 0 to 3 twos, 0 to 2 threes and 0 or 1 seven: 4 × 3 × 2 = 24 ways. Multiplying just the exponents gives 6, which forgets that a prime may be left out.
    tags: [factorisation]

  - id: c6
    type: choice
    stem: |-
      `findFirst` should return the first index whose value is at least `x`, or 7 if there is none. What goes in the gap?
    code: |
      int a[7] = {2, 4, 4, 4, 7, 9, 9};
      int findFirst(int x) {
        int lo = 0, hi = 7;
        while (lo < hi) {
          int mid = (lo + hi) / 2;
          if (____) hi = mid;
          else lo = mid + 1;
        }
        return lo;
      }
      int main() {
        cout << findFirst(4) << findFirst(5);
      }
    options:
      - 'a[mid] > x'
      - 'a[mid] >= x'
      - 'a[mid] == x'
      - 'a[mid] <= x'
    optionFormat: code
    answer: B
    check: fill
    prints: '14'
    explanation: |-
      When `a[mid]` is at least x, the answer is mid or further left, so `hi` moves to mid. With `>` the search skips values equal to x and finds the first one that is larger.
    tags: [binary-search]

  - id: c7
    type: choice
    stem: |-
      What does this code print?
    code: |
      void show(int n) {
        if (n <= 0) return;
        show(n - 2);
        cout << n;
        show(n - 3);
      }
      int main() { show(6); }
    options:
      - '24613'
      - '642131'
      - '241613'
      - '214136'
    optionFormat: code
    answer: C
    check: output
    explanation: |-
      `show(4)` prints 241 and `show(3)` prints 13, with the 6 between them. The answer 642131 would need each number to be printed before its first recursive call.
    tags: [recursion]

  - id: c8
    type: choice
    stem: |-
      The digits of 958 and 67 are stored units first. The code should print their sum. What goes in the gap?
    code: |
      int a[4] = {8, 5, 9}, b[4] = {7, 6};
      int c[4], carry = 0;
      for (int i = 0; i < 4; i++) {
        int t = a[i] + b[i] + carry;
        ____
      }
      for (int i = 3; i >= 0; i--)
        cout << c[i];
    options:
      - 'c[i] = t % 10; carry += t / 10;'
      - 'c[i] = t % 10; carry = t > 10;'
      - 'c[i] = t % 10; carry = t / 10;'
      - 'c[i] = t / 10; carry = t % 10;'
    optionFormat: code
    answer: C
    check: fill
    prints: '1025'
    explanation: |-
      A column keeps the last digit of t and passes the tens on. The test `t > 10` fails when a column adds up to exactly 10, and `+=` keeps old carries that were already used.
    tags: [big-integers]

  - id: c9
    type: choice
    stem: |-
      A quicksort always takes the first value of a part as its pivot. How long does it take on n different values that are already in increasing order?
    options:
      - 'O(n log n)'
      - 'O(n)'
      - 'O(log n)'
      - 'O(n²)'
    answer: D
    explanation: |-
      Every pivot is the smallest value of its part, so the parts shrink by only one each time: about n + (n − 1) + … + 1 steps. O(n log n) needs pivots that split the parts fairly evenly.
    tags: [sorting, complexity]

  - id: c10
    type: choice
    stem: |-
      This code merges two sorted arrays until one runs out. What does it print?
    code: |
      int a[4] = {3, 5, 8, 12};
      int b[4] = {1, 6, 7, 20};
      int i = 0, j = 0, total = 0;
      while (i < 4 && j < 4) {
        if (a[i] <= b[j]) i++;
        else {
          total += 4 - i;
          j++;
        }
      }
      cout << total;
    options:
      - '3'
      - '7'
      - '8'
      - '12'
    optionFormat: code
    answer: C
    check: output
    explanation: |-
      Each time a value of b is taken, the code adds how many values of a are still waiting: 4 for the 1, 2 for the 6 and 2 for the 7. The answer 3 counts only how often that happens.
    tags: [divide-and-conquer, sorting]

  - id: c11
    type: choice
    stem: |-
      A machine pays change by always giving the largest coin that still fits. With which coins does it use more coins than necessary to pay 14?
    options:
      - '1, 4 and 12'
      - '1, 2 and 8'
      - '1, 5 and 10'
      - '1, 7 and 10'
    answer: D
    explanation: |-
      With 1, 7 and 10 it pays 10 + 1 + 1 + 1 + 1, although 7 + 7 needs only two coins. With 1, 5 and 10 it also uses five coins, but there nothing better exists.
    tags: [greedy]

  - id: c12
    type: choice
    stem: |-
      What is the remainder when 3¹⁰⁰ is divided by 7?
    options:
      - '1'
      - '4'
      - '6'
      - '2'
    answer: B
    explanation: |-
      The remainders of 3¹, 3², 3³, … run 3, 2, 6, 4, 5, 1 and then repeat every 6. As 100 = 16 × 6 + 4, we need the fourth one. Assuming that they repeat every 7 gives the wrong answer 2.
    tags: [congruence]

  - id: c13
    type: choice
    stem: |-
      What does this code print?
    code: |
      int n = 396;
      for (int p = 2; p * p <= n; p++)
        while (n % p == 0) {
          cout << p << " ";
          n /= p;
        }
    options:
      - '2 2 3 3'
      - '2 3 11'
      - '2 2 3 3 11'
      - '2 2 9 11'
    optionFormat: code
    answer: A
    check: output
    explanation: |-
      After two 2s and two 3s, n is 11. Then 4 × 4 is more than 11 and the loop ends. The 11 is never printed: a full factorisation needs `if (n > 1) cout << n;` afterwards.
    tags: [factorisation]

  - id: c14
    type: choice
    stem: |-
      `getPower(a, n)` returns aⁿ and counts its multiplications. What does this code print?
    code: |
      int products = 0;
      int getPower(int a, int n) {
        if (n == 1) return a;
        int result = getPower(a * a, n / 2);
        products++;
        if (n % 2 == 0) return result;
        products++;
        return result * a;
      }
      int main() {
        int value = getPower(2, 11);
        cout << value << " " << products;
      }
    options:
      - "2048 5"
      - "2048 3"
      - "2048 10"
      - "256 3"
    optionFormat: code
    answer: A
    check: output
    explanation: |-
      The exponents are 11, 5, 2 and 1. Three calls square `a`, and the odd exponents 11 and 5 each need one more multiplication. A plain loop would need 10.
    tags: [divide-and-conquer, recursion]

  - id: c15
    type: choice
    stem: |-
      A binary search looks at the middle value of what is left, then stops or keeps one side. At most how many values does it look at in a sorted array of 500?
    options:
      - '9'
      - '8'
      - '250'
      - '10'
    answer: A
    explanation: |-
      In the worst case 500, 250, 125, 62, 31, 15, 7, 3 and then 1 values are left, which makes 9 looks. Eight looks can cover only 2⁸ − 1 = 255 values.
    tags: [binary-search, complexity]

  - id: t1
    type: truefalse
    stem: |-
      For all positive integers a and b, gcd(a, b) × lcm(a, b) equals a × b.
    answer: true
    explanation: |-
      For each prime, the GCD takes the smaller exponent and the LCM takes the larger, so together they use both. The numbers do not need to be coprime.
    tags: [gcd]

  - id: t2
    type: truefalse
    stem: |-
      Binary search finds a value in a sorted singly linked list in O(log n) time, just as it does in an array.
    answer: false
    explanation: |-
      An array jumps to its middle in one step. A list must follow about n / 2 links to get there, so the search takes O(n) even though it compares few values.
    tags: [linked-lists, binary-search]

  - id: t3
    type: truefalse
    stem: |-
      This function returns `true` only for primes, so the program prints 0.
    code: |
      bool isPrime(int n) {
        for (int i = 2; i * i < n; i++)
          if (n % i == 0) return false;
        return n >= 2;
      }
      int main() { cout << isPrime(49); }
    answer: false
    prints: '1'
    explanation: |-
      The loop stops before trying 7, because 7 × 7 < 49 is false, so the program prints 1. The test must be `i * i <= n` to catch squares of primes.
    tags: [primes]

  - id: t4
    type: truefalse
    stem: |-
      Merge sort takes O(n log n) time even on its worst input.
    answer: true
    explanation: |-
      It always cuts the array in half, whatever the values are. That gives about log₂ n levels with O(n) merging on each. It is quicksort that can slow down to O(n²).
    tags: [sorting, divide-and-conquer]

  - id: t5
    type: truefalse
    stem: |-
      This program prints 1101.
    code: |
      void show(int n) {
        if (n > 1) show(n / 2);
        cout << n % 2;
      }
      int main() { show(13); }
    answer: true
    prints: '1101'
    explanation: |-
      The calls go 13, 6, 3, 1 and print on the way back: 1, 1, 0, 1. That is 13 in binary. Printing before the call would give the reverse, 1011.
    tags: [recursion]

  - id: t6
    type: truefalse
    stem: |-
      An algorithm that makes the best-looking choice at every step always ends with the best overall answer.
    answer: false
    explanation: |-
      A choice that looks best now can block better ones later. A greedy method is right only for certain problems, and it needs a reason why no choice will be regretted.
    tags: [greedy]

  - id: t7
    type: truefalse
    stem: |-
      This code prints `yes`, because 1000 is greater than 999.
    code: |
      string a = "1000", b = "999";
      cout << (a > b ? "yes" : "no");
    answer: false
    prints: 'no'
    explanation: |-
      Strings are compared character by character, and `'1'` comes before `'9'`, so it prints `no`. To compare big integers, compare their lengths first.
    tags: [big-integers, strings]

  - id: t8
    type: truefalse
    stem: |-
      If two positive integers leave the same remainder when divided by m, their difference is a multiple of m.
    answer: true
    explanation: |-
      Write them as p × m + r and q × m + r. Subtracting cancels r and leaves (p − q) × m. The numbers themselves need not be multiples of m.
    tags: [congruence]

  - id: t9
    type: truefalse
    stem: |-
      This code prints 7.
    code: |
      int lo = 0, hi = 60;
      while (lo < hi) {
        int mid = (lo + hi + 1) / 2;
        if (mid * mid <= 60) lo = mid;
        else hi = mid - 1;
      }
      cout << lo;
    answer: true
    prints: '7'
    explanation: |-
      It finds the largest integer whose square is at most 60. The square root of 60 is nearer to 8, but 8 × 8 = 64 is too large.
    tags: [binary-search]

  - id: t10
    type: truefalse
    stem: |-
      A recursive function that creates no arrays uses the same amount of memory however deep its calls go.
    answer: false
    explanation: |-
      Each unfinished call keeps its parameters and its return address on the call stack. Memory grows with the depth, and a very deep recursion can overflow the stack.
    tags: [recursion]

  - id: p1
    type: program
    title: Two-gear numbers
    stem: |-
      A clockmaker calls a number a **two-gear number** if it is the product of exactly two primes. The primes may be equal. So 6 = 2 × 3 and 9 = 3 × 3 are two-gear numbers, but 7 and 12 = 2 × 2 × 3 are not.

      How many two-gear numbers are there from a to b, including both ends?
    inputFormat: |-
      One line with two integers, a and b.
    outputFormat: |-
      One integer: how many two-gear numbers there are.
    constraints: |-
      1 ≤ a ≤ b ≤ 100000
    samples:
      - input: "1 10\n"
        expected: "4\n"
      - input: "24 35\n"
        expected: "5\n"
    tests:
      - input: "1 1\n"
        expected: "0\n"
      - input: "4 4\n"
        expected: "1\n"
      - input: "8 8\n"
        expected: "0\n"
      - input: "97 97\n"
        expected: "0\n"
      - input: "1 100\n"
        expected: "34\n"
      - input: "97969 97969\n"
        expected: "1\n"
      - input: "500 7000\n"
        expected: "1714\n"
      - input: "99000 100000\n"
        expected: "223\n"
      - input: "1 100000\n"
        expected: "23378\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      // factor[x] is a prime factor of x,
      // or 0 if x is prime.
      int factor[100001];

      int main() {
        int a, b;
        cin >> a >> b;
        for (int p = 2; p * p <= b; p++) {
          if (factor[p] != 0) continue;
          for (int x = p * p; x <= b; x += p)
            factor[x] = p;
        }
        int total = 0;
        for (int x = a; x <= b; x++) {
          int p = factor[x];
          // Removing p must leave a prime.
          if (p != 0 && factor[x / p] == 0)
            total++;
        }
        cout << total << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int factor[100001];

      int main() {
        int a, b;
        cin >> a >> b;
        for (int p = 2; p * p < b; p++) {
          if (factor[p] != 0) continue;
          for (int x = p * p; x <= b; x += p)
            factor[x] = p;
        }
        int total = 0;
        for (int x = a; x <= b; x++) {
          int p = factor[x];
          if (p != 0 && factor[x / p] == 0)
            total++;
        }
        cout << total << endl;
      }
    slowCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int main() {
        int a, b, total = 0;
        cin >> a >> b;
        for (int x = a; x <= b; x++) {
          int rest = x, primes = 0;
          for (int p = 2; p <= rest; p++)
            while (rest % p == 0) {
              rest /= p;
              primes++;
            }
          if (primes == 2) total++;
        }
        cout << total << endl;
      }
    explanation: |-
      Run a sieve, but store a prime factor of each composite number instead of just crossing it out. A number x is a two-gear number when it has a stored factor p and x / p is prime. The sieve must include p × p = b, or it misses a square at the very end. Trying every divisor up to x for each number is far too slow.
    tags: [primes, factorisation]

  - id: p2
    type: program
    title: The lantern workshop
    stem: |-
      A workshop has n machines that fold paper lanterns. Machine i needs tᵢ seconds for each lantern. After every third lantern that it folds, a machine must cool down for r seconds. Otherwise it starts the next one straight away. All the machines start together and work at the same time.

      The festival needs k lanterns. After how many seconds are at least k lanterns finished?
    inputFormat: |-
      The first line has n, k and r. The second line has the n times tᵢ.
    outputFormat: |-
      One integer: the smallest number of seconds.
    constraints: |-
      1 ≤ n ≤ 1000, 1 ≤ k ≤ 10⁶, 1 ≤ tᵢ ≤ 10⁶, 0 ≤ r ≤ 10⁶
    samples:
      - input: "2 7 5\n3 4\n"
        expected: "17\n"
      - input: "3 1 9\n8 5 6\n"
        expected: "5\n"
    tests:
      - input: "1 1 0\n1\n"
        expected: "1\n"
      - input: "1 1000000 1000000\n1000000\n"
        expected: "1333333000000\n"
      - input: "4 12 100\n7 7 7 7\n"
        expected: "21\n"
      - input: "4 13 100\n7 7 7 7\n"
        expected: "128\n"
      - input: "2 10 0\n1 1000000\n"
        expected: "10\n"
      - input: "3 999999 12345\n999983 500000 765432\n"
        expected: "233696111125\n"
      - generate: "20 5000 60\n{ints 20 1 100}\n"
        expected: "12498\n"
      - generate: "1000 1000000 500\n{ints 1000 1 1000000}\n"
        expected: "112861181\n"
      - generate: "1000 999999 1000000\n{ints 1000 900000 1000000}\n"
        expected: "1282002712\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int main() {
        int n;
        long long k, r;
        cin >> n >> k >> r;
        vector<int> t(n);
        for (int i = 0; i < n; i++)
          cin >> t[i];
        // One machine alone is done by hi.
        long long lo = 1, hi = k * (t[0] + r);
        while (lo < hi) {
          long long mid = (lo + hi) / 2;
          // Lanterns finished by time mid.
          long long made = 0;
          for (int i = 0; i < n; i++) {
            long long batch = 3 * t[i] + r;
            made += mid / batch * 3;
            made += min(3LL, mid % batch / t[i]);
          }
          if (made >= k) hi = mid;
          else lo = mid + 1;
        }
        cout << lo << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int main() {
        int n;
        long long k, r;
        cin >> n >> k >> r;
        vector<int> t(n);
        for (int i = 0; i < n; i++)
          cin >> t[i];
        long long lo = 1, hi = k * (t[0] + r);
        while (lo < hi) {
          long long mid = (lo + hi) / 2;
          long long made = 0;
          for (int i = 0; i < n; i++) {
            long long batch = 3 * t[i] + r;
            made += mid / batch * 3;
            made += mid % batch / t[i];
          }
          if (made >= k) hi = mid;
          else lo = mid + 1;
        }
        cout << lo << endl;
      }
    slowCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int main() {
        int n, k, r;
        cin >> n >> k >> r;
        vector<long long> t(n);
        for (int i = 0; i < n; i++)
          cin >> t[i];
        vector<long long> due = t;
        vector<int> made(n);
        long long now = 0;
        while (k--) {
          int best = 0;
          for (int i = 1; i < n; i++)
            if (due[i] < due[best]) best = i;
          now = due[best];
          due[best] += t[best];
          if (++made[best] % 3 == 0)
            due[best] += r;
        }
        cout << now << endl;
      }
    explanation: |-
      A batch of three lanterns and a rest takes 3 × tᵢ + r seconds. After s seconds, count the whole batches, then the lanterns of the unfinished one. That is at most 3, because nothing is folded during the rest. More time never means fewer lanterns, so binary search for the first s that gives at least k, using `long long`. Simulating the lanterns one by one takes n × k steps.
    tags: [binary-search]
