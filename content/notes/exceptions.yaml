title: Exceptions
level: 4
tags: [exceptions]
body: |
  A function is asked to share 12 sweets among 0 children. There is no sensible answer to return. It can raise an alarm instead, called an [exception](term:exception).

  - `throw` raises the alarm and sends a value with it.
  - `try` marks the code where an alarm might go off.
  - `catch` deals with it.

  ![A throw jumps over the rest of the try block to the matching catch. The program then carries on after the catch](note-exception-path)

  After a `throw`, the rest of the `try` block is **skipped**. The program runs the matching `catch`, then carries on below it. It never goes back. If nothing is thrown, no `catch` runs.

  **Which catch?**

  They are tried from the top, and only the **first** one whose type matches runs. Numbers are not converted, so `catch (double e)` does not catch an `int`. Text in quotes is a `const char *`, not a `string`.

  `catch (...)` catches anything, and must come last.

  If a function has no matching `catch`, the exception passes to the function that called it. If nobody catches it, the program stops.

  **Ready-made exceptions**

  `<stdexcept>` has types such as `runtime_error` and `out_of_range`. `catch (exception &e)` catches them all, and `e.what()` gives the message.

  Dividing a whole number by zero does **not** throw a C++ exception. You must check first and throw one yourself.
example:
  code: |
    #include <iostream>
    #include <stdexcept>
    using namespace std;

    int share(int sweets, int children) {
      if (children == 0)
        throw runtime_error("No children");
      return sweets / children;
    }

    int main() {
      try {
        cout << share(12, 4) << endl;
        cout << share(12, 0) << endl;
        cout << "All shared" << endl;
      } catch (exception &e) {
        cout << e.what() << endl;
      }
      cout << "Bye" << endl;
      return 0;
    }
  output: |
    3
    No children
    Bye
questions:
  - id: q1
    type: choice
    stem: What does this print?
    code: |
      try {
        cout << 1;
        throw 9;
        cout << 2;
      } catch (int e) {
        cout << 3;
      }
      cout << 4;
    options: ['134', '1324', '13', '1234']
    optionFormat: code
    answer: A
    check: output
    explanation: The throw skips the 2 for good. The catch prints 3, and then the program carries on to print 4.
  - id: q2
    type: choice
    stem: What does this print?
    code: |
      try {
        throw 2.5;
      } catch (int e) {
        cout << "whole";
      } catch (...) {
        cout << "other";
      }
    options: [whole, other, wholeother, '2.5']
    optionFormat: code
    answer: B
    check: output
    explanation: 2.5 is a `double`. It is not converted to fit `catch (int e)`, so `catch (...)` takes it.
  - id: q3
    type: truefalse
    stem: An exception thrown inside a function can be caught by the function that called it.
    answer: true
    explanation: An exception travels back through the calls until it meets a matching `catch`.
