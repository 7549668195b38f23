import { fireEvent } from 'expo-router/testing-library';

import { advanceTimers, screen } from './app';

export function getEditorCode() {
  return screen.getByLabelText('Code').props.value;
}

export async function placeCaret(offset) {
  const selection = { start: offset, end: offset };
  await fireEvent(screen.getByLabelText('Code'), 'selectionChange', {
    nativeEvent: { selection },
  });
}

/** Types `keys` one at a time from `offset`. No key may make the editor move the caret further. */
export async function typeKeys(offset, keys) {
  await placeCaret(offset);
  for (const [index, key] of [...keys].entries()) {
    const code = getEditorCode();
    const caret = offset + index;
    await fireEvent.changeText(
      screen.getByLabelText('Code'),
      code.slice(0, caret) + key + code.slice(caret)
    );
  }
  await advanceTimers();
}

/** Types `statement` on the empty line of the `main` template. */
export function typeInMain(statement) {
  return typeKeys(getEditorCode().indexOf('\n  return 0;'), statement);
}
