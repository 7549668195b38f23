title: Huffman and Gray codes
level: 6
tags: [huffman-gray]
body: |
  **Huffman codes**

  To send a message in few bits, give common letters short codes. A [Huffman code](term:huffman-code) does this with a [greedy](term:greedy-algorithm) rule.

  1. Make a leaf for each letter. Its weight is how often it appears.
  2. Join the two **lightest** trees. The new tree weighs their sum.
  3. Repeat until one tree is left.

  To read a letter's code, walk down from the root. Left is 0 and right is 1.

  ![A weighs 7, B 4, C 1 and D 2. C and D join to make 3, which joins B to make 7, which joins A to make 14. The codes are A 0, B 10, C 110 and D 111](note-huffman-tree)

  The message takes 7×1 + 4×2 + 1×3 + 2×3 = 24 bits. This is the tree's **weighted path length**. A shortcut is to add up the joined weights: 3 + 7 + 14 = 24.

  Every letter is a leaf, so no code is the start of another. That is why the message can be read without gaps. With n letters, the tree has 2n − 1 nodes. Ties can give different trees, but the total is the same.

  **Gray codes**

  Counting from 011 to 100 changes three bits at once, which can confuse a sensor. In a [Gray code](term:gray-code), neighbours differ in **exactly one** bit. So do the last and first codes.

  To make a Gray code one bit longer, write the list forwards with 0 in front. Then write it **backwards** with 1 in front. So 0, 1 becomes 00, 01, 11, 10.

  Counting from 0, code number i is `i ^ (i >> 1)`.
example:
  code: |
    #include <iostream>
    using namespace std;

    int main() {
      // The eight 3-bit Gray codes.
      for (int i = 0; i < 8; i++) {
        int gray = i ^ (i >> 1);
        for (int bit = 2; bit >= 0; bit--)
          cout << ((gray >> bit) & 1);
        cout << endl;
      }
      return 0;
    }
  output: |
    000
    001
    011
    010
    110
    111
    101
    100
questions:
  - id: q1
    type: blank
    stem: Four letters appear 2, 3, 4 and 8 times. How many bits does the whole message take in a Huffman code?
    answer: 31
    explanation: Join 2 and 3 to make 5. Join 4 and 5 to make 9. Join 8 and 9 to make 17. Then 5 + 9 + 17 = 31.
  - id: q2
    type: choice
    stem: Which could come straight after `0110` in a Gray code?
    options: ['0101', '1001', '0011', '0111']
    optionFormat: code
    answer: D
    explanation: '`0111` changes just one bit. `0101` and `0011` each change two, and `1001` changes all four.'
  - id: q3
    type: truefalse
    stem: A Huffman code could give one letter `01` and another letter `011`.
    answer: false
    explanation: '`01` is the start of `011`, so the first letter would not be a leaf. A reader could not tell where it ends.'
