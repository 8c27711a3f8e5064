import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { portsAt } from '../ports';

// The stack runs on the machine that served the app, and the app's own port gives away the offset.
const { hostname, port } = new URL(
  Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
);

export const HOST = hostname;
export const PORTS = portsAt(Number(port) - portsAt(0).app);
export const FILE_SERVER = `http://${HOST}:${PORTS.files}`;

export async function fetchJson<T>(url: string, method = 'GET'): Promise<T> {
  const response = await fetch(url, { method });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return (await response.json()) as T;
}
