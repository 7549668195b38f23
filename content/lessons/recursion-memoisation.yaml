unit: recursion
order: 3
title: Remember your answers
summary: Give a slow recursive function a notebook.
durationMin: 9
level: 5
tags: [recursion]
requiredUnits: [arrays, functions]
animations: [fibonacci, factorial-stack]
pages:
  - id: the-forgetful-function
    kind: explain
    title: The forgetful function
    body: |
      Imagine working out the same sum a thousand times, because you never wrote the answer down.

      That is what happens if we find the [Fibonacci sequence](term:fibonacci-sequence) by plain [recursion](term:recursion). Term 5 asks for terms 4 and 3. But term 4 asks for term 3 as well.

      ![The calls for term 5 repeat terms 3 and 2](algorithm-repeated-calls)

      The repeats have repeats of their own, so the work explodes.
  - id: count-the-calls
    kind: example
    title: Count the calls
    body: |
      There are only 20 different terms to find. See how many calls it takes.
    code: |
      #include <iostream>
      using namespace std;

      int calls = 0;

      int getFib(int n) {
        calls++;
        if (n <= 2) return 1;
        return getFib(n - 1) + getFib(n - 2);
      }

      int main() {
        cout << getFib(20) << endl;
        cout << calls << " calls" << endl;
        return 0;
      }
    output: |
      6765
      13529 calls
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        With plain recursion, finding Fibonacci term 4 takes 5 calls and finding term 5 takes 9. How many calls does term 6 take, including its own?
      answer: '15'
      explanation: |
        One call for term 6, then 9 for term 5 and 5 for term 4. The total is 14 only if you forget the first call.
  - id: keep-a-notebook
    kind: explain
    title: Keep a notebook
    body: |
      Give the function an array called `memo`.

      1. **Look first.** If `memo[n]` holds an answer, return it.
      2. Otherwise, work the answer out.
      3. **Save it** in `memo[n]` before you return.

      This is [memoisation](term:memoisation). Each term is now worked out once, so the time is O(n).

      You need a value that means "not known yet". Here 0 will do, because no term is 0. If 0 could be a real answer, use −1.
  - id: the-same-answer-much-sooner
    kind: example
    title: The same answer, much sooner
    body: |
      `memo` is global, so every call shares the same notebook. It starts full of zeros.
    code: |
      #include <iostream>
      using namespace std;

      int calls = 0, memo[21];

      int getFib(int n) {
        calls++;
        if (n <= 2) return 1;
        if (memo[n] != 0) return memo[n];
        memo[n] = getFib(n - 1)
                + getFib(n - 2);
        return memo[n];
      }

      int main() {
        cout << getFib(20) << endl;
        cout << calls << " calls" << endl;
        return 0;
      }
    output: |
      6765
      37 calls
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        A function checks `memo[n]`, but never saves anything in it. What happens?
      options:
        - 'It is right, and just as fast as saving'
        - 'It always returns 0'
        - 'It is right, but just as slow'
        - 'It never reaches its base case'
      answer: C
      explanation: |
        The notebook stays empty, so every answer is worked out from scratch. The sums are still right. Only the speed is lost.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The dragon's crystals
      stem: |
        A crystal of size 3 or less sells for 1 coin. A bigger crystal of size n cannot be sold. Instead, a dragon turns it into two crystals, of sizes n − 2 and n − 3. She keeps going until all of them can be sold. How many coins does a crystal of size n bring?
      inputFormat: One integer, n.
      outputFormat: The number of coins.
      constraints: 1 ≤ n ≤ 68
      samples:
        - input: |
            4
          expected: "2\n"
        - input: |
            7
          expected: "4\n"
      tests:
        - input: |
            1
          expected: "1\n"
        - input: |
            3
          expected: "1\n"
        - input: |
            5
          expected: "2\n"
        - input: |
            6
          expected: "3\n"
        - input: |
            20
          expected: "151\n"
        - input: |
            45
          expected: "170625\n"
        - input: |
            60
          expected: "11584946\n"
        - input: |
            68
          expected: "109870576\n"
      hints:
        - The coins for n are the coins for n − 2 plus the coins for n − 3.
        - Keep a global array. Look in it before you make the two calls, and save the result after.
      referenceCode: |
        #include <iostream>
        using namespace std;

        // 0 means not yet calculated.
        long long memo[69];

        long long countCoins(int n) {
          if (n <= 3) return 1;
          if (memo[n] != 0) return memo[n];
          memo[n] = countCoins(n - 2)
                  + countCoins(n - 3);
          return memo[n];
        }

        int main() {
          int n;
          cin >> n;
          cout << countCoins(n) << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        long long memo[69];

        long long countCoins(int n) {
          if (n <= 2) return 1;
          if (memo[n] != 0) return memo[n];
          memo[n] = countCoins(n - 2)
                  + countCoins(n - 3);
          return memo[n];
        }

        int main() {
          int n;
          cin >> n;
          cout << countCoins(n) << endl;
          return 0;
        }
      slowCode: |
        #include <iostream>
        using namespace std;

        long long countCoins(int n) {
          if (n <= 3) return 1;
          return countCoins(n - 2)
               + countCoins(n - 3);
        }

        int main() {
          int n;
          cin >> n;
          cout << countCoins(n) << endl;
          return 0;
        }
      explanation: |
        There can be millions of crystals, but only n different sizes. The notebook works out each size once.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Plain recursion may solve the same problem many times.
      - Memoisation looks in an array first, and saves each new answer.
      - All calls must share the array.
      - Mark unknown answers with a value that cannot be real.
quiz:
  - id: q1
    type: choice
    stem: |
      In memoisation, why is `memo` not an ordinary local array inside the function?
    options:
      - 'Each call would get its own new array'
      - 'Local arrays cannot hold big numbers'
      - 'Recursive functions cannot have arrays'
      - 'A local array is slower to read'
    answer: A
    explanation: |
      A local array is allowed, but it belongs to one call. No other call could read the answers in it.
  - id: q2
    type: blank
    stem: |
      What does this print?
    code: |
      int memo[6], saves = 0;
      int getFib(int n) {
        if (n <= 2) return 1;
        if (memo[n] != 0) return memo[n];
        saves++;
        memo[n] = getFib(n - 1)
                + getFib(n - 2);
        return memo[n];
      }
      int main() {
        getFib(5);
        getFib(5);
        cout << saves;
      }
    answer: '3'
    check: output
    explanation: |
      Terms 3, 4 and 5 are each saved once. The second request finds term 5 in the notebook, so the count does not double.
  - id: q3
    type: truefalse
    stem: |
      Memoisation makes a single recursive calculation of the factorial of 10 much faster.
    answer: false
    explanation: |
      That calculation asks for each smaller factorial only once. A notebook helps only when questions repeat.
  - id: q4
    type: choice
    stem: |
      A function's answer can be any whole number from 0 to 100. Which value can safely mean "not known yet"?
    options:
      - '0'
      - '1'
      - '−1'
      - '100'
    answer: C
    explanation: |
      No real answer is −1. With 0, a saved answer of 0 would look unknown and be worked out again every time.
  - id: q5
    type: truefalse
    stem: |
      Memoisation uses extra memory to save time.
    answer: true
    explanation: |
      The array needs room for each answer. The speed is not free, but a small array can save millions of calls.
