import type { AppArea } from '../navigation/area';
import { BudsHistoryScreen } from './buds-history-screen';

export const store: AppArea = { screens: { BudsHistory: { screen: () => BudsHistoryScreen, path: 'buds' } } };
