import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Countdown } from '@/components/exam/Countdown';
import { Button, GradientCard, Row, Text } from '@/components/ui';
import type { RunningMock } from '@/database/runningMock';

import { formatPaperName } from '../examText';

export function RunningMockCard({ mock }: { mock: RunningMock }) {
  const router = useRouter();
  return (
    <GradientCard gradient="accent">
      <Row>
        <View style={styles.text}>
          <Text variant="caption" color="onFill">
            Mock exam in progress
          </Text>
          <Text variant="subheading" color="onFill">
            {formatPaperName(mock.paper)}
          </Text>
        </View>
        <Countdown attempt={mock} />
      </Row>
      <Button
        label="Resume"
        variant="white"
        trailingIcon="arrow-right"
        isCompact
        onPress={() => router.navigate(`/attempts/${mock.id}`)}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
