source: |
  #include <bits/stdc++.h>
  using namespace std;
  vector<int> mul(vector<int>&A,int b){
  	vector<int>C;
  	for(int i=0,t=0;i<A.size()||t;i++){if(i<A.size())t+=A[i]*b;C.push_back(t%10);t/=10;}
  	return C;
  }
  int main(){
  	int n;cin>>n;vector<int>A{1};
  	for(int i=2;i<=n;i++)A=mul(A,i);
  	for(int i=A.size()-1;~i;i--)cout<<A[i];
  }
stdin: |
  40
stdout: "815915283247897734345611269596115894272000000000"
