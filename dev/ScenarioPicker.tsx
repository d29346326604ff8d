import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../src/components/ui/Text';
import { Touchable } from '../src/components/ui/Touchable';
import { LIGHT_COLORS, radius, spacing } from '../src/theme';
import { SCENARIO_GROUPS } from './scenarios';

interface ScenarioPickerProps {
  selectedId?: string;
  onSelect(scenarioId: string): void;
}

export function ScenarioPicker({ selectedId, onSelect }: ScenarioPickerProps) {
  return (
    <ScrollView style={styles.picker} contentContainerStyle={styles.content}>
      <Text variant="title">Scenarios</Text>
      {Object.entries(SCENARIO_GROUPS).map(([groupTitle, scenarios]) => (
        <View key={groupTitle}>
          <Text variant="caption">{groupTitle}</Text>
          {scenarios.map(({ id, title }) => (
            <Touchable
              key={id}
              onPress={() => onSelect(id)}
              style={[styles.option, id === selectedId && styles.selected]}
            >
              <Text variant="value">{title}</Text>
            </Touchable>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picker: { backgroundColor: LIGHT_COLORS.screen },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: 48 },
  option: { padding: spacing.md, borderRadius: radius.button },
  selected: { backgroundColor: LIGHT_COLORS.selectedCard },
});
