import type { SheetTools } from '../../hooks/sharing/useSheetTools';
import { LARGE_SELECTION_BYTES } from '../../modules/apps/selectionLimits';
import type { TransferStep } from '../../modules/sharing/TransferStep';
import { sumBy } from '../../utils/sumBy';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { SwitchRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, EqualColumns, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { OutcomeList } from './OutcomeList';
import { PackageList } from './PackageList';
import { getSummaryContent, type SheetContent, type StepNamed } from './sheetContent';

const OPERATION_ICONS = {
  share: 'share-variant',
  backUp: 'archive-arrow-down-outline',
  import: 'tray-arrow-down',
} as const;

export function getShareReviewContent(
  { items, leftOut, kitscopeItem, onSend }: StepNamed<TransferStep, 'shareReview'>,
  tools: SheetTools,
  option: { includesKitscope: boolean; setIncludesKitscope(isIncluded: boolean): void },
): SheetContent {
  const { t, locale, describeProblem } = tools;
  const { includesKitscope, setIncludesKitscope } = option;
  if (items.length === 0) {
    return getShareIncompleteContent({ outcomes: leftOut, onContinue: tools.closeSheet }, tools);
  }

  const sentItems = includesKitscope && kitscopeItem ? [...items, kitscopeItem] : items;
  const totalBytes = sumBy(sentItems, item => item.sizeBytes);
  const leftOutLines = leftOut.map(
    ({ label, problem }) => problem && `${label}: ${describeProblem(problem).title}`,
  );
  return {
    title: t('sharing.review.title', { count: sentItems.length }),
    subtitle: t('sharing.review.size', {
      size: locale.formatByteTotal(totalBytes),
      bytes: totalBytes,
    }),
    leading: <IconTile icon="share-variant" />,
    children: (
      <>
        {totalBytes > LARGE_SELECTION_BYTES && (
          <Notice tone="caution" message={t('apps.selection.large')} />
        )}
        {leftOut.length > 0 && (
          <Notice
            tone="caution"
            title={t('sharing.review.leftOut')}
            message={leftOutLines.join('\n')}
          />
        )}
        {items.some(item => item.isBundle) && (
          <Column>
            <Notice icon="puzzle-outline" message={t('sharing.review.bundleNote')} />
            {kitscopeItem && (
              <SwitchRow
                title={t('sharing.review.includeKitscope')}
                description={t('sharing.review.addedSize', {
                  size: locale.formatBytes(kitscopeItem.sizeBytes),
                })}
                isChecked={includesKitscope}
                onPress={() => setIncludesKitscope(!includesKitscope)}
              />
            )}
          </Column>
        )}
        <PackageList items={items} />
        <Text variant="detail">{t('sharing.review.bluetoothNote')}</Text>
      </>
    ),
    footer: (
      <>
        <Button
          icon="share-variant"
          label={t('sharing.review.share')}
          onPress={() => onSend({ mode: 'standard', includesKitscope })}
        />
        <Button
          variant="secondary"
          icon="bluetooth"
          label={t('sharing.review.bluetooth')}
          onPress={() => onSend({ mode: 'bluetooth', includesKitscope })}
        />
      </>
    ),
  };
}

export function getShareIncompleteContent(
  { outcomes, onContinue }: Omit<StepNamed<TransferStep, 'shareIncomplete'>, 'name'>,
  tools: SheetTools,
): SheetContent {
  const { t, closeSheet } = tools;
  const readyCount = outcomes.filter(outcome => !outcome.problem).length;
  if (readyCount === 0) {
    const title = t('sharing.incomplete.noneTitle');
    return getSummaryContent(
      { outcomes, successTitle: title, getPartialTitle: () => title },
      tools,
    );
  }
  return {
    title: t('sharing.incomplete.title', { done: readyCount, total: outcomes.length }),
    leading: <IconTile icon="alert-outline" tone="caution" />,
    children: <OutcomeList outcomes={outcomes} />,
    footer: (
      <EqualColumns>
        <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
        <Button label={t('sharing.review.title', { count: readyCount })} onPress={onContinue} />
      </EqualColumns>
    ),
  };
}

export function getProgressContent(
  { operation, progress }: StepNamed<TransferStep, 'progress'>,
  { t, locale, closeSheet }: SheetTools,
): SheetContent {
  const { label, itemIndex, itemCount, doneBytes, totalBytes } = progress;
  const title = t(`sharing.progress.${operation}.title`);
  const fraction = doneBytes / (totalBytes || 1);
  return {
    title,
    subtitle: t('sharing.progress.keepOpen'),
    leading: <IconTile icon={OPERATION_ICONS[operation]} />,
    children: (
      <Column gap="sm">
        <Row isWrapping>
          <Text variant="figure">{locale.formatByteTotal(doneBytes)}</Text>
          <Text tone="subtle">
            {t('sharing.progress.total', { size: locale.formatByteTotal(totalBytes) })}
          </Text>
        </Row>
        <ProgressBar label={title} fraction={label === null ? null : fraction} />
        <Row>
          <Column isFlexible>
            <Text variant="value" numberOfLines={1}>
              {label ?? t('sharing.progress.waiting')}
            </Text>
          </Column>
          {itemCount > 1 && (
            <Text tone="subtle">
              {t('sharing.progress.position', { number: itemIndex + 1, total: itemCount })}
            </Text>
          )}
        </Row>
      </Column>
    ),
    footer: <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />,
  };
}
