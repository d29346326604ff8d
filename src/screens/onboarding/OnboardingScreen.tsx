import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PrivacyStep, UsageStep, WelcomeStep } from '../../components/onboarding/OnboardingSteps';
import { StepProgress } from '../../components/onboarding/StepProgress';
import { UsageAccessActions } from '../../components/onboarding/UsageAccessActions';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScroll';
import { Column, Row } from '../../components/ui/Stack';
import { useSetting } from '../../hooks/settings/useSetting';
import { useBackButton } from '../../hooks/ui/useBackButton';
import { useBottomPadding } from '../../hooks/ui/useBottomClearance';
import { useDoubleTapGuard } from '../../hooks/ui/useDoubleTapGuard';
import { useLayout } from '../../hooks/ui/useLayout';
import { layout, spacing } from '../../theme';

const STEPS = [WelcomeStep, PrivacyStep, UsageStep];

export function OnboardingScreen() {
  const { t } = useTranslation();
  const [, setOnboarded] = useSetting('onboarded');
  const { sidePadding, isStacked } = useLayout();
  const paddingBottom = useBottomPadding();
  const [stepIndex, setStepIndex] = useState(0);
  const showPreviousStep = useCallback(() => setStepIndex(index => index - 1), []);
  useBackButton(stepIndex > 0 ? showPreviousStep : null);

  // The next step's button appears where this step's was.
  const isGuarded = useDoubleTapGuard(String(stepIndex)) && stepIndex > 0;

  const finishOnboarding = () => setOnboarded(true);
  const Step = STEPS[stepIndex] ?? WelcomeStep;
  const header = (
    <>
      <Row>
        <Badge label={t('onboarding.stepCount', { step: stepIndex + 1, total: STEPS.length })} />
        <Column isFlexible />
        <Button variant="text" label={t('onboarding.skip')} onPress={finishOnboarding} />
      </Row>
      <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />
    </>
  );

  const actions = (
    <Column gap="md" style={[styles.actions, isGuarded && styles.inert]}>
      {Step === UsageStep ? (
        <UsageAccessActions onFinish={finishOnboarding} />
      ) : (
        <Button label={t('onboarding.next')} onPress={() => setStepIndex(stepIndex + 1)} />
      )}
    </Column>
  );

  // At a large font size, fixed buttons would leave the card too little room.
  return (
    <Screen header={header}>
      <ScreenScrollView key={stepIndex}>
        <Step />
        {isStacked && actions}
      </ScreenScrollView>
      {!isStacked && (
        <View style={[styles.footer, { paddingHorizontal: sidePadding, paddingBottom }]}>
          {actions}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
  actions: { width: '100%', maxWidth: layout.maxPanelWidth, alignSelf: 'center' },
  inert: { pointerEvents: 'none' },
});
