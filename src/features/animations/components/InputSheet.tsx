import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, Row, Sheet, Text, TextField } from '@/components/ui';
import { spacing } from '@/theme';

import type { Animation, InputErrors, NamedField } from '../defineAnimation';
import type { FieldEditor, InputTexts } from '../input/fields';
import { createRandomTexts, sortListText } from '../input/presets';
import { GridEditor } from './GridEditor';

function getKeyboardType(editor: FieldEditor) {
  if (editor.kind === 'word') return 'ascii-capable';
  // A number pad has no minus sign or comma.
  return editor.kind === 'integer' && !editor.isSigned ? 'number-pad' : 'numbers-and-punctuation';
}

type Props = {
  animation: Animation;
  /** Owned by the caller, so that closing the sheet keeps what was typed. */
  texts: InputTexts;
  onChangeTexts: (texts: InputTexts) => void;
  /** Called only when `texts` is valid. */
  onSubmit: () => void;
  onDismiss: () => void;
};

export function InputSheet({ animation, texts, onChangeTexts, onSubmit, onDismiss }: Props) {
  const [errors, setErrors] = useState<InputErrors>({});
  const sortableField = animation.fields.find(
    ({ editor }) => editor.kind === 'list' && editor.isSortable
  );

  function replaceTexts(changedTexts: InputTexts) {
    setErrors({});
    onChangeTexts({ ...texts, ...changedTexts });
  }

  function sortField({ name }: NamedField, order: 'ascending' | 'descending') {
    const error = animation.findErrors(texts)[name];
    if (error) setErrors({ [name]: error });
    else replaceTexts({ [name]: sortListText(texts[name], order) });
  }

  function submitTexts() {
    const foundErrors = animation.findErrors(texts);
    setErrors(foundErrors);
    if (Object.keys(foundErrors).length === 0) onSubmit();
  }

  function renderField({ name, label, hint, editor }: NamedField) {
    const changeText = (text: string) => replaceTexts({ [name]: text });
    return (
      <View key={name} style={[styles.field, editor.kind === 'integer' && styles.narrowField]}>
        {editor.kind === 'grid' ? (
          <GridEditor text={texts[name]} fixedCells={editor.fixedCells} onChangeText={changeText} />
        ) : (
          <TextField
            isCode
            label={label}
            value={texts[name]}
            error={errors[name]}
            keyboardType={getKeyboardType(editor)}
            returnKeyType="done"
            onChangeText={changeText}
            onSubmitEditing={submitTexts}
          />
        )}
        <Text variant="caption" color="secondaryText" isCentered={editor.kind === 'grid'}>
          {hint}
        </Text>
      </View>
    );
  }

  return (
    <Sheet title="Your input" onDismiss={onDismiss}>
      <View style={styles.fields}>{animation.fields.map(renderField)}</View>
      <Row isWrapping>
        <Chip
          label="Random"
          onPress={() => replaceTexts(createRandomTexts(animation, Math.random))}
        />
        {sortableField && (
          <>
            <Chip label="Sorted" onPress={() => sortField(sortableField, 'ascending')} />
            <Chip label="Reversed" onPress={() => sortField(sortableField, 'descending')} />
          </>
        )}
        <Chip label="Example" onPress={() => replaceTexts(animation.defaultTexts)} />
      </Row>
      <Button label="Use this input" variant="accent" onPress={submitTexts} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexBasis: '100%', flexGrow: 1, gap: 6 },
  narrowField: { flexBasis: '28%' },
});
