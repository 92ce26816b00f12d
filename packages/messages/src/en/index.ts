import { call } from './call';
import { category, common, field, mail, status } from './common';
import { errors } from './errors';
import { ui } from './ui';

export const en = {
  call,
  category,
  common,
  errors,
  field,
  mail,
  status,
  ui,
} as const;
