source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
    int* numbers = NULL;
    for (int count = 1; count <= 3; count++) {
      numbers = (int*)realloc(numbers, count * sizeof(int));
      numbers[count - 1] = count * count;
    }
    cout << numbers[0] << numbers[1] << numbers[2] << endl;
    free(numbers);
  }
stdout: |
  149
