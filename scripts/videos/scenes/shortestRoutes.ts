import {
  createRange,
  drawBox,
  drawIconTile,
  drawPath,
  drawText,
  drawTile,
  getColumnX,
  getPointOnPath,
  mixColors,
  palette,
  translatePoint,
  type Point,
  type Shot,
  type VideoScene,
} from '../kit';

const PLACES = {
  home: { center: [130, 290], icon: 'home', label: 'Home' },
  park: { center: [430, 120], icon: 'sun', label: 'Park' },
  shop: { center: [430, 450], icon: 'shopping-bag', label: 'Shop' },
  library: { center: [830, 120], icon: 'book', label: 'Library' },
  cafe: { center: [830, 450], icon: 'coffee', label: 'Café' },
  school: { center: [1140, 290], icon: 'flag', label: 'School' },
} as const;
type PlaceName = keyof typeof PLACES;

/** Each road, with the time at which the search first crosses it. */
const ROADS: { from: PlaceName; to: PlaceName; minutes: number; searchSec: number }[] = [
  { from: 'home', to: 'park', minutes: 6, searchSec: 2 },
  { from: 'home', to: 'shop', minutes: 2, searchSec: 3.2 },
  { from: 'shop', to: 'park', minutes: 1, searchSec: 12.5 },
  { from: 'shop', to: 'cafe', minutes: 7, searchSec: 9 },
  { from: 'park', to: 'library', minutes: 3, searchSec: 19.4 },
  { from: 'library', to: 'cafe', minutes: 1, searchSec: 22 },
  { from: 'library', to: 'school', minutes: 6, searchSec: 22.4 },
  { from: 'cafe', to: 'school', minutes: 2, searchSec: 25.6 },
];
const SETTLED_SEC = { home: 0.5, shop: 7, park: 18.5, library: 21.2, cafe: 24.6, school: 28 };
const BEST_ROUTE: PlaceName[] = ['home', 'shop', 'park', 'library', 'cafe', 'school'];

const getCenters = (names: PlaceName[]): Point[] => names.map(name => PLACES[name].center);

function drawRoads(progress = 1) {
  ROADS.forEach(({ from, to }) =>
    drawPath(getCenters([from, to]), { width: 22, color: palette.tile, progress })
  );
}

function drawPlaces(getFill: (name: PlaceName) => string, minutesReveal = 1) {
  ROADS.forEach(({ from, to, minutes }) =>
    drawTile(minutes, getPointOnPath(getCenters([from, to]), 0.5), {
      height: 60,
      fill: palette.stage,
      stroke: palette.line,
      reveal: minutesReveal,
    })
  );
  BEST_ROUTE.forEach(name => {
    const { center, icon, label } = PLACES[name];
    drawIconTile(icon, center, { size: 100, fill: getFill(name) });
    drawText(label, translatePoint(center, 0, center[1] < 200 ? -80 : 80), { size: 34 });
  });
}

const map: Shot = {
  captions: [
    'How does a map app find the quickest way? It sees places, joined by roads.',
    'Each road takes some minutes. This route looks direct, and it takes 15.',
  ],
  draw({ getProgress }) {
    drawRoads(getProgress(1.5, 2.5));
    drawPath(getCenters(['home', 'park', 'library', 'school']), {
      width: 14,
      color: palette.amber,
      progress: getProgress(7.5, 2.5),
    });
    drawPlaces(() => palette.blue, getProgress(6.2));
    drawTile('6+3+6 = 15', [630, 290], { size: 42, fill: palette.amber, reveal: getProgress(10) });
  },
};

