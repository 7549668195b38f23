source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cout << 010 << " " << 0x1F << " " << 0XaB << " " << 0b101 << " " << 0 << " " << 10u
           << " " << 10L << " " << 10ULL << endl;
      return 0;
  }
stdout: |
  8 31 171 5 0 10 10 10
