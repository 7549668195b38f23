source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <class T> class Secret;
  template <class T> void reveal(const Secret<T>& secret);
  template <class T>
  class Secret {
    T value;
    friend void reveal<>(const Secret<T>& secret);
  public:
    Secret(T value) : value(value) {}
  };
  template <class T> void reveal(const Secret<T>& secret) { cout << secret.value << endl; }
  int main() { reveal(Secret<int>(42)); }
stdout: |
  42
