source: |
  #include <iostream>
  using namespace std;
  int edge[2];
  struct edge { int to; } first = {3};
  int main() {
      edge[1] = first.to;
      cout << edge[1] << endl;
  }
stdout: |
  3
