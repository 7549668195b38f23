source: |
  #include<bits/stdc++.h>
  using namespace std;
  int main(){
  	int n,k;string s;
  	cin>>n>>k;getchar();//吃掉换行
  	while(n--){
  		getline(cin,s);
  		for(int i=0;i<=(int)s.size()-1;i++){
  			if(s[i]>='a'&&s[i]<='z')s[i]=(s[i]-'a'+k)%26+97;
  			if('A'<=s[i]&&s[i]<='Z')s[i]=(s[i]-65+k)%26+'A';
  		}
  		cout<<s<<endl;
  	}
  }
stdin: |+
  2 3
  Hello, World
  xyz ABC

stdout: |
  Khoor, Zruog
  abc DEF
