source: |
  #include <algorithm>
  #include <cstdio>
  std::pair<int, int> points[] = {{2, 1}, {1, 5}};
  int main() {
    sort(points, points + 2);
    printf("%d\n", points[0].second);
  }
stdout: |
  5
