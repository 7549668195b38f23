source: |
  #include<bits/stdc++.h>
  using namespace std;
  int step;
  void move(int n,char a,char b,char c){
      if(n==0)return;
      move(n-1,a,c,b);
      cout<<"第"<<++step<<"步: "<<a<<"→"<<c<<endl;
      move(n-1,b,a,c);
  }
  int main(){int n;cin>>n;move(n,'A','B','C');}
stdin: |
  3
stdout: |
  第1步: A→C
  第2步: A→B
  第3步: C→B
  第4步: A→C
  第5步: B→A
  第6步: B→C
  第7步: A→C
