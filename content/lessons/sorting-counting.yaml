unit: sorting
order: 3
title: Counting sort
summary: Sort without comparing anything.
durationMin: 8
level: 4
tags: [sorting]
requiredUnits: [loops, arrays]
animations: [counting-sort]
pages:
  - id: keep-a-tally
    kind: explain
    title: Keep a tally
    body: |
      Six players tell you how many goals they scored: 3, 1, 3, 0, 1, 3. Make a tally for each possible score.

      ![Six scores are tallied and written out in order](algorithm-counting)

      Now read the tallies from left to right: one 0, two 1s, no 2s and three 3s. The scores are sorted! This is [counting sort](term:counting-sort).

      It works because each value is used as an **index**, and indexes are already in order.
  - id: count-then-write-out
    kind: example
    title: Count, then write out
    body: |
      The first loop fills the tallies. The second prints each value as many times as it was counted.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int tally[4] = {};
        for (int i = 0; i < 6; i++) {
          int goals;
          cin >> goals;
          tally[goals]++;
        }
        for (int v = 0; v <= 3; v++)
          for (int k = 0; k < tally[v]; k++)
            cout << v << " ";
        return 0;
      }
    input: |
      3 1 3 0 1 3
    output: "0 1 1 3 3 3 "
  - id: practice-1
    kind: exercise
    item:
      type: choice
      stem: |
        What does this print?
      code: |
        int tally[3] = {2, 0, 3};
        for (int v = 0; v < 3; v++)
          for (int k = 0; k < tally[v]; k++)
            cout << v;
      options:
        - '023'
        - '22333'
        - '00222'
        - '203'
      optionFormat: code
      answer: C
      check: output
      explanation: |
        The tallies say two 0s, no 1s and three 2s. We print the indexes. The counts 2, 0 and 3 only say how often.
  - id: fast-but-fussy
    kind: explain
    title: Fast, but fussy
    body: |
      With n values and k tallies, counting sort takes O(n + k) time. For a million exam marks from 0 to 100, that beats bubble sort by miles.

      But it needs a tally for **every possible value**. Sorting just 5 and 1,000,000,000 would need a billion tallies.

      An index cannot be negative, either. To sort values from −5 to 5, add 5 when you count. Take it off again when you print.
  - id: winter-temperatures
    kind: example
    title: Winter temperatures
    body: |
      The temperature −5 uses index 0, and 5 uses index 10. That makes 11 tallies.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int tally[11] = {};
        for (int i = 0; i < 5; i++) {
          int t;
          cin >> t;
          tally[t + 5]++;
        }
        for (int v = 0; v <= 10; v++)
          for (int k = 0; k < tally[v]; k++)
            cout << v - 5 << " ";
        return 0;
      }
    input: |
      2 -3 0 -5 2
    output: "-5 -3 0 2 2 "
  - id: practice-2
    kind: exercise
    item:
      type: blank
      stem: |
        Marks go from 0 to 20, and each mark is used as an index. What is the smallest size the tally array can have?
      answer: '21'
      explanation: |
        You need indexes 0 to 20, which is 21 tallies. An array of size 20 has no index 20.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The biggest number
      stem: |
        You have n fridge magnets, each showing one digit. Use all of them to make the biggest number you can. At least one magnet is not a zero.
      inputFormat: The first line has n. The second has n digits, separated by spaces.
      outputFormat: The digits of the biggest number, with no spaces.
      constraints: 1 ≤ n ≤ 1000
      samples:
        - input: |
            4
            3 9 1 3
          expected: "9331\n"
        - input: |
            3
            0 5 0
          expected: "500\n"
      tests:
        - input: |
            1
            1
          expected: "1\n"
        - input: |
            5
            7 7 7 7 7
          expected: "77777\n"
        - input: |
            10
            0 1 2 3 4 5 6 7 8 9
          expected: "9876543210\n"
        - input: |
            2
            0 9
          expected: "90\n"
        - input: |
            4
            9 8 2 1
          expected: "9821\n"
        - input: |
            6
            1 0 1 0 1 0
          expected: "111000\n"
        - generate: |
            1000
            {ints 1000 0 9}
          expected: "9999999999999999999999999999999999999999999999999999999999999999999999999999999999999999999999999998888888888888888888888888888888888888888888888888888888888888888888888888888888888888888888777777777777777777777777777777777777777777777777777777777777777777777777777777777777777777777776666666666666666666666666666666666666666666666666666666666666666666666666666666666666666666666666666666665555555555555555555555555555555555555555555555555555555555555555555555555555555555555555555555555555544444444444444444444444444444444444444444444444444444444444444444444444444444444444444444444444444444444444444444444444333333333333333333333333333333333333333333333333333333333333333333333333333333333333333333333332222222222222222222222222222222222222222222222222222222222222222222222222222222222222222222222222222222111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111111100000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000\n"
        - generate: |
            40
            {ints 40 1 3}
          expected: "3333333333333333332222222222221111111111\n"
      hints:
        - The biggest digits belong at the front. Count how many of each you have.
        - Go through the tallies from 9 down to 0. Print the digits one by one, because the number is too long for any integer type.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, tally[10] = {};
          cin >> n;
          for (int i = 0; i < n; i++) {
            int digit;
            cin >> digit;
            tally[digit]++;
          }
          // Print in descending order.
          for (int v = 9; v >= 0; v--)
            for (int k = 0; k < tally[v]; k++)
              cout << v;
          cout << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, tally[10] = {};
          cin >> n;
          for (int i = 0; i < n; i++) {
            int digit;
            cin >> digit;
            tally[digit]++;
          }
          for (int v = 9; v > 0; v--)
            for (int k = 0; k < tally[v]; k++)
              cout << v;
          cout << endl;
          return 0;
        }
      explanation: |
        Ten possible values make this perfect for counting sort. Read the tallies backwards, and do not forget the zeros.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Counting sort tallies each value, then writes the values out in order.
      - It takes O(n + k) time with k possible values.
      - Use it for whole numbers in a small range.
      - Shift negative values to make them into indexes.
