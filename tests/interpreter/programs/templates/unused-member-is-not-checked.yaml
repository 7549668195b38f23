source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <class T>
  struct Holder {
    T value;
    int getLength() { return value.size(); }
  };
  int main() {
    Holder<int> number = {7};
    Holder<string> word = {"four"};
    cout << number.value << word.getLength() << endl;
  }
stdout: |
  74
