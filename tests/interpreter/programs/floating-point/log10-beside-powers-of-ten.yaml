source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
    long long power;
    cin >> power;
    for (int digits = 1; digits <= 18; digits++) {
      power *= 10;
      cout << (int)log10(power - 1) << "/" << (int)log10(power) << "/" << ceil(log10(1.0 / power)) << " ";
    }
    cout << endl;
  }
stdin: |
  1
stdout: |
  0/1/-1 1/2/-2 2/3/-3 3/4/-4 4/5/-5 5/6/-6 6/7/-7 7/8/-8 8/9/-9 9/10/-10 10/11/-11 11/12/-12 12/13/-13 13/14/-14 15/15/-15 16/16/-16 17/17/-17 18/18/-18 
