import { type RawBuilder, sql } from 'kysely';

const MIN_PHONE_DIGITS = 5;

/** A pattern for `ilike` that finds the text anywhere, taking its % and _ as they are. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** The ids of accounts whose name, phone number or e-mail address has the text in it. */
export function peopleMatching(text: string): RawBuilder<string> {
  // Stored numbers have their country's code, and no spaces or leading zeros.
  const digits = /^[\d\s()+.-]+$/.test(text) ? text.replace(/\D/g, '').replace(/^0+/, '') : '';
  if (digits.length >= MIN_PHONE_DIGITS) return sql`(select id from users where phone like ${containing(digits)})`;
  const pattern = containing(text);
  return sql`(
    select id from users where email ilike ${pattern}
    union select user_id from customer_profiles where name ilike ${pattern} or business_name ilike ${pattern}
    union select user_id from partner_profiles where name ilike ${pattern}
    union select user_id from partner_applications where name ilike ${pattern})`;
}
