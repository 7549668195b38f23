import { algorithmSpeed } from './algorithmSpeed';
import { binary } from './binary';
import { callStack } from './callStack';
import { floatingPoint } from './floatingPoint';
import { hashing } from './hashing';
import { insideAComputer } from './insideAComputer';
import { integerOverflow } from './integerOverflow';
import { internet } from './internet';
import { secretCodes } from './secretCodes';
import { shortestRoutes } from './shortestRoutes';
import { sourceToProgram } from './sourceToProgram';
import { unicode } from './unicode';

/** The videos in the order in which the app lists them. */
export const topics = [
  { title: 'How computers work', scenes: [insideAComputer, sourceToProgram, callStack] },
  { title: 'Numbers and text', scenes: [binary, unicode, integerOverflow, floatingPoint] },
  { title: 'Networks and secrets', scenes: [internet, secretCodes] },
  { title: 'Clever algorithms', scenes: [algorithmSpeed, hashing, shortestRoutes] },
];
