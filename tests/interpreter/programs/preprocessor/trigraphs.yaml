source: |
  #include <iostream>
  using namespace std;
  int main() {
      cout << "What??!" << R"(What??!)" << endl;
  }
stdout: |
  What|What??!
