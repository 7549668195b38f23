source: |
  #include<bits/stdc++.h>
  using namespace std;
  int main(){
  	string a,b;cin>>a>>b;
  	int n=a.size(),m=b.size();a=" "+a;b=' '+b;
  	vector<vector<int> >f(n+1,vector<int>(m+1,0));
  	for(int i=0;i<=n;i++)for(int j=0;j<=m;j++)
  		f[i][j]=!i||!j?i+j:min({f[i-1][j]+1,f[i][j-1]+1,f[i-1][j-1]+(a[i]!=b[j])});
  	cout<<f.back().back();
  }
stdin: |
  kitten sitting
stdout: "3"
