import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import type { Video } from '@/catalog';
import {
  Button,
  Dialog,
  Icon,
  IconButton,
  ProgressRing,
  Touchable,
  useSinglePress,
} from '@/components/ui';
import { MIN_TARGET_SIZE } from '@/theme';

import { formatMegabytes, type DownloadStatus } from '../downloadStatus';
import { useDownloadManager } from '../VideoDownloadsProvider';

type Props = {
  video: Video;
  status: DownloadStatus;
  /** Whether starting a download must open the Paywall instead. */
  isLocked?: boolean;
};

/** The one action that `status` allows: Download, Cancel, Retry or Remove. */
export function DownloadButton({ video, status, isLocked }: Props) {
  const router = useRouter();
  const manager = useDownloadManager();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removal = useMutation({ mutationFn: manager.removeDownload });

  // One handler for all states, so that the second tap of a double tap does not cancel the first.
  const handlePress = useSinglePress(() => {
    if (status.state === 'running') manager.cancelDownload(video.id);
    else if (status.state === 'downloaded') setIsConfirmingRemoval(true);
    else if (isLocked) router.navigate('/paywall');
    else void manager.startDownload(video);
  });

  switch (status.state) {
    case 'absent':
      return (
        <IconButton
          icon="download"
          fill="control"
          label={`Download ${video.title}`}
          onPress={handlePress}
        />
      );
    case 'failed':
      return (
        <Button
          label="Retry"
          accessibilityLabel={`Retry downloading ${video.title}`}
          variant="secondary"
          isCompact
          onPress={handlePress}
        />
      );
    case 'running':
      return (
        <Touchable label={`Cancel downloading ${video.title}`} onPress={handlePress}>
          <ProgressRing
            fraction={status.fraction}
            label={status.text}
            size={MIN_TARGET_SIZE}
            color="accent"
          >
            <Icon name="x" size={18} />
          </ProgressRing>
        </Touchable>
      );
    case 'downloaded':
      return (
        <>
          <IconButton
            icon="trash-2"
            color="secondaryText"
            fill="control"
            label={`Remove download of ${video.title}`}
            onPress={handlePress}
          />
          {isConfirmingRemoval && (
            <Dialog
              title="Remove this download?"
              message={`This frees ${formatMegabytes(status.download.sizeBytes)}. You will need a connection to watch “${video.title}” again.`}
              actions={[
                {
                  label: 'Remove',
                  variant: 'danger',
                  onPress() {
                    setIsConfirmingRemoval(false);
                    removal.mutate(status.download);
                  },
                },
              ]}
              onDismiss={() => setIsConfirmingRemoval(false)}
            />
          )}
        </>
      );
  }
}
