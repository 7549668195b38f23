source: |
  #include <bits/stdc++.h>
  using namespace std;
  const int INF=0x3f3f3f3f;
  int n,w[12][12],f[1<<12][12];
  int main(){
  	cin>>n;for(int i=0;i<n*n;i++)cin>>w[i/n][i%n];
  	fill(&f[0][0],&f[0][0]+(1<<12)*12,INF);f[1][0]=0;
  	for(int s=1;s<1<<n;s++)for(int i=0;i<n;i++)if(s>>i&1)
  		for(int j=0;j<n;j++)if((s^1<<i)>>j&1)f[s][i]=min(f[s][i],f[s^(1<<i)][j]+w[j][i]);
  	cout<<*min_element(f[(1<<n)-1],f[(1<<n)-1]+n);
  }
stdin: |
  4
  0 2 9 4
  2 0 6 3
  9 6 0 1
  4 3 1 0
stdout: "6"
