import { create } from 'zustand';
import type { IconName } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  danger?: boolean;
  selected?: boolean;
}

export interface Prompt {
  title: string;
  message?: string;
  layout: 'buttons' | 'list';
  choices: Omit<Choice<unknown>, 'value'>[];
  cancelLabel?: string;
  /** Takes the index of the choice, or nothing when dismissed. */
  settle: (index?: number) => void;
}

export const usePrompt = create<{ prompt: Prompt | null }>(() => ({ prompt: null }));

function ask(question: Omit<Prompt, 'settle'>): Promise<number | undefined> {
  usePrompt.getState().prompt?.settle();
  return new Promise((resolve) => {
    const settle = (index?: number): void => {
      usePrompt.setState({ prompt: null });
      resolve(index);
    };
    usePrompt.setState({ prompt: { ...question, settle } });
  });
}

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export async function confirm({ confirmLabel, danger, ...rest }: Confirmation): Promise<boolean> {
  return (
    (await ask({ layout: 'buttons', choices: [{ label: confirmLabel, danger }], ...rest })) === 0
  );
}

/** Asks for one of several choices, and gives null when none was taken. */
export async function choose<const Value>(question: {
  title: string;
  message?: string;
  choices: Choice<Value>[];
}): Promise<Value | null> {
  const index = await ask({ layout: 'list', ...question });
  return index === undefined ? null : (question.choices[index]?.value ?? null);
}
