import {
  createRange,
  drawBox,
  drawCircle,
  drawIcon,
  drawIconTile,
  drawMovingTile,
  drawPath,
  drawText,
  drawTile,
  getColumnX,
  getPointOnPath,
  interpolate,
  interpolatePoint,
  mixColors,
  palette,
  translatePoint,
  type Point,
  type Shot,
  type VideoScene,
} from '../kit';

const PACKETS = [
  { text: 'See', fill: palette.blue },
  { text: 'you', fill: palette.purple },
  { text: 'at', fill: palette.teal },
  { text: 'six!', fill: palette.green },
];

const addresses: Shot = {
  captions: [
    'How does a message find one computer among billions? It needs an address.',
    'People use names. A service called DNS looks up the number: the IP address.',
  ],
  draw({ getProgress }) {
    const phone: Point = [150, 390];
    const directory: Point = [480, 120];
    createRange(20).forEach(index => {
      const center: Point = [780 + (index % 5) * 100, 100 + Math.floor(index / 5) * 105];
      const fill =
        index === 17 ? mixColors(palette.tile, palette.green, getProgress(10.3)) : palette.tile;
      drawIconTile(index % 3 === 2 ? 'server' : 'monitor', center, {
        size: 82,
        fill,
        reveal: getProgress(0.6 + index * 0.14),
      });
    });
    drawPath([phone, directory], { dashed: true, progress: getProgress(6, 0.6) });
    drawIconTile('book-open', directory, {
      fill: palette.purple,
      label: 'DNS',
      reveal: getProgress(6.2),
    });
    drawIconTile('smartphone', phone, { label: 'You' });
    drawTile('?', [230, 300], { fill: palette.amber, reveal: getProgress(3.5) - getProgress(6) });
    drawMovingTile('example.com', [[200, 390], directory], getProgress(6.3, 2.5), {
      fill: palette.blue,
      size: 36,
    });
    const center = interpolatePoint(directory, [470, 390], getProgress(8.8, 1.3));
    drawTile('203.0.113.7', center, { fill: palette.amber, reveal: getProgress(8.6) });
    drawPath(
      [
        [640, 400],
        [690, 500],
        [980, 500],
        [980, 465],
      ],
      { arrow: true, color: palette.amber, progress: getProgress(10, 0.9) }
    );
  },
};

const splitting: Shot = {
  captions: [
    'The internet carries data in small pieces, called packets. Let’s use four.',
    'Each packet is labelled with the address, and a number to keep it in order.',
  ],
  draw({ getProgress }) {
    const spread = getProgress(2, 1.5);
    drawBox([640, 320], 720, 160, { fill: palette.blue, radius: 60, reveal: 1 - spread });
    PACKETS.forEach(({ text, fill }, index) => {
      const x = getColumnX(index, 4, interpolate(160, 295, spread));
      const label = getProgress(6.5 + index * 0.4);
      drawBox([x, 320], 270, 170, { fill, reveal: spread });
      drawText(text, [x, 320], { size: 64 });
      drawTile('203.0.113.7', [x, 130 + 70 * label], {
        width: 270,
        size: 34,
        fill: palette.amber,
        reveal: label,
      });
      drawTile(`${index + 1} of 4`, [x, 445], { size: 36, reveal: getProgress(8.8 + index * 0.4) });
    });
  },
};

const NODES = {
  sender: [100, 280],
  a: [320, 280],
  b: [520, 100],
  c: [560, 290],
  d: [500, 470],
  e: [780, 110],
  f: [770, 450],
  g: [960, 280],
  receiver: [1180, 280],
} satisfies Record<string, Point>;
type NodeName = keyof typeof NODES;

const getRoute = (...names: NodeName[]): Point[] => names.map(name => NODES[name]);
const DIRECT_ROUTE = getRoute('sender', 'a', 'c', 'g', 'receiver');
const UPPER_ROUTE = getRoute('sender', 'a', 'b', 'e', 'g', 'receiver');
const LOWER_ROUTE = getRoute('sender', 'a', 'd', 'f', 'g', 'receiver');

