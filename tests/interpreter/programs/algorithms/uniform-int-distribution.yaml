source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
    mt19937 twister(1);
    default_random_engine simple(1);
    uniform_int_distribution<> die(1, 6);
    uniform_int_distribution<long long> wide(-5, 1000000000000LL);
    for (int i = 0; i < 5; i++) {
      cout << die(twister) << " ";
      cout << die(simple) << " ";
      cout << wide(twister) << endl;
    }
  }
stdout: |
  3 1 999526182791
  6 1 550290308
  2 5 997062724426
  2 3 91897614460
  2 4 388031228648
