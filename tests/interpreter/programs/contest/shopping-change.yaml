source: |
  #include<bits/stdc++.h>
  using namespace std;
  int x,y,q;
  int main(){
  	scanf("%d%d",&x,&y);cin>>q;
  	int t=x*4+y*5;   // 总价
  	if(q>=t) printf("Yes\n%d",q-t);
  	else cout<<"No"<<endl<<"还差"<<t-q<<"元";
  }
stdin: |
  3 2 20
stdout: |-
  No
  还差2元
