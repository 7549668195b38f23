source: |-
  #include <iostream>
  using namespace std;
  class Buffer {
  public:
      int* data;
      Buffer(int v) { data = new int(v); }
      Buffer(const Buffer& o) { data = new int(*o.data); }
      ~Buffer() { delete data; }
  };
  int main() {
      Buffer a(1), b = a;
      *b.data = 2;
      cout << *a.data << " " << *b.data << endl;
      return 0;
  }
stdout: |
  1 2
