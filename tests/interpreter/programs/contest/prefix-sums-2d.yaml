source: |
  #include<bits/stdc++.h>
  using namespace std;
  int s[105][105];
  void solve(){
  	int n,m,x1,y1,x2,y2;cin>>n>>m;
  	for(int i=1;i<=n;i++)for(int j=1;j<=m;j++){cin>>s[i][j];s[i][j]+=s[i-1][j]+s[i][j-1]-s[i-1][j-1];}
  	cin>>x1>>y1>>x2>>y2;
  	cout<<s[x2][y2]-s[x1-1][y2]-s[x2][y1-1]+s[x1-1][y1-1]<<endl;
  }
  int32_t main(){
  	//freopen("sum.in","r",stdin);
  	int _=1;
  	while(_--)solve();
  	return 0;
  }
stdin: |
  2 3
  1 2 3
  4 5 6
  1 2 2 3
stdout: |
  16
