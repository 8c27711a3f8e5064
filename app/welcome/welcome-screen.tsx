import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Headline, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { BirthDateField } from '@/components/welcome/birth-date-field';
import { WelcomeArt } from '@/components/welcome/welcome-art';
import { SPACE } from '@/constants/tokens';
import { useAdapters } from '@/contexts/adapters';
import { MINIMUM_AGE } from '@/domain/accounts/age';
import { birthDate } from '@/domain/accounts/fields';
import { passAgeGate } from '@/hooks/accounts/use-age-gate';
import type { VisitorScreenProps } from './routes';

export function WelcomeScreen({ navigation }: VisitorScreenProps<'Welcome'>): ReactNode {
  const { clock } = useAdapters();
  const [date, setDate] = useState('');
  const [tried, setTried] = useState(false);
  const error = birthDate.safeParse(date).error?.issues[0]?.message;

  function proceed(): void {
    setTried(true);
    if (!error && passAgeGate(date, clock.now())) navigation.navigate('SignIn');
  }

  return (
    <Screen body="bleed" footer={<Button title="Continue" onPress={proceed} />}>
      <WelcomeArt />
      <Column gap={SPACE.gutter} style={styles.words}>
        <Column gap={SPACE.small}>
          <Headline eyebrow={`For adults ${MINIMUM_AGE}+`} title="Find your spot." />
          <Text color="muted">
            Parks, benches and views that people love, the zones to keep out of, and your friends.
          </Text>
        </Column>
        <BirthDateField value={date} onChange={setDate} error={tried ? error : undefined} />
        <Notice
          icon="shield-checkmark"
          title="Follow your local law"
          body={`Cannabis may be banned where you are, or the minimum age higher than ${MINIMUM_AGE}. Use it responsibly, and never before driving.`}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ words: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.section } });
