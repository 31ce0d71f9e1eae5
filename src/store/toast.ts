import { create } from 'zustand';

interface ToastState {
  message: string | null;
  /** The footer of the focused screen. */
  footer: { height: number } | null;
}

export const useToastStore = create<ToastState>(() => ({ message: null, footer: null }));

/** Shows a short confirmation or failure message above the current screen. */
export function showToast(message: string): void {
  useToastStore.setState({ message });
}

export function hideToast(): void {
  useToastStore.setState({ message: null });
}

/** Keeps toasts above a footer of `height` until the returned function is called. */
export function registerFooter(height: number): () => void {
  const footer = { height };
  useToastStore.setState({ footer });
  // The next screen may register its footer before this one is released.
  return () =>
    useToastStore.setState((state) => (state.footer === footer ? { footer: null } : state));
}
