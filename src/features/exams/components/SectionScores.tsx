import { StyleSheet, View } from 'react-native';

import { ITEM_TYPE_TITLES } from '@/components/items/options';
import { Card, ProgressBar, Row, Text } from '@/components/ui';
import { groupIntoSections } from '@/domain/attemptScoring';
import type { AttemptEntry } from '@/domain/attempts';

export function SectionScores({ entries }: { entries: AttemptEntry[] }) {
  return (
    <Card>
      {groupIntoSections(entries).map(section => {
        const title = ITEM_TYPE_TITLES[section.type];
        const correctCount = section.entries.filter(entry => entry.isCorrect).length;
        return (
          <View key={section.type} style={styles.section}>
            <Row isSpread isWrapping>
              <Text>{title}</Text>
              <Text variant="label">{`${correctCount} of ${section.entries.length}`}</Text>
            </Row>
            <ProgressBar fraction={correctCount / section.entries.length} label={title} />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ section: { gap: 6 } });
