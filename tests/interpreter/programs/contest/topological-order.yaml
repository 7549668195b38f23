source: |
  #include <bits/stdc++.h>
  using namespace std;
  vector<int>G[105];int in[105];
  int main(){
      int n,m;cin>>n>>m;
      for(int u,v;m--;){cin>>u>>v;G[u].emplace_back(v);++in[v];}
      set<int>s;
      for(int i=1;i<=n;i++)if(!in[i])s.insert(i);
      while(!s.empty()){int u=*s.begin();s.erase(s.begin());cout<<u<<' ';for(int v:G[u])if(--in[v]==0)s.insert(v);}
  }
stdin: |
  4 3
  3 1
  1 2
  4 2
stdout: "3 1 4 2 "
