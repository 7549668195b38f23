import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { spacing } from '@/theme';

import type { DownloadStatus } from '../downloadStatus';

const APPEARANCES = {
  absent: { icon: 'cloud', color: 'secondaryText' },
  running: { icon: 'download', color: 'link' },
  downloaded: { icon: 'check-circle', color: 'correctText' },
  failed: { icon: 'alert-circle', color: 'errorText' },
} as const;

export function DownloadStatusText({ status }: { status: DownloadStatus }) {
  const { icon, color } = APPEARANCES[status.state];
  return (
    <Row gap={spacing.xs} style={styles.shrinking}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.shrinking}>
        {status.text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
