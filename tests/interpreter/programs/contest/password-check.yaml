source: |
  #include <bits/stdc++.h>
  using namespace std;
  bool ok(string s){
  	if(s.length()<6||s.length()>12)return 0;
  	int a=0,b=0,c=0,d=0;
  	for(auto x:s){
  		if(islower(x))a=1;
  		else if(isupper(x))b=1;
  		else if(isdigit(x))c=1;
  		else if(string("!@#$").find(x)!=-1)d=1;
  		else return false;
  	}
  	return a+b+c>=2&&d;
  }
  int main(){
  	string s,t="";cin>>s;s+=',';
  	for(char c:s)if(c!=',')t+=c;else{if(ok(t))cout<<t<<endl;t="";}
  }
stdin: |
  abC12!x,short,ALLUPPER1#,good_One1
stdout: |
  abC12!x
  ALLUPPER1#
