import {create} from 'zustand';

import type {TypingEvent} from '../api/generated';

/** A typing member's app repeats its event at this interval. */
export const TYPING_EVENT_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

const useTypingStore = create<{events: TypingEvent[]}>(() => ({events: []}));

function removeEvents(shouldRemove: (event: TypingEvent) => boolean): void {
  useTypingStore.setState(({events}) => ({events: events.filter(event => !shouldRemove(event))}));
}

export function showTyping(event: TypingEvent): void {
  useTypingStore.setState(({events}) => ({events: [...events, event]}));
  setTimeout(() => removeEvents(other => other === event), TYPING_TIMEOUT_MS);
}

export function clearTyping({conversationId, userId}: TypingEvent): void {
  removeEvents(event => event.conversationId === conversationId && event.userId === userId);
}

/** Returns the ID of a member who is typing in the conversation. */
export function useTypingUserId(conversationId: string): string | undefined {
  return useTypingStore(
    ({events}) => events.find(event => event.conversationId === conversationId)?.userId,
  );
}
