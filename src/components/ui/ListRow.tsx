import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing, type ColorRole } from '@/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** The accessibility label. Defaults to the title and subtitle. */
  label?: string;
  titleColor?: ColorRole;
  /** `plain` is for a `RowGroup`; `filled` and `accent` stand alone as rounded rows. */
  variant?: 'plain' | 'filled' | 'accent';
};

export function ListRow({ title, subtitle, onPress, variant = 'plain', ...props }: Props) {
  const styles = useStyles();
  const isAccent = variant === 'accent';
  const mutedColor = isAccent ? 'onFill' : 'secondaryText';
  const label = props.label ?? (subtitle ? `${title}, ${subtitle}` : title);
  const style = [styles.row, styles[variant]];
  const content = (
    <>
      {props.leading}
      <View style={styles.text}>
        <Text variant="label" color={isAccent ? 'onFill' : props.titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={mutedColor}>
            {subtitle}
          </Text>
        )}
      </View>
      {props.trailing ?? (onPress && <Icon name="chevron-right" color={mutedColor} />)}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

/** A card of rows with a line between each pair. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  plain: { paddingHorizontal: spacing.lg },
  filled: { backgroundColor: colors.control },
  accent: { backgroundColor: colors.accent },
  text: { flex: 1 },
  group: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.xs },
  separator: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
