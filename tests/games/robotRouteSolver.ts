import {
  DIRECTIONS,
  MAX_NESTING_DEPTH,
  MAX_REPEAT_COUNT,
} from '../../src/features/games/definitions/robotRoute/program';
import {
  createRobot,
  isGoalReached,
  moveRobot,
} from '../../src/features/games/definitions/robotRoute/rules';

const LETTERS = { left: 'L', up: 'U', down: 'D', right: 'R' };

/** The text of a winning program with at most `blockLimit` blocks, or undefined. */
export function solveRoute(level, blockLimit) {
  let solution;

  function applyMoves(robot, moves) {
    for (const direction of moves) {
      if (!robot || isGoalReached(level, robot)) break;
      robot = moveRobot(level, robot, direction);
    }
    return robot;
  }

  /** Calls `visit` with every longer sequence that runs without a crash on its first pass. */
  function extendSequence(sequence, depth, visit) {
    if (solution || sequence.budget === 0 || isGoalReached(level, sequence.robot)) return;
    const append = (text, moves, robot, budget) => {
      const extended = {
        text: sequence.text + text,
        moves: [...sequence.moves, ...moves],
        robot,
        budget,
      };
      if (visit(extended) !== 'prune') extendSequence(extended, depth, visit);
    };

    for (const direction of DIRECTIONS) {
      const robot = moveRobot(level, sequence.robot, direction);
      if (robot) append(LETTERS[direction], [direction], robot, sequence.budget - 1);
    }
    if (depth === MAX_NESTING_DEPTH) return;

    const emptyBody = { text: '', moves: [], robot: sequence.robot, budget: sequence.budget - 1 };
    extendSequence(emptyBody, depth + 1, body => {
      // A body that ends on its first cell only repeats itself.
      if (body.robot.cellIndex === sequence.robot.cellIndex) return;
      let { robot, moves } = body;
      for (let count = 2; count <= MAX_REPEAT_COUNT; count++) {
        robot = applyMoves(robot, body.moves);
        if (!robot) break;
        moves = [...moves, ...body.moves];
        append(`${count}(${body.text})`, moves, robot, body.budget);
      }
    });
  }

  const budgetsByRobot = new Map();
  extendSequence(
    { text: '', moves: [], robot: createRobot(level), budget: blockLimit },
    0,
    program => {
      if (isGoalReached(level, program.robot)) solution ??= program.text;
      const key = `${program.robot.cellIndex}:${program.robot.gemIndexes}`;
      if (budgetsByRobot.get(key) >= program.budget) return 'prune';
      budgetsByRobot.set(key, program.budget);
    }
  );
  return solution;
}
