/** Usage: npm run content:preview -- [FILTER…] */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

import { darkColors, lightColors } from '../../src/theme/colors';
import { rasteriseDiagram } from './diagrams/renderDiagram';
import { DIAGRAM_WIDTH, getDiagramSize, validateDiagram } from './diagrams/validateDiagram';
import { CONTENT_DIRECTORY, PROJECT_DIRECTORY } from './paths';
import { reportProblems } from './problems';
import { type DiagramFile, loadContent, matchesFilters } from './source/loadContent';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'artifacts/diagrams');
const PIXEL_RATIO = 1.25;
const CELL_WIDTH = DIAGRAM_WIDTH * PIXEL_RATIO + 15;
const CAPTION_HEIGHT = 35;
const DIAGRAMS_PER_ROW = 2;
const DIAGRAMS_PER_SHEET = 8;

function splitIntoChunks<Value>(values: Value[], size: number): Value[][] {
  return [...Map.groupBy(values, (_, index) => Math.floor(index / size)).values()];
}

function createCaption(id: string): string {
  return `<svg viewBox="0 0 ${DIAGRAM_WIDTH} 20"><text y="15" fill="var(--muted)">${id}</text></svg>`;
}

/** Draws each diagram in light and dark, side by side. */
async function writeContactSheet(diagrams: DiagramFile[], outputPath: string): Promise<void> {
  const layers: OverlayOptions[] = [];
  let top = 0;
  for (const row of splitIntoChunks(diagrams, DIAGRAMS_PER_ROW)) {
    const diagramHeight = Math.max(...row.map(({ text }) => getDiagramSize(text).height));
    const height = Math.ceil(diagramHeight * PIXEL_RATIO) + CAPTION_HEIGHT;
    const cells = row.flatMap(diagram =>
      [lightColors, darkColors].map(colors => ({ ...diagram, colors }))
    );
    for (const [index, { id, text, colors }] of cells.entries()) {
      const left = index * CELL_WIDTH;
      const create = { width: CELL_WIDTH, height, channels: 3, background: colors.card } as const;
      layers.push(
        { input: { create }, left, top },
        { input: rasteriseDiagram(createCaption(id), colors, PIXEL_RATIO), left, top },
        { input: rasteriseDiagram(text, colors, PIXEL_RATIO), left, top: top + CAPTION_HEIGHT }
      );
    }
    top += height;
  }
  const width = CELL_WIDTH * DIAGRAMS_PER_ROW * 2;
  await sharp({ create: { width, height: top, channels: 3, background: lightColors.background } })
    .composite(layers)
    .toFile(outputPath);
}

async function previewDiagrams(filters: string[]): Promise<void> {
  const { content } = loadContent(CONTENT_DIRECTORY, filters);
  const diagrams = content.diagrams.filter(({ file }) => matchesFilters(file, filters));
  if (diagrams.length === 0) throw new Error(`no diagram matches ${filters.join(' ')}`);
  const problems = diagrams.flatMap(validateDiagram);
  const validDiagrams = diagrams.filter(({ file }) => !problems.some(other => other.file === file));

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const sheetName = (filters[0] ?? 'all').replace(/\W+/g, '-').replace(/^-|-$/g, '');
  for (const [index, sheet] of splitIntoChunks(validDiagrams, DIAGRAMS_PER_SHEET).entries()) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `${sheetName}-${index + 1}.png`);
    await writeContactSheet(sheet, outputPath);
    console.log(outputPath);
  }
  reportProblems(problems);
}

void previewDiagrams(process.argv.slice(2));
