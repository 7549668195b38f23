source: |
  #include<bits/stdc++.h>
  using namespace std;
  struct stu{string name;int a,b,sum,id;}s[1005];
  bool cmp(stu x,stu y){
      if(x.sum!=y.sum)return x.sum>y.sum;
      else if(x.a!=y.a)return x.a>y.a;
      else return x.id<y.id;
  }
  int n;
  int main(){
      cin>>n;
      for(int i=1;i<=n;i++){cin>>s[i].name>>s[i].a>>s[i].b;s[i].sum=s[i].a+s[i].b;s[i].id=i;}
      sort(s+1,s+1+n,cmp);
      for(int i=1;i<=n;i++)printf("第%d名：%s %.1lf\n",i,s[i].name.c_str(),s[i].sum/2.0);
  }
stdin: |
  4
  小明 90 80
  小红 85 85
  Tom 100 99
  小刚 60 70
stdout: |
  第1名：Tom 99.5
  第2名：小明 85.0
  第3名：小红 85.0
  第4名：小刚 65.0
