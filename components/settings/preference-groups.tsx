import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import { type ThemeChoice, useThemeChoice } from '@/contexts/theme';
import { AUDIENCES, VISIBILITY_NAMES } from '@/domain/check-ins/check-in';
import type { NotificationType } from '@/domain/notifications/notification';
import { useChangeSettings } from '@/hooks/accounts/use-settings';
import { Segmented } from '../ui/choices';
import { Field } from '../ui/field';
import type { IconName } from '../ui/icon';
import { ListGroup, ListRow, SwitchRow } from '../ui/list';

const THEME_NAMES: Record<ThemeChoice, string> = { system: 'System', light: 'Light', dark: 'Dark' };

const NOTIFICATIONS: { type: NotificationType; icon: IconName; title: string }[] = [
  { type: 'friendRequest', icon: 'person-add', title: 'Friend requests' },
  { type: 'tagged', icon: 'pricetag', title: 'Tags' },
  { type: 'achievement', icon: 'ribbon', title: 'Achievements' },
  { type: 'moderation', icon: 'shield', title: 'Moderation' },
];

export function PrivacyGroup(): ReactNode {
  const navigation = useNavigation();
  const { me } = useMember();
  const change = useChangeSettings();
  return (
    <ListGroup title="Privacy">
      <View style={styles.control}>
        <Field label="A new check-in starts as" hint={AUDIENCES[me.defaultVisibility]}>
          <Segmented
            label="Default check-in visibility"
            options={VISIBILITY_NAMES}
            value={me.defaultVisibility}
            onChange={(defaultVisibility) => change({ defaultVisibility })}
          />
        </Field>
      </View>
      <SwitchRow
        icon="trophy"
        title="Appear on the leaderboard"
        value={me.showOnLeaderboard}
        onChange={(showOnLeaderboard) => change({ showOnLeaderboard })}
      />
      <ListRow icon="ban" title="Blocked people" onPress={() => navigation.navigate('Blocked')} />
    </ListGroup>
  );
}

export function NotificationsGroup(): ReactNode {
  const { push } = useAdapters();
  const { notify } = useMember().me;
  const change = useChangeSettings();
  return (
    <ListGroup
      title="Notifications"
      note={`${push ? 'They never name a spot or a strain.' : 'Push notifications are unavailable in this build.'} Your inbox always gets them.`}
    >
      {NOTIFICATIONS.map(({ type, ...row }) => (
        <SwitchRow
          key={type}
          {...row}
          value={notify[type]}
          onChange={(on) => change({ notify: { ...notify, [type]: on } })}
        />
      ))}
    </ListGroup>
  );
}

export function AppearanceGroup(): ReactNode {
  return (
    <ListGroup title="Appearance">
      <View style={styles.control}>
        <Segmented
          label="Appearance"
          options={THEME_NAMES}
          value={useThemeChoice().choice}
          onChange={(choice) => useThemeChoice.setState({ choice })}
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ control: { padding: SPACE.card } });
