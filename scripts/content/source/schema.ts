/** Schemas of the source files. Every YAML scalar arrives as a string: see parseYaml.ts. */
import { z } from 'zod';

import { gradients } from '../../../src/theme/colors';

export const OPTION_LETTERS = ['A', 'B', 'C', 'D'] as const;

export const idSchema = z
  .string()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected an id of lower-case letters, digits and hyphens');

const text = z.string().trim().min(1);
const code = z
  .string()
  .overwrite(value => value.trimEnd())
  .min(1);
const boolean = z.enum(['true', 'false']).transform(value => value === 'true');
const number = z
  .string()
  .regex(/^\d+(\.\d+)?$/, 'expected a number')
  .transform(Number);
const positiveInteger = number.pipe(z.int().positive());
const level = number.pipe(z.int().min(1).max(8));
const tags = z.array(idSchema).min(1);

const itemFields = {
  id: idSchema.optional(),
  stem: text,
  code: code.optional(),
  input: z.string().optional(),
  images: z.array(z.strictObject({ id: idSchema, description: text })).default([]),
  explanation: text,
  tags: tags.optional(),
};

const questionFields = {
  ...itemFields,
  check: z.enum(['output', 'fill', 'compileError']).optional(),
  prints: z.string().optional(),
};

const testSchema = z
  .strictObject({
    input: z.string().optional(),
    generate: z.string().optional(),
    expected: z.string().optional(),
  })
  .refine(
    test => (test.input === undefined) !== (test.generate === undefined),
    'expected exactly one of input and generate'
  );

const itemSchema = z.discriminatedUnion('type', [
  z.strictObject({
    ...questionFields,
    type: z.literal('choice'),
    options: z.array(code).length(OPTION_LETTERS.length),
    optionFormat: z.enum(['text', 'code']).default('text'),
    answer: z.enum(OPTION_LETTERS),
  }),
  z.strictObject({
    ...questionFields,
    type: z.literal('truefalse'),
    answer: z.enum(['true', 'false']),
  }),
  z.strictObject({ ...questionFields, type: z.literal('blank'), answer: text }),
  z.strictObject({
    ...itemFields,
    type: z.literal('program'),
    title: text,
    inputFormat: text,
    outputFormat: text,
    constraints: text,
    samples: z.array(testSchema).length(2),
    tests: z.array(testSchema).min(8),
    hints: z.array(text).default([]),
    starterCode: code.optional(),
    referenceCode: code,
    wrongCode: code,
    slowCode: code.optional(),
  }),
]);

const listedItemSchema = itemSchema.refine(item => item.id !== undefined, {
  path: ['id'],
  message: 'an item in a list needs an id',
});

const exampleFields = { code, input: z.string().default(''), output: z.string().optional() };
const pageFields = { id: idSchema, title: text, body: text };

const pageSchema = z.discriminatedUnion('kind', [
  z.strictObject({ ...pageFields, kind: z.enum(['explain', 'summary']) }),
  z.strictObject({ ...pageFields, ...exampleFields, kind: z.literal('example') }),
  z.strictObject({
    id: idSchema,
    kind: z.literal('exercise'),
    title: text.optional(),
    body: text.optional(),
    item: itemSchema,
  }),
]);

export const lessonSchema = z.strictObject({
  unit: idSchema,
  order: positiveInteger,
  title: text,
  summary: text,
  durationMin: positiveInteger,
  level,
  tags,
  requiredUnits: z.array(idSchema).default([]),
  animations: z.array(idSchema).default([]),
  pages: z.array(pageSchema).min(1),
  quiz: z.array(listedItemSchema),
});

const paperFields = { level, title: text, premium: boolean, items: z.array(listedItemSchema) };

export const paperSchema = z.discriminatedUnion('kind', [
  z.strictObject({ ...paperFields, kind: z.literal('sample') }),
  z.strictObject({
    ...paperFields,
    kind: z.literal('real'),
    year: positiveInteger,
    season: z.enum(['March', 'June', 'September', 'December']),
  }),
]);

export const noteSchema = z.strictObject({
  title: text,
  level,
  tags,
  body: text,
  example: z.strictObject(exampleFields).optional(),
  questions: z.array(listedItemSchema),
});

export const videoSchema = z.strictObject({
  topic: text,
  order: positiveInteger,
  title: text,
  summary: text,
  durationSec: number,
  premium: boolean,
  relatedLessonId: idSchema,
  transcript: z.array(z.strictObject({ startSec: number, text })).min(1),
});

export const glossarySchema = z.record(
  idSchema,
  z.strictObject({ term: text, definition: text, chinese: text })
);

const unitSchema = z.strictObject({
  id: idSchema,
  title: text,
  icon: text,
  gradient: z.enum(Object.keys(gradients)),
  premium: boolean,
});

export const unitsSchema = z.strictObject({
  basics: z.array(unitSchema),
  algorithms: z.array(unitSchema),
});

export const levelsSchema = z.array(z.strictObject({ level, title: text }));
export const topicsSchema = z.record(idSchema, text);

export type ItemSource = z.infer<typeof itemSchema>;
export type ProgramSource = Extract<ItemSource, { type: 'program' }>;
export type QuestionSource = Exclude<ItemSource, ProgramSource>;
export type TestSource = z.infer<typeof testSchema>;
export type PageSource = z.infer<typeof pageSchema>;
export type LessonSource = z.infer<typeof lessonSchema>;
export type PaperSource = z.infer<typeof paperSchema>;
export type NoteSource = z.infer<typeof noteSchema>;
export type ExampleSource = NonNullable<NoteSource['example']>;
export type VideoSource = z.infer<typeof videoSchema>;
export type GlossarySource = z.infer<typeof glossarySchema>;
export type UnitsSource = z.infer<typeof unitsSchema>;
