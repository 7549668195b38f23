import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radius, useTheme, type ColorRole } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** The colour of the circle behind the icon. Without it, the icon stands alone. */
  fill?: ColorRole;
  color?: ColorRole;
  size?: number;
  isDisabled?: boolean;
};

export function IconButton({ icon, label, fill, color, size = MIN_TARGET_SIZE, ...props }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={() => props.onPress()}
      disabled={props.isDisabled}
      style={[
        styles.button,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
        props.isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={Math.round(size * (fill ? 0.45 : 0.52))} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  disabled: { opacity: 0.35 },
});
