import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, radius, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Toast = { message: string; action?: { label: string; onPress: () => void } };

const VISIBLE_MS = 3000;
const VISIBLE_WITH_ACTION_MS = 7000;

/** Below the header, where neither the keyboard nor a footer can cover it. */
const TOP_OFFSET = 64;

const ToastContext = createContext<(toast: Toast) => void>(() => {});

/** Returns the function that shows a toast, replacing the current one. */
export function useShowToast() {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const visibleMs = toast.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS;
    const timer = setTimeout(() => setToast(undefined), visibleMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.layer, { top: insets.top + TOP_OFFSET }]}>
          <Animated.View entering={FadeInUp} style={styles.toast}>
            <Text color="onPrimary" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable label={toast.action.label} onPress={runAction} style={styles.action}>
                <Text variant="label" color="onPrimary" style={styles.actionLabel}>
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.primary,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
