source: |-
  #include <iostream>
  using namespace std;
  int main() {
      for (int i = 1; i < 9; i++)
          for (int j = 1; j < 9; j++)
              if (i * j == 12) {
                  cout << i << " " << j << endl;
                  goto finished;
              }
  finished:
      cout << "end";
      return 0;
  }
stdout: |-
  2 6
  end
