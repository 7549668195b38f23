/** Usage: npm run content:build */
import { createGeneratedFiles } from './catalog/createGeneratedFiles';
import { countBytes, writeGeneratedFiles } from './catalog/writeGeneratedFiles';
import { validateDiagram } from './diagrams/validateDiagram';
import { CONTENT_DIRECTORY, GENERATED_DIRECTORY } from './paths';
import { reportProblems } from './problems';
import { loadContent } from './source/loadContent';
import { validateIntegrity } from './validation/validateIntegrity';

async function buildContent(): Promise<void> {
  const { content, problems } = loadContent(CONTENT_DIRECTORY);
  problems.push(...validateIntegrity(content), ...content.diagrams.flatMap(validateDiagram));
  if (problems.length > 0) return reportProblems(problems);

  const files = await createGeneratedFiles(content);
  const writtenCount = writeGeneratedFiles(files, GENERATED_DIRECTORY);
  const megabytes = (countBytes(files) / 1e6).toFixed(2);
  console.log(`Catalogue: ${files.size} files, ${megabytes} MB, ${writtenCount} written`);
}

void buildContent();
