source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main(){
  	int n;cin>>n;
  	for(int i=1;i<=n;i++,puts(""))
  		for(int j=1;j<=n;j++)
  			putchar(abs(i-n/2-1)+abs(j-n/2-1)==n/2?'#':'.');
  }
stdin: |
  7
stdout: |
  ...#...
  ..#.#..
  .#...#.
  #.....#
  .#...#.
  ..#.#..
  ...#...
