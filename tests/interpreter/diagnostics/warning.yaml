- name: variable read before it has a value
  line: 5
  mentions: ["total"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int total;
        total += 1;
    }

- name: assignment in a condition
  line: 5
  mentions: ["=="]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        int a = 1;
        if (a = 2) cout << a;
    }

- name: semicolon after if
  line: 4
  mentions: [";"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        if (false);
            cout << 1;
    }

- name: semicolon after for
  line: 4
  mentions: [";"]
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        for (int i = 0; i < 3; i++);
            cout << 1;
    }

- name: missing return
  line: 3
  mentions: ["return"]
  source: |
    #include <iostream>
    using namespace std;
    int getOne() { cout << 1; }
    int main() {
        return 0;
    }

- name: printf format does not match
  line: 6
  mentions: ["%d"]
  source: |
    #include <cstdio>
    #include <iostream>
    using namespace std;
    int main() {
        double d = 1.5;
        printf("%d", d);
    }

- name: scanf format does not match
  line: 6
  mentions: ["%d"]
  source: |
    #include <cstdio>
    #include <iostream>
    using namespace std;
    int main() {
        long long n = 0;
        scanf("%d", &n);
    }

- name: comma between the targets of cin
  line: 5
  mentions: ['comma', '`>>`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      int a = 0, b = 0;
      cin >> a, b;
    }

- name: library function named without a call
  line: 4
  mentions: ['`getchar`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      getchar;
    }

- name: case glued to its value
  line: 6
  mentions: ['`case1:`']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      switch (1) {
        case 0: break;
        case1: break;
      }
    }

- name: text in single quotes
  line: 4
  mentions: ['double quotes']
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      cout << 'hi';
    }
