source: |-
  #include <iostream>
  #include <set>
  using namespace std;
  struct Card {
      int rank, suit;
      bool operator<(const Card& o) const { return rank < o.rank; }
  };
  int main() {
      set<Card> s;
      s.insert({2, 1});
      s.insert({2, 3});
      s.insert({1, 4});
      cout << s.size() << " " << s.rbegin()->suit << endl;
      return 0;
  }
stdout: |
  2 1
