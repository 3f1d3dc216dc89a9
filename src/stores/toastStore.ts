import {AccessibilityInfo} from 'react-native';
import {create} from 'zustand';

interface Toast {
  message: string;
}

export const useToastStore = create<{toast: Toast | null}>(() => ({toast: null}));

export function showToast(message: string): void {
  useToastStore.setState({toast: {message}});
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({toast: null});
}
