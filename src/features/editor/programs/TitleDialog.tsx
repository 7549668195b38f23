import { useState } from 'react';

import { Dialog, TextField } from '@/components/ui';
import { findTitleError } from '@/domain/programs';

type Props = {
  heading: string;
  actionLabel: string;
  initialTitle?: string;
  isBusy: boolean;
  onSubmit: (title: string) => void;
  onDismiss: () => void;
};

export function TitleDialog({ heading, actionLabel, initialTitle = '', isBusy, ...props }: Props) {
  const [title, setTitle] = useState(initialTitle);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = findTitleError(title);

  function submitTitle() {
    setIsSubmitted(true);
    if (!error && !isBusy) props.onSubmit(title);
  }

  return (
    <Dialog
      title={heading}
      actions={[{ label: actionLabel, isBusy, onPress: submitTitle }]}
      onDismiss={props.onDismiss}
    >
      <TextField
        label="Title"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={title}
        error={isSubmitted || title.trim() !== '' ? error : undefined}
        onChangeText={setTitle}
        onSubmitEditing={submitTitle}
      />
    </Dialog>
  );
}
