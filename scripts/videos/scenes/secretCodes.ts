import {
  createRange,
  drawBar,
  drawCircle,
  drawIconTile,
  drawPath,
  drawText,
  drawTile,
  drawWithOpacity,
  getPointOnCircle,
  interpolate,
  interpolatePoint,
  palette,
  type Point,
  type Shot,
  type VideoScene,
} from '../kit';

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const shiftText = (text: string, shift: number) =>
  [...text].map(letter => ALPHABET[(ALPHABET.indexOf(letter) + shift + 26) % 26]).join('');

/** The inner ring is turned so that each outer letter faces the letter `shift` positions later. */
function drawCipherWheel(shift: number, activeLetter?: string) {
  const center: Point = [310, 285];
  drawCircle(center, 258, { fill: palette.blue });
  drawCircle(center, 202, { fill: palette.purple });
  drawCircle(center, 144, { fill: palette.stage });
  if (activeLetter) {
    const turns = ALPHABET.indexOf(activeLetter) / 26;
    drawPath(
      [170, 232].map(radius => getPointOnCircle(center, radius, turns)),
      { width: 46, color: palette.stage }
    );
  }
  ALPHABET.forEach((letter, index) => {
    drawText(letter, getPointOnCircle(center, 230, index / 26), { size: 36, mono: true });
    drawText(letter, getPointOnCircle(center, 173, (index - shift) / 26), { size: 34, mono: true });
  });
  drawText('Key', [310, 225], { color: palette.muted });
  drawText(Math.round(shift), [310, 310], { size: 110, mono: true, color: palette.amberText });
}

const caesarCipher: Shot = {
  captions: [
    'Julius Caesar hid his messages by moving every letter along the alphabet.',
    'With a key of 3, H becomes K and E becomes H. This is called encrypting.',
    'A friend who knows the key moves each letter back, and reads the message.',
  ],
  draw({ getProgress, countSteps }) {
    const message = 'HELLO';
    drawCipherWheel(3 * getProgress(2, 2.5), message[countSteps(6.4, 1, 6) - 1]);
    [...message].forEach((letter, index) => {
      const x = 700 + index * 116;
      const encryption = getProgress(6.4 + index, 0.8);
      const decryption = getProgress(12.8 + index * 0.6, 0.8);
      const style = { size: 60, width: 102 };
      drawTile(letter, [x, 285 + 170 * decryption], {
        ...style,
        fill: palette.green,
        reveal: decryption,
      });
      drawTile(shiftText(letter, 3), [x, 115 + 170 * encryption], {
        ...style,
        fill: palette.purple,
        reveal: encryption,
      });
      drawTile(letter, [x, 115], {
        ...style,
        fill: palette.blue,
        reveal: getProgress(0.5 + index * 0.15),
      });
    });
  },
};

const bruteForce: Shot = {
  captions: [
    'But there are only 25 keys to choose from. A spy can simply try them all.',
    'Key 7 gives a real word. A computer would crack this in an instant.',
  ],
  draw({ getProgress }) {
    const ciphertext = shiftText('PIZZA', 7);
    const shift = createRange(7).reduce((sum, index) => sum + getProgress(1.4 + index * 0.8), 0);
    drawCipherWheel(shift);
    createRange(8).forEach(key => {
      const fill = key === 7 ? palette.green : key === 0 ? palette.purple : palette.panel;
      const text = `${key === 0 ? 'Secret' : `Key ${key} `}  ${shiftText(ciphertext, -key)}`;
      drawTile(text, [930, 62 + key * 64], {
        width: 480,
        height: 58,
        fill,
        reveal: key === 0 ? 1 : getProgress(0.8 + key * 0.8),
      });
    });
    drawIconTile('unlock', [1190, 500], { size: 84, fill: palette.red, reveal: getProgress(7.5) });
  },
};

const keySpace: Shot = {
  captions: [
    'Modern ciphers mix data far better, and have far more keys. Just look!',
    'Trying a billion keys a second would take longer than the age of the universe.',
  ],
  draw({ getProgress, countSteps }) {
    drawTile('Caesar: 25 keys', [640, 80], { mono: false, fill: palette.purple });
    drawText('Keys for AES-128, a modern cipher', [640, 190], {
      color: palette.muted,
      reveal: getProgress(1),
    });
    const groups = (2n ** 128n)
      .toLocaleString('en-GB')
      .split(',')
      .slice(0, countSteps(1.5, 0.25, 13));
    [groups.slice(0, 7), groups.slice(7)].forEach((row, index) =>
      drawText(row.join(' '), [110, 275 + index * 80], {
        size: 66,
        mono: true,
        align: 'left',
        color: palette.amberText,
      })
    );
    drawWithOpacity(getProgress(6.3), () => {
      drawBar([200, 480], 640, 44, palette.tile);
      drawBar([200, 480], 6, 44, palette.greenText);
      drawText('0.00% tried', [870, 480], { align: 'left', size: 44 });
      drawCircle([120, 480], 46, { stroke: palette.muted });
      drawPath([[120, 480], getPointOnCircle([120, 480], 34, getProgress(6.5, 5) * 9)], {
        color: palette.amber,
      });
    });
  },
};

const publicKey: Shot = {
  captions: [
    'How can strangers share secrets? Mei hands out an open padlock: her public key.',
    'Anyone can snap it shut on a message. A spy who sees it cannot open it.',
    'Only Mei has the private key. Ideas like this keep websites safe.',
  ],
  draw({ getProgress, getPulse, hasReached }) {
    drawPath(
      [
        [220, 250],
        [1060, 250],
      ],
      { dashed: true }
    );
    drawIconTile('user', [130, 250], { label: 'You' });
    drawIconTile('user', [1150, 250], { label: 'Mei', fill: palette.purple });
    drawIconTile('eye', [640, 460], { size: 100, fill: palette.red, reveal: getPulse(8, 13) });
    drawText('?', [730, 440], { size: 64, color: palette.redText, reveal: getPulse(9.5, 13) });
    const isLocked = hasReached(7) && !hasReached(15);
    const x = 370 + 270 * (getProgress(8, 1.5) + getProgress(11.2, 1.5));
    drawTile(isLocked ? '#q7%x' : 'HELLO', [x, 250], {
      size: 60,
      height: 150,
      width: 270,
      fill: isLocked ? palette.line : palette.green,
    });
    const lockX = hasReached(6) ? x : interpolate(1030, 370, getProgress(2, 3));
    const lockY = 90 + 60 * (getProgress(6.4, 0.6) - getProgress(15));
    drawIconTile(isLocked ? 'lock' : 'unlock', [lockX, lockY], {
      size: 100,
      fill: palette.teal,
      reveal: getProgress(1),
    });
    const key = interpolatePoint([1150, 450], [1015, 140], getProgress(13.4, 1.4));
    drawIconTile('key', key, { size: 90, fill: palette.red, reveal: getProgress(0.5) });
  },
};

export const secretCodes: VideoScene = {
  id: 'secret-codes',
  title: 'Secret codes',
  summary: 'Make a cipher, crack it, and meet the locks that guard the web.',
  premium: true,
  relatedLessonId: 'arrays-strings',
  gradient: 'red',
  poster: { shotIndex: 0, timeSec: 17 },
  shots: [caesarCipher, bruteForce, keySpace, publicKey],
};
