source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  template <class T>
  void print(const vector<T>& v) {
      for (const T& x : v) cout << x << ' ';
  }
  template <class T>
  void exchangeValues(T& a, T& b) {
      T t = a;
      a = b;
      b = t;
  }
  int main() {
      vector<char> v = {'a', 'b'};
      exchangeValues(v[0], v[1]);
      print(v);
      print(vector<int>(2, 7));
      return 0;
  }
stdout: "b a 7 7 "
