source: |
  #include<bits/stdc++.h>
  using namespace std;
  int exgcd(int a,int b,int &x,int &y){
      if(!b){x=1,y=0;return a;}
      int d=exgcd(b,a%b,y,x);
      y-=a/b*x;
      return d;
  }
  int main(){int a,b,x,y;cin>>a>>b;exgcd(a,b,x,y);cout<<(x%b+b)%b;}
stdin: |
  17 3120
stdout: "2753"
