source: |
  #include<bits/stdc++.h>
  using namespace std;
  string d="0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ",s,r;
  int main(){
      int a,b;long long v=0;
      cin>>a>>s>>b;
      for(int i=0;i<s.size();i++)v=v*a+d.find(s[i]);
      do r=d[v%b]+r;while(v/=b);
      cout<<r;
  }
stdin: |
  16 7FFFFFFFFFFFFFF 36
stdout: 4DO2A5OXWE0V
