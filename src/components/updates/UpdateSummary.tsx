import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDoubleTapGuard } from '../../hooks/ui/useDoubleTapGuard';
import { useUpdateRunner, useUpdateStore } from '../../hooks/updates/useUpdateStore';
import { useLocale } from '../../i18n/LocaleContext';
import type { UpdateOverview } from '../../modules/updates/buildUpdateOverview';
import type { UpdateRun } from '../../modules/updates/UpdateRun';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';

/** The card that leads the tab: the progress of a run, or the results and "Check all". */
export function UpdateSummary({ overview }: { overview: UpdateOverview }) {
  const run = useUpdateStore(state => state.run);
  return run?.state === 'running' ? <RunProgress run={run} /> : <Results overview={overview} />;
}

function Figure({ value, unit }: { value: number; unit: string }) {
  const { formatNumber } = useLocale();
  return (
    <Row accessible isWrapping testID="update-figure" style={styles.figure}>
      <Text variant="figure">{formatNumber(value)}</Text>
      <Text variant="label" tone="subtle" style={styles.unit}>
        {unit}
      </Text>
    </Row>
  );
}

function RunProgress({ run: { done, total } }: { run: UpdateRun }) {
  const { t } = useTranslation();
  return (
    <SummaryCard caption={t('updates.summary.checking')}>
      <Figure value={done} unit={t('updates.summary.ofTotal', { count: total })} />
      <ProgressBar
        label={t('updates.summary.checked', { done, count: total })}
        fraction={total > 0 ? done / total : 1}
      />
      <CancelButton />
    </SummaryCard>
  );
}

/** It appears where "Check all" was, so it ignores the second tap of a double tap. */
function CancelButton() {
  const { t } = useTranslation();
  const { cancelRun } = useUpdateRunner();
  const isDisabled = useDoubleTapGuard();
  return (
    <Button
      variant="secondary"
      label={t('common.cancel')}
      isDisabled={isDisabled}
      onPress={cancelRun}
      style={styles.actions}
    />
  );
}

function Results({ overview }: { overview: UpdateOverview }) {
  const { groups, checkableApps, pendingApps, failedApps, excludedSystemCount } = overview;
  const { t } = useTranslation();
  const { checkApps } = useUpdateRunner();
  const total = checkableApps.length;
  const done = total - pendingApps.length;
  const updateCount = groups.available.length;
  const hasResults = done > 0 || updateCount > 0;
  const failedCount = failedApps.length;
  // "Check all" appears where Cancel was.
  const wasCancelled = useUpdateStore(state => state.run?.state === 'cancelled');
  const isGuarded = useDoubleTapGuard() && wasCancelled;

  function getFigure() {
    if (!hasResults) {
      return { value: total, unit: t('updates.summary.toCheck', { count: total }) };
    }
    // "0 updates available" would read as a clean result when no lookup succeeded.
    return updateCount === 0 && failedCount === done
      ? { value: failedCount, unit: t('updates.summary.failed', { count: failedCount }) }
      : { value: updateCount, unit: t('updates.summary.available', { count: updateCount }) };
  }

  return (
    <SummaryCard caption={t(hasResults ? 'updates.summary.results' : 'updates.summary.ready')}>
      <Figure {...getFigure()} />
      <Column>
        {hasResults && (
          <Text aria-live="polite">{t('updates.summary.checked', { done, count: total })}</Text>
        )}
        {excludedSystemCount > 0 && (
          <Text tone="subtle">
            {t('updates.summary.systemExcluded', { count: excludedSystemCount })}
          </Text>
        )}
      </Column>
      <Row isWrapping style={styles.actions}>
        <Button
          icon="refresh"
          label={t('updates.checkAll')}
          isDisabled={total === 0 || isGuarded}
          onPress={() => checkApps(checkableApps, 'all')}
          style={styles.button}
        />
        {failedCount > 0 && (
          <Button
            variant="secondary"
            label={t('updates.retryFailed', { count: failedCount })}
            onPress={() => checkApps(failedApps, 'subset')}
            style={styles.button}
          />
        )}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'baseline', rowGap: 0 },
  unit: { flexShrink: 1 },
  actions: { marginTop: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
