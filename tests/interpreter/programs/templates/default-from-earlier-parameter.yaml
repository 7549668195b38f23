source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <class T, class Before = less<T>>
  struct Best {
    T value;
    void offer(T other) { if (Before()(other, value)) value = other; }
  };
  int main() {
    Best<int> lowest = {5};
    Best<int, greater<int>> highest = {5};
    for (int x : {2, 9}) lowest.offer(x), highest.offer(x);
    cout << lowest.value << highest.value << endl;
  }
stdout: |
  29
