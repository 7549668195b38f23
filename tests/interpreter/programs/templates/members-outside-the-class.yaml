source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <class T>
  class Box {
    T content;
  public:
    Box(T content);
    ~Box();
    T open() const;
  };
  template <class U> Box<U>::Box(U content) : content(content) {}
  template <class T> Box<T>::~Box() { cout << " closed" << endl; }
  int main() {
    Box<char> box('x');
    cout << box.open();
  }
  template <class T> T Box<T>::open() const { return content; }
stdout: |
  x closed
