unit: structs
order: 1
title: Design your own type
summary: Keep facts that belong together in one place.
durationMin: 8
level: 4
tags: [structs]
requiredUnits: []
animations: []
pages:
  - id: card
    kind: explain
    title: A fact card
    body: |
      At the vet, every pet has a card with its name, age and weight. The facts have different types, but they belong together.

      A [struct](term:struct) lets you design a card like that.

      ```cpp
      struct Pet {
        string name;
        int age;
        double weight;
      };
      ```

      Each fact is a [member](term:member). Do not miss the semicolon after the closing brace.

      This makes a new **type**, not a variable. It is a blank design, and you can fill in as many cards as you like.

      ![The Pet design and a filled-in card for a pet named Pip](course-struct)

  - id: pip
    kind: example
    title: Fill in a card
    body: |
      `Pet p;` makes a variable, just as `int n;` does. A dot picks out one member. Read `p.age` as "p's age".
    code: |
      #include <iostream>
      #include <string>
      using namespace std;

      struct Pet {
        string name;
        int age;
        double weight;
      };

      int main() {
        Pet p;
        p.name = "Pip";
        p.age = 3;
        p.weight = 4.5;
        p.age++;
        cout << p.name << " is " << p.age;
        return 0;
      }
    output: "Pip is 4"

  - id: dot
    kind: exercise
    item:
      type: choice
      stem: Which fills the gap to print the number of pages?
      code: |
        struct Book {
          int pages;
        };

        int main() {
          Book b;
          b.pages = 96;
          cout << ____;
        }
      options:
        - Book.pages
        - pages.b
        - b.pages
        - 'b[pages]'
      optionFormat: code
      answer: C
      check: fill
      prints: '96'
      explanation: 'Write the variable, a dot and then the member. `Book` is only the design, so it has no pages of its own.'

  - id: copy
    kind: explain
    title: Fill it and copy it
    body: |
      You can fill a whole struct at once. List the values in the same order as the members.

      ```cpp
      Pet p = {"Pip", 3, 4.5};
      ```

      `Pet q = p;` copies every member. The two cards are separate, so changing one leaves the other alone.

      But `cin`, `cout` and `==` do not know your new type. Read, print and compare the members one at a time.

  - id: map
    kind: example
    title: Two places on a map
    body: |
      The treasure starts as a copy of the camp's position. Moving it does not move the camp.
    code: |
      #include <iostream>
      using namespace std;

      struct Point {
        int x, y;
      };

      int main() {
        Point camp = {2, 5};
        Point gold = camp;
        gold.x += 4;
        cout << camp.x << "," << camp.y;
        cout << endl;
        cout << gold.x << "," << gold.y;
        return 0;
      }
    output: "2,5\n6,5"

  - id: order
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        struct Date {
          int month, day;
        };

        int main() {
          Date party = {6, 11};
          cout << party.day;
        }
      answer: '11'
      check: output
      explanation: 'Values are matched to the members in order. `month` is listed first, so it takes the 6.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Monster duel
      stem: 'Two monsters each have a name, an attack and a defence. A monster''s power is its attack plus its defence. Print the name of the more powerful one, or `Draw`. Use a struct for a monster.'
      inputFormat: Two lines, each with a name, an attack and a defence.
      outputFormat: 'The winner''s name, or `Draw`.'
      constraints: Names are single words. The numbers are from 0 to 100.
      samples:
        - input: |
            Grum 7 3
            Fizz 5 9
          expected: "Fizz\n"
        - input: |
            Ug 4 4
            Zap 6 2
          expected: "Draw\n"
      tests:
        - input: |
            A 0 0
            B 0 0
          expected: "Draw\n"
        - input: |
            A 1 0
            B 0 0
          expected: "A\n"
        - input: |
            A 0 0
            B 0 1
          expected: "B\n"
        - input: |
            Rex 100 100
            Moss 100 99
          expected: "Rex\n"
        - input: |
            Claw 90 1
            Shell 2 95
          expected: "Shell\n"
        - input: |
            Ink 30 70
            Fang 70 30
          expected: "Draw\n"
        - input: |
            Blob 10 80
            Spike 60 20
          expected: "Blob\n"
        - input: |
            Nib 49 50
            Tusk 50 50
          expected: "Tusk\n"
      hints:
        - 'Give your struct three members. Read one monster with `cin >> a.name >> a.attack >> a.defence;`.'
        - Work out both powers, then choose between the three results.
      referenceCode: |
        #include <iostream>
        #include <string>
        using namespace std;

        struct Monster {
          string name;
          int attack, defence;
        };

        int main() {
          Monster a, b;
          cin >> a.name >> a.attack;
          cin >> a.defence;
          cin >> b.name >> b.attack;
          cin >> b.defence;
          // Power is attack plus defence.
          int powerA = a.attack + a.defence;
          int powerB = b.attack + b.defence;
          if (powerA > powerB) {
            cout << a.name << endl;
          } else if (powerB > powerA) {
            cout << b.name << endl;
          } else {
            cout << "Draw" << endl;
          }
          return 0;
        }
      wrongCode: |
        #include <iostream>
        #include <string>
        using namespace std;

        struct Monster {
          string name;
          int attack, defence;
        };

        int main() {
          Monster a, b;
          cin >> a.name >> a.attack;
          cin >> a.defence;
          cin >> b.name >> b.attack;
          cin >> b.defence;
          int powerA = a.attack + a.defence;
          int powerB = b.attack + a.defence;
          if (powerA > powerB) {
            cout << a.name << endl;
          } else if (powerB > powerA) {
            cout << b.name << endl;
          } else {
            cout << "Draw" << endl;
          }
          return 0;
        }
      explanation: Two struct variables replace six loose ones. Check the name before each dot, so that you use the right monster's members.

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A struct is a type that groups members together.
      - Its definition ends with `};`.
      - `variable.member` picks one member.
      - `=` copies a whole struct.

