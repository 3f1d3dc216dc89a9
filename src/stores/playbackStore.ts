import {create} from 'zustand';

/** Videos start muted at each launch. Unmuting one carries over to the next. */
export const usePlaybackStore = create(() => ({isMuted: true}));

export function toggleMuted(): void {
  usePlaybackStore.setState(state => ({isMuted: !state.isMuted}));
}
