import { format } from 'date-fns/format';
import { Share, StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  GradientIcon,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
  useShowToast,
  useSinglePress,
} from '@/components/ui';
import type { ListedProgram } from '@/database/savedPrograms';
import { formatCount } from '@/domain/formatting';
import { spacing } from '@/theme';

type Props = {
  program: ListedProgram;
  onOpen: () => void;
  onRename: () => void;
  onDelete: () => void;
};

export function ProgramCard({ program, onOpen, onRename, onDelete }: Props) {
  const { title, draftCode, updatedAt, hasUnsavedChanges } = program;
  const showToast = useShowToast();
  const shareProgram = useSinglePress(() =>
    Share.share({ title, message: draftCode }, { subject: title }).catch(() =>
      showToast({ message: 'Sharing didn’t work. Please try again.' })
    )
  );
  const details = [
    formatCount(draftCode.trimEnd().split('\n').length, 'line'),
    format(updatedAt, 'd MMM yyyy'),
    ...(hasUnsavedChanges ? ['Edited'] : []),
  ];

  return (
    <Card>
      <Touchable label={`Open ${title}`} onPress={onOpen} style={styles.summary}>
        <GradientIcon icon="code" gradient="teal" size={44} />
        <View style={styles.text}>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" color="secondaryText">
            {details.join(' · ')}
          </Text>
        </View>
        <Icon name="chevron-right" color="secondaryText" />
      </Touchable>
      <Row>
        <Button
          label="Rename"
          accessibilityLabel={`Rename ${title}`}
          icon="edit-2"
          variant="secondary"
          isCompact
          isFlexible
          onPress={onRename}
        />
        <IconButton icon="share" label={`Share ${title}`} fill="control" onPress={shareProgram} />
        <IconButton icon="trash-2" label={`Delete ${title}`} fill="control" onPress={onDelete} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
