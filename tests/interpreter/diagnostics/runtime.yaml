- name: array index past the end
  line: 5
  mentions: ["7", "5"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a[5], i = 7;
        a[i] = 1;
    }

- name: negative array index
  line: 5
  mentions: ["-1"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a[5] = {}, i = -1;
        cout << a[i];
    }

- name: row index past the end
  line: 5
  mentions: ["4"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int grid[3][3] = {}, row = 4;
        cout << grid[row][0];
    }

- name: index past the end through a parameter
  line: 4
  mentions: ["6"]
  source: |
    #include <iostream>
    using namespace std;
    int get(int a[], int i) {
        return a[i];
    }
    int main() {
        int a[2] = {};
        cout << get(a, 6);
    }

- name: vector index past the end
  line: 6
  mentions: ["3"]
  source: |
    #include <vector>
    #include <iostream>
    using namespace std;
    int main() {
        vector<int> v(3);
        v[3] = 1;
    }

- name: string index past the end
  line: 5
  mentions: ["9"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        string s = "abc";
        cout << s[9];
    }

- name: strcpy past the end
  line: 6
  source: |
    #include <cstring>
    #include <iostream>
    using namespace std;
    int main() {
        char s[3];
        strcpy(s, "too long");
    }

- name: sort past the end
  line: 6
  source: |
    #include <algorithm>
    #include <iostream>
    using namespace std;
    int main() {
        int a[3] = {};
        sort(a, a + 5);
    }

- name: integer division by zero
  line: 5
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int zero = 0;
        cout << 1 / zero;
    }

- name: long long remainder by zero
  line: 5
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        long long zero = 0;
        cout << 1 % zero;
    }

- name: null pointer
  line: 5
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int *p = nullptr;
        *p = 1;
    }

- name: member of a null pointer
  line: 6
  source: |
    #include <iostream>
    using namespace std;
    struct Node { Node *next; };
    int main() {
        Node node = {nullptr};
        node.next->next = &node;
    }

- name: deleted pointer
  line: 6
  mentions: ["delete"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int *p = new int(1);
        delete p;
        cout << *p;
    }

- name: second delete
  line: 6
  mentions: ["delete"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int *p = new int(1);
        delete p;
        delete p;
    }

- name: top of an empty stack
  line: 6
  mentions: ["empty"]
  source: |
    #include <stack>
    #include <iostream>
    using namespace std;
    int main() {
        stack<int> s;
        cout << s.top();
    }

- name: front of an empty queue
  line: 6
  mentions: ["empty"]
  source: |
    #include <queue>
    #include <iostream>
    using namespace std;
    int main() {
        queue<int> q;
        cout << q.front();
    }

- name: pop_back on an empty vector
  line: 6
  mentions: ["empty"]
  source: |
    #include <vector>
    #include <iostream>
    using namespace std;
    int main() {
        vector<int> v;
        v.pop_back();
    }

- name: dereferenced end iterator
  line: 6
  source: |
    #include <set>
    #include <iostream>
    using namespace std;
    int main() {
        set<int> s = {1};
        cout << *s.end();
    }

- name: failed assert
  line: 6
  mentions: ["assert"]
  source: |
    #include <cassert>
    #include <iostream>
    using namespace std;
    int main() {
        int n = 0;
        assert(n > 0);
    }

- name: uncaught exception
  line: 5
  mentions: ["too small"]
  source: |
    #include <stdexcept>
    #include <iostream>
    using namespace std;
    int main() {
        throw runtime_error("too small");
    }

- name: substr past the end
  line: 5
  mentions: ["9"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        string s = "abc";
        cout << s.substr(9);
    }

- name: stoi without digits
  line: 4
  mentions: ["stoi"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cout << stoi("abc");
    }

- name: large array used after delete
  line: 6
  mentions: ["delete"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int *values = new int[1000];
        delete[] values;
        cout << values[5];
    }

- name: object used through a second pointer after delete
  line: 7
  mentions: ["delete"]
  source: |
    #include <iostream>
    using namespace std;
    struct Node { int value; };
    int main() {
        Node *first = new Node{1}, *second = first;
        delete first;
        cout << second->value;
    }

- name: index error names the row of a vector
  line: 6
  mentions: ["grid[…]", "3"]
  source: |
    #include <iostream>
    #include <vector>
    using namespace std;
    int main() {
        vector<vector<int>> grid(2, vector<int>(2));
        cout << grid[1][3];
    }
