source: |
  #include <bits/stdc++.h>
  using namespace std;
  int a[1005],f[1005],n,len;
  int main(){
  	while(scanf("%d",&a[++n])!=EOF);
  	n--;
  	for(int i=1;i<=n;i++)if(a[i]>f[len])f[++len]=a[i];else *lower_bound(f+1,f+len+1,a[i])=a[i];
  	cout<<len;
  }
stdin: |
  3 1 4 1 5 9 2 6
stdout: "4"
