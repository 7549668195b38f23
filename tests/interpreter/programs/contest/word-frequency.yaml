source: |
  #include <bits/stdc++.h>
  using namespace std;
  map<string,int>mp;
  int main(){
      string s,ans;int mx=-1e9;
      while(cin>>s){for(auto&c:s)c=tolower(c);mp[s]++;}
      for(map<string,int>::iterator it=mp.begin();it!=mp.end();it++)
          if(it->second>mx)mx=(*it).second,ans=it->first;
      cout<<ans<<' '<<mx;
  }
stdin: |
  The cat and the dog AND the bird
stdout: the 3
