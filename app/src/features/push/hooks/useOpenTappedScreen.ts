import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTappedPath } from '../services/taps';

/** Opens the screen of a tapped notification, also of the one that launched the app. */
export function useOpenTappedScreen(): void {
  const { path } = useTappedPath();
  useEffect(() => {
    if (!path) return;
    useTappedPath.setState({ path: null });
    router.navigate(path);
  }, [path]);
}
