source: |
  #include<bits/stdc++.h>
  using namespace std;
  typedef long long LL;
  int main(){
  	LL n;scanf("%lld",&n);bool f=1;
  	for(LL i=2;i<=sqrt(n);i++){
  		int c=0;
  		while(n%i==0)n/=i,c++;
  		if(!c)continue;
  		if(!f)printf(" * ");
  		f=0;printf("%lld",i);
  		if(c>1)printf("^%d",c);
  	}
  	if(n>1)printf(f?"%lld":" * %lld",n);
  }
stdin: |
  600851475000
stdout: 2^3 * 3^2 * 5^5 * 7^2 * 54499
