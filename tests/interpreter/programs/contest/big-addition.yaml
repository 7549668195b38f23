source: |
  #include<bits/stdc++.h>
  using namespace std;
  char s1[505],s2[505];int a[505],b[505],c[505];
  int main(){
  	scanf("%s%s",s1,s2);
  	int la=strlen(s1),lb=strlen(s2),lc=max(la,lb)+1;
  	for(int i=0;i<la;i++)a[la-i]=s1[i]-48;
  	for(int i=0;i<lb;i++)b[lb-i]=s2[i]-'0';
  	for(int i=1;i<=lc;i++){c[i]+=a[i]+b[i];c[i+1]=c[i]/10;c[i]%=10;}
  	while(lc>1&&!c[lc])lc--;/*去掉前导零*/
  	for(int i=lc;i;i--)printf("%d",c[i]);
  }
stdin: |
  99999999999999999999999 12345
stdout: "100000000000000000012344"
