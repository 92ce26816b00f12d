import { account, family, profile, signIn } from './account';
import { call } from './call';
import { category, common, field, mail, status } from './common';
import { errors } from './errors';
import { crash, feed, home, myTasks, tabs } from './home';
import { price, task } from './task';
import { ui } from './ui';

export const en = {
  call,
  account,
  category,
  crash,
  family,
  feed,
  home,
  myTasks,
  profile,
  signIn,
  tabs,
  common,
  errors,
  field,
  mail,
  status,
  price,
  task,
  ui,
} as const;
