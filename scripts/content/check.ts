/** Usage: npm run content:check -- [--engine gpp|interpreter|hermes]… [FILTER…] */
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { validateDiagram } from './diagrams/validateDiagram';
import { CONTENT_DIRECTORY } from './paths';
import { reportProblems } from './problems';
import { listProgramChecks } from './programs/programChecks';
import { loadContent, matchesFilters } from './source/loadContent';
import { validateInputTemplates, validateIntegrity } from './validation/validateIntegrity';
import { validateStructure } from './validation/validateStructure';
import { validateStyle } from './validation/validateStyle';

const ENGINE_LOADERS = {
  gpp: () => import('./programs/gppEngine'),
  interpreter: () => import('./programs/interpreterEngine'),
  hermes: () => import('./programs/hermesEngine'),
};

const engineNameSchema = z.enum(['gpp', 'interpreter', 'hermes']);

async function checkContent(): Promise<void> {
  const { values, positionals: filters } = parseArgs({
    allowPositionals: true,
    options: { engine: { type: 'string', multiple: true, default: ['gpp', 'interpreter'] } },
  });
  const engineNames = values.engine.map(name => engineNameSchema.parse(name));

  const { content, problems: loadProblems } = loadContent(CONTENT_DIRECTORY, filters);
  const { lessons, papers, notes, videos, glossaries, diagrams } = content;
  const fileCount = [lessons, papers, notes, videos, glossaries, diagrams]
    .flat()
    .filter(({ file }) => matchesFilters(file, filters)).length;
  if (fileCount + loadProblems.length === 0)
    throw new Error(`no file matches ${filters.join(' ')}`);

  const problems = [
    ...loadProblems,
    ...validateIntegrity(content),
    ...validateStructure(content),
    ...validateStyle(content),
    ...diagrams.filter(({ file }) => matchesFilters(file, filters)).flatMap(validateDiagram),
  ].filter(({ file }) => matchesFilters(file, filters));
  if ([...validateInputTemplates(content)].length > 0) return reportProblems(problems);

  const checks = listProgramChecks(content);
  for (const name of engineNames) {
    const { runChecks } = await ENGINE_LOADERS[name]();
    problems.push(...(await runChecks(checks)));
  }
  console.log(
    `Checked ${fileCount} files and ${checks.length} programs (${engineNames.join(', ')})`
  );
  reportProblems(problems);
}

void checkContent();
