source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main()
  {
      int a,b,s=0;
      cin>>a>>b;
      for(int i=a+1;i<b;i++)
          if(i%4==0&&i%100!=0||i%400==0) s+=i;//闰年
      cout<<s;
      return 0;
  }
stdin: |
  1896 1912
stdout: "3812"
