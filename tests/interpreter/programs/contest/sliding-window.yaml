source: |
  #include <bits/stdc++.h>
  using namespace std;
  int a[1000005];deque<int>q;
  int main(){
  	int n,k;cin>>n>>k;
  	for(int i=1;i<=n;i++){
  		cin>>a[i];
  		while(!q.empty()&&a[q.back()]<=a[i])q.pop_back();
  		q.push_back(i);
  		if(q.front()<=i-k)q.pop_front();
  		if(i>=k)cout<<a[q.front()]<<" \n"[i==n];
  	}
  }
stdin: |
  8 3
  1 3 -1 -3 5 3 6 7
stdout: |
  3 3 5 5 6 7
