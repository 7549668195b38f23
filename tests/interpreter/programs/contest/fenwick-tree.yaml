source: |
  #include<bits/stdc++.h>
  using namespace std;
  #define lowbit(x) ((x)&-(x))
  int n;
  struct BIT{
      long long c[1005];
      void add(int x,int v){for(;x<=n;x+=lowbit(x))c[x]+=v;}
      long long ask(int x){long long r=0;for(;x;x-=lowbit(x))r+=c[x];return r;}
  }T;
  int main(){cin>>n;for(int i=1,x;i<=n;i++)cin>>x,T.add(i,x);cout<<T.ask(4)-T.ask(1);}
stdin: |
  5
  1 5 4 2 3
stdout: "11"
