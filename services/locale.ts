import { getLocales } from 'expo-localization';
import { distanceText } from '@/domain/geo/distance-text';
import { DAY, HOUR, type Millis, MINUTE, WEEK } from '@/domain/time';

const [{ regionCode, languageTag }] = getLocales();
const MILE_COUNTRIES = ['US', 'GB', 'LR', 'MM'];

export function formatDistance(metres: number): string {
  return distanceText(metres, MILE_COUNTRIES.includes(regionCode ?? '') ? 'imperial' : 'metric');
}

export function formatDate(at: Millis): string {
  return new Date(at).toLocaleDateString(languageTag, { day: 'numeric', month: 'short', year: 'numeric' });
}

export function formatDateTime(at: Millis): string {
  return new Date(at).toLocaleString(languageTag, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
}

export function formatAgo(at: Millis, now: Millis): string {
  const age = now - at;
  if (age < MINUTE) return 'Just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < DAY) return `${Math.floor(age / HOUR)} h ago`;
  return age < WEEK ? `${Math.floor(age / DAY)} d ago` : formatDate(at);
}
