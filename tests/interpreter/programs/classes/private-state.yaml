source: |-
  #include <iostream>
  using namespace std;
  class Account {
      int balance;

  public:
      Account() : balance(0) {}
      void deposit(int n) { balance += n; }
      int getBalance() const { return balance; }
  };
  int main() {
      Account a;
      a.deposit(5);
      cout << a.getBalance() << endl;
      return 0;
  }
stdout: |
  5
