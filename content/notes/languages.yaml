title: Kinds of language
level: 2
tags: [languages]
body: |
  A CPU cannot read `cout`. It understands only patterns of 0s and 1s. People find those hard, so they invented easier languages.

  - [Machine language](term:machine-language) is 0s and 1s. It is the only language that a CPU runs directly.
  - [Assembly language](term:assembly-language) swaps each pattern for a short word, such as `ADD`. An assembler turns the words back into patterns.
  - A [high-level language](term:high-level-language) looks like words and maths: `total = a + b`. C, C++, Java, Python and Scratch are high-level.

  Machine and assembly languages are **low-level**. Each belongs to one kind of CPU. High-level code can move to a different kind of computer with few changes.

  **Two ways to translate**

  ![A compiler turns source code into a program file that is run later. An interpreter takes source code and runs it as it goes](note-compile-interpret)

  A [compiler](term:compiler) translates the whole program first, like translating a book. C and C++ are usually compiled. If you change the code, you must compile it again.

  An [interpreter](term:interpreter) translates and runs as it goes, like someone translating a speech. Python is usually interpreted.

  C is **procedural**: a program is a set of steps. C++ and Java are also **object-oriented**: they can bundle data with the actions that use it.
questions:
  - id: q1
    type: choice
    stem: Which language can a CPU run with no translation?
    options: [Assembly language, C++, Python, Machine language]
    answer: D
    explanation: Only machine language runs directly. Assembly language is close to it, but still needs an assembler.
  - id: q2
    type: choice
    stem: Mei edits and saves her `.cpp` file. She opens the program file that she made earlier, and nothing has changed. What did she forget?
    options: [To restart the computer, To compile the code again, To add a comment, To turn the code into Python]
    answer: B
    explanation: The program file was translated from the old code. Saving changes only the source code, so she must compile it again.
  - id: q3
    type: truefalse
    stem: C++ is a high-level language.
    answer: true
    explanation: C++ is written with words and maths, and the same code can be compiled for many kinds of CPU.
