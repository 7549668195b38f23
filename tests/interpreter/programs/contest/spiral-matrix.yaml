source: |
  #include <bits/stdc++.h>
  using namespace std;
  int a[25][25],n,x=1,y,t;
  int main(){
  	cin>>n;
  	while(t<n*n){
  		while(y<n&&!a[x][y+1])a[x][++y]=++t;
  		while(x<n&&!a[x+1][y])a[++x][y]=++t;
  		while(y>1&&!a[x][y-1])a[x][--y]=++t;
  		while(x>1&&!a[x-1][y])a[--x][y]=++t;
  	}
  	for(int i=1;i<=n;i++){for(int j=1;j<=n;j++)cout<<setw(3)<<a[i][j];cout<<endl;}
  }
stdin: |
  4
stdout: |2
    1  2  3  4
   12 13 14  5
   11 16 15  6
   10  9  8  7
