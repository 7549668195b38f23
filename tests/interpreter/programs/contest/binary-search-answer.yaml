source: |
  #include<bits/stdc++.h>
  using namespace std;
  #define int long long
  int n,m,a[100005];
  bool check(int h){int s=0;for(int i=1;i<=n;i++)s+=max(0ll,a[i]-h);return s>=m;}
  signed main(){
  	cin>>n>>m;
  	for(int i=1;i<=n;i++)scanf("%lld",a+i);
  	int l=0,r=2e18,ans;
  	while(l<=r){int mid=l+r>>1;if(check(mid))ans=mid,l=mid+1;else r=mid-1;}
  	cout<<ans;
  }
stdin: |
  4 7
  20 15 10 17
stdout: "15"
