source: |
  #include<bits/stdc++.h>
  using namespace std;
  const int N=1010;
  vector<int> g[N];int f[N][11],dep[N];
  void dfs(int u,int p=0){dep[u]=dep[f[u][0]=p]+1;for(int i=1;i<=10;i++)f[u][i]=f[f[u][i-1]][i-1];for(auto v:g[u])dfs(v,u);}
  int lca(int a,int b){
  	if(dep[a]<dep[b])swap(a,b);
  	while(dep[a]>dep[b])a=f[a][__lg(dep[a]-dep[b])];
  	if(a==b)return a;
  	for(int i=10;i>=0;i--)if(f[a][i]!=f[b][i])a=f[a][i],b=f[b][i];
  	return f[a][0];
  }
  int main(){int n,a,b;cin>>n;for(int i=2;i<=n;i++){cin>>a;g[a].push_back(i);}dfs(1);while(cin>>a>>b)cout<<lca(a,b)<<"\n";}
stdin: |
  6
  1 1 2 2 4
  6 5
  6 3
stdout: |
  2
  1
