- name: missing semicolon before the next statement
  line: 4
  mentions: [";"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a = 1

        cout << a;
    }

- name: missing semicolon after output
  line: 4
  mentions: [";"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cout << "Hi" << endl
        return 0;
    }

- name: missing semicolon before a closing brace
  line: 4
  mentions: [";"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        return 0
    }

- name: missing semicolon after a struct
  line: 5
  mentions: [";"]
  source: |
    #include <iostream>
    using namespace std;
    struct Point {
        int x, y;
    }
    int main() {
        Point p;
    }

- name: missing semicolon after do-while
  line: 5
  mentions: [";"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        do {
        } while (false)
        return 0;
    }

- name: missing semicolon after using namespace
  line: 2
  mentions: [";"]
  source: |
    #include <iostream>
    using namespace std
    int main() {}

- name: commas in a for header
  line: 4
  mentions: [";"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        for (int i = 0, i < 3, i++) {}
    }

- name: misspelt variable
  line: 5
  mentions: ["totl", "total"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int total = 0;
        cout << totl;
    }

- name: misspelt cout
  line: 4
  mentions: ["cuot", "cout"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cuot << 1;
    }

- name: digit one in endl
  line: 4
  mentions: ["end1", "endl"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cout << 1 << end1;
    }

- name: capitalised type
  line: 4
  mentions: ["Int", "int"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        Int a = 1;
    }

- name: misspelt return
  line: 4
  mentions: ["retrun", "return"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        retrun 0;
    }

- name: misspelt member
  line: 6
  mentions: ["scroe", "score"]
  source: |
    #include <iostream>
    using namespace std;
    struct Student { int score; };
    int main() {
        Student s;
        s.scroe = 1;
    }

- name: misspelt library member
  line: 5
  mentions: ["lenght", "length"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        string s;
        cout << s.lenght();
    }

- name: misspelt header
  line: 1
  mentions: ["iostrem", "iostream"]
  source: |
    #include <iostrem>
    int main() {}

- name: missing iostream
  line: 3
  mentions: ["iostream"]
  source: |
    using namespace std;
    int main() {
        cout << 1;
    }

- name: missing vector header
  line: 4
  mentions: ["<vector>"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        vector<int> v;
    }

- name: missing cmath
  line: 4
  mentions: ["cmath"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cout << sqrt(2.0);
    }

- name: missing iomanip
  line: 4
  mentions: ["iomanip"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cout << setw(3) << 1;
    }

- name: missing using namespace
  line: 3
  mentions: ["std"]
  source: |
    #include <iostream>
    int main() {
        cout << 1;
    }

- name: missing main
  line: 1
  mentions: ["main"]
  source: |
    int mian() { return 0; }

- name: void main
  line: 1
  mentions: ["main", "int"]
  source: |
    void main() {}

- name: cin with the output operator
  line: 5
  mentions: [">>"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a;
        cin << a;
    }

- name: cout with the input operator
  line: 4
  mentions: ["<<"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cout >> "Hi";
    }

- name: reading into endl
  line: 5
  mentions: ["endl"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a;
        cin >> a >> endl;
    }

- name: comparison in output without parentheses
  line: 5
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a = 1, b = 2;
        cout << a < b << endl;
    }

- name: missing closing parenthesis
  line: 4
  mentions: [")"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a = (1 + 2;
    }

- name: extra closing parenthesis
  line: 4
  mentions: [")"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a = 1 + 2);
    }

- name: missing closing bracket
  line: 5
  mentions: ["]"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a[3];
        a[0 = 1;
    }

- name: missing closing brace
  line: 1
  mentions: ["}"]
  source: |
    int main() {

- name: extra closing brace
  line: 3
  mentions: ["}"]
  source: |
    int main() {
    }
    }

- name: unclosed string
  line: 4
  mentions: ["\""]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cout << "Hello << endl;
    }

- name: unclosed character
  line: 4
  mentions: ["'"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        char c = 'a;
    }

- name: empty character literal
  line: 4
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        char c = '';
    }