const search: Shot = {
  captions: [
    'Dijkstra’s algorithm starts at home, and notes the time to each neighbour.',
    'It picks the nearest place not yet finished, the shop, and looks on from there.',
    'Through the shop, the park is only 3 minutes away. That beats 6, so we update it.',
    'Repeat! Pick the nearest place, and see if it gives its neighbours a quicker way.',
    'When school is the nearest one left, we are done. Nothing can beat 9 minutes.',
    'Follow the best steps back. This route has more turns, but it is the quickest.',
  ],
  draw({ getProgress, getPulse, hasReached }) {
    const bestTimes = new Map<PlaceName, { minutes: number; updatedSec: number }>([
      ['home', { minutes: 0, updatedSec: 0.5 }],
    ]);
    drawRoads();
    for (const { from, to, minutes, searchSec } of ROADS) {
      drawPath(getCenters([from, to]), {
        width: 10,
        color: palette.blueText,
        progress: getProgress(searchSec, 1),
        reveal: 1 - getProgress(30),
      });
      const total = (bestTimes.get(from)?.minutes ?? Infinity) + minutes;
      if (hasReached(searchSec + 1) && total < (bestTimes.get(to)?.minutes ?? Infinity)) {
        bestTimes.set(to, { minutes: total, updatedSec: searchSec + 1 });
      }
    }
    drawPath(getCenters(BEST_ROUTE).reverse(), {
      width: 18,
      color: palette.greenText,
      progress: getProgress(30.5, 3),
    });
    drawPlaces(name => mixColors(palette.line, palette.green, getProgress(SETTLED_SEC[name])));
    bestTimes.forEach(({ minutes, updatedSec }, name) => {
      const size = 40 + 16 * getPulse(updatedSec, updatedSec + 1.2);
      drawTile(minutes, translatePoint(PLACES[name].center, 70, name === 'library' ? -14 : -48), {
        size,
        height: size * 1.5,
        fill: palette.amber,
      });
    });
    drawTile('2 + 1 = 3', [630, 290], { size: 42, fill: palette.blue, reveal: getPulse(13, 18) });
    drawTile('9 minutes', [630, 290], {
      size: 42,
      mono: false,
      fill: palette.green,
      reveal: getProgress(28.4),
    });
  },
};

const COLUMN_COUNT = 25;
const ROW_COUNT = 11;
const START: Point = [3, 5];
const GOAL: Point = [21, 5];

/** Greater for cells further from the straight line between `START` and `GOAL`. */
const getDetour = (column: number, row: number) =>
  Math.hypot(column - START[0], row - START[1]) +
  Math.hypot(column - GOAL[0], row - GOAL[1]) -
  (GOAL[0] - START[0]);

const guidedSearch: Shot = {
  captions: [
    'On a big map, this search spreads out in every direction, like a ripple.',
    'A method called A-star leans towards the goal, and checks far fewer places.',
  ],
  draw({ getProgress }) {
    const getCellCenter = ([column, row]: Point): Point => [
      getColumnX(column, COLUMN_COUNT, 47),
      50 + row * 47,
    ];
    const radius = 18.4 * getProgress(0.6, 4.4);
    const reach = 19 * getProgress(7, 3);
    const reset = getProgress(6);
    createRange(COLUMN_COUNT * ROW_COUNT).forEach(index => {
      const column = index % COLUMN_COUNT;
      const row = Math.floor(index / COLUMN_COUNT);
      const distance = Math.hypot(column - START[0], row - START[1]);
      const visited =
        distance <= radius ? mixColors(palette.blue, palette.panel, reset * 0.8) : palette.panel;
      const fill = distance < reach && getDetour(column, row) < 0.6 ? palette.greenText : visited;
      drawBox(getCellCenter([column, row]), 41, 41, { fill, radius: 9 });
    });
    drawIconTile('home', getCellCenter(START), { size: 84, fill: palette.purple });
    drawIconTile('flag', getCellCenter(GOAL), { size: 84, fill: palette.red });
  },
};

export const shortestRoutes: VideoScene = {
  id: 'shortest-routes',
  title: 'Finding the shortest route',
  summary: 'How a map app picks the quickest way to school.',
  premium: true,
  relatedLessonId: 'graphs-shortest-paths',
  gradient: 'blue',
  poster: { shotIndex: 1, timeSec: 35 },
  shots: [map, search, guidedSearch],
};
