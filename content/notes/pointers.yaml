title: Pointers
level: 4
tags: [pointers]
body: |
  Memory is like a long street of numbered houses. Each variable lives at an [address](term:memory-address). A [pointer](term:pointer) is a variable that holds an address, like a note saying where a friend lives.

  ```cpp
  int score = 7;
  int *p = &score;
  *p = 9;  // score is now 9
  ```

  ![The pointer p holds 1000, which is the address of score. An arrow leads from p to score, which holds 7](note-pointer)

  - `int *p` declares a pointer to an `int`.
  - `&score` means "the address of score".
  - `*p` means "the variable that p points at". Following a pointer is called [dereferencing](term:dereference).

  `*p = 9` changes the score. `p = &other` makes p point somewhere else, and leaves the score alone.

  A pointer to nothing holds `nullptr`. Never dereference it, or a pointer that has not been given a value.

  **Arrays**

  An array's name can be used as a pointer to its first element. Adding 1 moves a pointer on by one **element**, not one byte. So `*(a + 2)` is the same as `a[2]`.

  **Functions and structs**

  Give a function an address and it can change your variable, as in the example. If `p` points at a struct, `p->age` is short for `(*p).age`.

  Take care with `int *p, q;`. Only p is a pointer. q is a plain `int`.
example:
  code: |
    #include <iostream>
    using namespace std;

    void addBonus(int *p) {
      *p += 10;
    }

    int main() {
      int score = 7;
      addBonus(&score);
      cout << score << endl;

      int a[3] = {4, 5, 6};
      addBonus(a + 2);
      cout << a[2] << endl;
      return 0;
    }
  output: |
    17
    16
questions:
  - id: q1
    type: choice
    stem: What does this print?
    code: |
      int x = 1, y = 2;
      int *p = &x;
      p = &y;
      *p = 5;
      cout << x << " " << y;
    options: ['5 2', '5 5', '1 5', '2 5']
    optionFormat: code
    answer: C
    check: output
    explanation: '`p = &y` moves the pointer and does not touch x. After that, `*p` is y.'
  - id: q2
    type: choice
    stem: What does this print?
    code: |
      int a[4] = {10, 20, 30, 40};
      int *p = a + 1;
      cout << *p + 1 << " " << *(p + 1);
    options: ['30 30', '11 20', '21 21', '21 30']
    optionFormat: code
    answer: D
    check: output
    explanation: 'p points at 20. `*p + 1` takes that value and adds 1. The brackets in `*(p + 1)` move to the next element first.'
  - id: q3
    type: truefalse
    stem: After `int *p = nullptr;` it is safe to write `*p = 3;`.
    answer: false
    explanation: p points at nothing, so there is nowhere to put the 3. The program will usually crash.
