unit: greedy
order: 3
title: Perfect partners
summary: Sort, then match from the ends.
durationMin: 9
level: 5
tags: [greedy]
requiredUnits: [loops, arrays]
animations: [reverse]
pages:
  - id: canoes-for-everyone
    kind: explain
    title: Canoes for everyone
    body: |
      A canoe holds one or two people, up to 80 kg in total. How few canoes can a group use?

      Start with the hardest person to seat: the heaviest. Try the lightest as a partner.

      ![80 goes alone, 60 goes with 20, and 45 goes with 30](algorithm-pairing)

      If even the lightest does not fit, nobody will, so the heaviest goes alone. If they fit, send them together. Any other partner could be swapped for the lightest with no harm.
  - id: close-in-from-both-ends
    kind: example
    title: Close in from both ends
    body: |
      The weights are sorted. `l` points at the lightest person waiting, and `r` at the heaviest. Using two indexes like this is called [two pointers](term:two-pointers).
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int w[5] = {20, 30, 45, 60, 80};
        int l = 0, r = 4;
        while (l <= r) {
          cout << w[r];
          if (l < r && w[l] + w[r] <= 80) {
            cout << " with " << w[l];
            l++;
          }
          r--;
          cout << endl;
        }
        return 0;
      }
    output: |
      80
      60 with 20
      45 with 30
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        Four people weigh 30, 40, 60 and 70 kg. A two-seat canoe holds 100 kg. What is the smallest number of canoes?
      answer: '2'
      explanation: |
        Pair 70 with 30, and 60 with 40. Putting the two lightest together would leave 60 and 70 needing one each.
  - id: matching-two-lists
    kind: explain
    title: Matching two lists
    body: |
      Now each paddler needs a life jacket of their size **or bigger**. How many can you kit out?

      Sort both lists. Look at the smallest jacket and the smallest paddler.

      - If it fits, hand it over. That saves the bigger jackets for bigger people.
      - If it is too small, it fits nobody. Put it aside.

      Neither index ever goes back. After sorting, this [greedy algorithm](term:greedy-algorithm) takes O(n) time.
  - id: hand-out-the-jackets
    kind: example
    title: Hand out the jackets
    body: |
      `j` visits every jacket. `i` moves on only when a paddler gets one, so it also counts the matches.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int need[3] = {3, 5, 8};
        int jacket[4] = {2, 4, 6, 7};
        int i = 0;
        for (int j = 0; j < 4; j++) {
          if (i < 3 && jacket[j] >= need[i]) {
            cout << need[i] << " gets "
                 << jacket[j] << endl;
            i++;
          }
        }
        cout << i << " ready" << endl;
        return 0;
      }
    output: |
      3 gets 4
      5 gets 6
      2 ready
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        Your smallest paddler needs size 4. The jackets are sizes 3, 5, 7 and 9. Which does the greedy rule give her?
      options:
        - 'Size 3'
        - 'Size 5'
        - 'Size 7'
        - 'Size 9'
      answer: B
      explanation: |
        It is the smallest that fits. Size 9 fits too, but a bigger paddler may need it.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Beetle wrestling
      stem: |
        You and a friend each have n toy beetles. Every beetle wrestles exactly once, and you choose all the pairings. Your beetle wins only if it is **stronger** than its opponent. What is the most matches you can win?
      inputFormat: The first line has n. The second has your beetles' strengths. The third has your friend's.
      outputFormat: The greatest number of wins.
      constraints: 1 ≤ n ≤ 500, and each strength is from 1 to 999.
      samples:
        - input: |
            3
            2 6 4
            5 3 7
          expected: "2\n"
        - input: |
            2
            5 5
            5 4
          expected: "1\n"
      tests:
        - input: |
            1
            1
            1
          expected: "0\n"
        - input: |
            1
            999
            1
          expected: "1\n"
        - input: |
            3
            1 2 3
            4 5 6
          expected: "0\n"
        - input: |
            3
            9 8 7
            3 2 1
          expected: "3\n"
        - input: |
            4
            1 2 3 4
            1 2 3 4
          expected: "3\n"
        - input: |
            5
            3 3 3 3 3
            3 3 3 3 3
          expected: "0\n"
        - generate: |
            500
            {ints 500 1 999}
            {ints 500 1 999}
          expected: "495\n"
        - generate: |
            50
            {ints 50 1 6}
            {ints 50 2 8}
          expected: "36\n"
      hints:
        - Sort both teams. Aim at your friend's weakest unbeaten beetle.
        - Go through your beetles from weak to strong. If one beats that target, count a win and move to the next target.
      referenceCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int main() {
          int n, mine[500], theirs[500];
          cin >> n;
          for (int i = 0; i < n; i++)
            cin >> mine[i];
          for (int i = 0; i < n; i++)
            cin >> theirs[i];
          sort(mine, mine + n);
          sort(theirs, theirs + n);
          // wins indexes the next opponent.
          int wins = 0;
          for (int i = 0; i < n; i++)
            if (mine[i] > theirs[wins]) wins++;
          cout << wins << endl;
          return 0;
        }
      wrongCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int main() {
          int n, mine[500], theirs[500];
          cin >> n;
          for (int i = 0; i < n; i++)
            cin >> mine[i];
          for (int i = 0; i < n; i++)
            cin >> theirs[i];
          sort(mine, mine + n);
          sort(theirs, theirs + n);
          int wins = 0;
          for (int i = 0; i < n; i++)
            if (mine[i] > theirs[i]) wins++;
          cout << wins << endl;
          return 0;
        }
      explanation: |
        Win each match with the weakest beetle that can do it. Beetles that cannot beat anyone are left to face the strongest opponents.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Sort first, so the best partner is easy to find.
      - With a weight limit, try the heaviest with the lightest.
      - With two lists, use the smallest item that does the job.
      - Two pointers never need to go back.
