title: Inheritance and polymorphism
level: 6
tags: [inheritance]
body: |
  Every animal has a name and makes a sound. A dog is an animal that can also fetch. With [inheritance](term:inheritance), you write the shared part only once.

  `class Dog : public Animal` makes a **derived class**, Dog, from a **base class**, Animal.

  ![Dog and Cat both inherit from Animal. Each has its own version of speak](note-inheritance)

  Dog's functions can use Animal's `public` and `protected` members, but not its `private` ones. If you inherit with `private` instead of `public`, the inherited members become private in Dog.

  When a Dog is made, the **base** constructor runs first. When it is destroyed, the base destructor runs **last**.

  **One call, many behaviours**

  An `Animal` pointer or reference can lead to a Dog. Which `speak()` runs then?

  - If it is a [virtual function](term:virtual-function), the **real object** decides. Dog's version runs.
  - If it is not virtual, the **pointer's type** decides. Animal's version runs.

  Letting the object decide is [polymorphism](term:polymorphism). It needs a pointer or a reference. Copying a Dog into an `Animal` variable keeps only the Animal part.

  `virtual void speak() = 0;` is a **pure virtual** function. It makes the class **abstract**, so you cannot make an object of that class itself.

  If you `delete` through a base pointer, the base destructor must be virtual. A constructor can never be virtual.
example:
  code: |
    #include <iostream>
    using namespace std;

    class Animal {
    public:
      virtual void speak() = 0;
    };

    class Dog : public Animal {
    public:
      void speak() override {
        cout << "Woof" << endl;
      }
    };

    class Cat : public Animal {
    public:
      void speak() override {
        cout << "Miaow" << endl;
      }
    };

    int main() {
      Dog rex;
      Cat tom;
      Animal *pets[2] = {&rex, &tom};
      for (int i = 0; i < 2; i++)
        pets[i]->speak();
      return 0;
    }
  output: |
    Woof
    Miaow
questions:
  - id: q1
    type: choice
    stem: What does this print?
    code: |
      struct Bird {
        void eat() { cout << "seed "; }
        virtual void go() { cout << "fly"; }
      };
      struct Penguin : Bird {
        void eat() { cout << "fish "; }
        void go() { cout << "swim"; }
      };

      int main() {
        Penguin pip;
        Bird *b = &pip;
        b->eat();
        b->go();
      }
    options: [fish swim, seed fly, seed swim, fish fly]
    optionFormat: code
    answer: C
    check: output
    explanation: '`eat` is not virtual, so the pointer''s type picks the Bird version. `go` is virtual, so the real Penguin decides.'
  - id: q2
    type: choice
    stem: A member should be usable in derived classes, but not in `main`. Which word do you give it?
    options: [private, public, virtual, protected]
    optionFormat: code
    answer: D
    explanation: '`protected` lets derived classes in and keeps other code out. `private` would keep derived classes out too.'
  - id: q3
    type: truefalse
    stem: When a derived object is made, the base class's constructor runs before its own.
    answer: true
    explanation: The base part is built first, like the ground floor of a house. Destructors run the other way round.
