source: |
  #include<bits/stdc++.h>
  using namespace std;
  int fa[5005],n,m,ans;
  struct E{int u,v,w;}e[20005];
  int find(int x){return x==fa[x]?x:fa[x]=find(fa[x]);}
  int main(){
  	cin>>n>>m;iota(fa,fa+n+1,0);
  	for(int i=0;i<m;i++)cin>>e[i].u>>e[i].v>>e[i].w;
  	sort(e,e+m,[](const E&a,const E&b){return a.w<b.w;});
  	for(int i=0;i<m;i++){int x=find(e[i].u),y=find(e[i].v);if(x^y)fa[x]=y,ans+=e[i].w;}
  	cout<<ans;
  }
stdin: |
  4 5
  1 2 2
  1 3 2
  1 4 3
  2 3 4
  3 4 3
stdout: "7"
