source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <class T>
  struct Source {
    virtual T produce() = 0;
  };
  template <class T>
  struct Doubler : Source<T> {
    T seed;
    Doubler(T seed) : seed(seed) {}
    T produce() override { return seed + seed; }
  };
  int main() {
    Doubler<string> doubler("ab");
    Source<string>& source = doubler;
    cout << source.produce() << endl;
  }
stdout: |
  abab
