source: |-
  #include <chrono>
  #include <complex>
  #include <iostream>
  #include <random>
  #include <unistd.h>
  int main() { std::cout << 1 << std::endl; }
stdout: |
  1
