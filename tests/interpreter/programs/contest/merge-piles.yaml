source: |
  #include <bits/stdc++.h>
  using namespace std;
  priority_queue<long long,vector<long long>,greater<long long> >q;
  int main(){
  	int n,x;long long s=0;
  	for(cin>>n;n--;q.push(x))cin>>x;
  	while(q.size()>1){long long a=q.top();q.pop();a+=q.top();q.pop();s+=a;q.push(a);}
  	cout<<s;
  }
stdin: |
  4
  1 2 9 4
stdout: "26"
