export type TrackId = 'basics' | 'algorithms';

export type Unit = {
  id: string;
  trackId: TrackId;
  /** 1-based position in the track. */
  order: number;
  title: string;
  /** A Feather icon name. */
  icon: string;
  /** A key of the theme's `gradients`. */
  gradient: string;
  premium: boolean;
};

/** The part of a lesson that lists need. It is loaded at launch; the pages are not. */
export type LessonSummary = {
  id: string;
  trackId: TrackId;
  /** The id of the lesson's unit. */
  topic: string;
  /** 1-based position in the unit. */
  order: number;
  title: string;
  summary: string;
  premium: boolean;
  durationMin: number;
  level: number;
  topicTags: string[];
  requiredUnitIds: string[];
  animationIds: string[];
  pageCount: number;
  quizItemIds: string[];
  programItemIds: string[];
};

export type Example = { code: string; input: string; output: string };

export type Page = { id: string; title: string; body: string } & (
  | { kind: 'explain' | 'summary' }
  | ({ kind: 'example' } & Example)
  | { kind: 'exercise'; itemId: string }
);

export type Lesson = LessonSummary & { pages: Page[] };

export type TestCase = { input: string; expected: string };

type ItemBase = {
  id: string;
  stem: string;
  code?: string;
  /** The stdin that `code` reads. */
  input?: string;
  /** `code` as a whole program. Absent when it has a gap or is not C++ that runs. */
  runnableCode?: string;
  /** Image ids, for `getImage`. */
  images: string[];
  /** One text alternative per entry of `images`. */
  imageDescriptions: string[];
  /** Choice: 'A' to 'D' in authored order. True/false: 'true' or 'false'. Program: empty. */
  answer: string;
  explanation: string;
  /** The samples followed by the hidden tests. Empty unless the item is a program. */
  tests: TestCase[];
  topicTags: string[];
  points: number;
};

export type ChoiceItem = ItemBase & {
  type: 'choice';
  options: string[];
  optionFormat: 'text' | 'code';
};

export type TrueFalseItem = ItemBase & { type: 'truefalse' };

export type BlankItem = ItemBase & { type: 'blank' };

export type ProgramItem = ItemBase & {
  type: 'program';
  title: string;
  inputFormat: string;
  outputFormat: string;
  constraints: string;
  /** The first `sampleCount` entries of `tests` are shown to the learner. */
  sampleCount: number;
  hints: string[];
  starterCode?: string;
  referenceCode: string;
};

/** An item that is graded by comparing the answer with the key. */
export type QuestionItem = ChoiceItem | TrueFalseItem | BlankItem;

export type Item = QuestionItem | ProgramItem;

export type Season = 'March' | 'June' | 'September' | 'December';

export type Paper = {
  id: string;
  level: number;
  title: string;
  durationMin: number;
  itemIds: string[];
  premium: boolean;
} & ({ kind: 'sample' } | { kind: 'real'; year: number; season: Season });

export type Level = { level: number; title: string };

export type NoteSummary = {
  id: string;
  title: string;
  level: number;
  topicTags: string[];
  itemIds: string[];
};

export type Note = NoteSummary & { body: string; example?: Example };

/** The lesson, paper or note that contains an item, or that teaches a topic. */
export type ContentReference = { kind: 'lesson' | 'paper' | 'note'; id: string };

export type Topic = { id: string; title: string; taughtIn?: ContentReference };

export type GlossaryEntry = { term: string; definition: string; chinese: string };

/** `light` and `dark` are bundled asset ids for expo-image. */
export type CatalogImage = { light: number; dark: number; width: number; height: number };

export type Video = {
  id: string;
  topic: string;
  title: string;
  summary: string;
  durationSec: number;
  /** Relative to the configured video base address. */
  url: string;
  sizeBytes: number;
  premium: boolean;
  relatedLessonId: string;
};

export type TranscriptLine = { startSec: number; text: string };
