import Constants from 'expo-constants';
import { useRouter } from 'expo-router';

import { SubscriptionWarning } from '@/components/subscription/SubscriptionWarning';
import { QueryView, RowGroup, Screen, ScrollBody, SectionTitle, Text } from '@/components/ui';
import { useSettings } from '@/database/settings';

import { AppearanceCard } from './components/AppearanceCard';
import { ResetProgressRow } from './components/ResetProgressRow';
import { SettingsHero } from './components/SettingsHero';
import { SettingsRow } from './components/SettingsRow';
import { SubscriptionRow } from './components/SubscriptionRow';

export function SettingsScreen() {
  const router = useRouter();
  return (
    <Screen>
      <SettingsHero />
      <ScrollBody>
        <SubscriptionWarning />
        <RowGroup>
          <SubscriptionRow />
          <SettingsRow
            icon="bar-chart-2"
            gradient="green"
            title="Progress"
            subtitle="Lessons, scores and study days"
            onPress={() => router.navigate('/progress')}
          />
        </RowGroup>

        <SectionTitle>Text and code</SectionTitle>
        <QueryView query={useSettings()}>
          {settings => <AppearanceCard settings={settings} />}
        </QueryView>

        <SectionTitle>About</SectionTitle>
        <RowGroup>
          <SettingsRow
            icon="shield"
            gradient="blue"
            title="Privacy Policy"
            onPress={() => router.navigate('/settings/privacy')}
          />
          <SettingsRow
            icon="file-text"
            gradient="purple"
            title="Terms of Use"
            onPress={() => router.navigate('/settings/terms')}
          />
          <SettingsRow
            icon="package"
            gradient="teal"
            title="Licences"
            onPress={() => router.navigate('/settings/licences')}
          />
        </RowGroup>

        <RowGroup>
          <ResetProgressRow />
        </RowGroup>
        <Text variant="caption" color="secondaryText" isCentered>
          {`Loopling ${Constants.expoConfig?.version}`}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
