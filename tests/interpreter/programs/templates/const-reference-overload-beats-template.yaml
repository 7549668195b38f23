source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <class T> void show(T) { cout << "any "; }
  void show(const string&) { cout << "string "; }
  int main() {
    string word = "hi";
    show(word);
    show(1);
    cout << endl;
  }
stdout: |
  string any 
