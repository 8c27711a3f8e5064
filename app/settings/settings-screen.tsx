import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { SuspensionNotice } from '@/components/accounts/posting-notice';
import { AccountGroup } from '@/components/settings/account-group';
import { AppearanceGroup, NotificationsGroup, PrivacyGroup } from '@/components/settings/preference-groups';
import { OfflineBadge } from '@/components/ui/badge';
import { ListGroup, ListRow } from '@/components/ui/list';
import { BackHeader, Screen } from '@/components/ui/screen';
import { type ArticleName, ARTICLES } from '@/constants/articles';
import type { ScreenProps } from '@/constants/routes';
import { useMember } from '@/contexts/member';
import { showFailure } from '@/hooks/feedback/toast';
import { config } from '@/services/config';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { me, offline } = useMember();
  const { contactEmail } = config;
  return (
    <Screen header={<BackHeader title="Settings">{offline && <OfflineBadge />}</BackHeader>}>
      <SuspensionNotice />
      {me.role === 'moderator' && (
        <ListGroup title="Moderator">
          <ListRow
            icon="shield-half"
            title="Moderator console"
            onPress={() => navigation.navigate('Moderation')}
          />
          <ListRow icon="map" title="Restricted zones" onPress={() => navigation.navigate('Zones')} />
        </ListGroup>
      )}
      <PrivacyGroup />
      <NotificationsGroup />
      <AppearanceGroup />
      <ListGroup title="Help and safety">
        {Object.entries(ARTICLES).map(([name, { title, icon }]) => (
          <ListRow
            key={name}
            icon={icon}
            title={title}
            onPress={() => navigation.navigate('Article', { name: name as ArticleName })}
          />
        ))}
        <ListRow icon="flag" title="Report a member" onPress={() => navigation.navigate('ReportMember')} />
        {contactEmail ? (
          <ListRow
            icon="mail"
            title="Contact us"
            detail={contactEmail}
            onPress={() => openURL(`mailto:${contactEmail}`).catch(showFailure)}
          />
        ) : null}
      </ListGroup>
      <AccountGroup />
    </Screen>
  );
}
