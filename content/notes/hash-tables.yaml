title: Hash tables
level: 7
tags: [hash-tables]
body: |
  A cloakroom has 7 pegs, numbered 0 to 6. Your coat goes on peg `ticket % 7`. To find it again, you do the same sum and walk straight there.

  That is a [hash table](term:hash-table). The ticket is the **key**, and the rule is the [hash function](term:hash-function). The same key always gives the same slot. A good function spreads keys evenly, and dividing by a prime often helps.

  Tickets 10 and 17 both give peg 3. That is a [collision](term:hash-collision). When there are more possible keys than slots, no function can rule collisions out. There are two common fixes.

  ![The keys 10, 17 and 4 go into 7 slots. Linear probing puts them in slots 3, 4 and 5. Chaining hangs 10 and 17 from slot 3, and 4 from slot 4](note-hash-collisions)

  - **Linear probing** tries the next slot, then the next, wrapping round to 0. It is a kind of **open addressing**. A search follows the same path until it meets the key or an empty slot. So a removed key must leave a marker, or searches would stop too soon.
  - **Chaining** keeps a list of keys in each slot.

  A **string** can be a key too. Start h at 0, and for each letter work out `h = (h * base + letter) % size`. Multiplying makes the order of the letters matter.

  The **load factor** is keys ÷ slots. The fuller the table, the more collisions there are.

  Finding, adding or removing a key takes O(1) time on average. If all the keys collide, it takes O(n).

  `unordered_map` and `unordered_set` are hash tables, so their keys are in no special order. `map` and `set` are trees that keep keys sorted, and take O(log n).
example:
  code: |
    #include <iostream>
    using namespace std;

    int main() {
      int table[7] = {};  // 0 means empty
      int keys[3] = {10, 17, 4};
      for (int key : keys) {
        int slot = key % 7;
        while (table[slot] != 0)
          slot = (slot + 1) % 7;
        table[slot] = key;
        cout << key << " goes in slot ";
        cout << slot << endl;
      }
      return 0;
    }
  output: |
    10 goes in slot 3
    17 goes in slot 4
    4 goes in slot 5
questions:
  - id: q1
    type: choice
    stem: An empty table has slots 0 to 4. It uses `key % 5` and linear probing. You insert 9, 14 and then 20. Which slot gets 20?
    options: ['0', '4', '1', '2']
    answer: C
    explanation: 9 takes slot 4. Then 14 collides and wraps round to slot 0. So 20 finds slot 0 taken and moves on to slot 1.
  - id: q2
    type: choice
    stem: A hash table with chaining holds n keys. How long does a search take in the worst case?
    options: [O(1), O(log n), O(n²), O(n)]
    answer: D
    explanation: All n keys might be in one chain, and you may have to check each. O(1) is the average when keys are spread well.
  - id: q3
    type: truefalse
    stem: If two keys have the same hash value, they must be equal.
    answer: false
    explanation: Different keys can collide. That is why a search still compares the key that it finds with the key that it wants.
