source: |
  #include<bits/stdc++.h>
  using namespace std;
  int main(){
  	int n,k=0;
  	cin>>n;
  	for(int i=1;i<=n;++i){
  		for(int j=1;j<=i;++j)cout<<char('A'+k++%26);
  		cout<<"\n";
  	}
  }
stdin: |
  8
stdout: |
  A
  BC
  DEF
  GHIJ
  KLMNO
  PQRSTU
  VWXYZAB
  CDEFGHIJ
