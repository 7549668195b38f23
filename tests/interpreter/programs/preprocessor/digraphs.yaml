source: |
  #include <iostream>
  using namespace std;
  int main() {
      int a<:2:> = <%1, 2%>;
      cout << a<:1:> << endl;
  }
stdout: |
  2
