title: Memory and storage
level: 2
tags: [storage]
body: |
  The power goes off and your unsaved drawing is gone. Yesterday's saved drawing is safe. They were kept in different places.

  - [RAM](term:ram) holds the programs that are running. It can be read and changed, and it is **wiped without power**.
  - [ROM](term:rom) holds the start-up instructions. In normal use it is only read. It keeps its contents without power.
  - [Cache](term:cache) sits between the CPU and RAM. It keeps copies of the data being used most, so the CPU waits less. It is wiped without power too.
  - **Disks** and USB drives are external storage. They keep your files without power.

  Fastest of all are the **registers**, a few tiny stores inside the CPU.

  ![From fastest and smallest to slowest and largest: registers, cache, RAM and disk](note-storage-speeds)

  **Measuring data**

  A [bit](term:bit) is one 0 or 1. Eight bits make a [byte](term:byte), written B. In the exam, each larger unit is 1024 times the one before.

  | Unit | Size |
  | --- | --- |
  | 1 KB | 1024 B |
  | 1 MB | 1024 KB |
  | 1 GB | 1024 MB |
  | 1 TB | 1024 GB |

  `sizeof` tells you how many bytes a type takes.
example:
  code: |
    #include <iostream>
    using namespace std;

    int main() {
      cout << "char " << sizeof(char);
      cout << "\nint " << sizeof(int);
      cout << "\ndouble " << sizeof(double);
      cout << endl;
      return 0;
    }
  output: |
    char 1
    int 4
    double 8
questions:
  - id: q1
    type: choice
    stem: Which of these loses its contents when the power goes off?
    options: [ROM, A USB drive, RAM, A hard disk]
    answer: C
    explanation: RAM needs power to remember. ROM has a similar name, but it keeps its contents, as disks and USB drives do.
  - id: q2
    type: blank
    stem: An `int` takes 4 bytes. How many `int` values fit in 1 KB?
    answer: 256
    explanation: 1 KB is 1024 bytes, and 1024 ÷ 4 = 256.
  - id: q3
    type: truefalse
    stem: Cache is faster than RAM, but it holds less.
    answer: true
    explanation: Fast memory costs more, so a computer has only a little. The cache holds just the data that is being used most.
