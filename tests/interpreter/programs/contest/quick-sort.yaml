source: |
  #include <bits/stdc++.h>
  using namespace std;
  void qs(int q[],int l,int r){
  	if(l>=r)return;
  	int i=l-1,j=r+1,x=q[l+r>>1];
  	while(i<j){do i++;while(q[i]<x);while(q[--j]>x);if(i<j)swap(q[i],q[j]);}
  	qs(q,l,j);qs(q,j+1,r);
  }
  int main(){int n;cin>>n;int a[n+5];for(int i=0;i<n;i++)cin>>a[i];qs(a,0,n-1);for(int i=0;i<n;i++)cout<<a[i]<<" ";}
stdin: |
  7
  3 9 -1 3 0 8 2
stdout: "-1 0 2 3 3 8 9 "
