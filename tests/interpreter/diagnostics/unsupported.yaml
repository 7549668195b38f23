- name: thread header
  line: 1
  source: |
    #include <thread>
    int main() {}

- name: regex header
  line: 1
  source: |
    #include <regex>
    int main() {}

- name: POSIX header
  line: 1
  source: |
    #include <pthread.h>
    int main() {}

- name: class template specialization
  line: 4
  source: |
    #include <iostream>
    using namespace std;
    template <typename T> struct Box { T value; };
    template <> struct Box<bool> {};
    int main() {
        Box<int> box;
    }

- name: variadic function
  line: 3
  source: |
    #include <iostream>
    using namespace std;
    void log(int first, ...) {}
    int main() {
        log(1, 2);
    }

- name: library type reached through bits/stdc++.h
  line: 4
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
        valarray<int> values(3);
    }

- name: library function reached through bits/stdc++.h
  line: 4
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
        this_thread::yield();
    }

- name: library member
  line: 5
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        string s;
        s.get_allocator();
    }

- name: inline assembly
  line: 4
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        asm("nop");
    }

- name: a variable changed in one argument of swap and read in the other
  line: 5
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      int a[3] = {1, 2, 3}, i = 0;
      swap(a[i], a[++i]);
    }

- name: __has_include
  line: 3
  source: |
    #include <iostream>
    using namespace std;
    #if __has_include(<cmath>)
    #endif
    int main() {
    }

- name: push_macro
  line: 3
  source: |
    #include <iostream>
    using namespace std;
    #pragma push_macro("N")
    int main() {
    }

- name: address of a label
  line: 4
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        void *target = &&done;
        done: return 0;
    }

- name: noexcept operator
  line: 4
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cout << noexcept(1 + 1);
    }

- name: inline namespace
  line: 3
  source: |
    #include <iostream>
    using namespace std;
    inline namespace first {}
    int main() {
    }

- name: wide raw string
  line: 4
  source: |
    #include <iostream>
    using namespace std;
    int main() {
        cout << sizeof(LR"(a)");
    }

- name: manipulator called as a function
  line: 4
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    int main() {
      hex(cout);
    }

- name: implicit assignment operator called by name
  line: 5
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    struct A {};
    struct B : A {
      void copy(const B& other) { A::operator=(other); }
    };
    int main() {}

- name: function pointer as a template parameter
  line: 3
  source: |
    #include <bits/stdc++.h>
    using namespace std;
    template <class T, T (*combine)(T, T)>
    struct Tree {};
    int main() {}
