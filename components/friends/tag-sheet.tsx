import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import type { Profile } from '@/domain/accounts/user';
import { MOST_TAGS } from '@/domain/check-ins/check-in';
import { peopleMatching } from '@/domain/friends/handle-search';
import { counted } from '@/domain/text';
import { useFriends } from '@/hooks/friends/use-friends';
import { Identity } from '../feed/byline';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { SearchField } from '../ui/text-field';
import { Touchable } from '../ui/touchable';
import { WhenLoaded } from '../ui/when-loaded';

const MOST_ROWS = 30;

interface ChoiceProps {
  chosenIds: string[];
  onToggle(userId: string): void;
}

function Candidates({ people, chosenIds, onToggle }: ChoiceProps & { people: Profile[] }): ReactNode {
  const unlisted = people.length - MOST_ROWS;
  return (
    <>
      {people.slice(0, MOST_ROWS).map((person) => {
        const chosen = chosenIds.includes(person.id);
        return (
          <Touchable
            key={person.id}
            role="checkbox"
            label={`${person.displayName}, @${person.handle}`}
            aria-checked={chosen}
            disabled={!chosen && chosenIds.length >= MOST_TAGS}
            onPress={() => onToggle(person.id)}
          >
            <Row style={styles.row}>
              <Column grow>
                <Identity person={person} />
              </Column>
              <Icon
                name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                color={chosen ? 'primary' : 'muted'}
              />
            </Row>
          </Touchable>
        );
      })}
      {(people.length === 0 || unlisted > 0) && (
        <Text color="muted" centred style={styles.note}>
          {unlisted > 0 ? `Search to find ${counted(unlisted, 'more friend')}.` : 'No friend has that name.'}
        </Text>
      )}
    </>
  );
}

export function TagSheet({ onClose, ...choice }: ChoiceProps & { onClose(): void }): ReactNode {
  const friends = useFriends();
  const [typed, setTyped] = useState('');
  const { height } = useWindowDimensions();
  return (
    <Sheet bare title="Tag friends" mostHeight={height * 0.75} onClose={onClose}>
      <Row>
        <Column grow gap={0}>
          <Text role="heading" variant="title">
            Tag friends
          </Text>
          <Text variant="small" color="muted">
            {choice.chosenIds.length} of {MOST_TAGS} chosen
          </Text>
        </Column>
        <Button small title="Done" onPress={onClose} />
      </Row>
      <SearchField label="Search your friends" value={typed} onChangeText={setTyped} />
      {/* The sheet keeps its height while a search narrows the list. */}
      <View style={{ minHeight: height * 0.55 }}>
        <WhenLoaded from={friends}>
          {(people) => <Candidates {...choice} people={peopleMatching(people, typed)} />}
        </WhenLoaded>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.small },
  note: { paddingVertical: SPACE.card },
});
