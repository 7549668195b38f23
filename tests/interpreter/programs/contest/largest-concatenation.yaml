source: |
  #include<bits/stdc++.h>
  using namespace std;
  string a[25];
  bool cmp(const string &a,const string &b){return a+b>b+a;}
  int main(){int n;cin>>n;for(int i=0;i<n;++i)cin>>a[i];sort(a,a+n,cmp);cout<<accumulate(a,a+n,string(""));}
stdin: |
  4
  7 13 4 246
stdout: "7424613"
