source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  enum class Direction { Up, Down };
  int main() {
      Direction d = Direction::Down;
      switch (d) {
          case Direction::Up:
              puts("up");
              break;
          case Direction::Down:
              puts("down");
      }
      cout << (static_cast<int>(d)) << endl;
      return 0;
  }
stdout: |
  down
  1
