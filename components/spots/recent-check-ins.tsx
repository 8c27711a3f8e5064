import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import type { Profile } from '@/domain/accounts/user';
import { type CheckIn, FORM_NAMES } from '@/domain/check-ins/check-in';
import type { SpotDetail } from '@/domain/spots/contract';
import { openPhoto } from '@/hooks/photos/viewer';
import { usePersonIn } from '@/hooks/spots/use-spot';
import { useNow } from '@/hooks/use-now';
import { formatAgo } from '@/services/locale';
import { Byline } from '../feed/byline';
import { CheckInMenu } from '../feed/check-in-menu';
import { PhotoImage } from '../photos/photo-image';
import { Badge } from '../ui/badge';
import { Card, Column, Row, Section } from '../ui/layout';
import { ListGroup, ListRow } from '../ui/list';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const THUMB = { width: 72, height: 72 };

function Entry({ checkIn, author }: { checkIn: CheckIn; author: Profile }): ReactNode {
  const { note, strainName, form, photo, createdAt } = checkIn;
  return (
    <Card role="article">
      <Byline person={author} detail={formatAgo(createdAt, useNow())}>
        <CheckInMenu checkIn={checkIn} />
      </Byline>
      <Row gap={SPACE.gap}>
        <Column grow gap={SPACE.small}>
          {note ? <Text>{note}</Text> : null}
          <Row wrap gap={6}>
            {strainName ? <Badge color="primary" title={strainName} /> : null}
            <Badge title={FORM_NAMES[form]} />
          </Row>
        </Column>
        {photo && (
          <Touchable label="Open the photo" onPress={() => openPhoto(photo)}>
            <PhotoImage picture={photo} box={THUMB} style={styles.thumb} />
          </Touchable>
        )}
      </Row>
    </Card>
  );
}

export function RecentCheckIns({ detail }: { detail: SpotDetail }): ReactNode {
  const personWith = usePersonIn(detail);
  const entries = detail.checkIns.flatMap((checkIn) => {
    const author = personWith(checkIn.userId);
    return author ? [<Entry key={checkIn.id} checkIn={checkIn} author={author} />] : [];
  });
  return (
    <Section title="Recent check-ins">
      {entries.length > 0 ? (
        entries
      ) : (
        <ListGroup>
          <ListRow
            icon="footsteps"
            title="No public check-ins yet"
            detail="Check in as Public to be the first."
          />
        </ListGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ thumb: { ...THUMB, borderRadius: RADIUS.input } });
