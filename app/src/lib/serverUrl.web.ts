/** The backend serves the web app, except in development, where Expo does. */
export function serverUrl(): string {
  const devUrl: string | undefined = __DEV__ ? process.env.EXPO_PUBLIC_API_URL : undefined;
  return devUrl ?? window.location.origin;
}
