import type { ReactNode } from 'react';
import { asPin } from '@/domain/map/pin';
import { messageOf, Refusal } from '@/domain/refusal';
import type { Found } from '@/domain/search/recent';
import type { Search } from '@/hooks/search/use-search';
import { SpotRow } from '../map/spot-row';
import { EmptyState } from '../ui/empty-state';
import { Column, Row } from '../ui/layout';
import { ListGroup } from '../ui/list';
import { Notice } from '../ui/notice';
import { SkeletonRows } from '../ui/skeleton';
import { Text } from '../ui/text';
import { LoadFailure } from '../ui/when-loaded';
import { PlaceRow } from './place-row';

interface Props {
  search: Search;
  onChoose(found: Found): void;
}

function Spots({ search: { spots }, onChoose }: Props): ReactNode {
  if (spots.length === 0) return null;
  return (
    <Column>
      <Text role="heading" variant="eyebrow" color="muted">
        Spots
      </Text>
      {spots.map((spot) => (
        <Row key={spot.id}>
          <SpotRow
            pin={spot}
            cover={spot.cover}
            detail={spot.address}
            onPress={() => onChoose({ spot: asPin(spot) })}
          />
        </Row>
      ))}
    </Column>
  );
}

function Places({ search: { places, credits }, onChoose }: Props): ReactNode {
  if (places.length === 0) return null;
  return (
    <ListGroup title="Places" note={`Place data: ${credits.join('; ')}`}>
      {places.map((place, index) => (
        <PlaceRow key={index} place={place} onPress={() => onChoose({ place })} />
      ))}
    </ListGroup>
  );
}

export function SearchResults(props: Props): ReactNode {
  const { spots, places, placesFirst, searching, error, offline, retry } = props.search;
  if (spots.length + places.length === 0) {
    if (searching) return <SkeletonRows />;
    if (error) return <LoadFailure error={error} retry={retry} />;
    return (
      <EmptyState
        icon="search"
        title="Nothing by that name"
        body="Check the spelling, or try the nearest town."
      />
    );
  }
  return (
    <>
      {error && (
        <Notice
          tone="warning"
          icon={offline ? 'cloud-offline' : undefined}
          title={messageOf(offline ? new Refusal('offline') : error)}
          body="Some results may be missing."
          action={{ title: 'Try again', onPress: retry }}
        />
      )}
      {!placesFirst && <Spots {...props} />}
      <Places {...props} />
      {placesFirst && <Spots {...props} />}
    </>
  );
}
