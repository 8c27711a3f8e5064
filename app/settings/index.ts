import type { AppArea } from '../navigation/area';

export const settings: AppArea = {
  screens: {
    Settings: {
      screen: () => (require('./settings-screen') as typeof import('./settings-screen')).SettingsScreen,
      path: 'settings',
    },
    Article: {
      screen: () => (require('./article-screen') as typeof import('./article-screen')).ArticleScreen,
      path: 'about/:name',
    },
    DeleteAccount: {
      screen: () =>
        (require('./delete-account-screen') as typeof import('./delete-account-screen')).DeleteAccountScreen,
      path: 'settings/delete-account',
    },
  },
};
