import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { RADIUS, SCRIM, SPACE } from '@/constants/tokens';
import { useQuestion } from '@/hooks/feedback/confirm';
import { Button } from '../ui/button';
import { Card, Column } from '../ui/layout';
import { Text } from '../ui/text';

export function ConfirmHost(): ReactNode {
  const { open } = useQuestion();
  if (!open) return null;
  const { title, body, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = open;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => answer(false)}>
      <View style={styles.scrim}>
        <Card gap={SPACE.gutter} style={styles.dialog}>
          <Column gap={SPACE.small}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="muted">{body}</Text>
          </Column>
          <Column gap={SPACE.small}>
            <Button
              kind={destructive ? 'destructive' : 'primary'}
              title={confirmLabel}
              onPress={() => answer(true)}
            />
            <Button kind="secondary" title={cancelLabel} onPress={() => answer(false)} />
          </Column>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.gutter,
    backgroundColor: SCRIM,
  },
  dialog: { width: '100%', maxWidth: 350, borderRadius: RADIUS.hero, padding: SPACE.gutter },
});
