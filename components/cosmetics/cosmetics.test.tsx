import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { COLORS } from '@/constants/theme';
import { STORE_ITEMS } from '@/domain/store/catalogue';
import { wearing } from '@/domain/store/item';
import { renderAsMember } from '@/test/support/render';
import { BANNER_CANVAS } from './art/drawing';
import { svgOf } from './art/paint';
import { Avatar } from './avatar';
import { Banner } from './banner';
import { BANNERS, FRAMES } from './bundled';
import { NAME_STYLES } from './name-styles';
import { StyledName } from './styled-name';

const PLAIN = {
  id: 'noor',
  handle: 'noor',
  displayName: 'Noor 🌙 نور',
  avatarUrl: null,
  frameItemId: null,
  bannerItemId: null,
  nameStyleItemId: null,
};
const LOOKS = { avatarFrame: FRAMES, profileBanner: BANNERS, nameStyle: NAME_STYLES };

function Person(props) {
  return (
    <>
      <Banner {...props} height={120} />
      <Avatar {...props} size={40} />
      <StyledName {...props} />
    </>
  );
}

function contrast(...colors) {
  const [one, other] = colors.map((color) =>
    [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
      const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
      return total + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
    }, 0.05),
  );
  return Math.max(one / other, other / one);
}

test.each(STORE_ITEMS)(
  '$name is drawn, keeps the name as text, and moves only if it is epic or legendary',
  async (item) => {
    const look = LOOKS[item.type][item.assetUrl];
    const layers = (look.charm ?? look)();
    expect(
      svgOf(
        BANNER_CANVAS,
        layers.map(({ marks }) => marks),
      ),
    ).not.toMatch(/NaN|undefined|Infinity/);
    expect(look.shimmers ?? layers.some(({ motion }) => motion)).toBe(
      ['epic', 'legendary'].includes(item.rarity),
    );

    renderAsMember(<Person animated person={wearing(PLAIN, item)} />);
    expect(await screen.findByText(PLAIN.displayName)).toHaveProp('numberOfLines', 1);
  },
);

test('every name style keeps a contrast of 4.5 in both themes', () => {
  const weak = Object.entries(NAME_STYLES).flatMap(([name, { inks, plate }]) =>
    Object.entries(COLORS).flatMap(([scheme, { fill }]) =>
      inks[scheme]
        .filter((ink) => contrast(ink, plate?.backgroundColor ?? fill) < 4.5)
        .map((ink) => `${name} ${scheme} ${ink}`),
    ),
  );
  expect(weak).toEqual([]);
});

test('items that this version does not know look plain', () => {
  const picture = (person) => JSON.stringify(renderAsMember(<Person person={person} />).toJSON());
  expect(
    picture({ ...PLAIN, frameItemId: 'next-year', bannerItemId: 'constructor', nameStyleItemId: 'koi' }),
  ).toBe(picture(PLAIN));
});

test('in a list, a moving frame is one still image', () => {
  renderAsMember(<Avatar person={{ ...PLAIN, frameItemId: 'phoenix' }} size={40} />);
  expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(/^data:image\/svg\+xml;base64,/);
  expect(JSON.stringify(screen.toJSON())).not.toContain('RNSVG');
});
