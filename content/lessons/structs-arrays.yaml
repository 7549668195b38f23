unit: structs
order: 2
title: A stack of cards
summary: Keep a whole list of records.
durationMin: 9
level: 4
tags: [structs]
requiredUnits: []
animations: []
pages:
  - id: register
    kind: explain
    title: A table of facts
    body: |
      A race has many runners, each with a name and a time. That is a whole stack of cards: an array of structs.

      ```cpp
      Runner team[3];
      ```

      ![An array of three runners. team[1].time picks the time 52 from Bo's card](course-struct-array)

      First choose the card with an index. Then choose the member with a dot. So `team[1].time` is the time of the runner at index 1.

  - id: results
    kind: example
    title: Read the results
    body: |
      The loop fills one card each round. Afterwards we can look up any fact about any runner.
    code: |
      #include <iostream>
      #include <string>
      using namespace std;

      struct Runner {
        string name;
        int time;
      };

      int main() {
        Runner team[3];
        for (int i = 0; i < 3; i++) {
          cin >> team[i].name >> team[i].time;
        }
        cout << team[1].name << " took ";
        cout << team[1].time << " seconds";
        return 0;
      }
    input: |
      Ava 58
      Bo 52
      Cy 61
    output: "Bo took 52 seconds"

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: '`shelf` is an array of `Book` structs. Which gives the pages of its first book?'
      options:
        - 'shelf.pages[0]'
        - 'shelf[1].pages'
        - 'shelf[0].pages'
        - 'Book[0].pages'
      optionFormat: code
      answer: C
      explanation: 'Choose the element first, then its member. The array itself has no `pages`, so the dot cannot come before the index.'

  - id: together
    kind: explain
    title: Facts stay together
    body: |
      You could keep names in one array and times in another. But if you swapped two times and forgot the names, Ava would get Bo's time.

      With structs, `swap(team[0], team[1])` moves whole cards. Nothing gets mixed up.

      Searching works as before. Compare **one member** to find the right card, and then you have all its other members too.

      To fill an array at once, give each card its own braces. A `vector<Runner>` works in the same way.

  - id: fastest
    kind: example
    title: Who was fastest?
    body: |
      We compare times, but print a name. Remembering the index is what links the two.
    code: |
      #include <iostream>
      #include <string>
      using namespace std;

      struct Runner {
        string name;
        int time;
      };

      int main() {
        Runner r[3] = {
          {"Ava", 58}, {"Bo", 52}, {"Cy", 61}
        };
        int best = 0;
        for (int i = 1; i < 3; i++) {
          if (r[i].time < r[best].time) {
            best = i;
          }
        }
        cout << r[best].name << endl;
        return 0;
      }
    output: "Bo\n"

  - id: basket
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        struct Item {
          int price, count;
        };

        int main() {
          Item a[2] = {{3, 2}, {5, 4}};
          int total = 0;
          for (int i = 0; i < 2; i++) {
            total += a[i].price * a[i].count;
          }
          cout << total;
        }
      answer: '26'
      check: output
      explanation: 'Each inner pair of braces is one item. The first costs 3 × 2 and the second 5 × 4, so the total is 6 + 20.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: What can I buy?
      stem: A toy shop lists its toys and their prices. Then you count your money. Print every toy that you could afford on its own, in the shop's order.
      inputFormat: An integer n, then n lines with a name and a price, then your money.
      outputFormat: 'One name on each line, or `Nothing` if you can afford no toy.'
      constraints: '1 ≤ n ≤ 50. Names are single words. Prices and money are from 0 to 1000.'
      samples:
        - input: |
            3
            kite 12
            ball 5
            robot 40
            15
          expected: |
            kite
            ball
        - input: |
            1
            train 30
            8
          expected: "Nothing\n"
      tests:
        - input: |
            1
            top 4
            4
          expected: "top\n"
        - input: |
            1
            top 4
            3
          expected: "Nothing\n"
        - input: |
            2
            badge 0
            drum 1
            0
          expected: "badge\n"
        - input: |
            3
            a 1000
            b 999
            c 1
            1000
          expected: |
            a
            b
            c
        - input: |
            3
            car 9
            bus 8
            van 7
            7
          expected: "van\n"
        - input: |
            4
            yoyo 6
            doll 20
            dice 2
            bear 21
            20
          expected: |
            yoyo
            doll
            dice
        - input: |
            2
            bike 500
            sled 300
            299
          expected: "Nothing\n"
        - input: |
            3
            cube 5
            cube 9
            map 3
            6
          expected: |
            cube
            map
      hints:
        - Your money comes last, so store every toy in an array of structs first.
        - 'Print each toy whose price is at most your money. Use a flag to decide whether to print `Nothing`.'
      referenceCode: |
        #include <iostream>
        #include <string>
        using namespace std;

        struct Toy {
          string name;
          int price;
        };

        int main() {
          int n, money;
          Toy t[50];
          cin >> n;
          for (int i = 0; i < n; i++) {
            cin >> t[i].name >> t[i].price;
          }
          cin >> money;
          bool found = false;
          for (int i = 0; i < n; i++) {
            // The exact price is affordable.
            if (t[i].price <= money) {
              cout << t[i].name << endl;
              found = true;
            }
          }
          if (!found) {
            cout << "Nothing" << endl;
          }
          return 0;
        }
      wrongCode: |
        #include <iostream>
        #include <string>
        using namespace std;

        struct Toy {
          string name;
          int price;
        };

        int main() {
          int n, money;
          Toy t[50];
          cin >> n;
          for (int i = 0; i < n; i++) {
            cin >> t[i].name >> t[i].price;
          }
          cin >> money;
          bool found = false;
          for (int i = 0; i < n; i++) {
            if (t[i].price < money) {
              cout << t[i].name << endl;
              found = true;
            }
          }
          if (!found) {
            cout << "Nothing" << endl;
          }
          return 0;
        }
      explanation: 'Test one member and print another. Use `<=`, because having exactly the right money is enough.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - An array or vector can hold structs.
      - `a[i].member` picks the element, then the member.
      - Swapping structs moves all their members together.

quiz:
  - id: q1
    type: choice
    stem: What does this print?
    code: |
      struct Card {
        char suit;
        int value;
      };

      int main() {
        Card c[2] = {{'H', 4}, {'S', 9}};
        swap(c[0], c[1]);
        cout << c[0].suit << c[0].value;
      }
    options:
      - H9
      - S4
      - H4
      - S9
    optionFormat: code
    answer: D
    check: output
    explanation: The whole cards trade places. The suit and the value travel together, so you cannot get a mixture such as H9.

  - id: q2
    type: blank
    stem: 'A struct `Point` has two `int` members. How many `int` values are in `Point path[6];` altogether?'
    answer: '12'
    explanation: There are six elements, and each has its own two members. The members are not shared between them.

  - id: q3
    type: truefalse
    stem: '`team[2].time = 50;` changes the time of every runner in `team`.'
    answer: false
    explanation: The index picks just one runner. To change them all, you need a loop.

  - id: q4
    type: choice
    stem: Which gives the first letter of the name of the pet at index 2?
    options:
      - 'pets[0].name[2]'
      - 'pets[2].name[0]'
      - 'pets.name[2][0]'
      - 'pets[2][0].name'
    optionFormat: code
    answer: B
    explanation: 'Read from left to right: pick pet 2, take its name, then take character 0. Swapping the numbers gives the first pet''s third letter.'

  - id: q5
    type: choice
    stem: What does this print?
    code: |
      struct Plant {
        int age, height;
      };

      int main() {
        vector<Plant> v;
        v.push_back({1, 20});
        v.push_back({3, 45});
        cout << v.size() << " ";
        cout << v.back().age;
      }
    options:
      - '2 3'
      - '4 3'
      - '2 45'
      - '2 1'
    optionFormat: code
    answer: A
    check: output
    explanation: Each pair of braces is one plant, so the size is 2 and not 4. The last plant's first member, its age, is 3.
