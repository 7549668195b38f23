source: |
  #include <bits/stdc++.h>
  using namespace std;
  using ll=long long;
  const int P=998244353;
  struct M{
      ll a[2][2];
      M(){memset(a,0,sizeof a);}
      M operator*(const M&o)const{M r;for(int i:{0,1})for(int j:{0,1})for(int k:{0,1})(r.a[i][j]+=a[i][k]*o.a[k][j])%=P;return r;}
  }A,R;
  int main(){
      ll n;cin>>n;
      A.a[0][0]=A.a[0][1]=A.a[1][0]=R.a[0][0]=R.a[1][1]=1;
      for(;n;n/=2,A=A*A)if(n%2)R=R*A;
      cout<<R.a[0][1];
  }
stdin: |
  1000000000000000000
stdout: "23849548"
