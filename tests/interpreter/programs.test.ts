import { loadPrograms } from '../../scripts/interpreter/corpus';
import { findProgramFailure } from '../../scripts/interpreter/programFailure';

test.each(loadPrograms())('$name prints what g++ prints', program => {
  expect(findProgramFailure(program)).toBeUndefined();
});
