title: History and operating systems
level: 1
tags: [computer-history]
body: |
  ENIAC, shown to the world in the USA in 1946, was the first general-purpose electronic computer. It filled a large room. Your phone is millions of times faster.

  Computers shrank because their tiny switches changed. There were four generations.

  ![Four steps in time: vacuum tubes in the 1940s, transistors in the 1950s, integrated circuits in the 1960s and large-scale chips from the 1970s](note-computer-generations)

  **People to know**

  - **Charles Babbage** designed a computer made of gears. **Ada Lovelace** published a program for it in 1843.
  - **Alan Turing** described what any computer can do, and asked whether machines can think. Computing's top prize is the Turing Award.
  - **John von Neumann** described the stored-program design. The program sits in memory along with its data. Computers still work this way.
  - **Wang Xuan** led the invention of laser typesetting for Chinese characters.

  **Operating systems**

  When you switch on a computer, its [operating system](term:operating-system) takes charge. It starts apps, shares out memory, and looks after files and devices.

  Windows, Linux, macOS, Android, iOS and HarmonyOS are operating systems. They are **system software**. A browser, a game or a chat app is **application software**, which runs on top.
questions:
  - id: q1
    type: choice
    stem: What did the first generation of electronic computers use as switches?
    options: [Vacuum tubes, Transistors, Integrated circuits, Wooden gears]
    answer: A
    explanation: Vacuum tubes came first. Transistors were smaller and cooler, and replaced them in the second generation.
  - id: q2
    type: choice
    stem: Two apps both ask for more memory. What decides how to share it out?
    options: [The compiler, The web browser, The operating system, The integrated circuit]
    answer: C
    explanation: Sharing out memory is one of the operating system's jobs. A compiler only translates code.
  - id: q3
    type: truefalse
    stem: In von Neumann's design, the program and its data are both kept in memory.
    answer: true
    explanation: That is the stored-program idea. To do a new job you load a new program, with no need to rewire the machine.
