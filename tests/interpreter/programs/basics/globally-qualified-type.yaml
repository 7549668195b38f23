source: |
  #include <iostream>
  using namespace std;
  typedef int Count;
  int main() {
      ::Count count = 2;
      ::std::string text(count, 'a');
      cout << text << endl;
  }
stdout: |
  aa
