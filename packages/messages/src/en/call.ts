export const call = {
  start: 'Video call',
} as const;
