title: Equations and areas
level: 8
tags: [algebra-geometry]
body: |
  **One unknown**

  Three pens and a 4-coin rubber cost 19 coins. That is the [linear equation](term:linear-equation) 3x + 4 = 19. Do the same thing to both sides. Take away 4, then divide by 3, and x = 5.

  In general, ax + b = 0 gives x = −b ÷ a, as long as a is not 0.

  **Two unknowns**

  Suppose x + y = 10 and x − y = 4. Add the equations and y disappears: 2x = 14. So x = 7 and y = 3.

  For ax + by = e and cx + dy = f, first work out D = ad − bc.

  - x = (ed − bf) ÷ D
  - y = (af − ec) ÷ D

  If D is 0, there is no single answer. There are either none or endlessly many.

  **Areas**

  ![A triangle is half of base times height. A trapezium is half of a plus b, times height. A circle is pi times r squared](note-areas)

  A rectangle or parallelogram has area base × height. The distance round a circle is 2πr.

  If you know a triangle's three sides, use **Heron's formula**. Let s be half of a + b + c. The area is the square root of s(s − a)(s − b)(s − c). Any two sides must add up to more than the third.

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
    type: blank
    stem: A shed holds 12 bicycles and tricycles altogether. They have 29 wheels. How many are tricycles?
    answer: 5
    explanation: The equations are b + t = 12 and 2b + 3t = 29. Double the first and take it from the second to get t = 5.
  - id: q2
    type: choice
    stem: What fills the gap so that this prints the triangle's exact area?
    code: |
      int base = 5, height = 3;
      double area = ____;
      cout << area;
    options: ['base * height / 2', '1 / 2 * base * height', 'base / 2 * height', 'base * height / 2.0']
    optionFormat: code
    answer: D
    check: fill
    prints: '7.5'
    explanation: Dividing by `2.0` keeps the half and gives 7.5. `base * height / 2` is already cut down to 7 before it is stored in the `double`.
  - id: q3
    type: truefalse
    stem: Doubling the radius of a circle doubles its area.
    answer: false
    explanation: The radius is squared in πr², so the area becomes four times as large.
