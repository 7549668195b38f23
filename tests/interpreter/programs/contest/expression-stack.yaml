source: |
  #include<bits/stdc++.h>
  using namespace std;
  stack<int>num;stack<char>op;
  unordered_map<char,int>pr{{'+',1},{'-',1},{'*',2},{'/',2}};
  void eval(){
  	int b=num.top();num.pop();int a=num.top();num.pop();
  	switch(op.top()){case '+':a+=b;break;case '-':a-=b;break;case '*':a*=b;break;default:a/=b;}
  	op.pop();num.push(a);
  }
  int main(){
  	string s;cin>>s;
  	for(size_t i=0;i<s.size();i++){
  		char c=s[i];
  		if(isdigit(c)){int x=0;while(isdigit(s[i]))x=x*10+s[i++]-'0';i--;num.push(x);}
  		else if(c=='(')op.push(c);
  		else if(c==')'){while(op.top()!='(')eval();op.pop();}
  		else{while(op.size()&&pr[op.top()]>=pr[c])eval();op.push(c);}
  	}
  	while(op.size())eval();
  	cout<<num.top();
  }
stdin: |
  2*(3+4)-10/3
stdout: "11"
