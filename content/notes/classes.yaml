title: Classes
level: 6
tags: [classes]
body: |
  A money box holds coins. You may drop coins in or ask for the total, but you cannot reach inside. A [class](term:class) keeps data together with the functions that may use it.

  The class is the design. Each thing made from it is an [object](term:object) with its own data.

  ![A money box object. Its private coins are inside. Outside code can reach only the public functions add and getCoins](note-class-box)

  **Who may use a member?**

  - `public`: any code.
  - `private`: only the class's own functions, and any that it names as a `friend`.
  - `protected`: those, and classes built on this one.

  Members of a `class` are private unless you say otherwise. Members of a `struct` are public. Hiding the data is called [encapsulation](term:encapsulation).

  **Beginning and ending**

  A [constructor](term:constructor) runs when an object is made. It has the class's name and **no return type**. A class can have several, with different parameters. If you write none, C++ supplies one with no parameters.

  A [destructor](term:destructor), such as `~MoneyBox()`, runs when the object's life ends. A class has only one, and it takes no parameters. Local objects are destroyed in the **reverse** of the order they were made.

  **Two more words**

  Inside a member function, `this` points to the object that it was called on. A `static` data member is shared by all objects of the class.
example:
  code: |
    #include <iostream>
    using namespace std;

    class MoneyBox {
    private:
      int coins;

    public:
      MoneyBox(int start) : coins(start) {}
      void add(int n) {
        if (n > 0) coins += n;
      }
      int getCoins() { return coins; }
    };

    int main() {
      MoneyBox mine(5), yours(0);
      mine.add(3);
      mine.add(-100);  // refused
      cout << mine.getCoins() << endl;
      cout << yours.getCoins() << endl;
      return 0;
    }
  output: |
    8
    0
questions:
  - id: q1
    type: choice
    stem: What does this print?
    code: |
      class Lamp {
        int id;
      public:
        Lamp(int n) : id(n) { cout << id; }
        ~Lamp() { cout << id; }
      };

      int main() {
        Lamp a(1);
        Lamp b(2);
      }
    options: ['1221', '1212', '1122', '12']
    optionFormat: code
    answer: A
    check: output
    explanation: The constructors print 1 and 2. When `main` ends, the objects are destroyed in reverse order, so b goes before a.
  - id: q2
    type: choice
    stem: Why does this code not compile?
    code: |
      class Pet {
        int age;
      };

      int main() {
        Pet cat;
        cat.age = 3;
      }
    options: ['`Pet` has no constructor', '`age` is private', '`cat` must be made with `new`', '`Pet` has no destructor']
    answer: B
    check: compileError
    explanation: Members of a class start out private, so `main` cannot use `age`. C++ supplies the missing constructor and destructor.
  - id: q3
    type: truefalse
    stem: Each object has its own copy of a `static` data member.
    answer: false
    explanation: There is one copy for the whole class. That makes it handy for counting how many objects have been made.
