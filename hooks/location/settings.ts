import { openSettings } from 'expo-linking';
import { showToast } from '../feedback/toast';

/** A browser lets no page open its settings, so there the way is described instead. */
export function openLocationSettings(): void {
  openSettings().catch(() =>
    showToast({
      tone: 'info',
      title: 'Allow location for Highground',
      detail: "You'll find it in your browser's site settings.",
    }),
  );
}
