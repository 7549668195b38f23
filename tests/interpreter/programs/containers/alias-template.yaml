source: |-
  #include <bits/stdc++.h>
  using namespace std;
  template <class T>
  using MinHeap = priority_queue<T, vector<T>, greater<T>>;
  int main() {
      MinHeap<int> heap;
      heap.push(2);
      heap.push(1);
      cout << heap.top() << endl;
  }
stdout: |
  1
