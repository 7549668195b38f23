import { ANIMATION_TITLES, type AnimationId } from '@/catalog/animationTitles';

import { InputError, type Field, type InputTexts } from './input/fields';
import type { Shape } from './scene/shapes';

export type Variables = Readonly<Record<string, string | number | undefined>>;

export type Step = Readonly<{
  /** The `@label` of a line in the listing. */
  label: string;
  /** One sentence, with the actual values. */
  caption: string;
  variables?: Variables;
  shapes: readonly Shape[];
  /** What the listing prints. Only the last step has it. */
  output?: string | number;
}>;

export type Frame = Step & Readonly<{ line: number }>;

/** Messages for the learner, by field name. */
export type InputErrors = Partial<Record<string, string>>;

type Definition<Input> = {
  id: AnimationId;
  /** The idea in a few words, for the animation's card. */
  summary: string;
  /** A whole program. A line that a step refers to ends with ` @label`. */
  listing: string;
  /** In the order in which the listing reads them. */
  fields: { [Name in keyof Input]: Field<Input[Name]> };
  /** Checks the rules between fields, once each field is valid on its own. */
  findErrors?: (input: Input) => Partial<Record<keyof Input, string>>;
  /** Defaults to each field's own format, one after another. */
  formatStdin?: (input: Input) => string;
  /** The frame of the default input that the card shows. */
  previewIndex: number;
  generateSteps: (input: Input) => Iterable<Step>;
};

export type NamedField = Field<unknown> & { name: string };

export type Animation = {
  id: AnimationId;
  title: string;
  summary: string;
  code: string;
  fields: NamedField[];
  defaultTexts: InputTexts;
  findErrors(texts: InputTexts): InputErrors;
  /** `texts` must have no errors, here and in `createFrames`. */
  formatStdin(texts: InputTexts): string;
  createFrames(texts: InputTexts): readonly Frame[];
  createPreview(): readonly Shape[];
};

const LABEL_PATTERN = / @(\w+)$/;

function findFieldErrors(fields: NamedField[], texts: InputTexts): InputErrors {
  const errors: InputErrors = {};
  for (const field of fields) {
    try {
      field.parseText(texts[field.name]);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      errors[field.name] = error.message;
    }
  }
  return errors;
}

export function defineAnimation<Input>(definition: Definition<Input>): Animation {
  const { id, summary, previewIndex, generateSteps } = definition;
  const lines = definition.listing.trim().split('\n');
  const lineByLabel = new Map(
    lines.map((text, index) => [LABEL_PATTERN.exec(text)?.[1], index + 1])
  );
  const fields = Object.entries<Field<unknown>>(definition.fields).map(([name, field]) => ({
    ...field,
    name,
  }));
  const defaultTexts = Object.fromEntries(fields.map(field => [field.name, field.defaultText]));

  const parseInput = (texts: InputTexts) =>
    Object.fromEntries(
      fields.map(field => [field.name, field.parseText(texts[field.name])])
    ) as Input;

  function createFrame(step: Step): Frame {
    const line = lineByLabel.get(step.label);
    if (line === undefined) throw new Error(`The listing of ${id} has no label @${step.label}`);
    return { ...step, line };
  }

  return {
    id,
    title: ANIMATION_TITLES[id],
    summary,
    code: `${lines.map(text => text.replace(LABEL_PATTERN, '')).join('\n')}\n`,
    fields,
    defaultTexts,
    findErrors(texts) {
      const errors = findFieldErrors(fields, texts);
      if (Object.keys(errors).length > 0) return errors;
      return definition.findErrors?.(parseInput(texts)) ?? {};
    },
    formatStdin: texts =>
      definition.formatStdin?.(parseInput(texts)) ??
      fields.map(field => field.formatStdin(field.parseText(texts[field.name]))).join('\n'),
    createFrames: texts => Array.from(generateSteps(parseInput(texts)), createFrame),
    createPreview() {
      let index = 0;
      for (const step of generateSteps(parseInput(defaultTexts))) {
        if (index++ === previewIndex) return step.shapes;
      }
      throw new Error(`previewIndex ${previewIndex} is out of range for ${id} (${index} frames)`);
    },
  };
}
