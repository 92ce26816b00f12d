import { type DraftInput, Refusal } from '@errand/contract';
import { matchExclusions, routeKm } from '@errand/domain';
import type { Work } from '../../events/work';
import type { Area } from '../../geography/area-directory';
import { localityOf } from '../../geography/locality';
import { readPhone } from '../../geography/phone';
import type { TaskRecord } from '../../tasks/task-record';

type Beneficiary = Pick<TaskRecord, 'for_whom' | 'family_member_id' | 'for_name' | 'on_site_name' | 'on_site_phone'>;

export type DraftDetails = Beneficiary &
  Pick<
    TaskRecord,
    | 'area_id'
    | 'timezone'
    | 'currency'
    | 'category'
    | 'description'
    | 'photo_ids'
    | 'locality'
    | 'scheduled_at'
    | 'estimated_minutes'
    | 'distance_km'
    | 'matched_exclusions'
    | 'exclusion_acknowledged'
    | 'companion_terms_accepted'
  >;

/** Names and numbers are copied onto the task, so that deleting a family member leaves it whole. */
async function beneficiary({ tx }: Work, customerId: string, draft: DraftInput, area: Area): Promise<Beneficiary> {
  const profile = await tx
    .selectFrom('customer_profiles')
    .select('business_name')
    .where('user_id', '=', customerId)
    .executeTakeFirstOrThrow(() => new Refusal('profile_required'));
  const phone = draft.onSiteContactPhone && readPhone(draft.onSiteContactPhone, draft.country ?? area.country);
  if (draft.onSiteContactPhone && !phone) throw new Refusal('phone_invalid');
  const typed = { for_whom: draft.forWhom, on_site_name: draft.onSiteContactName, on_site_phone: phone };
  if (draft.forWhom !== 'family') {
    return { ...typed, family_member_id: null, for_name: draft.forWhom === 'business' ? profile.business_name : null };
  }

  const member = await tx
    .selectFrom('family_members')
    .selectAll()
    .where('owner_id', '=', customerId)
    .where('id', '=', draft.familyMemberId)
    .executeTakeFirstOrThrow(() => new Refusal('family_member_missing'));
  const contact = typed.on_site_name || phone ? null : { on_site_name: member.name, on_site_phone: member.phone };
  return { ...typed, ...contact, family_member_id: member.id, for_name: member.name };
}

export async function draftDetails(
  work: Work,
  customerId: string,
  draft: DraftInput,
  area: Area,
): Promise<DraftDetails> {
  const isCompanion = draft.category === 'companion';
  if (isCompanion && !draft.companionTermsAccepted) throw new Refusal('companion_terms_required');
  const exclusions = matchExclusions(draft.description, area.exclusionKeywords);
  return {
    ...(await beneficiary(work, customerId, draft, area)),
    area_id: area.id,
    timezone: area.timezone,
    currency: area.currency,
    category: draft.category,
    description: draft.description,
    photo_ids: draft.photoIds,
    locality: (await localityOf(work.tx, draft.stops[0] ?? area.centre, area)).name,
    scheduled_at: draft.scheduledAt ? new Date(draft.scheduledAt) : null,
    estimated_minutes: draft.estimatedMinutes,
    distance_km: routeKm(draft.stops),
    matched_exclusions: exclusions,
    exclusion_acknowledged: exclusions.length > 0 && draft.exclusionAcknowledged,
    companion_terms_accepted: isCompanion,
  };
}
