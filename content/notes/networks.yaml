title: Networks
level: 2
tags: [networks]
body: |
  Computers that are joined together make a network. Networks are named by size.

  - A **LAN** (local area network) covers a home or a school.
  - A **MAN** (metropolitan area network) covers a city.
  - A **WAN** (wide area network) covers countries. The Internet is the largest.

  **Addresses**

  A letter needs an address, and so does a message. Each device has an [IP address](term:ip-address).

  ![The address 192.168.1.20 is four numbers of 8 bits each](note-ip-address)

  An **IPv4** address has 32 bits. It is written as four numbers from **0 to 255**. We began to run out of these, so **IPv6** addresses have 128 bits.

  The first number gives an IPv4 address its class: 1 to 126 is class A, 128 to 191 is B, and 192 to 223 is C. The address 127.0.0.1 means "this computer".

  **Rules for talking**

  A [protocol](term:protocol) is a set of rules that both ends follow.

  | Protocol | Job |
  | --- | --- |
  | HTTP, HTTPS | web pages |
  | FTP | files |
  | SMTP, POP3 | send, fetch email |
  | DNS | name to IP address |
  | TCP | reliable delivery |

  Protocols work in layers. The **TCP/IP** model has four: link, internet, transport and application. The **OSI** model has seven: physical, data link, network, transport, session, presentation and application.
questions:
  - id: q1
    type: choice
    stem: Which is a valid IPv4 address?
    options: [10.4.256.9, 10.4.25.200, 10.4.25, 10.4.25.9.1]
    optionFormat: code
    answer: B
    explanation: There must be exactly four numbers, each from 0 to 255. The number 256 is one too big to fit in 8 bits.
  - id: q2
    type: choice
    stem: You type the name of a website. What finds its IP address?
    options: [DNS, FTP, SMTP, HTTP]
    answer: A
    explanation: DNS works like a contacts list, turning a name into a number. HTTP fetches the page only after the address is known.
  - id: q3
    type: truefalse
    stem: The computers in one classroom, joined to each other, make a WAN.
    answer: false
    explanation: A network in one room or building is a LAN. A WAN stretches between cities or countries.
