import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Card,
  ConfirmDialog,
  Icon,
  IconButton,
  IconTile,
  ProgressBar,
  Touchable,
} from '../../components/base';
import { colors } from '../../config/theme';
import { useDismissSetup, useSetupProgress } from '../../hooks/people/useOrganisation';
import { describeError } from '../../utils/describeError';
import { styles } from './SetupChecklist.styles';

const STEPS = [
  {
    flag: 'hasDetails',
    screen: 'Organisation',
    icon: 'business',
    title: 'Add your organisation’s details',
    description: 'Address, logo, time zone and currency',
  },
  {
    flag: 'hasTemplate',
    screen: 'Templates',
    icon: 'dashboard-customize',
    title: 'Publish a template',
    description: 'Start from a ready-made form or build your own',
  },
  {
    flag: 'hasCoworker',
    screen: 'Users',
    icon: 'person-add',
    title: 'Invite your team',
    description: 'Include a manager if forms need approval',
  },
  {
    flag: 'hasWorkflow',
    screen: 'Workflows',
    icon: 'alt-route',
    title: 'Choose where forms go',
    description: 'Who approves them, and who gets the PDF',
  },
  {
    flag: 'hasSubmittedForm',
    screen: 'NewForm',
    icon: 'send',
    title: 'Submit your first form',
    description: 'See it the way your team will',
  },
] as const;

/** Guides an administrator through a new organisation. Renders nothing once done or hidden. */
export function SetupChecklist(): React.ReactNode {
  const navigation = useNavigation();
  const progress = useSetupProgress();
  const dismissal = useDismissSetup();
  const [isConfirmingDismissal, setIsConfirmingDismissal] = useState(false);
  const nextStep = progress && STEPS.find(step => !progress[step.flag]);
  if (!progress || !nextStep || progress.isDismissed) {
    return null;
  }
  const completedCount = STEPS.filter(step => progress[step.flag]).length;

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="heading" color="primary" role="heading">
            Set up your organisation
          </AppText>
          <AppText color="muted">
            {completedCount} of {STEPS.length} steps done
          </AppText>
        </View>
        <IconButton
          icon="close"
          label="Hide checklist"
          color="muted"
          onPress={() => setIsConfirmingDismissal(true)}
        />
      </View>
      <ProgressBar
        label="Setup progress"
        completedCount={completedCount}
        totalCount={STEPS.length}
      />
      <View>
        {STEPS.map(step => {
          const isDone = progress[step.flag];
          return (
            <Touchable
              key={step.flag}
              aria-label={isDone ? `${step.title}, done` : step.title}
              onPress={() => navigation.navigate(step.screen)}
              style={[styles.step, step === nextStep && styles.nextStep]}
            >
              <IconTile
                icon={isDone ? 'check' : step.icon}
                tone={isDone ? 'success' : 'primary'}
                size={40}
              />
              <View style={styles.text}>
                <AppText variant="bodyStrong" color={isDone ? 'muted' : 'text'}>
                  {step.title}
                </AppText>
                <AppText variant="caption" color="muted">
                  {isDone ? 'Done' : step.description}
                </AppText>
              </View>
              <Icon name="chevron-right" color={colors.muted} />
            </Touchable>
          );
        })}
      </View>
      {isConfirmingDismissal && (
        <ConfirmDialog
          title="Hide this checklist?"
          message="It will not come back. Every step is also in the menu."
          confirmLabel="Hide"
          isLoading={dismissal.isPending}
          error={dismissal.error && describeError(dismissal.error)}
          onConfirm={() => dismissal.mutate()}
          onClose={() => setIsConfirmingDismissal(false)}
        />
      )}
    </Card>
  );
}
