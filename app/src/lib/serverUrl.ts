import Constants from 'expo-constants';

const DEFAULT_PORT = 3000;

/** `EXPO_PUBLIC_API_URL` at build time; in development, the machine that serves the bundle. */
export function serverUrl(): string {
  const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  const url: string = process.env.EXPO_PUBLIC_API_URL || `http://${devHost}:${DEFAULT_PORT}`;
  return url.replace(/\/+$/, '');
}
