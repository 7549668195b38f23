import { listLevelCases } from '../../../../../tests/games/levelCases';
import { runStatements } from '../../../../../tests/games/runStatements';
import { LEVELS } from './levels';

test.each(listLevelCases(LEVELS))(
  'each expression of level %i prints its value',
  (_, { pairs }) => {
    const result = runStatements(
      pairs.map(([expression]) => `cout << (${expression}) << endl;`).join('\n')
    );
    expect(result.error).toBeUndefined();
    expect(result.stdout.trimEnd().split('\n')).toEqual(pairs.map(([, value]) => value));
  }
);
