source: |
  #include <bits/stdc++.h>
  using namespace std;
  void work(string in,string pre){
  	if(pre.empty())return;
  	int k=in.find(pre[0]);
  	work(in.substr(0,k),pre.substr(1,k));
  	work(in.substr(k+1),pre.substr(k+1));
  	cout<<pre[0];
  }
  int main(){string a,b;cin>>a>>b;work(a,b);}
stdin: |
  DBEAFC ABDECF
stdout: DEBFCA
