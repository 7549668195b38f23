source: |
  #include <iostream>
  using namespace std;
  int best[4][31];
  int main() {
      int weights[] = {0, 7, 40, 3};
      for (int i = 1; i <= 3; i++) {
          int weight = weights[i];
          for (int j = 30; j >= 0; j--) {
              if (j < weight) best[i][j] = best[i - 1][j];
              else best[i][j] = best[i - 1][j - weight] + j;
              if (weight < j && j + 1 <= 30) best[i][j] += best[i][j + 1] % 5;
          }
      }
      cout << best[3][30] << " " << best[3][11] << " " << best[2][8] << endl;
  }
stdout: |
  59 25 12
