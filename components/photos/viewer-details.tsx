import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { counted } from '@/domain/text';
import { useProfile } from '@/hooks/accounts/use-profile';
import { useHelpfulVote } from '@/hooks/photos/use-photo-actions';
import { closeViewer, type ViewedPhoto } from '@/hooks/photos/viewer';
import { formatDate } from '@/services/locale';
import { Avatar } from '../cosmetics/avatar';
import { StyledName } from '../cosmetics/styled-name';
import { Badge } from '../ui/badge';
import { Chip } from '../ui/chip';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface Props {
  photo: ViewedPhoto;
}

function Photographer({ photo: { uploaderId, uploader, createdAt } }: Props): ReactNode {
  const navigation = useNavigation();
  const person = useProfile(uploaderId).data ?? uploader;
  if (!person) return <Column grow />;
  return (
    <Touchable
      onPress={() => {
        closeViewer();
        navigation.navigate('Member', { userId: uploaderId });
      }}
      style={styles.photographer}
    >
      <Row gap={SPACE.gap}>
        <Avatar person={person} size={40} />
        <Column grow gap={0}>
          <StyledName person={person} />
          <Text variant="small" color="muted" numberOfLines={1}>
            {createdAt === undefined ? `@${person.handle}` : formatDate(createdAt)}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

function Helpful({ photo }: Props): ReactNode {
  const { voted, count, toggle } = useHelpfulVote(photo);
  return (
    <Chip
      title={count > 0 ? `Helpful · ${count}` : 'Helpful'}
      label={`Helpful, ${counted(count, 'vote')}`}
      chosen={voted}
      leading={
        <Icon
          name={voted ? 'thumbs-up' : 'thumbs-up-outline'}
          size={16}
          color={voted ? 'onPrimary' : 'text'}
        />
      }
      onPress={toggle}
    />
  );
}

/** How one's own photo is doing. */
function Standing({ photo: { status, shared, helpfulCount } }: Props): ReactNode {
  if (status === 'hidden') return <Badge icon="eye-off" color="gold" title="Hidden" />;
  if (shared === false) return <Badge icon="lock-closed" title="Not in the gallery" />;
  return helpfulCount ? <Badge icon="thumbs-up" color="primary" title={`Helped ${helpfulCount}`} /> : null;
}

function SpotLink({ photo: { spotId, spotName } }: Props): ReactNode {
  const navigation = useNavigation();
  if (!spotId || !spotName) return null;
  return (
    <Row>
      <Chip
        role="button"
        title={spotName}
        leading={<Icon name="location" size={16} color="primary" />}
        trailing={<Icon name="chevron-forward" size={14} color="muted" />}
        onPress={() => navigation.navigate('Spot', { spotId })}
      />
    </Row>
  );
}

export function ViewerDetails({ photo }: Props): ReactNode {
  const own = useMember().me.id === photo.uploaderId;
  return (
    <Column>
      <SpotLink photo={photo} />
      {photo.caption ? <Text maxFontSizeMultiplier={1.5}>{photo.caption}</Text> : null}
      <Row gap={SPACE.gap}>
        <Photographer photo={photo} />
        {own ? (
          <Standing photo={photo} />
        ) : (
          photo.voted !== undefined && <Helpful key={photo.id} photo={photo} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ photographer: { flex: 1 } });
