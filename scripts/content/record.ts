/** Usage: npm run content:record -- [FILTER…] */
import { CONTENT_DIRECTORY } from './paths';
import { createProblem, formatProblem, reportProblems } from './problems';
import { recordOutputs } from './programs/recordOutputs';
import { loadContent } from './source/loadContent';
import { validateInputTemplates } from './validation/validateIntegrity';

async function recordContent(filters: string[]): Promise<void> {
  const { content, problems: loadProblems } = loadContent(CONTENT_DIRECTORY, filters);
  const templateProblems = [...validateInputTemplates(content)];
  if (templateProblems.length > 0) return reportProblems([...loadProblems, ...templateProblems]);

  const { changes, problems } = await recordOutputs(content);
  for (const change of changes) {
    const { previousValue, value } = change;
    if (!previousValue || previousValue.trimEnd() === value.trimEnd()) continue;
    const [before, after] = [previousValue, value].map(text => JSON.stringify(text.slice(0, 60)));
    console.log(formatProblem(createProblem(change, `replaced ${before} with ${after}`)));
  }
  console.log(`Changed output count: ${changes.length}`);
  reportProblems([...loadProblems, ...problems]);
}

void recordContent(process.argv.slice(2));
