import { millisecondsInDay } from 'date-fns/constants';
import { useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { Modal, Pressable, ScrollView, useColorScheme, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import {
  Button,
  Chip,
  IconButton,
  Row,
  ScreenTitle,
  screenStyles,
  SectionTitle,
  Text,
} from '@/components/ui';
import { createStyles, radius, spacing, ThemeProvider } from '@/theme';

import { BILLING_OUTCOMES, type FakeBilling } from './fakeBilling';
import type { FakeClock } from './fakeClock';
import type { FakeConnectivity } from './fakeConnectivity';
import { requestSampleProgress } from './sampleProgressRequest';

type StandIns = { billing: FakeBilling; clock: FakeClock; connectivity: FakeConnectivity };

const STORE_EVENTS = [
  { label: 'Approve or renew', state: 'purchased' },
  { label: 'Grace period', state: 'gracePeriod' },
  { label: 'On hold', state: 'suspended' },
  { label: 'Refund or expire', state: null },
] as const;

function PanelControls({ billing, clock, connectivity }: StandIns) {
  const [outcome, setOutcome] = useState(billing.getOutcome);
  const isConnected = useSyncExternalStore(connectivity.subscribe, connectivity.isConnected);
  const [time, setTime] = useState(clock.getTime);

  function advanceDays(dayCount: number) {
    clock.advanceTime(dayCount * millisecondsInDay);
    setTime(clock.getTime());
    // Notifies the listeners, which makes the app check the entitlement now.
    connectivity.setIsConnected(isConnected);
  }

  return (
    <>
      <SectionTitle>Billing outcome</SectionTitle>
      <Row isWrapping>
        {BILLING_OUTCOMES.map(value => (
          <Chip
            key={value}
            label={value}
            isSelected={value === outcome}
            onPress={() => {
              billing.setOutcome(value);
              setOutcome(value);
            }}
          />
        ))}
      </Row>

      <SectionTitle>Send a store update</SectionTitle>
      <Row isWrapping>
        {STORE_EVENTS.map(({ label, state }) => (
          <Chip key={label} label={label} onPress={() => billing.setSubscriptionState(state)} />
        ))}
      </Row>

      <SectionTitle>Network</SectionTitle>
      <Row>
        {[true, false].map(value => (
          <Chip
            key={String(value)}
            label={value ? 'Online' : 'Offline'}
            isSelected={value === isConnected}
            onPress={() => connectivity.setIsConnected(value)}
          />
        ))}
      </Row>

      <SectionTitle>Clock</SectionTitle>
      <Row isWrapping>
        <Chip label="Back a day" onPress={() => advanceDays(-1)} />
        <Chip label="Forward a day" onPress={() => advanceDays(1)} />
        <Text color="secondaryText">{new Date(time).toDateString()}</Text>
      </Row>

      <SectionTitle>Data</SectionTitle>
      <Button label="Replace progress with the sample" onPress={requestSampleProgress} />
    </>
  );
}

/** It is outside the app's providers, so it uses none of the kit's modal or scrolling parts. */
function DevPanel(standIns: StandIns) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open the dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.opener}
      >
        <Text color="onFill" allowFontScaling={false} style={styles.openerText}>
          {'D\nE\nV'}
        </Text>
      </Pressable>
    );
  }
  return (
    <Modal animationType="slide" onRequestClose={closePanel}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.panel}>
          <ScrollView contentContainerStyle={[screenStyles.content, styles.content]}>
            <Row isSpread>
              <ScreenTitle>Dev panel</ScreenTitle>
              <IconButton
                icon="x"
                label="Close the dev panel"
                fill="control"
                onPress={closePanel}
              />
            </Row>
            <PanelControls {...standIns} />
          </ScrollView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

/** The `Wrapper` for `registerApp`. An automated browser gets no panel, to keep screenshots clean. */
export function createDevPanelWrapper(standIns: StandIns) {
  return function DevPanelWrapper({ children }: PropsWithChildren) {
    const styles = useStyles();
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    return (
      <View style={styles.root}>
        {children}
        {!navigator.webdriver && (
          <ThemeProvider scheme={scheme}>
            <DevPanel {...standIns} />
          </ThemeProvider>
        )}
      </View>
    );
  };
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1 },
  // Narrower than a screen's padding, so it covers no control.
  opener: {
    position: 'absolute',
    top: '38%',
    right: 0,
    width: spacing.lg - 2,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.small,
    borderBottomLeftRadius: radius.small,
    backgroundColor: colors.selectedTab,
  },
  openerText: { fontFamily: undefined, fontSize: 9, lineHeight: 11 },
  panel: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.md },
}));
