import { ANIMATION_TITLES } from '@/catalog/animationTitles';
import { createRandom } from '@/domain/random';
import { runProgram } from '@/interpreter';

import { ANIMATIONS } from './groups';
import { createRandomTexts } from './input/presets';
import { describeScene, SCENE_HEIGHT, SCENE_WIDTH } from './scene/shapes';

const RANDOM_INPUT_COUNT = 8;
/** Three lines on a 320 pt screen. */
const MAX_CAPTION_LENGTH = 90;

const EDGE_CASE_LISTS = [
  '7',
  '0',
  '4 4 4 4 4 4 4 4 4 4 4 4',
  '-1 -99 -50 -1',
  '99 -99 0 99 -99 5 5 -7 12 98 -98 1',
];

function createEdgeCaseTexts(field) {
  if (field.editor.kind === 'list') return EDGE_CASE_LISTS;
  if (field.editor.kind === 'word') return ['Z', 'AAAAAAA'];
  if (field.editor.kind === 'grid') {
    const openGrid = field.defaultText.replaceAll('#', '.');
    const isFixed = (row, column) =>
      field.editor.fixedCells.some(cell => cell.row === row && cell.column === column);
    const walledGrid = openGrid
      .split('\n')
      .map((cells, row) =>
        [...cells].map((_, column) => (isFixed(row, column) ? '.' : '#')).join('')
      )
      .join('\n');
    return [openGrid, walledGrid];
  }
  return field.hint.match(/−?\d+/g);
}

/** The default input, seeded random ones, and each field at its limits. */
function createInputs(animation) {
  const random = createRandom(animation.id);
  const isValid = texts => Object.keys(animation.findErrors(texts)).length === 0;
  // Index fields must be 1 to suit a list of one element.
  const lowTexts = Object.fromEntries(
    animation.fields.map(({ name, editor, defaultText }) => [
      name,
      editor.kind === 'integer' ? '1' : defaultText,
    ])
  );
  const edgeCases = animation.fields.flatMap(field =>
    createEdgeCaseTexts(field).flatMap(text =>
      [animation.defaultTexts, lowTexts].map(texts => ({ ...texts, [field.name]: text }))
    )
  );
  const randomInputs = Array.from({ length: RANDOM_INPUT_COUNT }, () =>
    createRandomTexts(animation, random)
  );
  return [animation.defaultTexts, ...randomInputs, ...edgeCases.filter(isValid)];
}

function isInsideScene(box) {
  const [right, bottom] = [box.x + box.width, box.y + box.height];
  const hasSize = box.width > 0 && box.height > 0;
  return (
    hasSize && box.x >= -1 && box.y >= -1 && right <= SCENE_WIDTH + 1 && bottom <= SCENE_HEIGHT + 1
  );
}

test('the room has one animation for each id that a lesson can link to', () => {
  expect(ANIMATIONS.map(({ id }) => id).sort()).toEqual(Object.keys(ANIMATION_TITLES).sort());
});

describe.each(ANIMATIONS)('$id', animation => {
  const inputs = createInputs(animation);
  const createAllFrames = () => inputs.flatMap(texts => animation.createFrames(texts));

  test('the listing prints the output of the last frame', () => {
    for (const texts of inputs) {
      const { stdout, error, warnings } = runProgram(animation.code, animation.formatStdin(texts));

      const expectedOutput = String(animation.createFrames(texts).at(-1).output);
      expect({ texts, output: stdout.trim(), error, warnings }).toEqual({
        texts,
        output: expectedOutput,
        warnings: [],
      });
    }
  });

  test('every caption is one short sentence', () => {
    const invalidCaptions = createAllFrames()
      .map(frame => frame.caption)
      .filter(
        caption =>
          caption.length > MAX_CAPTION_LENGTH ||
          !caption.endsWith('.') ||
          /\. |undefined|NaN/.test(caption)
      );

    expect(invalidCaptions).toEqual([]);
  });

  test('every box lies inside the scene', () => {
    const shapes = createAllFrames().flatMap(frame => frame.shapes);

    expect(shapes.find(shape => shape.kind === 'box' && !isInsideScene(shape))).toBeUndefined();
  });

  test('the shapes of a frame have distinct ids', () => {
    const hasDuplicateIds = ({ shapes }) =>
      new Set(shapes.map(({ id }) => id)).size < shapes.length;

    expect(createAllFrames().find(hasDuplicateIds)?.caption).toBeUndefined();
  });

  test('the preview frame exists', () => {
    expect(animation.createPreview().length).toBeGreaterThan(0);
  });
});

test('one step of bubble sort is one comparison with its swap', () => {
  const bubbleSort = ANIMATIONS.find(({ id }) => id === 'bubble-sort');

  const states = bubbleSort
    .createFrames({ values: '5,3,1' })
    .map(frame => describeScene(frame.shapes));

  expect(states.slice(0, 4)).toEqual(['5, 3, 1', '3, 5, 1', '3, 1, 5', '1, 3, 5']);
});
