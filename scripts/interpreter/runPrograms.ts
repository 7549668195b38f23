/** Usage: tsx scripts/interpreter/runPrograms.ts [nameFilter]. Prints only the failures. */
import { loadPrograms } from './corpus';
import { findProgramFailure } from './programFailure';
import { reportResults } from './report';

reportResults('Programs on Node', loadPrograms(process.argv[2]).map(findProgramFailure));
