source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <class T> void describe(T) { cout << "value "; }
  template <class T> void describe(T*) { cout << "pointer "; }
  int main() {
    const char* word = "hi";
    describe(word);
    describe(*word);
    cout << endl;
  }
stdout: |
  pointer value 
