import { useRouter } from 'expo-router';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ParentalGate } from '@/components/subscription/ParentalGate';
import { Button, Card, Icon, playSelectionHaptic, Row, Text } from '@/components/ui';
import { useIsStoreRequestPending, useStoreRequest } from '@/database/entitlement';
import { spacing, useTheme } from '@/theme';

import { usePlans } from '../hooks/usePlans';
import { describeRenewal, listBenefits } from '../paywallText';
import { PlanCard } from './PlanCard';
import { hasOutcomeNotice, RequestOutcome } from './RequestOutcome';
import { StoreErrorNotice } from './StoreErrorNotice';

function BenefitList() {
  return listBenefits().map(({ title, detail }) => (
    <Row key={title} accessible gap={spacing.md}>
      <Icon name="check" color="progress" />
      <View style={styles.benefit}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      </View>
    </Row>
  ));
}

function LoadingPlans() {
  const { colors } = useTheme();
  return (
    <Card style={styles.loading}>
      <ActivityIndicator color={colors.accent} />
      <Text color="secondaryText">Loading plans…</Text>
    </Card>
  );
}

function LegalLinks() {
  const router = useRouter();
  return (
    <Row isWrapping gap={0} style={styles.links}>
      <Button
        label="Terms of Use"
        variant="link"
        isCompact
        onPress={() => router.navigate('/settings/terms')}
      />
      <Button
        label="Privacy Policy"
        variant="link"
        isCompact
        onPress={() => router.navigate('/settings/privacy')}
      />
    </Row>
  );
}

type Props = {
  /** Called when the notice about a request has been laid out, perhaps below the fold. */
  onOutcomeLayout: () => void;
};

/** The sales page: what is included, the plans, Subscribe and Restore. */
export function Offer({ onOutcomeLayout }: Props) {
  const plans = usePlans();
  const request = useStoreRequest();
  const isPurchasing = useIsStoreRequestPending('purchase');
  const isRestoring = useIsStoreRequestPending('restore');
  const [selectedId, setSelectedId] = useState<string>();
  const [isGateOpen, setIsGateOpen] = useState(false);
  const selectedPlan = plans.data?.find(plan => plan.id === selectedId) ?? plans.data?.[0];
  const plansError = plans.data ? null : plans.error;
  // Offline, a restore fails as the plans did, and one notice covers both.
  const isErrorShown = request.isError && request.error.message === plansError?.message;

  function selectPlan(planId: string) {
    playSelectionHaptic();
    setSelectedId(planId);
    // Retry would otherwise buy the plan that was selected before.
    request.reset();
  }

  return (
    <>
      <BenefitList />

      {plans.isPending && <LoadingPlans />}
      {plansError && (
        <StoreErrorNotice
          error={plansError}
          failureTitle="The plans didn’t load"
          onRetry={() => plans.refetch()}
        />
      )}
      {selectedPlan && (
        <>
          <View role="radiogroup" aria-label="Plans" style={styles.plans}>
            {plans.data?.map(plan => (
              <PlanCard
                key={plan.id}
                plan={plan}
                isSelected={plan === selectedPlan}
                isDisabled={isPurchasing || isRestoring}
                onSelect={() => selectPlan(plan.id)}
              />
            ))}
          </View>
          <Text variant="caption" color="secondaryText" isCentered>
            {describeRenewal(selectedPlan)}
          </Text>
        </>
      )}

      {hasOutcomeNotice(request) && !isErrorShown && (
        <View onLayout={onOutcomeLayout}>
          <RequestOutcome request={request} />
        </View>
      )}
      <View style={styles.actions}>
        <Button
          label="Subscribe"
          variant="accent"
          isBusy={isPurchasing}
          isDisabled={!selectedPlan || isRestoring}
          onPress={() => setIsGateOpen(true)}
        />
        <Button
          label="Restore"
          variant="secondary"
          isBusy={isRestoring}
          isDisabled={isPurchasing}
          onPress={() => request.mutate({ kind: 'restore' })}
        />
        <LegalLinks />
      </View>

      {isGateOpen && selectedPlan && (
        <ParentalGate
          message="A subscription costs money."
          onPass={() => request.mutate({ kind: 'purchase', planId: selectedPlan.id })}
          onDismiss={() => setIsGateOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  benefit: { flex: 1 },
  loading: { minHeight: 148, alignItems: 'center', justifyContent: 'center' },
  plans: { gap: spacing.sm, marginTop: spacing.xs },
  actions: { gap: spacing.sm },
  links: { justifyContent: 'center' },
});
