title: Big integers
level: 5
tags: [big-integers]
body: |
  A `long long` stops at about 9 × 10¹⁸. To add numbers with 100 digits, teach the computer the column method that you use on paper.

  Read each [big integer](term:big-integer) as a string. Turn each character into a digit with `c - '0'`. Store the digits **backwards**, with the ones at index 0. Then the columns line up, and the number can grow at the end.

  ![768 and 457 are stored backwards. Adding from index 0 with carries gives 5, 2, 2, 1, which is 1225](note-big-addition)

  **Add.** In each column, add both digits and the carry. Keep `sum % 10` and carry `sum / 10`. Do not forget the last carry!

  **Subtract** the smaller number from the larger. If a column goes below 0, add 10 to it and borrow 1 from the next.

  **Multiply.** Add `a[i] * b[j]` into `c[i + j]`, then do the carries. With n and m digits, this takes O(nm) steps and gives at most n + m digits.

  **Divide** by a small number d, starting from the **highest** digit. Work out `r = r * 10 + digit`. Write down `r / d` and keep `r % d`.

  **Compare.** The number with more digits is larger. If the lengths match, compare from the highest digit.

  Before printing, remove zeros from the front of the number. Keep one digit, so that zero prints as 0.
example:
  code: |
    #include <iostream>
    #include <string>
    using namespace std;

    int digit[205];

    int main() {
      for (int k = 0; k < 2; k++) {
        string s;
        cin >> s;
        int n = s.size();
        for (int i = 0; i < n; i++)
          digit[i] += s[n - 1 - i] - '0';
      }
      // Do the carries.
      for (int i = 0; i < 204; i++) {
        digit[i + 1] += digit[i] / 10;
        digit[i] %= 10;
      }
      int top = 204;
      while (top > 0 && digit[top] == 0)
        top--;
      for (int i = top; i >= 0; i--)
        cout << digit[i];
      cout << endl;
      return 0;
    }
  input: "99999999999999999999\n768\n"
  output: "100000000000000000767\n"
questions:
  - id: q1
    type: choice
    stem: This doubles 875, which is stored backwards. What fills the gap so that it prints `1750`?
    code: |
      int a[4] = {5, 7, 8, 0}, carry = 0;
      for (int i = 0; i < 4; i++) {
        int sum = a[i] * 2 + carry;
        a[i] = sum % 10;
        carry = ____;
      }
      for (int i = 3; i >= 0; i--)
        cout << a[i];
    options: ['sum % 10', 'a[i] / 10', 'sum - 10', 'sum / 10']
    optionFormat: code
    answer: D
    check: fill
    prints: '1750'
    explanation: The carry is the tens part of the sum. `a[i]` has already been cut down to one digit, so `a[i] / 10` is always 0.
  - id: q2
    type: choice
    stem: Which job starts from the highest digit?
    options: [Dividing by a small number, Adding two big integers, Subtracting two big integers, Multiplying by a small number]
    answer: A
    explanation: In division, the remainder passes down to the next lower digit. Carries and borrows involve the next higher digit, so the other jobs start from the ones.
  - id: q3
    type: truefalse
    stem: A 30-digit number times a 20-digit number has at most 50 digits.
    answer: true
    explanation: The numbers are below 10³⁰ and 10²⁰, so their product is below 10⁵⁰. It has 49 or 50 digits.
