source: |-
  #include <iostream>
  using namespace std;
  struct Node {
      int value;
      Node* next;
  };
  int main() {
      Node* head = nullptr;
      for (int i = 1; i <= 4; i++) head = new Node{i, head};
      Node* previous = nullptr;
      while (head) {
          Node* following = head->next;
          head->next = previous;
          previous = head;
          head = following;
      }
      for (Node* p = previous; p; p = p->next) cout << p->value;
      return 0;
  }
stdout: "1234"
