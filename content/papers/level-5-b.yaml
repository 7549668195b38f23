level: 5
title: Sample paper B
kind: sample
premium: true
items:
  - id: c1
    type: choice
    stem: |-
      Each node of this list has a `value` and a `next` pointer. The statement `p->next = p->next->next;` is run twice. Which values can then be reached from `head`?
    images:
      - id: paper-5b-skip-nodes
        description: |-
          A singly linked list holding 3, 8, 1, 6 and 5. The pointer head points to 3 and p points to 8.
    options:
      - '3, 8, 5'
      - '3, 8, 6'
      - '3, 8, 6, 5'
      - '3, 6, 5'
    answer: A
    explanation: |-
      `p` stays on 8. The first run skips 1, so 8 points to 6. The second skips 6. The statement removes the node after `p`, never `p` itself, so 8 remains.
    tags: [linked-lists, pointers]

  - id: c2
    type: choice
    stem: |-
      This code should reverse the list 1 → 2 → 3 and print 321. What goes in the gap?
    code: |
      struct Node { int value; Node* next; };
      Node c{3, nullptr}, b{2, &c}, a{1, &b};
      Node *done = nullptr, *p = &a;
      while (p) {
        Node* rest = p->next;
        ____
        p = rest;
      }
      for (p = done; p; p = p->next)
        cout << p->value;
    options:
      - 'p->next = nullptr; done = p;'
      - 'p->next = done; done = rest;'
      - 'p->next = done; done = p;'
      - 'p->next = rest; done = p;'
    optionFormat: code
    answer: C
    check: fill
    prints: '321'
    explanation: |-
      Node `p` is linked in front of the reversed part and then becomes its first node. Setting `p->next` to `nullptr` cuts the nodes apart, so only 3 would be printed.
    tags: [linked-lists]

  - id: c3
    type: choice
    stem: |-
      In a linear sieve, every composite number is marked exactly once, by its smallest prime factor. Which condition makes this code a linear sieve?
    code: |
      bool marked[41] = {};
      vector<int> primes;
      int marks = 0;
      for (int i = 2; i <= 40; i++) {
        if (!marked[i]) primes.push_back(i);
        for (int p : primes) {
          if (i * p > 40) break;
          marked[i * p] = true;
          marks++;
          if (____) break;
        }
      }
      cout << primes.size() << " " << marks;
    options:
      - 'i % p != 0'
      - 'i % p == 0'
      - 'marked[i]'
      - 'p % i == 0'
    optionFormat: code
    answer: B
    check: fill
    prints: '12 27'
    explanation: |-
      Once p divides i, p is the smallest prime factor of i times any larger prime, so those products must wait for a later i. The reversed test `p % i == 0` never stops early, and 12 is marked as both 4 × 3 and 6 × 2.
    tags: [primes]

  - id: c4
    type: choice
    stem: |-
      One lighthouse flashes every 18 seconds, one every 24 seconds and one every 40 seconds. They have just flashed together. After how many seconds does that next happen?
    options:
      - '360'
      - '720'
      - '120'
      - '8640'
    answer: A
    explanation: |-
      We need the least common multiple: 2³ × 3² × 5 = 360. Dividing the product by the GCD gives 8640, but that shortcut works only for two numbers.
    tags: [gcd]

  - id: c5
    type: choice
    stem: |-
      What does this code print?
    code: |
      int calls = 0;
      int f(int n) {
        calls++;
        if (n < 3) return n;
        return f(n - 1) + f(n - 3);
      }
      int main() {
        int value = f(6);
        cout << value << " " << calls;
      }
    options:
      - '7 9'
      - '7 11'
      - '5 11'
      - '7 7'
    optionFormat: code
    answer: B
    check: output
    explanation: |-
      f(3) to f(6) are 2, 3, 5 and 7, and they take 3, 5, 7 and 11 calls. There are only seven different arguments, but nothing is remembered, so some are worked out more than once.
    tags: [recursion, complexity]

  - id: c6
    type: choice
    stem: |-
      This is one partition step of quicksort. What does it print?
    code: |
      int a[6] = {7, 2, 9, 4, 1, 5};
      int pivot = a[5], k = 0;
      for (int i = 0; i < 5; i++)
        if (a[i] < pivot) {
          swap(a[i], a[k]);
          k++;
        }
      swap(a[k], a[5]);
      for (int x : a) cout << x;
    options:
      - '241579'
      - '241795'
      - '241597'
      - '124579'
    optionFormat: code
    answer: C
    check: output
    explanation: |-
      The swaps give 279415, 249715 and 241795. The last swap puts the pivot 5 at index 3. A partition only separates smaller values from larger ones; it does not sort them into 124579.
    tags: [sorting, divide-and-conquer]

  - id: c7
    type: choice
    stem: |-
      Which property lets us use binary search on the answer to find the longest length that works?
    options:
      - 'If a length works, twice that length also works'
      - 'Exactly one of the possible lengths works'
      - 'The input values are given in increasing order'
      - 'If a length works, every shorter one works too'
    answer: D
    explanation: |-
      One test must rule out half of the lengths. That happens when all the working lengths come before all the failing ones. The input need not be sorted, because we search the lengths, not the input.
    tags: [binary-search]

  - id: c8
    type: choice
    stem: |-
      What does this code print?
    code: |
      string s = "7215";
      int rest = 0;
      for (char c : s) {
        rest = rest * 10 + (c - '0');
        cout << rest / 12;
        rest %= 12;
      }
      cout << " " << rest;
    options:
      - '0601 15'
      - '0601 3'
      - '601 3'
      - '61 3'
    optionFormat: code
    answer: B
    check: output
    explanation: |-
      This is long division by 12, with one digit printed per digit read: 7 gives 0, 72 gives 6, 1 gives 0 and 15 gives 1 with 3 left. The quotient is 601, but nothing removes the leading zero.
    tags: [big-integers]

  - id: c9
    type: choice
    stem: |-
      You want to watch as many whole shows as possible, one at a time. You keep choosing one show that does not clash with those already chosen. Which rule always gives the most shows?
    options:
      - 'Choose the show that is shortest'
      - 'Choose the show that starts first'
      - 'Choose the show that ends last'
      - 'Choose the show that ends first'
    answer: D
    explanation: |-
      Ending first leaves the most time for everything else. The shortest show is tempting, but one short show can overlap two longer ones that would both have fitted.
    tags: [greedy]

  - id: c10
    type: choice
    stem: |-
      This code should print how many zeros there are at the end of 130! = 1 × 2 × … × 130. What goes in the gap?
    code: |
      int n = 130, zeros = 0;
      while (n > 0) {
        ____
      }
      cout << zeros;
    options:
      - 'n /= 10; zeros += n;'
      - 'zeros += n; n /= 5;'
      - 'n /= 5; zeros += n;'
      - 'zeros += n % 5; n /= 5;'
    optionFormat: code
    answer: C
    check: fill
    prints: '32'
    explanation: |-
      Each zero needs a factor 5 and a factor 2, and the 5s run out first. There are 26 multiples of 5, 5 of 25 and 1 of 125, making 32. Counting only multiples of 10 misses pairs such as 4 × 25.
    tags: [factorisation]

  - id: c11
    type: choice
    stem: |-
      Both `a` and `b` are from 0 to m − 1. `subtract` should return the value from 0 to m − 1 that is congruent to a − b modulo m. What goes in the gap?
    code: |
      int subtract(int a, int b, int m) {
        return ____;
      }
      int main() {
        cout << subtract(2, 5, 7) << " ";
        cout << subtract(6, 1, 7);
      }
    options:
      - '(a % m - b % m) % m'
      - '(a - b + m) % m'
      - '(a - b) % m'
      - 'abs(a - b) % m'
    optionFormat: code
    answer: B
    check: fill
    prints: '4 5'
    explanation: |-
      Adding m does not change the remainder and makes the number positive. In C++, `(2 - 5) % 7` is −3, and using `abs` gives 3, but the right value is 4.
    tags: [congruence]

  - id: c12
    type: choice
    stem: |-
      A function handles n values by calling itself on both halves and then doing O(1) extra work. With a single value it returns at once. What is its running time?
    options:
      - 'O(n²)'
      - 'O(n log n)'
      - 'O(log n)'
      - 'O(n)'
    answer: D
    explanation: |-
      There are n calls on single values and n − 1 calls that join two answers, each O(1). It would be O(log n) if only one half were visited, and O(n log n) if joining took O(n).
    tags: [divide-and-conquer, complexity]

  - id: c13
    type: choice
    stem: |-
      What does this code print?
    code: |
      int a[9] = {1, 4, 6, 9, 13,
                  17, 20, 26, 31};
      int lo = 0, hi = 8;
      while (lo <= hi) {
        int mid = (lo + hi) / 2;
        cout << a[mid] << " ";
        if (a[mid] < 18) lo = mid + 1;
        else hi = mid - 1;
      }
    options:
      - '13 20 17'
      - '13 20'
      - '13 17 20'
      - '13 26 20 17'
    optionFormat: code
    answer: A
    check: output
    explanation: |-
      The ranges are 0 to 8, 5 to 8 and 5 to 5, with middles 4, 6 and 5. The middle of 5 and 8 rounds down to 6, not up to 7, so 26 is never looked at.
    tags: [binary-search]

  - id: c14
    type: choice
    stem: |-
      Four people queue at one tap, and `t` holds how long each needs. The code should print the smallest possible total time that they spend waiting before their turns. What goes in the gap?
    code: |
      int t[4] = {6, 1, 4, 2}, total = 0;
      sort(t, t + 4);
      for (int i = 0; i < 4; i++)
        total += ____;
      cout << total;
    options:
      - 't[i] * (4 - i)'
      - 't[i] * (i + 1)'
      - 't[i] * (3 - i)'
      - 't[i] * i'
    optionFormat: code
    answer: C
    check: fill
    prints: '11'
    explanation: |-
      The quickest go first, and the person at index i keeps the 3 − i people behind waiting. Using 4 − i also counts each person's own turn, which is not waiting.
    tags: [greedy, sorting]

  - id: c15
    type: choice
    stem: |-
      Pupils are listed in order of name. They must now be sorted by score, and pupils with equal scores must stay in name order. Which sort, in its usual form, guarantees this while comparing only scores?
    options:
      - 'Merge sort'
      - 'Quicksort'
      - '`std::sort`'
      - 'Selection sort'
    answer: A
    explanation: |-
      Merge sort is stable: on a tie it takes the value from the left half first. Quicksort and selection sort swap over long distances, and `std::sort` makes no promise about ties.
    tags: [sorting]

  - id: t1
    type: truefalse
    stem: |-
      Every odd number greater than 1 that is not divisible by 3, 5 or 7 is prime.
    answer: false
    explanation: |-
      The rule holds for a while, but 121 = 11 × 11 breaks it. To be sure that n is prime you must try the primes up to √n.
    tags: [primes]

  - id: t2
    type: truefalse
    stem: |-
      In a circular singly linked list, you can reach every node by starting at any node and following `next`.
    answer: true
    explanation: |-
      The last node points back to the first, so the walk goes all the way round. You do not need `prev` pointers to reach the earlier nodes.
    tags: [linked-lists]

  - id: t3
    type: truefalse
    stem: |-
      This code prints 13.
    code: |
      int a = 91, b = 65;
      while (a != b) {
        if (a > b) a -= b;
        else b -= a;
      }
      cout << a;
    answer: true
    prints: '13'
    explanation: |-
      The pairs are (26, 65), (26, 39), (26, 13) and (13, 13). Subtracting one number from the other keeps their GCD, just as `%` does, only more slowly.
    tags: [gcd]

  - id: t4
    type: truefalse
    stem: |-
      The product of a 30-digit integer and a 20-digit integer always has exactly 50 digits.
    answer: false
    explanation: |-
      It has 49 or 50 digits. For example, 10²⁹ × 10¹⁹ = 10⁴⁸ has 49. That is why big-integer multiplication must remove a leading zero.
    tags: [big-integers]

  - id: t5
    type: truefalse
    stem: |-
      This program prints 10.
    code: |
      int f(int n) {
        if (n == 0) return 0;
        return n - f(n - 1);
      }
      int main() { cout << f(4); }
    answer: false
    prints: '2'
    explanation: |-
      Working upwards, f(1) = 1, f(2) = 1, f(3) = 2 and f(4) = 2. It would print 10 if the function added instead of subtracting.
    tags: [recursion]

  - id: t6
    type: truefalse
    stem: |-
      A positive integer is a perfect square exactly when every exponent in its prime factorisation is even.
    answer: true
    explanation: |-
      Squaring doubles every exponent, and halving even exponents gives the square root. For example, 144 = 2⁴ × 3² = (2² × 3)². One even exponent is not enough: 12 = 2² × 3.
    tags: [factorisation]

  - id: t7
    type: truefalse
    stem: |-
      The usual merge sort on an array needs only O(1) extra memory.
    answer: false
    explanation: |-
      Merging copies the values into a second array, which takes O(n) extra memory. It is quicksort that rearranges the values within the array itself.
    tags: [sorting, divide-and-conquer]

  - id: t8
    type: truefalse
    stem: |-
      This code prints the remainder of 123456789012 divided by 9, even though that number is too large for an `int`.
    code: |
      string s = "123456789012";
      int r = 0;
      for (char c : s)
        r = (r * 10 + c - '0') % 9;
      cout << r;
    answer: true
    prints: '3'
    explanation: |-
      Taking the remainder after each digit does not change the final remainder, which is 3. The whole number is never stored, so nothing overflows.
    tags: [congruence, big-integers]

  - id: t9
    type: truefalse
    stem: |-
      This code prints 3, the index of the last 5.
    code: |
      int a[6] = {2, 5, 5, 5, 8, 9};
      cout << upper_bound(a, a + 6, 5) - a;
    answer: false
    prints: '4'
    explanation: |-
      `upper_bound` finds the first value that is greater than 5. That is the 8 at index 4, one past the last 5.
    tags: [binary-search]

  - id: t10
    type: truefalse
    stem: |-
      Any calculation that can be written with recursion can also be written with loops and no recursive calls.
    answer: true
    explanation: |-
      A loop can keep its own stack of unfinished work, doing the job of the call stack. Recursion is often shorter to write, but it is never the only way.
    tags: [recursion]

  - id: p1
    type: program
    title: Kites for the club
    stem: |-
      The kite club has n children and m kites. Child i can hold a kite whose pull is at most sᵢ. Kite j has pull pⱼ, and a kite with a stronger pull flies higher.

      Each child takes at most one kite, and each kite goes to at most one child. Some children may get no kite. What is the largest possible total pull of the kites that are flown?
    inputFormat: |-
      The first line has n and m. The second line has the n strengths sᵢ. The third line has the m pulls pⱼ.
    outputFormat: |-
      One integer: the largest total pull.
    constraints: |-
      1 ≤ n, m ≤ 3000, 1 ≤ sᵢ, pⱼ ≤ 10⁹
    samples:
      - input: "3 4\n5 2 9\n4 10 6 3\n"
        expected: "10\n"
      - input: "2 2\n1 2\n3 4\n"
        expected: "0\n"
    tests:
      - input: "1 1\n5\n5\n"
        expected: "5\n"
      - input: "1 3\n7\n1 7 8\n"
        expected: "7\n"
      - input: "4 1\n1 2 3 9\n4\n"
        expected: "4\n"
      - input: "3 3\n4 4 4\n4 4 4\n"
        expected: "12\n"
      - input: "3 3\n1000000000 1000000000 1000000000\n1000000000 999999999 999999998\n"
        expected: "2999999997\n"
      - input: "2 5\n10 10\n1 2 3 4 5\n"
        expected: "9\n"
      - generate: "40 60\n{ints 40 1 50}\n{ints 60 1 70}\n"
        expected: "908\n"
      - generate: "500 300\n{ints 500 1 1000000000}\n{ints 300 1 1000000000}\n"
        expected: "150497088747\n"
      - generate: "3000 3000\n{ints 3000 1 900}\n{ints 3000 1 999}\n"
        expected: "1189868\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int main() {
        int n, m;
        cin >> n >> m;
        vector<int> s(n), p(m);
        for (int& x : s) cin >> x;
        for (int& x : p) cin >> x;
        sort(s.begin(), s.end());
        sort(p.begin(), p.end());
        long long total = 0;
        // i is the strongest free child.
        int i = n - 1;
        // Offer the strongest kites first.
        for (int j = m - 1; j >= 0; j--) {
          if (i >= 0 && p[j] <= s[i]) {
            total += p[j];
            i--;
          }
        }
        cout << total << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int main() {
        int n, m;
        cin >> n >> m;
        vector<int> s(n), p(m);
        for (int& x : s) cin >> x;
        for (int& x : p) cin >> x;
        sort(s.begin(), s.end());
        sort(p.begin(), p.end());
        long long total = 0;
        int i = 0;
        for (int j = 0; j < m; j++) {
          while (i < n && s[i] < p[j]) i++;
          if (i < n) {
            total += p[j];
            i++;
          }
        }
        cout << total << endl;
      }
    explanation: |-
      Sort both lists and go through the kites from strongest to weakest. If the strongest free child can hold the kite, hand it over; otherwise nobody can, so skip it. Starting with the weakest kites flies just as many, but can use up the children on kites with little pull. The total needs `long long`.
    tags: [greedy, sorting]

  - id: p2
    type: program
    title: The spreading duckweed
    stem: |-
      On day 1 there is one leaf of duckweed on a lake. Every night each leaf turns into k leaves. Every morning after that, the keeper drops in one more leaf.

      So with k = 3 there is 1 leaf on day 1, there are 4 on day 2 and there are 13 on day 3. Exactly how many leaves are there on day n? The answer may have hundreds of digits.
    inputFormat: |-
      One line with two integers, k and n.
    outputFormat: |-
      The number of leaves on day n, with no leading zeros.
    constraints: |-
      1 ≤ k ≤ 999, 1 ≤ n ≤ 250
    samples:
      - input: "3 4\n"
        expected: "40\n"
      - input: "10 22\n"
        expected: "1111111111111111111111\n"
    tests:
      - input: "1 1\n"
        expected: "1\n"
      - input: "999 1\n"
        expected: "1\n"
      - input: "1 250\n"
        expected: "250\n"
      - input: "2 64\n"
        expected: "18446744073709551615\n"
      - input: "2 65\n"
        expected: "36893488147419103231\n"
      - input: "9 2\n"
        expected: "10\n"
      - input: "100 30\n"
        expected: "10101010101010101010101010101010101010101010101010101010101\n"
      - input: "999 3\n"
        expected: "999001\n"
      - input: "37 180\n"
        expected: "52481692377646561797283735927638603368270232487679579559793234444206695839659444216904224155481209890439408404818617037543701954722228406019903526497652651532371480939412348407912496641254435648863975736347503901834682545097371646373437584880685180362632800364734898684230425686700\n"
      - input: "999 250\n"
        expected: "780263901920831736397967516581740851059402196551641027177409707922522004796941784334576350947558449193175557734065848382529317031272257031897855216444561980298021663587175320447246919249020745099231622751540183258910883190977171814290302880448890427940990960138792891912595783634517681195237634557084983494529140814793268073940970721304105911363552642085728130798666907690596930507604230492570460728265144203533403586711421244652382488871868924133999930932525381318349844239012781269437044564456759553385465774752526629285647143910476116621157780827402304072156753450922949639464157121256591354514459735879898431366492128939946777330619774185920577380409900302894181232751402688932918725413297053256959798184538390247436166678985849278734500125000\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int main() {
        int k, n;
        cin >> k >> n;
        // Digits, with the units first.
        vector<int> digits(1, 1);
        for (int day = 2; day <= n; day++) {
          // The extra leaf is the first carry.
          int carry = 1;
          for (int& d : digits) {
            int t = d * k + carry;
            d = t % 10;
            carry = t / 10;
          }
          // The carry may have many digits.
          while (carry > 0) {
            digits.push_back(carry % 10);
            carry /= 10;
          }
        }
        reverse(digits.begin(), digits.end());
        for (int d : digits) cout << d;
        cout << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int main() {
        int k, n;
        cin >> k >> n;
        vector<int> digits(1, 1);
        for (int day = 2; day <= n; day++) {
          int carry = 1;
          for (int& d : digits) {
            int t = d * k + carry;
            d = t % 10;
            carry = t / 10;
          }
          if (carry > 0) {
            digits.push_back(carry % 10);
            carry /= 10;
          }
        }
        reverse(digits.begin(), digits.end());
        for (int d : digits) cout << d;
        cout << endl;
      }
    explanation: |-
      Each day the count becomes count × k + 1. It soon outgrows `long long`, so keep it as an array of digits and multiply as you would on paper. Starting the carry at 1 adds the keeper's leaf. As k can have three digits, the last carry can too, so it needs a loop and not a single `if`.
    tags: [big-integers]
