import * as v from 'valibot';
import {installationSchema} from '../schemas/account.ts';
import {LANGUAGES, userSchema} from '../schemas/company.ts';
import {emailSchema, idSchema, instantSchema, nameSchema} from '../schemas/fields.ts';
import {SYNC_ENTITIES} from '../sync/items.ts';

/** An address that identifies an account, so letter case and surrounding spaces do not count. */
export const accountEmailSchema = v.pipe(
  v.string('required'),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('required'),
  emailSchema,
);

const assignmentEntries = v.pick(userSchema, ['role', 'vanWarehouseId']).entries;

export const invitationRequestSchema = v.object({
  email: accountEmailSchema,
  ...assignmentEntries,
  /** The language of the invitation email. */
  language: v.picklist(LANGUAGES),
});
export type InvitationRequest = v.InferOutput<typeof invitationRequestSchema>;

export const invitationSchema = v.object({
  id: idSchema,
  email: emailSchema,
  ...assignmentEntries,
  expiresAt: instantSchema,
});
export type Invitation = v.InferOutput<typeof invitationSchema>;

/** An omitted field keeps its value. */
export const userChangeSchema = v.partial(v.pick(userSchema, ['role', 'vanWarehouseId', 'active']));
export type UserChange = v.InferOutput<typeof userChangeSchema>;

export const installationStatusSchema = v.object({
  ...installationSchema.entries,
  deviceName: nameSchema,
  /** The user who last signed in on it. */
  userName: nameSchema,
  createdAt: instantSchema,
  lastSyncAt: v.nullable(instantSchema),
  revokedAt: v.nullable(instantSchema),
});
export type InstallationStatus = v.InferOutput<typeof installationStatusSchema>;

export const quarantinedItemSchema = v.object({
  id: idSchema,
  entity: v.picklist(SYNC_ENTITIES),
  /** Null if the item names a user or an installation that the company does not have. */
  userName: v.nullable(nameSchema),
  subSeries: v.nullable(v.string()),
  receivedAt: instantSchema,
  errorCode: v.string(),
  error: v.string(),
  /** JSON text exactly as the device sent it. It failed a check, so it may match no schema. */
  payload: v.string(),
});
export type QuarantinedItem = v.InferOutput<typeof quarantinedItemSchema>;

export const accountDeletionSchema = v.object({password: v.pipe(v.string('required'), v.nonEmpty('required'))});
