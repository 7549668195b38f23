source: |
  #include <bits/stdc++.h>
  using namespace std;
  #define int long long
  #define endl "\n"
  signed main(){
  	ios::sync_with_stdio(0),cin.tie(0),cout.tie(0);
  	int n,mx=0,c=0;cin>>n;
  	while(n!=1){n=n&1?3*n+1:n>>1;mx=max(mx,n);c++;}
  	cout<<c<<" "<<mx<<endl;
  }
stdin: |
  837799
stdout: |
  524 2974984576
