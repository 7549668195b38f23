source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main(){
  	int h,m,s,k;char c;
  	scanf("%d:%d:%d %c %d",&h,&m,&s,&c,&k);
  	if(c=='P')h+=12;
  	int t=(h*3600+m*60+s+k)%86400;
  	printf("%02d:%02d:%02d\n",t/3600,t/60%60,t%60);
  	return 0;;
  }
stdin: |
  11:59:30 P 45
stdout: |
  00:00:15
