import { StyleSheet } from 'react-native';
import { useDescribeProblem } from '../../hooks/sharing/useSheetTools';
import type { Outcome } from '../../modules/sharing/Problem';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CollapsedList } from './CollapsedList';

/** Lists the failed items first, each with its cause, and then the items that have a note. */
export function OutcomeList({ outcomes }: { outcomes: (Outcome & { note?: string })[] }) {
  const describeProblem = useDescribeProblem();
  const orderedOutcomes = [
    ...outcomes.filter(({ problem }) => problem),
    ...outcomes.filter(({ problem, note }) => !problem && note),
    ...outcomes.filter(({ problem, note }) => !problem && !note),
  ];
  return (
    <CollapsedList>
      {orderedOutcomes.map(({ label, problem, note }, index) => (
        <Row key={index} gap="md" accessible style={styles.row}>
          {problem ? (
            <Icon name="alert-circle-outline" size={20} tone="critical" />
          ) : (
            <Icon name="check-circle-outline" size={20} tone="positive" />
          )}
          <Column isFlexible>
            <Text variant="value" numberOfLines={2}>
              {label}
            </Text>
            {problem && <Text tone="critical">{describeProblem(problem).title}</Text>}
            {(problem || note) && (
              <Text variant="detail">{problem ? describeProblem(problem).message : note}</Text>
            )}
          </Column>
        </Row>
      ))}
    </CollapsedList>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
