source: |
  #include <bits/stdc++.h>
  using namespace std;
  #define int long long
  #define For(i,a,b) for(int i=a;i<=b;i++)
  int n,s[305],f[305][305];
  signed main(){
      cin>>n;memset(f,0x3f,sizeof(f));
      For(i,1,n)cin>>s[i],s[i]+=s[i-1],f[i][i]=0;
      For(len,2,n)For(l,1,n-len+1){
          int r=l+len-1;
          For(k,l,r-1)f[l][r]=min(f[l][r],f[l][k]+f[k+1][r]+s[r]-s[l-1]);
      }
      cout<<f[1][n];
  }
stdin: |
  4
  4000000000 1 3000000000 2
stdout: "13000000007"
