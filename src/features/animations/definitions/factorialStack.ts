import { defineAnimation, type Step } from '../defineAnimation';
import { createIntegerField } from '../input/fields';
import { createHeader } from '../listings';
import { drawBox, drawMovingBox, type Shape } from '../scene/shapes';

const listing = `${createHeader()}
int fact(int n) {
  if (n <= 1) return 1; @base
  int rest = fact(n - 1); @call
  return n * rest; @return
}

int main() {
  int n;
  cin >> n; @read
  cout << fact(n); @print
  return 0;
}`;

function* generateSteps(input: { n: number }): Generator<Step> {
  const frameCount = Math.max(1, input.n) + 1;
  const pitch = Math.min(40, 198 / frameCount);
  const getFrameRect = (depth: number) => ({
    x: 24,
    y: 201 - pitch * (depth + 1),
    width: 196,
    height: pitch - 3,
  });
  const getResultRect = (depth: number) => ({ ...getFrameRect(depth), x: 228, width: 68 });
  /** The text of each call on the stack, from `main` upwards. */
  const calls = ['main()'];

  /** `result` is the value that the innermost call returns. */
  function createStep(
    label: string,
    caption: string,
    variables: Step['variables'],
    result?: number
  ): Step {
    const depth = calls.length - 1;
    const slots = Array.from({ length: frameCount }, (_, index) =>
      drawBox(`slot-${index}`, getFrameRect(index), '', 'empty')
    );
    const frames = calls.map((text, index) =>
      drawMovingBox(
        `call-${index}`,
        getFrameRect(index),
        text,
        index === depth ? 'active' : 'pending',
        {
          origin: getFrameRect(index === 0 ? 0 : index + 0.8),
        }
      )
    );
    const results: Shape[] =
      result === undefined
        ? []
        : [drawMovingBox('result', getResultRect(depth), result, 'done', { isRound: true })];
    return {
      label,
      caption,
      variables: { ...variables, calls: depth },
      shapes: [...slots, ...frames, ...results],
    };
  }

  function* callFactorial(n: number): Generator<Step, number> {
    if (n <= 1) {
      calls.push(`fact(${n}) = 1`);
      yield createStep(
        'base',
        `fact(${n}) needs no help, so it returns 1 and the calls stop.`,
        { n },
        1
      );
      calls.pop();
      return 1;
    }
    calls.push(`fact(${n}) = ${n} × ?`);
    yield createStep('call', `fact(${n}) must wait on the stack until fact(${n - 1}) answers.`, {
      n,
    });
    const rest = yield* callFactorial(n - 1);
    calls[calls.length - 1] = `fact(${n}) = ${n} × ${rest}`;
    const caption = `fact(${n - 1}) gave back ${rest}, so fact(${n}) returns ${n} × ${rest} = ${n * rest}.`;
    yield createStep('return', caption, { n, rest }, n * rest);
    calls.pop();
    return n * rest;
  }

  yield createStep(
    'read',
    `main asks for ${input.n} factorial, and each call will get its own n.`,
    {
      ...input,
      rest: undefined,
    }
  );
  const result = yield* callFactorial(input.n);
  yield {
    ...createStep(
      'print',
      `Every call has returned, and ${input.n} factorial is ${result}.`,
      input,
      result
    ),
    output: result,
  };
}

export const factorialStack = defineAnimation({
  id: 'factorial-stack',
  summary: 'Calls pile up, answers come back',
  listing,
  fields: { n: createIntegerField('n', 5, { minimum: 0, maximum: 8 }) },
  previewIndex: 6,
  generateSteps,
});
