import type { SheetTools } from '../../hooks/sharing/useSheetTools';
import { getVersionLabel } from '../../modules/apps/AppSummary';
import type { InstallStep, InstallSubject } from '../../modules/install/InstallStep';
import { joinFacts } from '../../utils/joinFacts';
import { FileIcon } from '../backups/FileIcon';
import { getSummaryContent, type SheetContent, type StepNamed } from '../sharing/sheetContent';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, EqualColumns } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';
import { OpenSettingsButton } from './OpenSettingsButton';

function getSubjectHeading(subject: InstallSubject, { t, locale }: SheetTools) {
  const facts = [getVersionLabel(subject), locale.formatBytes(subject.sizeBytes)];
  if (subject.position) {
    const { itemIndex, itemCount } = subject.position;
    facts.push(t('sharing.progress.position', { number: itemIndex + 1, total: itemCount }));
  }
  return {
    title: subject.label,
    subtitle: joinFacts(facts),
    leading: <FileIcon path={subject.iconPath} />,
  };
}

/** "Skip" within a batch, where the other apps go on; otherwise "Cancel". */
function renderDeclineButton(step: { subject: InstallSubject; onSkip(): void }, tools: SheetTools) {
  return step.subject.position ? (
    <Button variant="secondary" label={tools.t('install.skip')} onPress={step.onSkip} />
  ) : (
    <Button variant="secondary" label={tools.t('common.cancel')} onPress={tools.closeSheet} />
  );
}

export function getWorkingContent(
  step: StepNamed<InstallStep, 'reading' | 'verifying' | 'installing'>,
  tools: SheetTools,
): SheetContent {
  const { t, closeSheet } = tools;
  const status = t(`install.working.${step.name}`);
  return {
    ...(step.name === 'reading'
      ? { title: t('install.fromFile'), leading: <IconTile icon="package-down" /> }
      : getSubjectHeading(step.subject, tools)),
    children: (
      <Column gap="sm">
        <Text aria-live="polite">{status}</Text>
        <ProgressBar label={status} fraction={null} />
      </Column>
    ),
    footer: <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />,
  };
}

export function getConfirmContent(
  { subject, installedVersion, onInstall }: StepNamed<InstallStep, 'confirm'>,
  tools: SheetTools,
): SheetContent {
  const { t, closeSheet } = tools;
  return {
    ...getSubjectHeading(subject, tools),
    children: (
      <>
        <Column>
          <ValueRow label={t('install.confirm.packageName')} value={subject.packageName} />
          <ValueRow
            label={t('install.confirm.installedVersion')}
            value={installedVersion ?? t('backups.badge.notInstalled')}
          />
        </Column>
        <Notice tone="caution" icon="shield-alert-outline" message={t('install.confirm.warning')} />
      </>
    ),
    footer: (
      <EqualColumns>
        <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
        <Button label={t('install.confirm.install')} onPress={onInstall} />
      </EqualColumns>
    ),
  };
}

export function getPermissionContent(
  { subject, onOpenSettings }: StepNamed<InstallStep, 'permission'>,
  tools: SheetTools,
): SheetContent {
  const { t, closeSheet } = tools;
  return {
    ...getSubjectHeading(subject, tools),
    children: (
      <Notice
        icon="shield-key-outline"
        title={t('install.permission.title')}
        message={t('install.permission.message')}
      />
    ),
    footer: (
      <>
        <OpenSettingsButton label={t('install.permission.open')} onOpen={onOpenSettings} />
        <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
      </>
    ),
  };
}

export function getDowngradeContent(
  step: StepNamed<InstallStep, 'downgrade'>,
  tools: SheetTools,
): SheetContent {
  const { t } = tools;
  const { subject, installedVersion, onOpenSettings } = step;
  return {
    ...getSubjectHeading(subject, tools),
    children: (
      <>
        <Notice
          tone="critical"
          title={t('install.downgrade.warningTitle')}
          message={t('install.downgrade.warning')}
        />
        <Text>{t('install.downgrade.message', { installedVersion })}</Text>
      </>
    ),
    footer: (
      <>
        <OpenSettingsButton label={t('install.downgrade.open')} onOpen={onOpenSettings} />
        {renderDeclineButton(step, tools)}
      </>
    ),
  };
}

export function getUnansweredContent(
  step: StepNamed<InstallStep, 'unanswered'>,
  tools: SheetTools,
): SheetContent {
  const { t } = tools;
  return {
    ...getSubjectHeading(step.subject, tools),
    children: (
      <Notice
        icon="timer-sand"
        title={t('install.unanswered.title')}
        message={t('install.unanswered.message')}
      />
    ),
    footer: (
      <EqualColumns>
        {renderDeclineButton(step, tools)}
        <Button label={t('common.retry')} onPress={step.onRetry} />
      </EqualColumns>
    ),
  };
}

export function getInstallSummaryContent(
  { operation, outcomes }: StepNamed<InstallStep, 'summary'>,
  tools: SheetTools,
): SheetContent {
  const { t } = tools;
  const total = outcomes.length;
  return getSummaryContent(
    {
      outcomes,
      successTitle:
        operation === 'restore'
          ? t('install.summary.restored', { count: total })
          : t('install.summary.installed'),
      getPartialTitle: done => t('install.summary.partialTitle', { done, total }),
    },
    tools,
  );
}
