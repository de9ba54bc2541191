import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
  timeZoneSchema,
} from '../../http/schemas.js';
import { mediaUrlSchema } from '../media/schemas.js';
import { roleSchema } from '../members/schemas.js';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from './inviteCodes.js';

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

const orgTypeSchema = z
  .enum(['company', 'association', 'school', 'family'])
  .meta({ id: 'OrgType' });
const currencyCodeSchema = z
  .string()
  .refine((code) => CURRENCY_CODES.has(code), 'Expected an ISO 4217 currency code');
const regionCodeSchema = z
  .string()
  .refine((code): boolean => isSupportedCountry(code), 'Expected an ISO 3166 alpha-2 region code');

export const orgSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    logoUrl: z.string().nullable(),
    type: orgTypeSchema,
    inviteCode: z.string().nullable().meta({ description: 'Null unless the caller is an admin.' }),
    ownerId: idSchema,
    timeZone: z.string(),
    currencyCode: z.string(),
    regionCode: z.string(),
    createdAt: timestampSchema,
    role: roleSchema,
    unreadCount: z.int().meta({ description: 'In a muted conversation only mentions count.' }),
  })
  .meta({ id: 'Org' });
export type Org = z.infer<typeof orgSchema>;

export const newOrgSchema = z.object({
  id: idSchema.optional(),
  name: nameSchema,
  type: orgTypeSchema,
  timeZone: timeZoneSchema.default('UTC'),
  currencyCode: currencyCodeSchema.default('USD'),
  regionCode: regionCodeSchema.default('US'),
});
export type NewOrg = z.output<typeof newOrgSchema>;

export const orgChangesSchema = z
  .object({
    name: nameSchema,
    logoUrl: mediaUrlSchema.nullable(),
    timeZone: timeZoneSchema,
    currencyCode: currencyCodeSchema,
    regionCode: regionCodeSchema,
  })
  .partial();
export type OrgChanges = z.output<typeof orgChangesSchema>;

export const joinRequestSchema = z.object({
  inviteCode: createTextSchema(64)
    .overwrite(normalizeInviteCode)
    .refine(
      (code) => code.length === INVITE_CODE_LENGTH,
      `Expected ${INVITE_CODE_LENGTH} characters`,
    ),
});

const namedCodeSchema = z.object({ code: z.string(), name: z.string() }).meta({ id: 'NamedCode' });

export const localeOptionsSchema = z
  .object({
    timeZones: z.array(z.string()),
    currencies: z.array(namedCodeSchema),
    regions: z.array(namedCodeSchema),
  })
  .meta({ id: 'LocaleOptions' });
export type LocaleOptions = z.infer<typeof localeOptionsSchema>;
