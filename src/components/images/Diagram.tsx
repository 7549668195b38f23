import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getImage } from '@/catalog';
import { Icon, TouchableCard } from '@/components/ui';
import { spacing, useTheme } from '@/theme';

import { ImageViewer } from './ImageViewer';

const MAX_WIDTH = 440;

/** A catalogue image in the current colour scheme. A tap opens it full screen. */
export function Diagram({ imageId, description }: { imageId: string; description: string }) {
  const { scheme } = useTheme();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const image = getImage(imageId);
  if (!image) throw new Error(`imageId ${imageId} is not in the catalogue`);

  return (
    <>
      <TouchableCard
        label={description}
        accessibilityHint="Opens the picture full screen"
        onPress={() => setIsViewerOpen(true)}
        style={styles.card}
      >
        {/* Yoga applies aspectRatio before maxWidth, so the two are on separate views. */}
        <View style={styles.frame}>
          <Image
            source={image[scheme]}
            contentFit="contain"
            style={[styles.image, { aspectRatio: image.width / image.height }]}
          />
        </View>
        <View style={styles.zoomIcon}>
          <Icon name="zoom-in" size={16} color="secondaryText" />
        </View>
      </TouchableCard>
      {isViewerOpen && (
        <ImageViewer
          source={image[scheme]}
          description={description}
          onDismiss={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, alignItems: 'center', padding: spacing.sm },
  frame: { width: '100%', maxWidth: MAX_WIDTH },
  image: { width: '100%' },
  zoomIcon: { alignSelf: 'flex-end' },
});