const routing: Shot = {
  captions: [
    'Machines called routers read the address, and pass the packet one step closer.',
    'If a link breaks, the routers find another way round.',
    'Sometimes a router is too busy, and a packet gets lost. There goes number 3!',
    'The sender never hears that number 3 arrived, so it sends it again.',
  ],
  draw({ getProgress, getLinearProgress, getPulse }) {
    [DIRECT_ROUTE, UPPER_ROUTE, LOWER_ROUTE, getRoute('b', 'c', 'd')].forEach(route =>
      drawPath(route, { width: 8, progress: getProgress(0, 1.2) })
    );
    drawPath(getRoute('c', 'g'), { width: 8, color: palette.red, reveal: getProgress(6.4) });
    drawIconTile('x', [760, 285], { size: 60, fill: palette.red, reveal: getProgress(6.4) });
    (['a', 'b', 'c', 'd', 'e', 'f', 'g'] as const).forEach(name => {
      const load = name === 'f' ? getPulse(12.3, 18) : 0;
      drawCircle(NODES[name], 46, { fill: mixColors(palette.line, palette.red, load) });
      drawIcon('shuffle', NODES[name], 44);
    });
    drawIconTile('smartphone', NODES.sender, { size: 110 });
    drawIconTile('server', NODES.receiver, { size: 110, fill: palette.green });
    const deliveries = [
      { packetIndex: 0, route: DIRECT_ROUTE, startSec: 1.4 },
      { packetIndex: 1, route: UPPER_ROUTE, startSec: 7.4 },
      { packetIndex: 3, route: UPPER_ROUTE, startSec: 13.4 },
      { packetIndex: 2, route: LOWER_ROUTE, startSec: 19 },
    ];
    deliveries.forEach(({ packetIndex, route, startSec }, index) => {
      const { fill } = PACKETS[packetIndex];
      const path: Point[] = [...route, [1010 + index * 70, 490]];
      const center = getPointOnPath(path, getLinearProgress(startSec, 4));
      drawTile(packetIndex + 1, center, {
        fill,
        size: 36,
        stroke: palette.text,
        reveal: getProgress(startSec - 0.4),
      });
    });
    const loss = getProgress(15.2, 1);
    const lostPacket = getPointOnPath(LOWER_ROUTE.slice(0, 4), getLinearProgress(12.6, 2.2));
    drawTile(3, translatePoint(lostPacket, 0, loss * 90), {
      fill: palette.teal,
      size: 36,
      stroke: palette.text,
      reveal: getProgress(12.2) - loss,
    });
  },
};

const reassembly: Shot = {
  captions: [
    'The receiver uses the numbers to put the packets back in order.',
    'Delivered! Even across the world, this usually takes less than a second.',
  ],
  draw({ getProgress }) {
    const swap = getProgress(2, 2);
    const merge = getProgress(6.2, 1.2);
    drawBox([640, 280], 760, 180, { fill: palette.green, radius: 60, reveal: merge });
    PACKETS.forEach(({ text, fill }, index) => {
      const arrivalIndex = [0, 1, 3, 2][index];
      const x = getColumnX(interpolate(arrivalIndex, index, swap), 4, interpolate(280, 160, merge));
      const y = 280 + (arrivalIndex - index) * Math.sin(swap * Math.PI) * 130;
      drawBox([x, y], 250, 190, { fill, reveal: 1 - merge });
      drawText(index + 1, [x - 92, y - 62], { mono: true, reveal: 1 - merge });
      drawText(text, [x, y], { size: 64 });
    });
    drawIconTile('check', [1000, 380], { size: 90, reveal: getProgress(7.8) });
  },
};

export const internet: VideoScene = {
  id: 'internet-packets',
  title: 'How the internet delivers a message',
  summary: 'Ride along with four packets, from router to router.',
  premium: false,
  relatedLessonId: 'graphs-representation',
  gradient: 'teal',
  poster: { shotIndex: 2, timeSec: 14.8 },
  shots: [addresses, splitting, routing, reassembly],
};
