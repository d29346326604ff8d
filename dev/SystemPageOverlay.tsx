import { useSyncExternalStore } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../src/components/ui/Button';
import { Card } from '../src/components/ui/Card';
import { Text } from '../src/components/ui/Text';
import { spacing } from '../src/theme';
import type { FakeSystemUi } from './standIns/createFakeSystemUi';

/** Draws the page of Android or of another app that a stand-in has opened. */
export function SystemPageOverlay({ systemUi }: { systemUi: FakeSystemUi }) {
  const page = useSyncExternalStore(systemUi.appLifecycle.subscribe, systemUi.getPage);
  return (
    page && (
      <Modal aria-label={page.title} onRequestClose={systemUi.returnToApp}>
        <ScrollView style={styles.backdrop} contentContainerStyle={styles.content}>
          <View testID="system-page">
            <Card>
              <Text variant="caption">Stand-in for Android</Text>
              <Text variant="heading">{page.title}</Text>
              {page.detail && <Text>{page.detail}</Text>}
              {Object.keys(page.choices).map(label => (
                <Button
                  key={label}
                  variant="secondary"
                  label={label}
                  onPress={() => systemUi.chooseOption(label)}
                />
              ))}
            </Card>
          </View>
        </ScrollView>
      </Modal>
    )
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: '#3F4759' },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
