source: |
  #include <bits/stdc++.h>
  using namespace std;
  int n,ans;bool c[20],d1[40],d2[40];
  void dfs(int r){
  	if(r>n){ans++;return ;}
  	for(int i=1;i<=n;i++)if(!c[i]&&!d1[r+i]&&!d2[r-i+n]){
  		c[i]=d1[r+i]=d2[r-i+n]=1;
  		dfs(r+1);
  		c[i]=d1[r+i]=d2[r-i+n]=0;//回溯
  	}
  }
  int main(){cin>>n;dfs(1);cout<<ans;}
stdin: |
  7
stdout: "40"
