source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <class T>
  struct Tally {
    static int count;
    Tally() { count++; }
  };
  template <class T> int Tally<T>::count = 10;
  int main() {
    Tally<int> first, second;
    Tally<char> third;
    cout << Tally<int>::count << " " << Tally<char>::count << endl;
  }
stdout: |
  12 11
