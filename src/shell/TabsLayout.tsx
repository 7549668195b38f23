import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { Icon, playSelectionHaptic, Text, Touchable, type IconName } from '@/components/ui';
import { createStyles, fonts, MAX_CONTENT_WIDTH, radius, spacing } from '@/theme';

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'course', title: 'Course', icon: 'book-open' },
  { name: 'editor', title: 'Editor', icon: 'code' },
  { name: 'gesp', title: 'GESP', icon: 'award' },
  { name: 'mistakes', title: 'Mistakes', icon: 'bookmark' },
];

function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View style={styles.backdrop}>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ name, title, icon }) => {
            const route = state.routes.find(candidate => candidate.name === name);
            if (!route) return null;
            const isSelected = route === state.routes[state.index];
            return (
              <Touchable
                key={name}
                role="tab"
                label={title}
                aria-selected={isSelected}
                onPress={() => {
                  playSelectionHaptic();
                  navigateToTab(route.key);
                }}
                style={styles.tab}
              >
                <View style={[styles.icon, isSelected && styles.selectedIcon]}>
                  <Icon name={icon} size={21} color={isSelected ? 'onFill' : 'secondaryText'} />
                </View>
                <Text
                  color={isSelected ? 'text' : 'secondaryText'}
                  maxFontSizeMultiplier={1.2}
                  style={[styles.title, isSelected && styles.selectedTitle]}
                >
                  {title}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

export function TabsLayout() {
  return (
    <Tabs tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.background },
  bar: {
    alignItems: 'center',
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: colors.bar,
  },
  tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  icon: {
    width: 44,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    overflow: 'hidden',
  },
  selectedIcon: { backgroundColor: colors.selectedTab },
  title: { fontSize: 11, lineHeight: 15 },
  selectedTitle: { fontFamily: fonts.semibold },
}));
