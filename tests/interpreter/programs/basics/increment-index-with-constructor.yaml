source: |
  #include <bits/stdc++.h>
  using namespace std;
  struct Ticket {
    int number;
    Ticket(int number = 0) : number(number) {}
  };
  Ticket tickets[4];
  int main() {
    int issued = 0;
    tickets[++issued] = Ticket(issued);
    tickets[++issued] = {issued};
    cout << tickets[1].number << " " << tickets[2].number << endl;
  }
stdout: |
  0 1
