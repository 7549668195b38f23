unit: simulation
order: 2
title: Clocks and calendars
summary: Handle numbers that go round in circles.
durationMin: 8
level: 3
tags: [simulation]
requiredUnits: [operators, loops, arrays]
animations: [taking-digits]
pages:
  - id: round-and-round
    kind: explain
    title: Round and round
    body: |
      Today is Friday. What day will it be in five days?

      Number the days from 0 for Monday to 6 for Sunday. Friday is 4, and 4 + 5 = 9. But there is no day 9!

      ![Seven days in a circle, from Monday 0 to Sunday 6](algorithm-week)

      Every 7 days bring you back to where you began. So only the remainder matters: `9 % 7` is 2, which is Wednesday.
  - id: when-does-the-film-end
    kind: example
    title: When does the film end?
    body: |
      Hours and minutes are awkward to add. Turn the time into minutes since midnight first.

      A day has 1440 minutes, so `% 1440` carries us past midnight. This film starts at 23:20 and lasts 95 minutes. We print the hour and the minute.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int h, m, length;
        cin >> h >> m >> length;
        int t = h * 60 + m;
        t = (t + length) % 1440;
        cout << t / 60 << " " << t % 60;
        return 0;
      }
    input: |
      23 20 95
    output: "0 55"
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        It is 22:00. Fill the gap to print the hour on a 24-hour clock five hours later.
      code: |
        int hour = 22;
        cout << (hour + 5) % ____;
      answer: '24'
      check: fill
      prints: '3'
      explanation: |
        There are 24 different hours, from 0 to 23. Divide by how many there are, not by the biggest one.
  - id: uneven-months
    kind: explain
    title: Uneven months
    body: |
      Months have different lengths, so a single `%` will not do. Keep the lengths in an array and run a [simulation](term:simulation), one day at a time.

      Add 1 to the day. If it passes the end of the month, go to day 1 of the next month.

      February has 29 days in a **leap year**. That is a year divisible by 4 but not by 100, or a year divisible by 400.
  - id: counting-days
    kind: example
    title: Counting days
    body: |
      What is the date 5 days after 26 February, in a year that is not a leap year? We print the day and the month.

      Index 0 of `days` is unused, so that January is month 1.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int days[13] = {0, 31, 28, 31, 30,
          31, 30, 31, 31, 30, 31, 30, 31};
        int d, m, n;
        cin >> d >> m >> n;
        for (int i = 0; i < n; i++) {
          d++;
          if (d > days[m]) {
            d = 1;
            m++;
            if (m > 12) m = 1;
          }
        }
        cout << d << " " << m << endl;
        return 0;
      }
    input: |
      26 2 5
    output: "3 3\n"
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        Which of these is a leap year?
      options:
        - '1900'
        - '2026'
        - '2100'
        - '2000'
      answer: D
      explanation: |
        2000 is divisible by 400. Both 1900 and 2100 are divisible by 4, but they are also divisible by 100 and not by 400.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The thirsty cactus
      stem: |-
        You water a cactus today, and then again every k days, n times in all. The days of the week are numbered from 0 for Monday to 6 for Sunday. How many of the n waterings fall on a Saturday or a Sunday?
      inputFormat: |-
        Three integers: today's number d, then k and n.
      outputFormat: |-
        The number of waterings at a weekend.
      constraints: |-
        0 ≤ d ≤ 6, 1 ≤ k ≤ 100, and 1 ≤ n ≤ 1000
      samples:
        - input: "2 3 4\n"
          expected: "1\n"
        - input: "6 14 3\n"
          expected: "3\n"
      tests:
        - input: "0 1 1\n"
          expected: "0\n"
        - input: "5 1 1\n"
          expected: "1\n"
        - input: "0 1 7\n"
          expected: "2\n"
        - input: "4 7 1000\n"
          expected: "0\n"
        - input: "6 1 2\n"
          expected: "1\n"
        - input: "3 10 20\n"
          expected: "6\n"
        - input: "1 100 1000\n"
          expected: "285\n"
        - input: "0 20 9\n"
          expected: "3\n"
      hints:
        - "Loop n times. Saturday is day 5 and Sunday is day 6."
        - "Test the day first, because today counts. Then move on with `(day + k) % 7`."
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int day, k, n, weekends = 0;
          cin >> day >> k >> n;
          for (int i = 0; i < n; i++) {
            // Today counts, so test first.
            if (day >= 5) weekends++;
            day = (day + k) % 7;
          }
          cout << weekends << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int day, k, n, weekends = 0;
          cin >> day >> k >> n;
          for (int i = 0; i < n; i++) {
            if (day >= 5) weekends++;
            day += k;
            if (day >= 7) day -= 7;
          }
          cout << weekends << endl;
          return 0;
        }
      explanation: |-
        The remainder drops whole weeks, however many there are. Taking away 7 just once fails when k is longer than a week.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Number a cycle of n things from 0, and wrap with `% n`.
      - Convert times to one unit, calculate, then convert back.
      - For dates, store the month lengths and step a day at a time.
quiz:
  - id: q1
    type: choice
    stem: |
      What does this print?
    code: |
      int t = 200;
      cout << t / 60 << " " << t % 60;
    options:
      - '2 0'
      - '20 3'
      - '3 33'
      - '3 20'
    optionFormat: code
    answer: D
    check: output
    explanation: |
      Three hours use 180 minutes and leave 20. An hour is not 100 minutes, so 200 minutes is not 2 hours.
  - id: q2
    type: choice
    stem: |
      Today is Tuesday. What day is it in 16 days?
    options:
      - 'Wednesday'
      - 'Thursday'
      - 'Tuesday'
      - 'Friday'
    answer: B
    explanation: |
      Fourteen days bring you back to Tuesday. Two more reach Thursday. You get Wednesday if you wrongly count today as one of the 16.
  - id: q3
    type: blank
    stem: |
      Five children, numbered 0 to 4, pass a parcel round. What is printed?
    code: |
      int holder = 3;
      for (int i = 0; i < 9; i++)
        holder = (holder + 1) % 5;
      cout << holder;
    answer: '2'
    check: output
    explanation: |
      Nine passes from child 3 give `12 % 5`, which is 2. The parcel returns to child 0 after child 4, so it never reaches 12.
  - id: q4
    type: truefalse
    stem: |
      A date simulation should start a new month as soon as the day **equals** the month's length.
    answer: false
    explanation: |
      31 January is a real date. Move on only when the day is greater than the length.
  - id: q5
    type: truefalse
    stem: |
      On a 24-hour clock, going back one hour is the same as going forward 23 hours.
    answer: true
    explanation: |
      Both land on the same hour. `(h + 23) % 24` is the safe way to go back, because `(h - 1) % 24` gives −1 when `h` is 0.
