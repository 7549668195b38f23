source: |
  #include<bits/stdc++.h>
  using namespace std;
  int main() {
      double K;cin>>K;
      double C=K-273.15,F=C*9/5+32;
      if(F>212){cout<<"太热了！";return 0;}
      cout<<fixed<<setprecision(2)<<C<<" "<<F<<endl;
  }
stdin: |
  300.5
stdout: |
  27.35 81.23
