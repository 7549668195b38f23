source: |
  #include<bits/stdc++.h>
  using namespace std;
  #define x first
  #define y second
  typedef pair<int,int> PII;
  int n,m,d[55][55],dir[4][2]={0,1,1,0,0,-1,-1,0};string g[55];
  int main(){
  	cin>>n>>m;for(int i=0;i<n;i++)cin>>g[i];
  	memset(d,-1,sizeof d);
  	queue<PII>q;q.push({0,0});d[0][0]=0;
  	while(q.size()){
  		auto t=q.front();q.pop();
  		for(auto&e:dir){
  			int a=t.x+e[0],b=t.y+e[1];
  			if(a<0||b<0||a>=n||b>=m||g[a][b]=='#'||~d[a][b])continue;
  			d[a][b]=d[t.x][t.y]+1;q.push({a,b});
  		}
  	}
  	cout<<d[n-1][m-1];
  }
stdin: |
  3 4
  ..#.
  #...
  ..#.
stdout: "5"
