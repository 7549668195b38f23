source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <class T> class Chain;
  template <class T>
  class Link {
    T value;
    Link<T>* next;
    friend class Chain<T>;
  };
  template <class T>
  class Chain {
    Link<T>* head = nullptr;
  public:
    void push(T value) {
      Link<T>* link = new Link<T>;
      link->value = value;
      link->next = head;
      head = link;
    }
    T getSecond() { return head->next->value; }
  };
  int main() {
    Chain<int> chain;
    chain.push(1);
    chain.push(2);
    cout << chain.getSecond() << endl;
  }
stdout: |
  1
