source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  struct Student {
      string name;
      int age;
      double score;
  };
  int main() {
      Student a = {"Ann", 9, 9.5}, b{"Bo"}, c = {};
      cout << a.name << " " << a.score << " " << b.age << " " << c.name.size() << endl;
      return 0;
  }
stdout: |
  Ann 9.5 0 0
