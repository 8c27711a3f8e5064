import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/tokens';
import type { SpotDetail } from '@/domain/spots/contract';
import { textLength } from '@/domain/text';
import { useDirections } from '@/hooks/places/use-directions';
import { SuspensionNotice } from '../accounts/posting-notice';
import { SpotCarousel } from '../photos/spot-carousel';
import { OfflineBadge } from '../ui/badge';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { RecentCheckIns } from './recent-check-ins';
import { SpotActions } from './spot-actions';
import { SpotCredit } from './spot-credit';
import { SpotFacts } from './spot-facts';
import { SpotLocation } from './spot-location';
import { SpotTopBar, TOP_BAR_HEIGHT } from './spot-top-bar';
import { ZoneWarning } from './zone-warning';

/** Of the screen's height. */
const PHOTOS_SHARE = 0.36;
/** A longer name would fill three lines as a headline. */
const LONGEST_HEADLINE = 32;

export function SpotPage({ detail, offline }: { detail: SpotDetail; offline: boolean }): ReactNode {
  const { spot, zoneName } = detail;
  const { top } = useSafeAreaInsets();
  const directions = useDirections(spot);
  const photosHeight = top + Math.round(useSafeAreaFrame().height * PHOTOS_SHARE);
  const [pastPhotos, setPastPhotos] = useState(false);

  return (
    <>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPastPhotos(nativeEvent.contentOffset.y + top + TOP_BAR_HEIGHT >= photosHeight)
        }
      >
        <SpotCarousel detail={detail} height={photosHeight} />
        <Column gap={SPACE.gutter} style={styles.body}>
          <Column gap={SPACE.small}>
            {offline && (
              <Row>
                <OfflineBadge />
              </Row>
            )}
            <Text role="heading" variant={textLength(spot.name) > LONGEST_HEADLINE ? 'title' : 'headline'}>
              {spot.name}
            </Text>
            <SpotFacts spot={spot} />
          </Column>
          {zoneName !== null && <ZoneWarning zoneName={zoneName} />}
          <SuspensionNotice />
          <SpotActions detail={detail} onDirections={directions.open} />
          <Column>
            {spot.description ? <Text>{spot.description}</Text> : null}
            <SpotCredit detail={detail} />
            <SpotLocation detail={detail} way={directions.summary} />
          </Column>
          <RecentCheckIns detail={detail} />
        </Column>
      </ScrollView>
      <SpotTopBar detail={detail} solid={pastPhotos} />
    </>
  );
}

const styles = StyleSheet.create({ body: { padding: SPACE.gutter } });
