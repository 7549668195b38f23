source: |
  #include <bits/stdc++.h>
  using namespace std;
  const int N=1e5+10;
  int p[N],cnt;bool st[N];
  void init(int n){
      for(int i=2;i<=n;i++){
          if(!st[i])p[cnt++]=i;
          for(int j=0;p[j]<=n/i;j++){st[p[j]*i]=true;if(i%p[j]==0)break;}
      }
  }
  int main(){int n;cin>>n;init(n);cout<<cnt<<" "<<p[cnt-1];}
stdin: |
  10000
stdout: 1229 9973