quiz:
  - id: q1
    type: choice
    stem: |
      The lightest and heaviest people waiting are too heavy to share a canoe. What next?
    options:
      - 'The heaviest goes alone'
      - 'The lightest goes alone'
      - 'Both of them go alone'
      - 'The heaviest tries the second lightest'
    answer: A
    explanation: |
      Every other partner weighs at least as much, so the heaviest cannot share. The lightest might still fit with someone else.
  - id: q2
    type: blank
    stem: |
      What does this print?
    code: |
      int w[4] = {2, 5, 6, 9};
      int l = 0, r = 3, boats = 0;
      while (l <= r) {
        if (w[l] + w[r] <= 10) l++;
        r--;
        boats++;
      }
      cout << boats;
    answer: '3'
    check: output
    explanation: |
      9 goes alone, 6 goes with 2, and 5 goes alone. Four people do not always fit into two boats.
  - id: q3
    type: truefalse
    stem: |-
      Two pointers, `l` and `r`, close in from both ends to fill canoes. A loop that runs only while `l < r` is sure to have seated everybody when it ends.
    answer: false
    explanation: |
      When `l` equals `r`, one person is still waiting. The loop needs `<=` to give them a canoe.
  - id: q4
    type: choice
    stem: |
      Paddlers need life jackets of at least sizes 2, 6 and 7. The jackets are sizes 3, 4 and 8. How many paddlers can get one?
    options:
      - '3'
      - '2'
      - '1'
      - '0'
    answer: B
    explanation: |
      Size 3 suits the first paddler, and size 8 suits one of the others. There are three jackets, but size 4 is too small for anyone left.
  - id: q5
    type: truefalse
    stem: |
      Filling canoes from the two ends of an array depends on the weights being sorted.
    answer: true
    explanation: |
      Only then do the two ends hold the lightest and heaviest people. In a jumbled array they could be anyone.
