import { createSessionStore } from './session-store';

export const useToastStore = createSessionStore<{ toast: { message: string } | null }>({
  toast: null,
});

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
