source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <class T, int CAPACITY = 4>
  struct Shelf {
    T items[CAPACITY];
    int count = 0;
    void add(const T& item) { items[count++] = item; }
    int getFreeCount() const { return CAPACITY - count; }
  };
  int main() {
    Shelf<string> books;
    Shelf<double, 2> weights;
    books.add("atlas");
    weights.add(1.5);
    cout << books.items[0] << books.getFreeCount() << " " << weights.items[0] << weights.getFreeCount() << endl;
  }
stdout: |
  atlas3 1.51
