import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';
import { PromptDialog } from './PromptDialog';
import { usePrompt } from './prompts';
import { Toasts } from './Toasts';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Shows toasts and prompts. A sheet covers everything outside it, so the root and each sheet hold
 * one of these, and only the newest draws.
 */
export function Overlays({ isRoot = false }: { isRoot?: boolean }): ReactElement | null {
  const id = useId();
  const isOnTop = useHosts(({ ids }) => (isRoot ? ids.length === 0 : ids.at(-1) === id));
  const { prompt } = usePrompt();

  useEffect(() => {
    if (isRoot) return;
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, isRoot]);

  if (!isOnTop) return null;
  return (
    <>
      {prompt && <PromptDialog prompt={prompt} />}
      <Toasts />
    </>
  );
}
