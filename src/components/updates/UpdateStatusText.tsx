import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/LocaleContext';
import { type AppSummary, getVersionLabel } from '../../modules/apps/AppSummary';
import type { UpdateDescription } from '../../modules/updates/describeUpdate';
import { fonts } from '../../theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface UpdateStatusTextProps {
  app: AppSummary;
  description: UpdateDescription;
}

/** The lines that say why `app` is in its group. */
export function UpdateStatusText({ app, description }: UpdateStatusTextProps) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const installedVersion = getVersionLabel(app);

  switch (description.group) {
    case 'available':
      return (
        <>
          <VersionChange from={installedVersion} to={description.storeVersion} />
          {description.errorReason && (
            <Text variant="detail" tone="caution">
              {t('updates.row.lastKnown', {
                reason: t(`updates.reasons.${description.errorReason}`),
              })}
            </Text>
          )}
        </>
      );
    case 'unknown':
      return (
        <>
          <Text tone="subtle">{t(`updates.reasons.${description.reason}`)}</Text>
          {description.listingChangedAt !== null && (
            <Text variant="detail" tone="caution">
              {t('updates.row.listingChanged', { date: formatDate(description.listingChangedAt) })}
            </Text>
          )}
        </>
      );
    case 'ignored':
      return (
        <Text tone="subtle">
          {description.exclusion.kind === 'skippedVersion'
            ? t('updates.row.skipped', { version: description.exclusion.version })
            : t('updates.row.ignored')}
        </Text>
      );
    default:
      return <Text tone="subtle">{installedVersion}</Text>;
  }
}

function VersionChange({ from, to }: { from: string; to: string }) {
  return (
    <Row gap="xs" isWrapping style={styles.versionChange}>
      <Text tone="subtle" style={styles.version}>
        {from}
      </Text>
      <Icon name="arrow-right" size={14} />
      <Text tone="positive" style={[styles.version, styles.storeVersion]}>
        {to}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  versionChange: { rowGap: 0 },
  version: { flexShrink: 1 },
  storeVersion: { fontFamily: fonts.bold },
});
