import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Headline } from '@/components/ui/screen';
import { SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { DAY, HOUR } from '@/domain/time';
import { formatDateTime } from '@/services/locale';
import { advanceClock, devClock } from '../client/dev-clock';
import { useDevState } from '../client/dev-state';
import { travelToSpot } from '../client/movable-location';
import { SentMail } from './sent-mail';

const LEAPS = { '+1 h': HOUR, '+4 h': 4 * HOUR, '+1 day': DAY, '+30 days': 30 * DAY };

export function DevPanel({ onClose }: { onClose?(): void }): ReactNode {
  const { colors } = useTheme();
  const { deviceLocation, picking, openSpotId } = useDevState();
  const [failure, setFailure] = useState<string | null>(null);
  const attempt = (job: Promise<void>): void =>
    void job.then(
      () => setFailure(null),
      (error: Error) => setFailure(error.message),
    );

  function pick(): void {
    useDevState.setState({ picking: !picking });
    onClose?.();
  }

  return (
    <ScrollView style={{ backgroundColor: colors.surface }} contentContainerStyle={styles.panel}>
      <Headline eyebrow="Not in releases" title="Dev panel">
        {onClose && <Button small kind="secondary" title="Done" onPress={onClose} />}
      </Headline>
      {failure ? <Notice tone="danger" title={failure} /> : null}
      <ListGroup title="My position" note="The clock moves on by the time that the journey takes.">
        <ListRow
          icon="location"
          title="Move to the open spot"
          detail={openSpotId ? undefined : 'Open a spot first'}
          onPress={openSpotId ? () => attempt(travelToSpot(openSpotId).then(onClose)) : undefined}
        />
        <ListRow
          icon="locate"
          title="Move anywhere"
          detail={picking ? 'Now tap the map' : undefined}
          onPress={pick}
        />
        <SwitchRow
          icon="phone-portrait"
          title="Use the device's location"
          value={deviceLocation}
          onChange={(on) => useDevState.setState({ deviceLocation: on })}
        />
      </ListGroup>
      <ListGroup title="Clock">
        <ListRow icon="time" title={formatDateTime(devClock.now())} />
        <Row wrap style={styles.leaps}>
          {Object.entries(LEAPS).map(([title, leap]) => (
            <Button
              key={title}
              small
              grow
              kind="secondary"
              title={title}
              onPress={() => attempt(advanceClock(leap))}
            />
          ))}
        </Row>
      </ListGroup>
      <SentMail attempt={attempt} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.gutter, gap: SPACE.gutter },
  leaps: { padding: SPACE.gap },
});
