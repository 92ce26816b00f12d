import type { AuditEntry } from '@errand/contract';
import { formatMoney, formatTimeOfDay } from '@errand/messages';
import { tc } from '@errand/messages/console';

export interface AuditWords {
  sentence: string;
  facts: string[];
}

const AMOUNTS = ['amountMinor', 'refundMinor', 'payoutMinor', 'fromPartnerMinor'] as const;

/** "setAreaColour" becomes "Set area colour". */
function spellOut(name: string): string {
  const words = name.replace(/[A-Z]/g, ' $&').replaceAll('_', ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function variantOf({ action, details, partnerId }: AuditEntry): string | undefined {
  if (action === 'reassignTask' && !partnerId) return 'search';
  return details.isOn || details.isPaused || details.confirm ? 'on' : undefined;
}

function hoursOf({ openMinute, closeMinute }: AuditEntry['details']): string {
  if (openMinute === closeMinute) return tc('audit.alwaysOpen');
  return tc('audit.hours', { open: formatTimeOfDay(Number(openMinute)), close: formatTimeOfDay(Number(closeMinute)) });
}

function flagName(flag: string): string {
  const key: string = `flags.each.${flag}.name`;
  return tc(key, { defaultValue: spellOut(flag) });
}

function amountsOf({ details, currency }: AuditEntry): string[] {
  return AMOUNTS.flatMap((name) =>
    currency && details[name]
      ? tc(`audit.amounts.${name}`, { amount: formatMoney(Number(details[name]), currency) })
      : [],
  );
}

/** All that can be said of an action that has no words of its own. */
function plainDetails({ details }: AuditEntry): string[] {
  return Object.entries(details)
    .filter(([name, value]) => typeof value !== 'object' && !/(Id|Minor|^revision)$/.test(name))
    .map(([name, value]) => tc('audit.detail', { name: spellOut(name), value: String(value) }));
}

export function describeAudit(entry: AuditEntry): AuditWords {
  const { action, details } = entry;
  const key: string = `audit.actions.${action}`;
  const replace = { ...details, hours: hoursOf(details), flag: flagName(String(details.flag)) };
  const sentence: string = tc(key, { defaultValue: '', context: variantOf(entry), replace });
  const facts = [...amountsOf(entry), ...(entry.account ? [entry.account] : [])];
  return sentence ? { sentence, facts } : { sentence: spellOut(action), facts: [...facts, ...plainDetails(entry)] };
}
