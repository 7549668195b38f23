source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
    mt19937 engine(7);
    for (int count = 5; count <= 6; count++) {
      vector<int> cards(count);
      iota(cards.begin(), cards.end(), 1);
      shuffle(cards.begin(), cards.end(), engine);
      for (int card : cards) cout << card;
      cout << endl;
    }
    string word = "loopling";
    shuffle(word.begin(), word.end(), mt19937_64(3));
    cout << word << endl;
  }
stdout: |
  41235
  365412
  oongpill
