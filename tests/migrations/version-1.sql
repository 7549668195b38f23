-- A populated database as version 1 stores it. Never edit this file.
PRAGMA foreign_keys = OFF;
BEGIN TRANSACTION;
CREATE TABLE attempt_answers (
    attempt_id TEXT NOT NULL REFERENCES attempts (id) ON DELETE CASCADE,
    item_id TEXT NOT NULL,
    answer TEXT NOT NULL DEFAULT '',
    is_flagged INTEGER NOT NULL DEFAULT 0,
    is_revealed INTEGER NOT NULL DEFAULT 0,
    is_correct INTEGER,
    verdicts TEXT,
    PRIMARY KEY (attempt_id, item_id)
  ) STRICT;
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.c1','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.c2','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.c3','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.c4','A',0,0,0,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.c5','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.c6','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.c7','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.c8','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.c9','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.c10','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.c11','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.c12','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.c13','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.c14','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.c15','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.t1','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.t2','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.t3','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.t4','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.t5','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.t6','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.t7','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.t8','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.t9','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-13','level-1-a.t10','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.p1','#include <iostream>
using namespace std;

int main() {
  int n, a, b;
  cin >> n >> a >> b;
  // Plan 1: single muffins only.
  int best = n * a;
  // Plan 2: full boxes, then singles.
  int mixed = n / 6 * b + n % 6 * a;
  if (mixed < best) best = mixed;
  // Plan 3: boxes only, rounded up.
  int boxes = (n + 5) / 6 * b;
  if (boxes < best) best = boxes;
  cout << best << endl;
  return 0;
}',0,0,1,'["passed","passed","passed","passed","passed","passed","passed","passed","passed","passed","passed","passed"]');
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.c1','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.c2','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.c3','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.c4','A',0,0,0,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.c5','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.c6','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.c7','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.c8','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.c9','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.c11','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.c12','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.c13','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.c14','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.c15','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.t1','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.t2','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.t3','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.t5','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.t7','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.t8','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.t9','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-12','level-1-a.t10','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.c1','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.c2','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.c3','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.c4','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.c5','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.c6','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.c7','A',0,0,0,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.c8','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.c9','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.c10','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.c11','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.c13','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.c14','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.t1','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.t2','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.t3','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.t4','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.t6','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.t7','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.t9','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.t10','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-8','level-1-b.p1','#include <cstdio>

int main() {
  int h, m, t;
  scanf("%d %d %d", &h, &m, &t);
  // Minutes after the last midnight.
  // A day has 1440 minutes.
  int total = (h * 60 + m + t) % 1440;
  int hour = total / 60;
  int minute = total % 60;
  printf("%02d:%02d\n", hour, minute);
  return 0;
}',0,0,1,'["passed","passed","passed","passed","passed","passed","passed","passed","passed","passed","passed"]');
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.c1','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.c2','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.c3','A',0,0,0,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.c4','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.c5','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.c6','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.c7','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.c10','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.c11','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.c12','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.c14','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.c15','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.t1','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.t3','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.t4','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.t5','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.t6','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.t8','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.t9','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.p1','#include <iostream>
using namespace std;

