source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <class A, class B>
  struct Couple {
    A left;
    B right;
  };
  template <class A, class B>
  Couple<B, A> mirror(Couple<A, B> couple) { return {couple.right, couple.left}; }
  int main() {
    auto mirrored = mirror(Couple<int, string>{1, "one"});
    cout << mirrored.left << mirrored.right << endl;
  }
stdout: |
  one1
