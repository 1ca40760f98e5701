// Questions and passing messages, raised from anywhere and shown by the kit's PromptHost.
import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  danger?: boolean;
}

interface Prompts {
  /** Asked one at a time, oldest first. */
  questions: (Question & { resolve: (confirmed: boolean) => void })[];
  toastText: string | null;
}

const TOAST_MS = 3500;

export const usePrompts = create<Prompts>(() => ({ questions: [], toastText: null }));

export function ask(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    usePrompts.setState(({ questions }) => ({
      questions: [...questions, { ...question, resolve }],
    }));
  });
}

export function answerQuestion(confirmed: boolean): void {
  const [first, ...questions] = usePrompts.getState().questions;
  usePrompts.setState({ questions });
  first?.resolve(confirmed);
}

let toastTimer: ReturnType<typeof setTimeout> | undefined;

export function toast(text: string): void {
  clearTimeout(toastTimer);
  usePrompts.setState({ toastText: text });
  toastTimer = setTimeout(() => usePrompts.setState({ toastText: null }), TOAST_MS);
}
