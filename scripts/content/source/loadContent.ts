import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { z } from 'zod';

import type { Level } from '../../../src/catalog/types';
import { formatProblem, getErrorMessage, type KeyPath, type Problem } from '../problems';
import { normaliseText, parseYaml } from './parseYaml';
import * as schema from './schema';

/** `file` is relative to the content directory, and `text` is its normalised contents. */
export type SourceFile<Data> = { id: string; file: string; text: string; data: Data };

export type DiagramFile = { id: string; file: string; text: string };

export type Content = {
  directory: string;
  units: schema.UnitsSource;
  levels: Level[];
  topics: Record<string, string>;
  lessons: SourceFile<schema.LessonSource>[];
  papers: SourceFile<schema.PaperSource>[];
  notes: SourceFile<schema.NoteSource>[];
  videos: SourceFile<schema.VideoSource>[];
  glossaries: SourceFile<schema.GlossarySource>[];
  diagrams: DiagramFile[];
};

/** True when `filters` is empty or one of them is a substring of the file's project path. */
export function matchesFilters(file: string, filters: string[]): boolean {
  return filters.length === 0 || filters.some(filter => `content/${file}`.includes(filter));
}

/**
 * Loads the lessons, papers, notes and videos that match `filters`, and all that they can refer to.
 * An invalid file is omitted from `content`, and reported in `problems` if it matches `filters`.
 */
export function loadContent(
  directory: string,
  filters: string[] = []
): { content: Content; problems: Problem[] } {
  const problems: Problem[] = [];

  function readText(file: string): string {
    return normaliseText(readFileSync(path.join(directory, file), 'utf8'));
  }

  function loadFile<Data>(file: string, fileSchema: z.ZodType<Data>): SourceFile<Data>[] {
    const id = path.parse(file).name;
    try {
      if (!schema.idSchema.safeParse(id).success) {
        throw new Error('the file name must consist of lower-case letters, digits and hyphens');
      }
      const text = readText(file);
      const result = fileSchema.safeParse(parseYaml(text).toJS());
      if (result.success) return [{ id, file, text, data: result.data }];
      for (const issue of result.error.issues) {
        problems.push({ file, keyPath: issue.path as KeyPath, message: issue.message });
      }
    } catch (error) {
      problems.push({ file, keyPath: [], message: getErrorMessage(error) });
    }
    return [];
  }

  function loadRequiredFile<Data>(file: string, fileSchema: z.ZodType<Data>): Data {
    const [source] = loadFile(file, fileSchema);
    if (!source) throw new Error(problems.map(formatProblem).join('\n'));
    return source.data;
  }

  function listFiles(pattern: string): string[] {
    return globSync(pattern, { cwd: directory }).sort();
  }

  function loadMatchingFiles<Data>(pattern: string, fileSchema: z.ZodType<Data>) {
    return listFiles(pattern)
      .filter(file => matchesFilters(file, filters))
      .flatMap(file => loadFile(file, fileSchema));
  }

  const content: Content = {
    directory,
    units: loadRequiredFile('units.yaml', schema.unitsSchema),
    levels: loadRequiredFile('levels.yaml', schema.levelsSchema),
    topics: loadRequiredFile('topics.yaml', schema.topicsSchema),
    lessons: loadMatchingFiles('lessons/*.yaml', schema.lessonSchema),
    papers: loadMatchingFiles('papers/*.yaml', schema.paperSchema),
    notes: loadMatchingFiles('notes/*.yaml', schema.noteSchema),
    videos: loadMatchingFiles('videos/*.yaml', schema.videoSchema),
    glossaries: listFiles('glossary/*.yaml').flatMap(file => loadFile(file, schema.glossarySchema)),
    diagrams: listFiles('images/*.svg').map(file => ({
      id: path.parse(file).name,
      file,
      text: readText(file),
    })),
  };
  return { content, problems: problems.filter(({ file }) => matchesFilters(file, filters)) };
}