quiz:
  - id: q1
    type: truefalse
    stem: One struct can have both a `string` member and an `int` member.
    answer: true
    explanation: Members can have any mix of types. It is an array whose elements must all be alike.

  - id: q2
    type: choice
    stem: What does this print?
    code: |
      struct Box {
        int width, height;
      };

      int main() {
        Box a = {2, 3};
        Box b = a;
        a.width = 9;
        cout << b.width << b.height;
      }
    options:
      - '93'
      - '29'
      - '32'
      - '23'
    optionFormat: code
    answer: D
    check: output
    explanation: '`b` was copied before `a` changed. They are separate variables, so `b.width` is still 2.'

  - id: q3
    type: blank
    stem: Which symbol must follow the closing brace of a struct's definition? Type it.
    answer: ';'
    explanation: A struct's definition ends with a semicolon. A function's closing brace needs none, which makes it easy to forget.

  - id: q4
    type: choice
    stem: 'You have defined `struct Robot`. Which statement makes a robot named `r`?'
    options:
      - 'r Robot;'
      - 'Robot r;'
      - 'struct r;'
      - 'Robot.r;'
    optionFormat: code
    answer: B
    explanation: 'The type comes first and then the name, just as in `int n;`. The dot is only for picking a member.'

  - id: q5
    type: choice
    stem: Why will this code not compile?
    code: |
      struct Point {
        int x, y;
      };

      int main() {
        Point p = {1, 2};
        cout << p;
      }
    options:
      - '`cout` cannot print a whole `Point`'
      - '`x` and `y` need separate lines'
      - The values need round brackets
      - '`Point` must be in small letters'
    answer: A
    check: compileError
    explanation: '`cout` does not know how you want a `Point` shown. Print `p.x` and `p.y` instead. The rest of the code is fine.'
