source: |-
  #include <iostream>
  using namespace std;
  int nextId = 0;
  struct Item {
      int id;
      Item() : id(nextId++) {}
      ~Item() { cout << id; }
  };
  int main() {
      Item* heap = new Item[2];
      Item local[3];
      delete[] heap;
      return 0;
  }
stdout: "10432"
