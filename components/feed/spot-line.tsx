import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_ART } from '@/constants/category-art';
import { tint } from '@/constants/theme';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { type CheckIn, FORM_NAMES } from '@/domain/check-ins/check-in';
import { CategoryIcon } from '../spots/category-icon';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { BYLINE_AVATAR } from './byline';

/** Where a check-in was and what it logged. A tap opens the spot. */
export function SpotLine({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const navigation = useNavigation();
  const { scheme } = useTheme();
  const { spotId, spotName, spotCategory, strainName, form } = checkIn;
  return (
    <Touchable onPress={() => navigation.navigate('Spot', { spotId })}>
      <Row gap={SPACE.gap}>
        <View style={[styles.tile, { backgroundColor: tint(CATEGORY_ART[spotCategory][scheme], 0.14) }]}>
          <CategoryIcon category={spotCategory} size={22} />
        </View>
        <Column grow gap={0}>
          <Text variant="strong" numberOfLines={2}>
            {spotName}
          </Text>
          <Text variant="label" color="muted" numberOfLines={3}>
            {strainName ? (
              <>
                <Text variant="label" color="primary">
                  {strainName}
                </Text>
                {' · '}
              </>
            ) : null}
            {FORM_NAMES[form]}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: BYLINE_AVATAR,
    height: BYLINE_AVATAR,
    borderRadius: RADIUS.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
