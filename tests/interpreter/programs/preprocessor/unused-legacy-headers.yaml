source: |-
  #include <cerrno>
  #include <ciso646>
  #include <clocale>
  #include <cstdio>
  #include <cwchar>
  #include <cwctype>
  #include <iosfwd>
  #include <locale>
  #include <streambuf>
  #include <typeinfo>
  #include <valarray>
  int main() { puts("1"); }
stdout: |
  1
