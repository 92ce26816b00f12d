import { account, family, profile, signIn } from './account';
import { booking, payment } from './booking';
import { call } from './call';
import { chat, photos } from './chat';
import { category, common, field, mail, status } from './common';
import { demo } from './demo';
import { errors } from './errors';
import { crash, feed, home, myTasks, tabs } from './home';
import { earnings, partnerHome, partnerTask, whereabouts } from './partner';
import { price, task } from './task';
import { rating, receipt, tracking } from './tracking';
import { ui } from './ui';

export const en = {
  booking,
  payment,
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
  chat,
  common,
  demo,
  errors,
  field,
  mail,
  photos,
  status,
  price,
  task,
  earnings,
  partnerHome,
  partnerTask,
  rating,
  receipt,
  tracking,
  whereabouts,
  ui,
} as const;
