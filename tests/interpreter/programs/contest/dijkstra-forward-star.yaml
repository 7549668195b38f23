source: |
  #include<bits/stdc++.h>
  using namespace std;
  const int N=1e5+5;
  struct edge{int to,nxt,w;}e[N<<1];
  int head[N],tot,n,m;long long dis[N];bool vis[N];
  void add(int u,int v,int w){e[++tot]=(edge){v,head[u],w};head[u]=tot;}
  struct node{long long d;int u;bool operator <(const node &x)const{return d>x.d;}};
  priority_queue<node> q;
  int main(){
      scanf("%d%d",&n,&m);
      for(int i=1,u,v,w;i<=m;i++){scanf("%d%d%d",&u,&v,&w);add(u,v,w);}
      for(int i=2;i<=n;i++)dis[i]=1e18;
      q.push(node{0,1});
      while(!q.empty()){
          int u=q.top().u;q.pop();
          if(vis[u])continue;vis[u]=1;
          for(int i=head[u];i;i=e[i].nxt)if(dis[e[i].to]>dis[u]+e[i].w)dis[e[i].to]=dis[u]+e[i].w,q.push({dis[e[i].to],e[i].to});
      }
      for(int i=1;i<=n;i++)printf("%lld ",dis[i]);
  }
stdin: |
  5 4
  1 2 2
  2 3 2
  1 3 5
  3 4 1
stdout: "0 2 4 5 1000000000000000000 "
