source: |
  #include <bits/stdc++.h>
  using namespace std;
  #define ll long long
  const ll mod=1e9+7;
  ll f[2005]={1};
  ll qpow(ll a,ll b){ll r=1;for(;b;b>>=1,(a*=a)%=mod)if(b&1)r=r*a%mod;return r;}
  int main(){
  	int n,m;cin>>n>>m;
  	for(int i=1;i<=n;i++)f[i]=f[i-1]*i%mod;
  	cout<<f[n]*qpow(f[m],mod-2)%mod*qpow(f[n-m],mod-2)%mod;
  }
stdin: |
  1000 371
stdout: "369631259"
