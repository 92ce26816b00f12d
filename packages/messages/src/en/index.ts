import { call } from './call';
import { category, common, field, mail, status } from './common';
import { errors } from './errors';
import { price, task } from './task';
import { ui } from './ui';

export const en = {
  call,
  category,
  common,
  errors,
  field,
  mail,
  status,
  price,
  task,
  ui,
} as const;
