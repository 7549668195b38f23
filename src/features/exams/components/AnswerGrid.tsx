import { Fragment } from 'react';
import { View } from 'react-native';

import { ITEM_TYPE_TITLES } from '@/components/items/options';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { getOutcome, groupIntoSections } from '@/domain/attemptScoring';
import type { AttemptEntry } from '@/domain/attempts';
import { createStyles, radius, spacing, useTheme } from '@/theme';

import { OUTCOME_TITLES } from '../examText';
import { OUTCOME_APPEARANCES, OutcomeNumber } from './OutcomeNumber';

const COLUMN_COUNT = 5;

type CellProps = { entry: AttemptEntry; isCurrent: boolean; onPress: () => void };

function Cell({ entry, isCurrent, onPress }: CellProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const outcome = getOutcome(entry);
  const { fill, content, icon } = OUTCOME_APPEARANCES[outcome];
  const flagSuffix = entry.isFlagged ? ', flagged' : '';
  return (
    <View style={[styles.slot, isCurrent && styles.currentSlot]}>
      <Touchable
        label={`Question ${entry.index + 1}, ${OUTCOME_TITLES[outcome]}${flagSuffix}`}
        aria-selected={isCurrent}
        onPress={onPress}
        style={[styles.cell, { backgroundColor: colors[fill] }]}
      >
        <Text variant="label" color={content} maxFontSizeMultiplier={1.2}>
          {entry.index + 1}
        </Text>
        {icon && <Icon name={icon} size={11} color={content} />}
      </Touchable>
      {entry.isFlagged && (
        <View style={[styles.flag, styles.cornerFlag]}>
          <Icon name="flag" size={11} color="onFill" />
        </View>
      )}
    </View>
  );
}

type Props = {
  entries: AttemptEntry[];
  currentIndex: number;
  onSelect: (entry: AttemptEntry) => void;
};

/** The question numbers by section, each marked with its outcome and flag. */
export function AnswerGrid({ entries, currentIndex, onSelect }: Props) {
  const styles = useStyles();
  const outcomes = entries.map(getOutcome);
  const flaggedCount = entries.filter(entry => entry.isFlagged).length;
  return (
    <>
      <Row isWrapping gap={spacing.md}>
        {[...new Set(outcomes)].sort().map(outcome => (
          <Row key={outcome} gap={6}>
            <OutcomeNumber outcome={outcome} />
            <Text variant="caption" color="secondaryText">
              {OUTCOME_TITLES[outcome]} {outcomes.filter(other => other === outcome).length}
            </Text>
          </Row>
        ))}
        {flaggedCount > 0 && (
          <Row gap={6}>
            <View style={styles.flag}>
              <Icon name="flag" size={11} color="onFill" />
            </View>
            <Text variant="caption" color="secondaryText">
              Flagged {flaggedCount}
            </Text>
          </Row>
        )}
      </Row>
      {groupIntoSections(entries).map(section => (
        <Fragment key={section.type}>
          <Text role="heading" variant="label">
            {ITEM_TYPE_TITLES[section.type]}
          </Text>
          <View style={styles.grid}>
            {section.entries.map(entry => (
              <Cell
                key={entry.index}
                entry={entry}
                isCurrent={entry.index === currentIndex}
                onPress={() => onSelect(entry)}
              />
            ))}
          </View>
        </Fragment>
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  slot: {
    width: `${100 / COLUMN_COUNT}%`,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  currentSlot: { borderColor: colors.text },
  cell: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.control,
  },
  flag: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
  cornerFlag: { position: 'absolute', top: -3, right: -3, pointerEvents: 'none' },
}));
