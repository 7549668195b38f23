source: |
  #include <bits/stdc++.h>
  using namespace std;
  int n,m,a[110][110],ans;
  const int dx[]={0,0,1,-1},dy[]={1,-1,0,0};
  void dfs(int x,int y){a[x][y]=0;for(int k=0;k<4;k++)if(a[x+dx[k]][y+dy[k]])dfs(x+dx[k],y+dy[k]);}
  int main(){
      cin>>n>>m;
      for(int i=1;i<=n;i++)for(int j=1;j<=m;j++)scanf("%1d",&a[i][j]);
      for(int i=1;i<=n;i++)for(int j=1;j<=m;j++)if(a[i][j])ans++,dfs(i,j);
      cout<<ans;
  }
stdin: |
  3 5
  11001
  01010
  10011
stdout: "4"
