source: |
  #include<iostream>
  #include<algorithm>
  #define MAXN 1005
  using namespace std;
  int w[MAXN],v[MAXN],f[MAXN];
  int main()
  {
      int T,M;cin>>T>>M;
      for(int i=1;i<=M;i++) cin>>w[i]>>v[i];
      for(int i=1;i<=M;i++)
          for(int j=T;j>=w[i];j--) f[j]=max(f[j],f[j-w[i]]+v[i]);//状态转移方程
      cout<<f[T]<<endl;
      return 0;
  }
stdin: |
  10 3
  6 30
  5 20
  5 21
stdout: |
  41