int main() {
  // r * c can be too big for an int.
  long long r, c, white = 0;
  cin >> r >> c;
  // A thin patio has no inner tiles.
  if (r > 2 && c > 2)
    white = (r - 2) * (c - 2);
  cout << r * c - white << " " << white;
  return 0;
}',0,0,1,'["passed","passed","passed","passed","passed","passed","passed","passed","passed","passed","passed"]');
INSERT INTO "attempt_answers" VALUES('sample-4','level-1-c.p2','#include <iostream>
using namespace std;

int main() {
  int a, b, k, count = 0;
  long long sum = 0;
  cin >> a >> b >> k;
  for (int i = a; i <= b; i++) {
    bool isMultiple = i % k == 0;
    bool endsInK = i % 10 == k;
    // Exactly one of them must be true.
    if (isMultiple != endsInK) {
      count++;
      sum += i;
    }
  }
  cout << count << " " << sum << endl;
  return 0;
}',0,0,1,'["passed","passed","passed","passed","passed","passed","passed","passed","passed","passed","passed","passed"]');
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.c1','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.c2','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.c3','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.c4','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.c5','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.c6','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.c7','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.c8','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.c9','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.c10','A',0,0,0,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.c11','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.c12','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.c13','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.c14','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.c15','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.t1','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.t2','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.t3','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.t5','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.t6','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.t7','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.t8','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.t9','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.t10','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.p1','#include <iostream>
using namespace std;

int main() {
  int n, a, b;
  cin >> n >> a >> b;
  // Plan 1: single muffins only.
  int best = n * a;
  // Plan 2: full boxes, then singles.
  int mixed = n / 6 * b + n % 6 * a;
  if (mixed < best) best = mixed;
  // Plan 3: boxes only, rounded up.
  int boxes = (n + 5) / 6 * b;
  if (boxes < best) best = boxes;
  cout << best << endl;
  return 0;
}',0,0,1,'["passed","passed","passed","passed","passed","passed","passed","passed","passed","passed","passed","passed"]');
INSERT INTO "attempt_answers" VALUES('sample-3','level-1-a.p2','#include <iostream>
using namespace std;

int main() {
  int n, c, water = 0, spilt = 0;
  cin >> n >> c;
  for (int day = 1; day <= n; day++) {
    int rain;
    cin >> rain;
    water += rain;
    // Water above the capacity spills.
    if (water > c) {
      spilt += water - c;
      water = c;
    }
    // The level never goes below 0.
    water -= 2;
    if (water < 0) water = 0;
  }
  cout << water << " " << spilt << endl;
  return 0;
}',0,0,1,'["passed","passed","passed","passed","passed","passed","passed","passed","passed","passed","passed"]');
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.c1','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.c2','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.c3','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.c4','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.c5','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.c6','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.c7','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.c8','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.c9','B',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.c10','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.c11','A',0,0,0,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.c12','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.c13','C',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.c14','A',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.c15','D',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.t1','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.t2','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.t3','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.t5','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.t6','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.t7','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.t8','true',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.t9','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.t10','false',0,0,1,NULL);
INSERT INTO "attempt_answers" VALUES('sample-1','level-2-a.p1','#include <algorithm>
#include <iostream>
using namespace std;

int main() {
  int n;
  cin >> n;
  for (int i = 0; i < n; i++) {
    for (int j = 0; j < n; j++) {
      // Distance to the nearest edge.
      int row = min(i, n - 1 - i);
      int column = min(j, n - 1 - j);
      int ring = min(row, column);
      cout << char(''A'' + ring % 3);
    }
    cout << endl;
  }
  return 0;
}',0,0,1,'["passed","passed","passed","passed","passed","passed","passed","passed","passed","passed","passed"]');
INSERT INTO "attempt_answers" VALUES('running','level-3-a.c1','B',0,0,NULL,NULL);
CREATE TABLE attempts (
    id TEXT PRIMARY KEY,
    paper_id TEXT NOT NULL,
    mode TEXT NOT NULL CHECK (mode IN ('practice', 'mock')),
    state TEXT NOT NULL CHECK (state IN ('inProgress', 'submitted', 'abandoned')),
    item_index INTEGER NOT NULL DEFAULT 0 CHECK (item_index >= 0),
    started_at INTEGER NOT NULL,
    last_seen_at INTEGER,
    submitted_at INTEGER,
    score INTEGER CHECK (score BETWEEN 0 AND 100)
  ) STRICT;
INSERT INTO "attempts" VALUES('sample-abandoned','level-2-a','mock','abandoned',0,1799409600000,1799409600000,NULL,NULL);
INSERT INTO "attempts" VALUES('sample-13','level-1-a','mock','submitted',0,1798454160000,1798454160000,1798459200000,48);
INSERT INTO "attempts" VALUES('sample-12','level-1-a','practice','submitted',0,1798540560000,1798540560000,1798545600000,67);
INSERT INTO "attempts" VALUES('sample-8','level-1-b','mock','submitted',0,1798886160000,1798886160000,1798891200000,65);
INSERT INTO "attempts" VALUES('sample-4','level-1-c','mock','submitted',0,1799231760000,1799231760000,1799236800000,86);
INSERT INTO "attempts" VALUES('sample-3','level-1-a','mock','submitted',0,1799318160000,1799318160000,1799323200000,96);
INSERT INTO "attempts" VALUES('sample-1','level-2-a','mock','submitted',0,1799490960000,1799490960000,1799496000000,71);
INSERT INTO "attempts" VALUES('running','level-3-a','mock','inProgress',0,1799582400000,1799582400000,NULL,NULL);
CREATE TABLE drafts (
    key TEXT PRIMARY KEY,
    code TEXT NOT NULL,
    stdin TEXT NOT NULL,
    title TEXT,
    original_code TEXT,
    original_stdin TEXT,
    updated_at INTEGER NOT NULL
  ) STRICT;
INSERT INTO "drafts" VALUES('scratch','// 你好
int main() {}
','',NULL,NULL,NULL,1799582400000);
CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    active INTEGER NOT NULL,
    product_id TEXT,
    expires_at INTEGER,
    in_trial INTEGER NOT NULL,
    will_renew INTEGER NOT NULL,
    has_billing_issue INTEGER NOT NULL DEFAULT 0,
    checked_at INTEGER NOT NULL,
    latest_seen_at INTEGER NOT NULL
  ) STRICT;
INSERT INTO "entitlement" VALUES(1,1,'yearly',1800187200000,1,1,0,1799582400000,1799582400000);
CREATE TABLE game_progress (
    game_id TEXT NOT NULL,
    level INTEGER NOT NULL,
    stars INTEGER NOT NULL CHECK (stars BETWEEN 0 AND 3),
    best_time_sec INTEGER NOT NULL,
    PRIMARY KEY (game_id, level)
  ) STRICT;
INSERT INTO "game_progress" VALUES('robot-route',1,3,9);
INSERT INTO "game_progress" VALUES('robot-route',2,3,22);
INSERT INTO "game_progress" VALUES('robot-route',3,3,35);
INSERT INTO "game_progress" VALUES('robot-route',4,2,48);
INSERT INTO "game_progress" VALUES('robot-route',5,3,61);
INSERT INTO "game_progress" VALUES('robot-route',6,1,74);
INSERT INTO "game_progress" VALUES('logic-gates',1,3,9);
INSERT INTO "game_progress" VALUES('logic-gates',2,3,22);
INSERT INTO "game_progress" VALUES('logic-gates',3,2,35);
INSERT INTO "game_progress" VALUES('bug-hunt',1,3,9);
INSERT INTO "game_progress" VALUES('bug-hunt',2,2,22);
INSERT INTO "game_progress" VALUES('bug-hunt',3,3,35);
INSERT INTO "game_progress" VALUES('bug-hunt',4,3,48);
INSERT INTO "game_progress" VALUES('card-pairs',1,3,9);
INSERT INTO "game_progress" VALUES('card-pairs',2,3,22);
INSERT INTO "game_progress" VALUES('card-pairs',3,2,35);
INSERT INTO "game_progress" VALUES('card-pairs',4,2,48);
INSERT INTO "game_progress" VALUES('card-pairs',5,1,61);
INSERT INTO "game_progress" VALUES('code-breaker',1,3,9);
INSERT INTO "game_progress" VALUES('code-breaker',2,2,22);
CREATE TABLE graded_answers (
    item_id TEXT PRIMARY KEY,
    source_id TEXT NOT NULL,
    answer TEXT NOT NULL,
    is_correct INTEGER NOT NULL
  ) STRICT;
INSERT INTO "graded_answers" VALUES('variables-number-types.q1','variables-number-types','A',1);
CREATE TABLE lesson_progress (
    lesson_id TEXT PRIMARY KEY,
    state TEXT NOT NULL DEFAULT 'available' CHECK (state IN ('available', 'completed')),
    best_score INTEGER NOT NULL DEFAULT 0 CHECK (best_score BETWEEN 0 AND 100),
    last_page INTEGER NOT NULL DEFAULT 0 CHECK (last_page >= 0),
    retake_count INTEGER NOT NULL DEFAULT 0,
    updated_at INTEGER NOT NULL
  ) STRICT;
INSERT INTO "lesson_progress" VALUES('output-first-program','completed',80,0,1,1798200000000);
INSERT INTO "lesson_progress" VALUES('output-new-lines','completed',100,0,1,1798459200000);
INSERT INTO "lesson_progress" VALUES('output-numbers','completed',80,0,1,1798545600000);
INSERT INTO "lesson_progress" VALUES('output-comments-errors','completed',100,0,1,1798891200000);
INSERT INTO "lesson_progress" VALUES('input-read-number','completed',80,0,1,1799236800000);
INSERT INTO "lesson_progress" VALUES('input-several-values','completed',100,0,1,1799323200000);
INSERT INTO "lesson_progress" VALUES('input-words','completed',80,0,1,1799409600000);
INSERT INTO "lesson_progress" VALUES('input-decimals','completed',100,0,1,1799496000000);
INSERT INTO "lesson_progress" VALUES('variables-assignment','completed',80,0,1,1799582400000);
INSERT INTO "lesson_progress" VALUES('variables-number-types','available',0,3,0,1799582400000);
CREATE TABLE mistakes (
    item_id TEXT PRIMARY KEY,
    source TEXT NOT NULL CHECK (source IN ('quiz', 'exercise', 'paper')),
    source_id TEXT NOT NULL,
    last_answer TEXT NOT NULL,
    wrong_count INTEGER NOT NULL,
    consecutive_correct_count INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('active', 'mastered')),
    added_at INTEGER NOT NULL,
    last_reviewed_at INTEGER
  ) STRICT;
INSERT INTO "mistakes" VALUES('output-first-program.q1','quiz','output-first-program','A',1,0,'active',1798200000000,NULL);
INSERT INTO "mistakes" VALUES('output-numbers.q1','quiz','output-numbers','A',1,0,'active',1798545600000,NULL);
INSERT INTO "mistakes" VALUES('input-read-number.q1','quiz','input-read-number','42',1,0,'active',1799236800000,NULL);
INSERT INTO "mistakes" VALUES('input-words.q1','quiz','input-words','B',1,0,'active',1799409600000,NULL);
INSERT INTO "mistakes" VALUES('variables-assignment.q1','quiz','variables-assignment','42',1,0,'active',1799582400000,NULL);
INSERT INTO "mistakes" VALUES('level-1-a.c4','paper','level-1-a','A',2,0,'active',1798459200000,NULL);
INSERT INTO "mistakes" VALUES('level-1-b.c7','paper','level-1-b','A',1,0,'active',1798891200000,NULL);
INSERT INTO "mistakes" VALUES('level-1-c.c3','paper','level-1-c','A',1,0,'active',1799236800000,NULL);
INSERT INTO "mistakes" VALUES('level-1-a.c10','paper','level-1-a','A',1,0,'active',1799323200000,NULL);
INSERT INTO "mistakes" VALUES('level-2-a.c11','paper','level-2-a','A',1,0,'active',1799496000000,NULL);
CREATE TABLE program_progress (
    item_id TEXT PRIMARY KEY,
    state TEXT NOT NULL CHECK (state IN ('failed', 'skipped', 'solved'))
  ) STRICT;
INSERT INTO "program_progress" VALUES('input-read-number.write-it','solved');
INSERT INTO "program_progress" VALUES('input-several-values.write-it','solved');
INSERT INTO "program_progress" VALUES('input-words.write-it','solved');
INSERT INTO "program_progress" VALUES('input-decimals.write-it','skipped');
INSERT INTO "program_progress" VALUES('variables-assignment.write-it','solved');
INSERT INTO "program_progress" VALUES('level-1-a.p1','solved');
INSERT INTO "program_progress" VALUES('level-1-b.p1','solved');
INSERT INTO "program_progress" VALUES('level-1-c.p1','solved');
INSERT INTO "program_progress" VALUES('level-1-c.p2','solved');
INSERT INTO "program_progress" VALUES('level-1-a.p2','solved');
INSERT INTO "program_progress" VALUES('level-2-a.p1','solved');
CREATE TABLE saved_programs (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    code TEXT NOT NULL,
    stdin TEXT NOT NULL,
    is_open INTEGER NOT NULL DEFAULT 0,
    updated_at INTEGER NOT NULL
  ) STRICT;
INSERT INTO "saved_programs" VALUES('sum','求和 Sum','int main() { return 0; }
','3 4',1,1799582400000);
CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    font_size INTEGER NOT NULL DEFAULT 16 CHECK (font_size BETWEEN 12 AND 24),
    editor_theme TEXT NOT NULL DEFAULT 'dark' CHECK (editor_theme IN ('light', 'dark')),
    streak_days INTEGER NOT NULL DEFAULT 0,
    last_study_date TEXT CHECK (last_study_date IS date(last_study_date))
  ) STRICT;
INSERT INTO "settings" VALUES(1,18,'light',5,'2027-01-10');
CREATE TABLE study_days (date TEXT PRIMARY KEY) STRICT;
INSERT INTO "study_days" VALUES('2026-12-25');
INSERT INTO "study_days" VALUES('2026-12-28');
INSERT INTO "study_days" VALUES('2026-12-29');
INSERT INTO "study_days" VALUES('2027-01-02');
INSERT INTO "study_days" VALUES('2027-01-06');
INSERT INTO "study_days" VALUES('2027-01-07');
INSERT INTO "study_days" VALUES('2027-01-08');
INSERT INTO "study_days" VALUES('2027-01-09');
INSERT INTO "study_days" VALUES('2027-01-10');
CREATE TABLE video_downloads (
    video_id TEXT PRIMARY KEY,
    downloaded_path TEXT NOT NULL
  ) STRICT;
INSERT INTO "video_downloads" VALUES('binary','videos/binary.mp4');
CREATE INDEX graded_answers_by_source ON graded_answers (source_id);
CREATE INDEX mistakes_by_state ON mistakes (state, added_at);
CREATE INDEX attempts_by_paper ON attempts (paper_id, started_at);
CREATE UNIQUE INDEX one_running_mock ON attempts (mode)
    WHERE mode = 'mock' AND state = 'inProgress';
COMMIT;
PRAGMA user_version = 1;
