import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, TOUCH } from '@/constants/tokens';
import type { SpotDetail } from '@/domain/spots/contract';
import { counted } from '@/domain/text';
import { useCanPost } from '@/hooks/accounts/use-account';
import { useAction } from '@/hooks/data/use-action';
import { showToast } from '@/hooks/feedback/toast';
import { useSpotChanged } from '@/hooks/spots/use-spot-changed';
import { PostingFooter } from '../check-ins/posting-footer';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const VERDICTS = ['Avoid it', 'Not great', 'Does the job', 'Really good', 'Worth the walk'];

export function RateSheet({
  detail: { spot, myStars },
  onClose,
}: {
  detail: SpotDetail;
  onClose(): void;
}): ReactNode {
  const [stars, setStars] = useState(myStars ?? 0);
  const canPost = useCanPost();
  const spotChanged = useSpotChanged();
  const rate = useAction('rateSpot', {
    onSuccess() {
      spotChanged(spot.id);
      showToast({ tone: 'success', title: 'Rating saved' });
      onClose();
    },
  });

  return (
    <Sheet title="Rate this spot" onClose={onClose}>
      <Row role="radiogroup" aria-label="Your rating" gap={SPACE.tight} style={styles.stars}>
        {VERDICTS.map((verdict, index) => (
          <Touchable
            key={verdict}
            role="radio"
            label={counted(index + 1, 'star')}
            aria-checked={stars === index + 1}
            disabled={!canPost}
            onPress={() => setStars(index + 1)}
            style={styles.star}
          >
            <Icon
              name={index < stars ? 'star' : 'star-outline'}
              color={index < stars ? 'gold' : 'muted'}
              size={40}
            />
          </Touchable>
        ))}
      </Row>
      <Text variant="strong" color={stars ? 'text' : 'muted'} centred>
        {VERDICTS[stars - 1] ?? 'Tap a star'}
      </Text>
      <Text variant="small" color="muted" centred style={styles.note}>
        Others see only the average, not who rated.
      </Text>
      <PostingFooter
        title="Save rating"
        offlineBody="You can rate it when you're connected again."
        posting={rate}
        disabled={stars === 0}
        onPress={() => rate.mutate({ spotId: spot.id, stars })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stars: { justifyContent: 'center' },
  star: { width: TOUCH.large, height: TOUCH.large, alignItems: 'center' },
  note: { marginTop: -SPACE.small, marginBottom: SPACE.small },
});
