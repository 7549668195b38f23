import { useRouter } from 'expo-router';
import { Fragment } from 'react';
import { View } from 'react-native';

import {
  Button,
  Card,
  Icon,
  ListRow,
  PremiumBadge,
  ProgressBar,
  Row,
  RowGroup,
  SectionTitle,
  Text,
} from '@/components/ui';
import { createStyles, radius } from '@/theme';

import type { ChecklistStep } from '../checklist';

const GROUPS: { kind: ChecklistStep['kind']; title: string }[] = [
  { kind: 'lesson', title: 'Lessons' },
  { kind: 'note', title: 'Revision notes' },
  { kind: 'paper', title: 'Papers' },
];

function getStepHref({ kind, id }: ChecklistStep): string {
  return `/${kind}s/${id}`;
}

function Tick({ isDone, isNext }: { isDone: boolean; isNext: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.tick, isDone && styles.doneTick, isNext && styles.nextTick]}>
      {isDone && <Icon name="check" size={16} color="onFill" />}
      {isNext && <Icon name="arrow-right" size={16} color="link" />}
    </View>
  );
}

type Props = { steps: ChecklistStep[]; hasPremiumAccess: boolean };

export function Checklist({ steps, hasPremiumAccess }: Props) {
  const router = useRouter();
  const nextStep = steps.find(step => !step.isDone);
  const doneCount = steps.filter(step => step.isDone).length;

  function renderStep(step: ChecklistStep) {
    const isLocked = step.isPremium && !hasPremiumAccess;
    const state = step.isDone ? 'done' : 'to do';
    return (
      <ListRow
        key={step.id}
        leading={<Tick isDone={step.isDone} isNext={step === nextStep} />}
        title={step.title}
        subtitle={step.detail}
        label={`${step.title}, ${step.detail}, ${state}${isLocked ? ', Premium' : ''}`}
        trailing={isLocked ? <PremiumBadge /> : undefined}
        onPress={() => router.navigate(getStepHref(step))}
      />
    );
  }

  return (
    <>
      <Card>
        <Row isSpread isWrapping>
          <Text variant="subheading">{nextStep ? 'Your progress' : 'Ready for the exam!'}</Text>
          <Text variant="label" color="secondaryText">
            {doneCount} of {steps.length} done
          </Text>
        </Row>
        <ProgressBar fraction={doneCount / steps.length} label="Checklist progress" />
        {nextStep && (
          <Button
            label={`Next: ${nextStep.title}`}
            variant="accent"
            trailingIcon="arrow-right"
            onPress={() => router.navigate(getStepHref(nextStep))}
          />
        )}
      </Card>
      {GROUPS.map(({ kind, title }) => {
        const groupSteps = steps.filter(step => step.kind === kind);
        if (groupSteps.length === 0) return null;
        return (
          <Fragment key={kind}>
            <SectionTitle>{title}</SectionTitle>
            <RowGroup>{groupSteps.map(renderStep)}</RowGroup>
          </Fragment>
        );
      })}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tick: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.border,
  },
  doneTick: { borderColor: colors.correct, backgroundColor: colors.correct },
  nextTick: { borderColor: colors.link },
}));
