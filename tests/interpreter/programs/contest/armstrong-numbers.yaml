source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main(){
      int T;cin>>T;
      while(T--){
          int n,l=0,sum=0;cin>>n;
          for(int t=n;t;t/=10)l++;
          for(int t=n;t;t/=10)sum+=pow(t%10,l);
          cout<<(sum==n?"T":"F")<<endl;
      }
  }
stdin: |
  4
  153 154 9474 54748
stdout: |
  T
  F
  T
  T
