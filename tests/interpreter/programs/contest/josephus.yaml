source: |
  #include <bits/stdc++.h>
  using namespace std;
  main(){
  	int n,m;cin>>n>>m;
  	queue<int>q;
  	for(int i=1;i<=n;i++)q.push(i);
  	for(int c=1;!q.empty();c++){if(c%m)q.push(q.front());else cout<<q.front()<<" ";q.pop();}
  }
stdin: |
  10 3
stdout: "3 6 9 2 7 1 8 5 10 4 "
