import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, ListRow, Screen, screenStyles, SectionTitle, Sheet, Text } from '@/components/ui';
import { spacing } from '@/theme';

import licences from './generated/licences.json';
import type { LicenceEntry } from './licenceEntry';
import { NATIVE_LICENCES } from './nativeLicences';

/** A string is a section title. */
const ROWS: (string | LicenceEntry)[] = [
  'Fonts and icons',
  ...licences.assets,
  'Native libraries',
  ...NATIVE_LICENCES,
  'Packages that Loopling is built with',
  ...licences.packages,
];

/** Licence files are wrapped for a terminal, which is wider than a phone. */
function splitParagraphs(text: string): string[] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim());
}

export function LicencesScreen() {
  const insets = useSafeAreaInsets();
  const [openEntry, setOpenEntry] = useState<LicenceEntry>();

  function renderRow({ item }: { item: string | LicenceEntry }) {
    return (
      <View style={[screenStyles.content, styles.row]}>
        {typeof item === 'string' ? (
          <SectionTitle>{item}</SectionTitle>
        ) : (
          <ListRow
            variant="filled"
            title={item.name}
            subtitle={item.licence}
            onPress={() => setOpenEntry(item)}
          />
        )}
      </View>
    );
  }

  return (
    <Screen>
      <Header title="Licences" />
      <FlashList
        data={ROWS}
        renderItem={renderRow}
        getItemType={item => typeof item}
        contentContainerStyle={{
          paddingTop: spacing.sm,
          paddingBottom: insets.bottom + spacing.lg,
        }}
      />
      {openEntry && (
        <Sheet title={openEntry.name} onDismiss={() => setOpenEntry(undefined)}>
          {splitParagraphs(openEntry.text).map((paragraph, index) => (
            <Text key={index} variant="caption">
              {paragraph}
            </Text>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.xs } });
