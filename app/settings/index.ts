import type { AppArea } from '../navigation/area';
import { ArticleScreen } from './article-screen';
import { DeleteAccountScreen } from './delete-account-screen';
import { SettingsScreen } from './settings-screen';

export const settings: AppArea = {
  screens: {
    Settings: { screen: () => SettingsScreen, path: 'settings' },
    Article: { screen: () => ArticleScreen, path: 'about/:name' },
    DeleteAccount: { screen: () => DeleteAccountScreen, path: 'settings/delete-account' },
  },
};
