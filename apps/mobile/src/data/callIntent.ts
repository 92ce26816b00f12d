import { create } from 'zustand';

/** The task whose call the user has just asked for. It is not in the address, so a link or a reload rings nobody. */
export const useCallIntent = create<{ taskId: string | null }>(() => ({ taskId: null }));
