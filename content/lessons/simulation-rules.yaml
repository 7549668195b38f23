unit: simulation
order: 1
title: Follow the rules
summary: Act out a story, one step at a time.
durationMin: 7
level: 3
tags: [simulation]
requiredUnits: [branches, loops]
animations: [running-sum]
pages:
  - id: the-snail-on-the-wall
    kind: explain
    title: The snail on the wall
    body: |
      A snail climbs a wall 7 metres high. Each day it climbs 3 metres. Each night it slips back 1. When does it reach the top?

      ![The snail's heights: 3, 2, 5, 4 and then 7](algorithm-snail)

      You need no clever formula. Just act it out. A program that does this is a [simulation](term:simulation).

      The values it must remember are its [state](term:state). Here they are the height and the day.
  - id: climb-check-slip
    kind: example
    title: Climb, check, slip
    body: |
      One turn of the loop is one day. We check for the top **before** the slip. A snail that has arrived does not slide back.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int height = 0, day = 0;
        while (true) {
          day++;
          height += 3;
          if (height >= 7) break;
          height -= 1;
        }
        cout << "Day " << day << endl;
        return 0;
      }
    output: "Day 3\n"
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        A frog doubles its pile of flies, then eats 3. It does this on three days. What is printed?
      code: |
        int flies = 4;
        for (int day = 1; day <= 3; day++) {
          flies *= 2;
          flies -= 3;
        }
        cout << flies;
      answer: '11'
      check: output
      explanation: |
        The pile goes from 4 to 5, then 7, then 11. Each day starts from the day before, not from 4 again.
  - id: order-matters
    kind: explain
    title: Order matters
    body: |
      Plan a simulation in three parts:

      1. **Start.** What is the state at first?
      2. **Step.** What changes, and in what order?
      3. **Stop.** When is the story over?

      Suppose you have 5 coins. Doubling and then adding 1 gives 11. Adding 1 and then doubling gives 12. So write the rules in exactly the order the story tells them.
  - id: the-busy-bus
    kind: example
    title: The busy bus
    body: |
      At each stop, people get off and then others get on. The input gives those two numbers for three stops.

      We also remember the biggest crowd so far. It is part of the state.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int people = 0, most = 0;
        for (int s = 1; s <= 3; s++) {
          int off, on;
          cin >> off >> on;
          people = people - off + on;
          if (people > most) most = people;
          cout << people << " on board\n";
        }
        cout << "Most: " << most << endl;
        return 0;
      }
    input: |
      0 5
      2 6
      7 1
    output: |
      5 on board
      9 on board
      3 on board
      Most: 9
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        A number game halves even numbers and adds 1 to odd ones. What is printed?
      code: |
        int n = 6;
        while (n != 1) {
          if (n % 2 == 0) n /= 2;
          else n++;
          cout << n << " ";
        }
      options:
        - '6 3 4 2'
        - '3 4 2 1'
        - '3 2 1'
        - '3 4 2'
      optionFormat: code
      answer: B
      check: output
      explanation: |
        Printing comes after the change, so 6 is never shown. The final 1 is printed before the loop checks whether to stop.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The cleaning robot
      stem: |-
        A robot starts with a full battery of c units. It cleans n rooms in order, and each room uses some units. If it has too little for the next room, it first makes a trip to its charger and fills up to c. How many trips does it make, and how many units are left at the end?
      inputFormat: |-
        The first line has n and c. The second has the units that each room uses.
      outputFormat: |-
        The number of trips and the units left, separated by a space.
      constraints: |-
        1 ≤ n ≤ 100, 1 ≤ c ≤ 100, and each room uses 1 to c units.
      samples:
        - input: "4 10\n4 5 3 6\n"
          expected: "1 1\n"
        - input: "2 6\n2 4\n"
          expected: "0 0\n"
      tests:
        - input: "1 1\n1\n"
          expected: "0 0\n"
        - input: "1 5\n2\n"
          expected: "0 3\n"
        - input: "3 5\n5 5 5\n"
          expected: "2 0\n"
        - input: "4 10\n6 6 6 6\n"
          expected: "3 4\n"
        - input: "5 8\n2 2 2 2 2\n"
          expected: "1 6\n"
        - input: "4 100\n99 1 1 99\n"
          expected: "1 0\n"
        - generate: "100 50\n{ints 100 1 9}\n"
          expected: "10 43\n"
        - generate: "100 100\n{ints 100 1 100}\n"
          expected: "69 3\n"
      hints:
        - "The state is two numbers: the battery and the trips so far."
        - "For each room, first charge if the battery is less than the room needs. Then take the units away."
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, c, trips = 0;
          cin >> n >> c;
          int battery = c;
          for (int room = 0; room < n; room++) {
            int need;
            cin >> need;
            // Check first, and then clean.
            if (battery < need) {
              trips++;
              battery = c;
            }
            battery -= need;
          }
          cout << trips << " " << battery << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, c, trips = 0;
          cin >> n >> c;
          int battery = c;
          for (int room = 0; room < n; room++) {
            int need;
            cin >> need;
            if (battery <= need) {
              trips++;
              battery = c;
            }
            battery -= need;
          }
          cout << trips << " " << battery << endl;
          return 0;
        }
      explanation: |-
        Follow the story in order: check, charge and then clean. A robot with exactly enough does not need a trip, so compare with `<`.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A simulation acts out rules step by step.
      - Its state is everything it must remember.
      - Decide the start, the step and the stop.
      - Keep the rules in the story's order.
quiz:
  - id: q1
    type: choice
    stem: |
      You simulate a lift that moves one floor at a time and turns round at each end. What must its state include?
    options:
      - 'Its floor and direction'
      - 'Its floor and nothing else'
      - 'Every floor it has ever visited'
      - 'Its direction and nothing else'
    answer: A
    explanation: |
      From floor 3 the lift could go to 2 or to 4, so the floor alone is not enough. Its whole history is more than you need.
  - id: q2
    type: choice
    stem: |
      What does this print?
    code: |
      int a = 1, b = 5;
      for (int t = 0; t < 2; t++) {
        a += b;
        b = a - 2;
      }
      cout << a << " " << b;
    options:
      - '6 4'
      - '5 4'
      - '10 8'
      - '11 9'
    optionFormat: code
    answer: C
    check: output
    explanation: |
      `b` uses the new `a`. The state is 6 4 after one turn, and 10 8 after the second.
  - id: q3
    type: blank
    stem: |
      A beetle climbs a 10 metre pole. It goes up 4 metres each day and slips 2 each night. On which day does it first reach the top? Type the number.
    answer: '4'
    explanation: |
      Its daytime heights are 4, 6, 8 and 10. Working out 10 ÷ 2 = 5 forgets that it arrives before the last slip.
  - id: q4
    type: truefalse
    stem: |
      Swapping two rules inside a simulation's loop can change the result.
    answer: true
    explanation: |
      The second rule works on what the first leaves behind. Using the same rules is not enough: the order counts too.
  - id: q5
    type: truefalse
    stem: |-
      A simulation adds up the coins found over a whole week, with one turn of the loop for each day. That total should be set to 0 at the start of every turn.
    answer: false
    explanation: |
      That would wipe out all the earlier steps. Set the starting state once, before the loop.
