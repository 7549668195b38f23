title: Equations and areas
level: 8
tags: [algebra-geometry]
body: |
  **One unknown**

  Three pens and a 4-coin eraser cost 19 coins. That is the [linear equation](term:linear-equation) 3x + 4 = 19. Do the same thing to both sides. Take away 4, then divide by 3, and x = 5.

  In general, ax + b = 0 gives x = −b ÷ a, as long as a is not 0.

  **Two unknowns**

  Suppose x + y = 10 and x − y = 4. Add the equations and y disappears: 2x = 14. So x = 7 and y = 3.

  For ax + by = e and cx + dy = f, first work out D = ad − bc.

  - x = (ed − bf) ÷ D
  - y = (af − ec) ÷ D

  If D is 0, there is no single answer. There are either none or endlessly many.

  **Straight lines**

  The line y = kx + b crosses the y-axis at b. Its **slope** k is the distance up ÷ the distance across. From (1, 5) to (3, 11), k is 6 ÷ 2 = 3. Then 5 = 3 × 1 + b gives b = 2.

  **Areas**

  ![A triangle is half of base times height. A trapezium is half of a plus b, times height. A circle is pi times r squared](note-areas)

  A rectangle or parallelogram has area base × height. The distance round a circle is 2πr.

  If you know a triangle's three sides, use **Heron's formula**. Let s be half of a + b + c. The area is the square root of s(s − a)(s − b)(s − c). Any two sides must add up to more than the third.

  If you know its corners, slide one to (0, 0). With the others at (a, b) and (c, d), the area is half of ad − bc, ignoring any minus sign. An area of 0 means that the three points are in line.

  In a right-angled triangle with longest side c, **Pythagoras** says that a² + b² = c². So two points that are dx across and dy up from each other are `sqrt(dx * dx + dy * dy)` apart.

  In C++, `1 / 2` is 0. Divide by `2.0` to keep the half.
example:
  code: |
    #include <cmath>
    #include <iostream>
    using namespace std;

    int main() {
      // Heron's formula.
      double a, b, c;
      cin >> a >> b >> c;
      double s = (a + b + c) / 2;
      double product =
        s * (s - a) * (s - b) * (s - c);
      cout << sqrt(product) << endl;
      return 0;
    }
  input: "5 5 6\n"
  output: "12\n"
questions:
  - id: q1
    type: choice
    stem: |-
      This solves x + 2y = 11 and 3x − y = 5. What does it print?
    code: |
      int a = 1, b = 2, e = 11;
      int c = 3, d = -1, f = 5;
      int D = a * d - b * c;
      cout << (e * d - b * f) / D << " ";
      cout << (a * f - e * c) / D;
    options:
      - "4 3"
      - "-3 -4"
      - "1 5"
      - "3 4"
    optionFormat: code
    answer: D
    check: output
    explanation: |-
      D is −7, so x = −21 ÷ −7 and y = −28 ÷ −7. Check both equations: 1 and 5 fit the first but not the second.
  - id: q2
    type: choice
    stem: |-
      A trapezium has parallel sides `a` and `b` and height `h`. What fills the gap so that this prints its exact area?
    code: |
      int a = 4, b = 7, h = 3;
      double area = ____;
      cout << area;
    options:
      - (a + b) * h / 2
      - (a + b) * h / 2.0
      - a + b * h / 2.0
      - (a + b) / 2 * h
    optionFormat: code
    answer: B
    check: fill
    prints: '16.5'
    explanation: |-
      The area is half of 11 × 3, and dividing by `2.0` keeps the half. Dividing by `2` cuts the answer down to 16 before it is stored in the `double`.
  - id: q3
    type: truefalse
    stem: Doubling the radius of a circle doubles its area.
    answer: false
    explanation: The radius is squared in πr², so the area becomes four times as large.
