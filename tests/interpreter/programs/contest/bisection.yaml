source: |
  #include <bits/stdc++.h>
  using namespace std;
  const double eps=1e-9;
  int main(){
      double n,l=-100,r=100;scanf("%lf",&n);
      while(fabs(r-l)>eps){double m=(l+r)/2;(m*m*m<n?l:r)=m;}
      printf("%.6lf",l);
  }
stdin: |
  50
stdout: "3.684031"
