source: |
  #include<bits/stdc++.h>
  using namespace std;
  unsigned long long m[100];
  unsigned long long f(int n){if(n<=2)return 1;return m[n]?m[n]:m[n]=f(n-1)+f(n-2);}
  int main(){int n;cin>>n;cout<<f(n)<<endl<<f(n+1);}
stdin: |
  92
stdout: |-
  7540113804746346429
  12200160415121876738
