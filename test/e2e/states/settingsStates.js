async function openOnboardingStep({ t, pressButton, waitForText }, stepNumber) {
  for (let step = 1; step < stepNumber; step++) {
    await pressButton(t('onboarding.next'));
  }
  await waitForText(t('onboarding.stepCount', { step: stepNumber, total: 3 }));
}

async function answerUsageStep(preview, choice) {
  await openOnboardingStep(preview, 3);
  await preview.pressButton(preview.t('onboarding.usage.grant'));
  await preview.chooseSystemOption(choice);
}

async function openSettingsPage({ t, pressButton, pressText }, titleKey) {
  await pressButton(t('common.settings'));
  await pressText(t(titleKey));
}

const ONBOARDING_STATES = [
  { name: 'onboarding-welcome', open: preview => openOnboardingStep(preview, 1) },
  { name: 'onboarding-privacy', open: preview => openOnboardingStep(preview, 2) },
  { name: 'onboarding-usage', open: preview => openOnboardingStep(preview, 3) },
  { name: 'onboarding-granted', open: preview => answerUsageStep(preview, 'Allow') },
  { name: 'onboarding-denied', open: preview => answerUsageStep(preview, 'Deny') },
];

export const SETTINGS_STATES = [
  ...ONBOARDING_STATES.map(state => ({ ...state, scenario: 'first-launch' })),
  { name: 'settings', open: ({ t, pressButton }) => pressButton(t('common.settings')) },
  {
    name: 'settings-privacy',
    open: preview => openSettingsPage(preview, 'settings.privacy.title'),
  },
  { name: 'settings-about', open: preview => openSettingsPage(preview, 'settings.about.title') },
  {
    name: 'settings-license',
    async open(preview) {
      await openSettingsPage(preview, 'settings.about.title');
      await preview.pressText('axios');
    },
  },
];
