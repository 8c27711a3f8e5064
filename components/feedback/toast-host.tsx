import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DURATION, FLOATING, SPACE } from '@/constants/tokens';
import { type Toast, useToast } from '@/hooks/feedback/toast';
import { BudsIcon } from '../ui/buds';
import { Icon } from '../ui/icon';
import { Card, Column, Row } from '../ui/layout';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';
import { DropIn } from './drop-in';

const ICONS: Record<Toast['tone'], ReactNode> = {
  success: <Icon name="checkmark-circle" size={26} color="success" />,
  reward: <BudsIcon size={30} />,
  info: <Icon name="information-circle" size={26} color="primary" />,
  failure: <Icon name="alert-circle" size={26} color="danger" />,
};

export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: null }), DURATION.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <DropIn key={toast.title} role="status" style={[styles.toast, { top: top + SPACE.gap }]}>
      <Card style={FLOATING}>
        <Row gap={SPACE.gap}>
          {ICONS[toast.tone]}
          <Column grow gap={SPACE.tight}>
            <Text variant="strong">{toast.title}</Text>
            {toast.detail ? (
              <Text variant="small" color="muted">
                {toast.detail}
              </Text>
            ) : null}
            {toast.progress !== undefined && (
              <ProgressBar value={toast.progress} label={toast.detail ?? toast.title} color="success" />
            )}
          </Column>
        </Row>
      </Card>
    </DropIn>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: SPACE.gap, right: SPACE.gap, pointerEvents: 'none' },
});