- name: unclosed comment
  line: 4
  mentions: ["*/"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        /* note
    }

- name: loop variable out of scope
  line: 5
  mentions: ["step"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        for (int step = 0; step < 3; step++) {}
        cout << step;
    }

- name: variable of another function
  line: 5
  mentions: ["total"]
  source: |
    #include <iostream>
    using namespace std;
    void setUp() { int total = 1; }
    int main() {
        cout << total;
    }

- name: redeclared variable
  line: 5
  mentions: ["total"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int total = 1;
        int total = 2;
    }

- name: function used before its declaration
  line: 2
  mentions: ["twice"]
  source: |
    int main() {
        return twice(1);
    }
    int twice(int n) { return 2 * n; }

- name: function defined twice
  line: 4
  mentions: ["greet"]
  source: |
    #include <iostream>
    using namespace std;
    void greet() {}
    void greet() {}
    int main() {
        greet();
    }

- name: function declared but not defined
  line: 5
  mentions: ["greet"]
  source: |
    #include <iostream>
    using namespace std;
    void greet();
    int main() {
        greet();
    }

- name: function defined inside main
  line: 4
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int twice(int n) { return 2 * n; }
    }

- name: remainder of a double
  line: 5
  mentions: ["%"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        double d = 5;
        cout << d % 2;
    }

- name: too few arguments
  line: 5
  mentions: ["add"]
  source: |
    #include <iostream>
    using namespace std;
    int add(int a, int b) { return a + b; }
    int main() {
        add(1);
    }

- name: too many arguments
  line: 5
  mentions: ["add"]
  source: |
    #include <iostream>
    using namespace std;
    int add(int a, int b) { return a + b; }
    int main() {
        add(1, 2, 3);
    }

- name: wrong argument type
  line: 5
  mentions: ["twice"]
  source: |
    #include <iostream>
    using namespace std;
    int twice(int n) { return 2 * n; }
    int main() {
        twice("two");
    }

- name: literal for a reference parameter
  line: 5
  source: |
    #include <iostream>
    using namespace std;
    void bump(int &n) { n++; }
    int main() {
        bump(1);
    }

- name: max of different types
  line: 5
  mentions: ["max"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        long long a = 1;
        cout << max(a, 0);
    }

- name: full-width semicolon
  line: 4
  mentions: ["；", ";"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a = 1；
    }

- name: full-width parenthesis
  line: 4
  mentions: ["（", "("]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        if （true) {}
    }

- name: full-width comma
  line: 4
  mentions: ["，", ","]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a = 1， b = 2;
    }

- name: curly quotes
  line: 4
  mentions: ["“", "\""]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cout << “Hello”;
    }

- name: assignment to a constant
  line: 5
  mentions: ["limit"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        const int limit = 1;
        limit = 2;
    }

- name: assignment to an expression
  line: 5
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a = 1;
        if (a % 2 = 0) {}
    }

- name: assignment to an array
  line: 5
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a[2], b[2] = {1, 2};
        a = b;
    }

- name: string stored in an int
  line: 4
  mentions: ["int"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a = "5";
    }

- name: string stored in a char
  line: 4
  mentions: ["char"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        char c = "a";
    }

- name: char compared with a string literal
  line: 5
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        char c = 'a';
        if (c == "a") {}
    }

- name: adding two string literals
  line: 4
  mentions: ["+"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        string s = "a" + "b";
    }

- name: adding an int to a string
  line: 5
  mentions: ["+"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        string s = "a";
        s = s + 1;
    }

- name: index of type double
  line: 5
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a[3] = {};
        cout << a[1.5];
    }

- name: indexing an int
  line: 5
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int total = 0;
        total[0] = 1;
    }

- name: too many initializers
  line: 4
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a[2] = {1, 2, 3};
    }

- name: global array of variable size
  line: 4
  source: |
    #include <iostream>
    using namespace std;
    int n = 3;
    int a[n];
    int main() {
        return 0;
    }

- name: narrowing in braces
  line: 4
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a[1] = {1.5};
    }

- name: else without if
  line: 6
  mentions: ["else"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        if (true) cout << 0;
        cout << 1;
        else cout << 2;
    }

- name: condition without parentheses
  line: 5
  mentions: ["("]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a = 1;
        if a > 0 cout << a;
    }

- name: break outside a loop
  line: 4
  mentions: ["break"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        break;
    }

- name: duplicate case
  line: 6
  mentions: ["case"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        switch (1) {
        case 1: break;
        case 1: break;
        }
    }

- name: switch on a string
  line: 5
  mentions: ["switch"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        string s;
        switch (s) {}
    }

- name: keyword as a name
  line: 4
  mentions: ["class"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int class = 3;
    }

- name: name starting with a digit
  line: 4
  mentions: ["2nd"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int 2nd = 1;
    }

- name: eight in an octal literal
  line: 4
  mentions: ["08"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int month = 08;
    }

- name: implied multiplication
  line: 5
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a = 1;
        int b = 2(a + 1);
    }

- name: value returned from a void function
  line: 4
  mentions: ["void"]
  source: |
    #include <iostream>
    using namespace std;
    void greet() {
        return 1;
    }
    int main() {
        greet();
    }

- name: using the result of a void function
  line: 5
  source: |
    #include <iostream>
    using namespace std;
    void greet() {}
    int main() {
        int a = greet();
    }

- name: private member
  line: 6
  mentions: ["secret", "private"]
  source: |
    #include <iostream>
    using namespace std;
    class Box { int secret; };
    int main() {
        Box box;
        box.secret = 1;
    }

- name: dot on a pointer
  line: 6
  mentions: ["->"]
  source: |
    #include <iostream>
    using namespace std;
    struct Node { int value; };
    int main() {
        Node *node = new Node;
        node.value = 1;
    }

- name: printing a struct
  line: 6
  source: |
    #include <iostream>
    using namespace std;
    struct Point { int x; };
    int main() {
        Point p = {1};
        cout << p;
    }

- name: reference without an initializer
  line: 4
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int &alias;
    }

- name: abstract class instantiated
  line: 5
  mentions: ["Shape"]
  source: |
    #include <iostream>
    using namespace std;
    struct Shape { virtual int area() = 0; };
    int main() {
        Shape shape;
    }

- name: global that collides with the standard library
  line: 5
  mentions: ["left"]
  source: |
    #include <iostream>
    using namespace std;
    int left = 0;
    int main() {
        cout << left + 1;
    }

- name: assignment to the key of a map entry
  line: 5
  mentions: ['key', 'Erase']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      map<int, int> m = {{1, 2}};
      for (auto& entry : m) entry.first = 5;
    }

- name: assignment to a set element
  line: 5
  mentions: ['`set`', 'Erase']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      set<int> s = {1};
      *s.begin() = 5;
    }

- name: comma before endl
  line: 4
  mentions: ['`endl`', '`<<`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      cout << 1, endl;
    }

- name: const vector elements
  line: 4
  mentions: ['`const`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      vector<const int> v;
    }

- name: misspelt ios flag
  line: 4
  mentions: ['`fixed`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      cout.setf(ios::Fixed);
    }

- name: abs of a difference of sizes
  line: 5
  mentions: ['unsigned', '(int)']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      string a, b;
      cout << abs(a.size() - b.size());
    }

- name: function that only Windows has
  line: 5
  mentions: ['`strupr`', 'Windows']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      char s[] = "ab";
      strupr(s);
    }

- name: cout called like a function
  line: 4
  mentions: ['`<<`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      cout("hi");
    }

- name: assignment to cout
  line: 4
  mentions: ['`<<`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      cout = "hi";
    }

- name: cin into a sum
  line: 5
  mentions: ['variable']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      int a = 0, b = 0;
      cin >> a + b;
    }

- name: number before brackets
  line: 5
  mentions: ['`*`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      int a = 1;
      cout << (a + 1)(a - 1);
    }

- name: Chinese text without quotes
  line: 4
  mentions: ['"你好"']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      cout << 你好;
    }

- name: misspelt variable that is a library name
  line: 5
  mentions: ['`conut`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      int conut = 0;
      count++;
    }

- name: getline into a const string
  line: 5
  mentions: ['`const`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      const string s;
      getline(cin, s);
    }

- name: text among the numbers of an array
  line: 4
  mentions: ['double quotes']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      int a[2] = {1, "x"};
    }

- name: main that returns a string
  line: 3
  mentions: ['`int`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    string main() {
      return 0;
    }

- name: missing closing brace of an inner block
  line: 4
  mentions: ["`}`", "after line 5"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        for (int i = 0; i < 3; i++) {
            cout << i;
        cout << endl;
    }

- name: missing closing brace before the next function
  line: 3
  mentions: ["`}`", "after line 4"]
  source: |
    #include <iostream>
    using namespace std;
    int getOne() {
        return 1;
    int main() {
        cout << getOne();
    }

- name: missing closing brace before else
  line: 4
  mentions: ["`}`", "after line 5"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        if (true) {
            cout << 1;
         else {
            cout << 2;
        }
    }

- name: missing closing brace and semicolon of a struct
  line: 3
  mentions: ["`}`", "after line 4"]
  source: |
    #include <iostream>
    using namespace std;
    struct Point {
        int x;
    int main() {
        Point p;
    }

- name: missing opening brace of a loop
  line: 4
  mentions: ["`{`", "line 6"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        while (false)
            cout << 1;
        }
        return 0;
    }

- name: missing opening brace of a function
  line: 3
  mentions: ["`{`"]
  source: |
    #include <iostream>
    using namespace std;
    int main()
        cout << 1;
    }

- name: extra closing brace in the middle of main
  line: 7
  mentions: ["`}`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        if (true) {
            cout << 1;
        }
        }
        return 0;
    }

- name: missing closing parenthesis of main
  line: 3
  mentions: ["missing a `)`"]
  source: |
    #include <iostream>
    using namespace std;
    int main( {
        int n;
    }

- name: main without parentheses
  line: 3
  mentions: ["`main()`"]
  source: |
    #include <iostream>
    using namespace std;
    int main {
        cout << 1;
    }

- name: closing bracket of the wrong kind
  line: 5
  mentions: ["should be a `]`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a[2] = {};
        cout << a[1);
    }

- name: semicolon after an if that has an else
  line: 4
  mentions: ["`;`", "`if (…)`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        if (true);
            cout << 1;
        else cout << 2;
    }

- name: semicolon after a for whose body uses the counter
  line: 4
  mentions: ["`;`", "`for (…)`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        for (int i = 0; i < 3; i++);
            cout << i;
    }

- name: semicolon after a switch header
  line: 4
  mentions: ["`switch (…)`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        switch (1);
        { case 1: break; }
    }

- name: semicolon between a block and else
  line: 5
  mentions: ["`;` after `}`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        if (true) {
        };
        else {}
    }

- name: missing semicolon before a dereference
  line: 4
  mentions: ["missing a `;`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a = 1, *p = &a
        *p = 2;
    }

- name: first of two missing semicolons
  line: 4
  mentions: ["missing a `;`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a = 1
        int b = 2
        cout << a;
    }

- name: comma that ends a declaration
  line: 4
  mentions: ["should be a `;`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a, b,
        cin >> a;
    }

- name: colon that ends a statement
  line: 4
  mentions: ["should be a `;`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        return 0:
    }

- name: semicolon between parameters
  line: 3
  mentions: ["should be a `,`"]
  source: |
    #include <iostream>
    using namespace std;
    int add(int a; int b) { return a + b; }
    int main() {
    }

- name: decimal point between arguments
  line: 4
  mentions: ["`.`", "`,`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cout << max(1. 2);
    }

- name: missing comma in scanf
  line: 5
  mentions: ["`,` is missing"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int n;
        scanf("%d" &n);
    }

- name: name with a space
  line: 4
  mentions: ["remove the space"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int my age = 3;
    }

- name: missing equals sign in a declaration
  line: 4
  mentions: ["`=`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int total 0;
    }

- name: compound assignment in a declaration
  line: 4
  mentions: ["`+=`", "Leave out the type"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int total += 1;
    }

- name: missing arrows before endl
  line: 4
  mentions: ["`<<` is missing"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cout << "Hi" endl;
    }

- name: words without quotes
  line: 4
  mentions: ["double quotes"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cout << Hello world;
    }

- name: space inside an operator
  line: 4
  mentions: ["`>=`", "space"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        if (2 > = 1) cout << 1;
    }

- name: not-equal sign of another language
  line: 4
  mentions: ["`!=`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        if (2 <> 1) cout << 1;
    }

- name: else with a condition
  line: 5
  mentions: ["else if"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        if (false) {
        } else (true) {
        }
    }

- name: elif
  line: 5
  mentions: ["`else if`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        if (false) {
        } elif (true) {
        }
    }

- name: capitalized for
  line: 4
  mentions: ["`for`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        For (int i = 0; i < 3; i++) cout << i;
    }

- name: type joined to its name
  line: 4
  mentions: ["`long long`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        longlong total = 0;
    }

- name: repeated keyword
  line: 4
  mentions: ["twice"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        const const int size = 1;
    }

- name: condition split over two pairs of parentheses
  line: 4
  mentions: ["whole condition"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        if (1 < 2) && (2 < 3) cout << 1;
    }

- name: missing operator in a for condition
  line: 4
  mentions: ["between `i` and `3`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        for (int i = 0; i 3; i++) cout << i;
    }

- name: case with two values
  line: 5
  mentions: ["only one value"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        switch (1) {
        case 1, 2: break;
        }
    }

- name: label at the end of a block
  line: 5
  mentions: ["statement"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        switch (1) {
        default:
        }
    }

- name: square brackets around a list
  line: 4
  mentions: ["`{ }`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a[3] = [1, 2, 3];
    }

- name: square brackets before the name
  line: 4
  mentions: ["after an array's name"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int[] a = {1, 2};
    }

- name: comma between array sizes
  line: 4
  mentions: ["a[3][4]"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int grid[3, 4];
    }

- name: constant without a type
  line: 3
  mentions: ["no type"]
  source: |
    #include <iostream>
    using namespace std;
    const N = 10;
    int main() {
    }

- name: statement in a struct
  line: 5
  mentions: ["struct or class"]
  source: |
    #include <iostream>
    using namespace std;
    struct Point {
        int x;
        x = 1;
    };
    int main() {
    }

- name: library call outside every function
  line: 3
  mentions: ["outside every function"]
  source: |
    #include <iostream>
    using namespace std;
    ios::sync_with_stdio(false);
    int main() {
    }

- name: semicolon in a define
  line: 3
  mentions: ["#define", "`;`"]
  source: |
    #include <iostream>
    using namespace std;
    #define N 10;
    int main() {
        int a[N];
    }

- name: equals sign in a define
  line: 3
  mentions: ["#define", "`=`"]
  source: |
    #include <iostream>
    using namespace std;
    #define N = 10
    int main() {
        cout << N;
    }

- name: repeated macro parameter
  line: 3
  mentions: ["different names"]
  source: |
    #include <iostream>
    using namespace std;
    #define ADD(a, a) a
    int main() {
    }

- name: second else directive
  line: 5
  mentions: ["#else"]
  source: |
    #include <iostream>
    using namespace std;
    #if 1
    #else
    #else
    #endif
    int main() {
    }

- name: division by zero in a directive
  line: 3
  mentions: ["#if"]
  source: |
    #include <iostream>
    using namespace std;
    #if 1 / 0
    #endif
    int main() {
    }

- name: function name as a header
  line: 3
  mentions: ["`algorithm`"]
  source: |
    #include <iostream>
    using namespace std;
    #include <sort>
    int main() {
    }

- name: two headers in one include
  line: 3
  mentions: ["one header on each line"]
  source: |
    #include <iostream>
    using namespace std;
    #include <cmath, cstdio>
    int main() {
    }

- name: remark without comment slashes
  line: 4
  mentions: ["`//`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cout << 1; 输出结果
    }

- name: nested block comments
  line: 4
  mentions: ["`*/`"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        /* outer /* inner */ outer */
    }

- name: backslash before a closing quote
  line: 4
  mentions: ["backslash"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cout << "C:\";
    }

- name: incomplete character code
  line: 4
  mentions: ["backslash"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cout << "C:\Users";
    }

- name: pasted Markdown fence
  line: 1
  mentions: ["backticks"]
  source: |
    ```cpp
    int main() {}
    ```

- name: pasted line numbers
  line: 1
  mentions: ["line numbers"]
  source: |
    1 int main() {
    2 }

- name: pasted HTML entities
  line: 1
  mentions: ["&lt;"]
  source: |
    #include &lt;iostream&gt;
    int main() {}

- name: used member that does not fit the template argument
  line: 6
  mentions: ['`.size`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    template <class T>
    struct Holder {
      T value;
      int getLength() { return value.size(); }
    };
    int main() {
      Holder<int> number = {7};
      cout << number.getLength();
    }

- name: misspelt keyword before a second syntax error
  line: 2
  mentions: ["`namespace`"]
  source: |
    #include <iostream>
    using namspace std;
    int main() {
        int n = 1;
        n++;
        cout << (n;
    }

- name: include inside main
  line: 2
  mentions: ["top of the program"]
  source: |
    int main() {
    #include <cstdio>
        printf("1");
    }

- name: strcmp on strings
  line: 5
  mentions: ['`strcmp`', '`string`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      string a = "x", b = "y";
      cout << strcmp(a, b);
    }

- name: string passed to a C function
  line: 5
  mentions: ['`atoi`', 'c_str']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      string s = "12";
      cout << atoi(s);
    }

- name: priority_queue with a non-const operator
  line: 8
  mentions: ['`const`', '`operator<`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    struct Job {
      int cost;
      bool operator<(const Job& other) { return cost < other.cost; }
    };
    int main() {
      priority_queue<Job> jobs;
      jobs.push({1});
    }

- name: member of a private base
  line: 7
  mentions: ['private', 'class Cat : public Animal']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    struct Animal { int age = 1; };
    class Cat : Animal {};
    int main() {
      Cat cat;
      cout << cat.age;
    }

- name: pointer to a protected base
  line: 7
  mentions: ['protected']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    struct Animal {};
    class Cat : protected Animal {};
    int main() {
      Cat cat;
      Animal* pet = &cat;
    }

- name: private default constructor
  line: 7
  mentions: ['private']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    class Cat {
      Cat() {}
    };
    int main() {
      Cat cat;
    }

- name: member of two bases
  line: 8
  mentions: ['`x`', 'base class']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    struct A { int x; };
    struct B { int x; };
    struct C : A, B {};
    int main() {
      C c;
      c.x = 1;
    }

- name: member operator with two parameters
  line: 5
  mentions: ['`friend`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    struct P {
      int x;
      bool operator<(P a, P b) { return a.x < b.x; }
    };
    int main() {}

- name: operator on built-in types
  line: 3
  mentions: ['built-in']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int operator+(int a, int b) { return 0; }
    int main() {}

- name: constructor with a return type
  line: 4
  mentions: ['return type']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    struct P {
      void P() {}
    };
    int main() {}

- name: destructor with a parameter
  line: 4
  mentions: ['destructor']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    struct P {
      ~P(int x) {}
    };
    int main() {}

- name: override with another result type
  line: 4
  mentions: ['`f`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    struct A { virtual int f() { return 1; } };
    struct B : A { double f() { return 2; } };
    int main() {}

- name: default argument given twice
  line: 4
  mentions: ['twice']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    void f(int a = 1);
    void f(int a = 1) {}
    int main() {}

- name: const member left without a value
  line: 5
  mentions: ['`id`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    struct P {
      const int id;
      P() {}
    };
    int main() {}

- name: assignment of a struct with a const member
  line: 6
  mentions: ['`id`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    struct P { const int id; };
    int main() {
      P a = {1}, b = {2};
      a = b;
    }

- name: global array called rank
  line: 5
  mentions: ['`rank`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int rank[5];
    int main() {
      cout << rank[0];
    }

- name: global variable called index
  line: 3
  mentions: ['`index`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int index;
    int main() {}

- name: sort of a const vector
  line: 4
  mentions: ['`sort`', '`const`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    void show(const vector<int>& v) {
      sort(v.begin(), v.end());
    }
    int main() {}

- name: two main functions with different parameters
  line: 4
  mentions: ['`main`', 'twice']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main(int argc, char** argv) {}
    int main() {}
