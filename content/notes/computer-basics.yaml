title: Parts of a computer
level: 1
tags: [computer-basics]
body: |
  You tap 7 + 5 on a tablet and 12 appears. Several parts worked together to do that.

  ![Data goes from an input device to the CPU and on to an output device. The CPU, made of the control unit and the arithmetic unit, swaps data with memory](note-computer-parts)

  - **Input devices** bring data in: keyboard, mouse, microphone, camera, scanner and sensors.
  - **Memory** holds the running program and its data.
  - The **control unit** reads each instruction and tells the other parts what to do.
  - The **arithmetic unit** adds, subtracts and compares.
  - **Output devices** send results out: screen, speaker and printer.

  The control unit and the arithmetic unit together make the [CPU](term:cpu), also called the processor. A touch screen is both an input device and an output device.

  Parts that you can touch are [hardware](term:hardware). Programs are [software](term:software). Inside the computer, everything is stored as 0s and 1s, even pictures and songs.

  **Making a C++ program** takes four steps. Write the code in an editor and save it as a `.cpp` file. Let the [compiler](term:compiler) translate it. Run it. Then debug it, which means finding and fixing its mistakes. An IDE, such as Dev-C++, is one app with tools for all four.
questions:
  - id: q1
    type: choice
    stem: A toy robot hears you clap and then flashes a light. Which of its parts is an input device?
    options: [The light, The microphone, The processor, The battery]
    answer: B
    explanation: The microphone brings the sound into the robot. The light sends a result out, so it is an output device.
  - id: q2
    type: choice
    stem: Which two parts make up the CPU?
    options: [Memory and hard disk, Keyboard and control unit, Arithmetic unit and screen, Control unit and arithmetic unit]
    answer: D
    explanation: The control unit gives the orders and the arithmetic unit calculates. Memory works closely with the CPU, but it is a separate part.
  - id: q3
    type: truefalse
    stem: A compiler is a piece of hardware.
    answer: false
    explanation: A compiler is a program, and programs are software. You cannot pick one up.
