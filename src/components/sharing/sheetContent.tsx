import type { ComponentProps, ReactNode } from 'react';
import type { SheetTools } from '../../hooks/sharing/useSheetTools';
import type { Outcome, Problem } from '../../modules/sharing/Problem';
import type { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { OutcomeList } from './OutcomeList';

export type SheetContent = Omit<ComponentProps<typeof BottomSheet>, 'onClose'>;

/** The member of the union `Step` that has the name `Name`. */
export type StepNamed<Step, Name> = Extract<Step, { name: Name }>;

export function getProblemContent(
  problem: Problem,
  tools: SheetTools,
  subtitle?: string,
): SheetContent {
  const { title, message } = tools.describeProblem(problem);
  const tone = problem.code === 'cancelled' ? 'subtle' : 'critical';
  return {
    title,
    subtitle,
    leading: <IconTile icon="alert-circle-outline" tone={tone} />,
    children: <Text aria-live="polite">{message}</Text>,
    footer: (
      <Button variant="secondary" label={tools.t('common.close')} onPress={tools.closeSheet} />
    ),
  };
}

interface Summary {
  outcomes: (Outcome & { note?: string })[];
  /** The title when every item succeeded. */
  successTitle: string;
  /** The title for `doneCount` successes among failures. */
  getPartialTitle(doneCount: number): string;
  /** Shown below the list when an item succeeded. */
  notice?: ReactNode;
}

/** The end of a batch. The failure of a lone item takes the whole sheet. */
export function getSummaryContent(summary: Summary, tools: SheetTools): SheetContent {
  const { outcomes, successTitle, getPartialTitle, notice } = summary;
  const loneOutcome = outcomes.length === 1 ? outcomes[0] : undefined;
  if (loneOutcome?.problem) {
    return getProblemContent(loneOutcome.problem, tools, loneOutcome.label);
  }
  const doneCount = outcomes.filter(outcome => !outcome.problem).length;
  const isComplete = doneCount === outcomes.length;
  return {
    title: isComplete ? successTitle : getPartialTitle(doneCount),
    subtitle: loneOutcome?.label,
    leading: isComplete ? (
      <IconTile icon="check" tone="positive" />
    ) : (
      <IconTile icon="alert-outline" tone="caution" />
    ),
    children: (
      <>
        {!loneOutcome && <OutcomeList outcomes={outcomes} />}
        {loneOutcome?.note && <Notice message={loneOutcome.note} />}
        {doneCount > 0 && notice}
      </>
    ),
    footer: <Button label={tools.t('common.done')} onPress={tools.closeSheet} />,
  };
}
