source: |
  #include<bits/stdc++.h>
  using namespace std;
  int a[500010],t[500010],n;long long ans;
  void ms(int l,int r){
  	if(l>=r)return;
  	int m=(l+r)/2,i=l,j=m+1,k=l;
  	ms(l,m),ms(m+1,r);
  	while(i<=m&&j<=r)if(a[i]<=a[j])t[k++]=a[i++];else t[k++]=a[j++],ans+=m-i+1;
  	while(i<=m)t[k++]=a[i++];
  	while(j<=r)t[k++]=a[j++];
  	for(i=l;i<=r;i++)a[i]=t[i];
  }
  int main(){cin>>n;for(int i=1;i<=n;i++)cin>>a[i];ms(1,n);cout<<ans;}
stdin: |
  6
  5 4 2 6 3 1
stdout: "11"
