import { alert, common, nav, shell, signIn, tasks } from './shell';

export const en = {
  alert,
  common,
  nav,
  shell,
  signIn,
  tasks,
} as const;
