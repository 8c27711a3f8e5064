import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { counted } from '@/domain/text';
import { SuspensionNotice } from '../accounts/posting-notice';
import { AchievementShelf } from '../achievements/achievement-shelf';
import { OfflineBadge } from '../ui/badge';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';
import { ProfileHeader } from './profile-header';
import { ProgressCard } from './progress-card';

/** The top of one's own profile. Memoised, because its screen draws again with each letter of a search. */
export const OwnOverview = memo(function OwnOverview({ offline }: { offline: boolean }): ReactNode {
  const navigation = useNavigation();
  const { me, circle } = useMember();
  const friends = circle.friendIds.length;
  return (
    <Column gap={SPACE.gutter}>
      <Column>
        <View>
          <ProfileHeader person={me} />
          <Row style={styles.overBanner}>
            {offline && (
              <View style={styles.offline}>
                <OfflineBadge />
              </View>
            )}
            <IconButton
              kind="floating"
              icon="shirt-outline"
              label="Wardrobe"
              onPress={() => navigation.navigate('Wardrobe')}
            />
            <IconButton
              kind="floating"
              icon="settings-outline"
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          </Row>
        </View>
        <SuspensionNotice />
        <ProgressCard />
        <Row>
          <Button
            small
            kind="secondary"
            icon="create-outline"
            title="Edit profile"
            onPress={() => navigation.navigate('EditProfile')}
            style={styles.half}
          />
          <Button
            small
            kind="secondary"
            icon="people-outline"
            title={friends > 0 ? counted(friends, 'friend') : 'Add friends'}
            onPress={() => navigation.navigate('Friends')}
            style={styles.half}
          />
        </Row>
      </Column>
      <AchievementShelf userId={me.id} />
    </Column>
  );
});

const styles = StyleSheet.create({
  overBanner: {
    position: 'absolute',
    top: SPACE.small,
    left: SPACE.gap,
    right: SPACE.small,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  offline: { marginRight: 'auto' },
  half: { flex: 1 },
});
