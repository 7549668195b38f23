source: |
  #include<bits/stdc++.h>
  using namespace std;
  char g[105][105];
  int main(){
  	int n,m;scanf("%d %d",&n,&m);
  	for(int i=1;i<=n;i++)scanf("%s",g[i]+1);
  	for(int i=1;i<=n;i++){
  		for(int j=1;j<=m;j++){
  			int c=0;
  			for(int p=-1;p<2;p++)for(int q=-1;q<2;q++)c+=g[i+p][j+q]=='*';
  			g[i][j]=='*'?cout<<'*':cout<<c;
  		}
  		cout<<endl;
  	}
  }
stdin: |
  3 4
  *...
  ..*.
  ....
stdout: |
  *211
  12*1
  0111
