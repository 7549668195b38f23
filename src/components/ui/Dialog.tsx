import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { Button, type ButtonVariant } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

export type DialogAction = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isBusy?: boolean;
  isDisabled?: boolean;
};

type Props = {
  title: string;
  message?: string;
  /** Shown above the button that dismisses the dialog. */
  actions?: DialogAction[];
  dismissLabel?: string;
  onDismiss: () => void;
  children?: ReactNode;
};

/** A modal question. It is open for as long as it is rendered. */
export function Dialog({ title, message, actions = [], dismissLabel = 'Cancel', ...props }: Props) {
  const styles = useStyles();
  return (
    <Overlay onDismiss={props.onDismiss} style={styles.overlay}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="secondaryText">{message}</Text>}
          {props.children}
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} {...action} />
            ))}
            <Button label={dismissLabel} variant="secondary" onPress={props.onDismiss} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '84%',
    borderRadius: radius.bar,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, padding: 20 },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
}));
