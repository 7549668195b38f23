source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
    string text = "aabccca", other = "abd", result;
    unique_copy(text.begin(), text.end(), back_inserter(result));
    remove_copy(text.begin(), text.end(), back_inserter(result), 'c');
    remove_copy_if(text.begin(), text.end(), back_inserter(result), [](char c) { return c < 'c'; });
    rotate_copy(text.begin(), text.begin() + 2, text.end(), back_inserter(result));
    set_symmetric_difference(text.begin(), text.end() - 1, other.begin(), other.end(), back_inserter(result));
    generate_n(back_inserter(result), 2, [] { return '!'; });
    cout << result << endl;
  }
stdout: |
  abcaaabacccbcccaaaacccd!!
