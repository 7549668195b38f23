source: |
  #include<bits/stdc++.h>
  using namespace std;
  struct node{
  	int l,r;
  	friend bool operator<(node a,node b){return a.r<b.r;}
  };
  int main(){
  	int n;cin>>n;vector<node>a(n);
  	for(auto&i:a)cin>>i.l>>i.r;
  	sort(a.begin(),a.end());
  	int last=INT_MIN,cnt=0;
  	for(node i:a)if(i.l>=last)cnt++,last=i.r;
  	cout<<cnt<<'\n';
  }
stdin: |
  4
  1 3
  2 5
  3 6
  6 7
stdout: |
  3
