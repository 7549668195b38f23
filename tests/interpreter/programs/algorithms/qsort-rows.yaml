source: |
  #include <bits/stdc++.h>
  using namespace std;
  int compareWords(const void* a, const void* b) { return strcmp((const char*)a, (const char*)b); }
  int main() {
    char words[3][8] = {"pear", "fig", "melon"};
    qsort(words, 3, sizeof(words[0]), compareWords);
    for (int i = 0; i < 3; i++) puts(words[i]);
  }
stdout: |
  fig
  melon
  pear
