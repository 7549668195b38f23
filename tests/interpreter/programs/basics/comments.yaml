source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a = 1; /* a = 2; // */  // a = 3; /*
      cout << a << " " << "/* kept */" << " " << "// kept" << endl;
      return 0;
  }
stdout: |
  1 /* kept */ // kept
