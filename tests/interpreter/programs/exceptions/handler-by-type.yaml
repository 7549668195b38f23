source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      for (int i = 0; i < 4; i++) try {
              if (i == 0) throw 1;
              if (i == 1) throw 2.5;
              if (i == 2) throw "text";
              throw 'c';
          } catch (int n) {
              cout << n << endl;
          } catch (double d) {
              cout << d << endl;
          } catch (const char* s) {
              cout << s << endl;
          } catch (...) {
              puts("other");
          }
      return 0;
  }
stdout: |
  1
  2.5
  text
  other
