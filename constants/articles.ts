import { MINIMUM_AGE } from '@/domain/accounts/age';
import { GRACE_DAYS } from '@/domain/privacy/contract';

/** The app's reading pages. Each section is an Ionicons name, a heading and its text. */
export const ARTICLES = {
  'responsible-use': {
    title: 'Responsible use',
    icon: 'heart',
    lead: 'Highground helps you find a place. What is allowed there, and what is good for you, is yours to check.',
    sections: [
      [
        'shield-checkmark',
        'Know the law',
        `Rules differ by country, region and even street, and the minimum age may be higher than ${MINIMUM_AGE}. "No known restriction" means only that nobody has marked a zone there.`,
      ],
      [
        'car',
        'Never drive',
        'Cannabis slows your reactions for hours. Plan your way home before you start, on foot or by public transport.',
      ],
      [
        'hourglass',
        'Start low, go slow',
        'Edibles can take two hours or more to work, so wait before you have more. Mixing with alcohol or medicines makes the effect hard to predict.',
      ],
      [
        'medkit',
        'When to leave it',
        'The risks are higher if you are under 25, pregnant or breastfeeding, have a heart condition, or psychosis runs in your family.',
      ],
      [
        'people',
        'Mind others',
        'Keep well away from children. Move on if your smoke bothers someone, light nothing where it is dry, and take your litter with you.',
      ],
      [
        'call',
        'Getting help',
        'If someone has chest pain, trouble breathing or cannot be woken, call your emergency number at once. If cutting down is hard, a doctor or a local counselling service can help.',
      ],
    ],
  },
  'community-rules': {
    title: 'Community rules',
    icon: 'people',
    lead: 'Members make this map. These rules keep it safe to use.',
    sections: [
      [
        'person',
        'Adults only',
        `You must be ${MINIMUM_AGE} or over. An account that belongs to someone younger is closed.`,
      ],
      [
        'location',
        'Public, safe places',
        'Add no homes, private land or dangerous places, and nowhere that children gather. Add a spot only while you are there.',
      ],
      [
        'camera',
        'Photograph the place',
        'Post only photos that you took. Leave out faces and number plates, unless the person has agreed.',
      ],
      ['ban', 'No selling', 'Do not offer, ask for or advertise cannabis or anything else.'],
      [
        'hand-left',
        'No harassment',
        'No threats, hate or sexual content. Never reveal who another member is, or where they have been.',
      ],
      [
        'flag',
        'Reports',
        'Report anything that breaks these rules; its author never learns who did. Moderators can hide or remove it, take back its reward, and warn or suspend the account.',
      ],
    ],
  },
  privacy: {
    title: 'Privacy notice',
    icon: 'lock-closed',
    lead: 'What you keep here could harm you in the wrong hands. Highground stores little, shows less, and has no ads or analytics.',
    sections: [
      [
        'person-circle',
        'What members see',
        'Your handle, name, avatar, cosmetics, rank, XP and achievements, and the spots and spot photos that you add. Never your e-mail, date of birth, balance or strain log.',
      ],
      [
        'eye',
        'Check-ins',
        'You choose for each: public, friends or only you. Its photo has the same audience. Moderators see a check-in that is not public only if someone who could see it reports it.',
      ],
      [
        'navigate',
        'Your location',
        "It is read only while the app is open. A check-in shows the spot's position, not yours. The server keeps the one position that you last posted from for about three days, to catch faked locations. Searches and directions send your position without storing it.",
      ],
      [
        'image',
        'Photos',
        'Location and camera data are removed on your phone, before a photo is uploaded. Someone who has seen a photo can keep a copy.',
      ],
      [
        'trophy',
        'XP and the leaderboard',
        'Every rewarded check-in adds XP, private ones too. Others see your XP, rank and achievements as of the last full hour, so they do not give away the minute. You can leave the leaderboard in Settings.',
      ],
      [
        'phone-portrait',
        'On your phone',
        'The map, spots that you opened and your profile are kept for offline use, until you sign out. Notifications name no spot and no strain.',
      ],
      [
        'server',
        'Who else handles it',
        "Google runs the sign-in, the database, the map and any crash reports. The operator's own providers store photos and deliver notifications. The operator can read what is stored, and may be made to disclose it by law.",
      ],
      [
        'trash',
        'Download or delete',
        `Settings lets you download all of your data. If you delete your account, you vanish for others at once and are erased after ${GRACE_DAYS} days. Spots that you added stay, credited to "deleted user".`,
      ],
    ],
  },
  credits: {
    title: 'Data credits',
    icon: 'ribbon',
    lead: 'Highground is built on the work of others.',
    sections: [
      [
        'search',
        'Place names',
        'From GeoNames (geonames.org), under the Creative Commons Attribution 4.0 licence, shortened for search.',
      ],
      [
        'ban',
        'Streets and restricted zones',
        'Where they were imported from OpenStreetMap: © OpenStreetMap contributors, under the Open Database Licence.',
      ],
      ['map', 'The map', '© Google.'],
      [
        'text',
        'Type and icons',
        'Inter and the typefaces of the name styles are under the SIL Open Font Licence. Ionicons is under the MIT Licence.',
      ],
      ['people', 'Spots and photos', 'From members like you.'],
    ],
  },
} as const;

export type ArticleName = keyof typeof ARTICLES;
