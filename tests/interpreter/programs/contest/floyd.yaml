source: |
  #include <bits/stdc++.h>
  using namespace std;
  int d[101][101],n,m;
  int main(){
  	memset(d,63,sizeof d);cin>>n>>m;
  	while(m--){int a,b,c;cin>>a>>b>>c;d[a][b]=d[b][a]=min(d[a][b],c);}
  	for(int k=1;k<=n;k++)for(int i=1;i<=n;i++)for(int j=1;j<=n;j++)d[i][j]=min(d[i][j],d[i][k]+d[k][j]);
  	for(int i=2;i<=n;i++)if(d[1][i]>1e9)puts("不连通");else cout<<d[1][i]<<endl;
  }
stdin: |
  4 3
  1 2 5
  2 3 1
  1 3 9
stdout: |
  5
  6
  不连通