quiz:
  - id: q1
    type: choice
    stem: |
      Which job suits counting sort best?
    options:
      - 'Ten numbers of up to twelve digits'
      - 'The names of 30 different towns'
      - 'Race times with many decimal places'
      - 'The ages of 50,000 pupils, in years'
    answer: D
    explanation: |
      There are only a few possible ages, so few tallies are needed. Ten huge numbers sound easy, but their range is far too wide.
  - id: q2
    type: choice
    stem: |-
      Each value had 2 added before it was counted. What does this print?
    code: |
      int tally[5] = {1, 0, 0, 2, 0};
      for (int v = 0; v < 5; v++)
        for (int k = 0; k < tally[v]; k++)
          cout << v - 2 << " ";
    check: output
    options:
      - "0 3 3"
      - "-2 1 1"
      - "2 5 5"
      - "-1 0 0"
    optionFormat: code
    answer: B
    explanation: |-
      Index 0 stands for −2, and index 3 stands for 1. You get 0 3 3 if you forget to take the 2 off again.
  - id: q3
    type: truefalse
    stem: |
      Counting sort compares the values with each other to find their order.
    answer: false
    explanation: |
      Each value goes straight to its own tally. Bubble sort compares values, but here the indexes supply the order.
  - id: q4
    type: choice
    stem: |
      Fill the gap to print each value that appeared, once only.
    code: |
      int tally[4] = {0, 3, 0, 1};
      for (int v = 0; v < 4; v++)
        if (____) cout << v << " ";
    options:
      - 'tally[v] == 1'
      - 'tally[v] > 0'
      - 'v > 0'
      - 'tally[v] > 1'
    optionFormat: code
    answer: B
    check: fill
    prints: '1 3'
    explanation: |
      A value appeared if its tally is above 0. Testing for exactly 1 would miss the value that appeared three times.
  - id: q5
    type: truefalse
    stem: |
      After counting sort has counted n values, all the tallies add up to n.
    answer: true
    explanation: |
      Each value adds 1 to exactly one tally. Repeats make a tally taller, and are not lost.
