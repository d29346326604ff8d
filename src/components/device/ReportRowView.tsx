import { StyleSheet, View } from 'react-native';
import { useCopyAction } from '../../hooks/device/useCopyAction';
import type { ReportRow } from '../../modules/device/deviceReport';
import { spacing } from '../../theme';
import { Meter } from '../ui/Meter';
import { ValueRow } from '../ui/ValueRow';

export function ReportRowView({ row }: { row: ReportRow }) {
  const { label, value, fraction } = row;
  return (
    <>
      <ValueRow label={label} value={value} longPress={useCopyAction(row)} />
      {typeof fraction === 'number' && (
        <View style={styles.meter}>
          <Meter segments={[{ fraction }]} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  meter: { marginTop: -spacing.xs, marginBottom: spacing.md, pointerEvents: 'none' },
});
