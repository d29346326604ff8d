import { useTranslation } from 'react-i18next';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Logo } from '../ui/Logo';
import { MenuRow } from '../ui/MenuRow';
import type { Tone } from '../../theme';
import { StepCard } from './StepCard';

const PICTURE_SIZE = 88;

type PointKey =
  | `welcome.${'updates' | 'backups' | 'dashboard'}`
  | `privacy.${'local' | 'lookup'}`
  | `usage.${'screenTime' | 'unused'}`;

function Point({ textKey, icon, tone }: { textKey: PointKey; icon: IconName; tone: Tone }) {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon={icon}
      tone={tone}
      title={t(`onboarding.${textKey}.title`)}
      description={t(`onboarding.${textKey}.description`)}
    />
  );
}

export function WelcomeStep() {
  const { t } = useTranslation();
  return (
    <StepCard
      picture={<Logo size={PICTURE_SIZE} />}
      title={t('onboarding.welcome.title')}
      message={t('onboarding.welcome.message')}
    >
      <Point textKey="welcome.updates" icon="update" tone="positive" />
      <Point textKey="welcome.backups" icon="share-variant" tone="brand" />
      <Point textKey="welcome.dashboard" icon="view-dashboard-outline" tone="informative" />
    </StepCard>
  );
}

export function PrivacyStep() {
  const { t } = useTranslation();
  return (
    <StepCard
      picture={<IconTile icon="shield-lock-outline" tone="positive" size={PICTURE_SIZE} isRound />}
      title={t('onboarding.privacy.title')}
      message={t('onboarding.privacy.message')}
    >
      <Point textKey="privacy.local" icon="eye-off-outline" tone="brand" />
      <Point textKey="privacy.lookup" icon="storefront-outline" tone="informative" />
    </StepCard>
  );
}

export function UsageStep() {
  const { t } = useTranslation();
  return (
    <StepCard
      picture={<IconTile icon="chart-bar" size={PICTURE_SIZE} isRound />}
      title={t('onboarding.usage.title')}
      message={t('onboarding.usage.message')}
    >
      <Point textKey="usage.screenTime" icon="timer-outline" tone="informative" />
      <Point textKey="usage.unused" icon="broom" tone="caution" />
    </StepCard>
  );
}
