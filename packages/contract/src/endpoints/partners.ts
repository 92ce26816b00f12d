import { z } from 'zod';
import { CUSTOMER, CUSTOMER_OR_PARTNER, type Endpoint, STAFF } from '../endpoint';
import { Cursor, Id, Instant, Nothing, PersonName, Reason, text } from '../fields';
import { PartnerCard } from './accounts';

/** A UPI address or bank details, as the operator needs them to pay. */
const PayTo = text(0, 200);

export const ApplicationInput = z.object({
  name: PersonName,
  photoId: Id,
  /** From then on only staff can see it. */
  documentPhotoId: Id,
  payTo: PayTo.default(''),
});

export const Application = z.object({
  status: z.enum(['pending', 'approved', 'rejected']),
  name: z.string(),
  /** Why it was rejected. */
  reason: z.string().nullable(),
  submittedAt: Instant,
});
export type Application = z.infer<typeof Application>;
const OwnApplication = z.object({ application: Application.nullable() });

export const standings = ['pending', 'approved', 'suspended', 'rejected'] as const;
export type Standing = (typeof standings)[number];

/** A partner, or someone who applied to be one. */
export const PartnerEntry = PartnerCard.extend({
  id: Id,
  standing: z.enum(standings),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  isOnline: z.boolean(),
  since: Instant,
});
export type PartnerEntry = z.infer<typeof PartnerEntry>;

export const PartnerFile = PartnerEntry.extend({
  documentPhotoId: Id.nullable(),
  payTo: z.string(),
  /** The number of their latest application, which a decision must name. */
  application: Cursor.nullable(),
  tasks: z.object({ held: z.int(), completed: z.int(), givenBack: z.int() }),
  /** The latest 30. */
  ratings: z.array(z.object({ taskId: Id, stars: z.int(), comment: z.string().nullable(), at: Instant })),
});
export type PartnerFile = z.infer<typeof PartnerFile>;

const PartnerRef = z.object({ partnerId: Id });
const decision = { kind: 'command', method: 'POST', access: STAFF, output: PartnerFile } as const;

export const partnerEndpoints = {
  getApplication: {
    kind: 'query',
    method: 'GET',
    path: '/v1/application',
    summary: 'How the caller’s application to be a partner stands',
    access: CUSTOMER_OR_PARTNER,
    input: Nothing,
    output: OwnApplication,
  },
  applyAsPartner: {
    kind: 'command',
    method: 'PUT',
    path: '/v1/application',
    summary: 'Apply to be a partner, or apply again. Once approved, the account is a partner’s and books no more',
    access: CUSTOMER,
    input: ApplicationInput,
    output: OwnApplication,
  },
  searchPartners: {
    kind: 'query',
    method: 'POST',
    path: '/v1/staff/partners/search',
    summary: 'One page of partners and applicants, newest first',
    access: STAFF,
    input: z.object({ standing: z.enum(standings).optional(), text: text(1, 100).optional(), before: Id.optional() }),
    output: z.object({ partners: z.array(PartnerEntry), next: Id.nullable() }),
  },
  getPartnerFile: {
    kind: 'query',
    method: 'GET',
    path: '/v1/staff/partners/:partnerId',
    summary: 'A partner or applicant, with their document, ratings and record',
    access: STAFF,
    input: PartnerRef,
    output: PartnerFile,
  },
  approvePartner: {
    ...decision,
    path: '/v1/staff/partners/:partnerId/approve',
    summary: 'Approve the application that staff read, which makes the account a partner’s',
    input: PartnerRef.extend({ application: Cursor }),
  },
  rejectPartner: {
    ...decision,
    path: '/v1/staff/partners/:partnerId/reject',
    summary: 'Reject an application. The applicant reads the reason',
    input: PartnerRef.extend({ application: Cursor, reason: Reason }),
  },
  suspendPartner: {
    ...decision,
    path: '/v1/staff/partners/:partnerId/suspend',
    summary: 'End a partner’s tokens and sockets and bar their sign-in. Tasks they hold go to the top of the board',
    input: PartnerRef.extend({ reason: Reason }),
  },
  reinstatePartner: {
    ...decision,
    path: '/v1/staff/partners/:partnerId/reinstate',
    summary: 'Let a suspended partner work again',
    input: PartnerRef.extend({ reason: Reason }),
  },
  setPartnerPayTo: {
    ...decision,
    path: '/v1/staff/partners/:partnerId/pay-to',
    summary: 'Change where a partner is paid. `previous` is what staff saw, and the audit log keeps both',
    input: PartnerRef.extend({ previous: PayTo, payTo: PayTo.min(1), reason: Reason }),
  },
} as const satisfies Record<string, Endpoint>;
