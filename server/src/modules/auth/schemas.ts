import { z } from 'zod';
import { createTextSchema, MAX_NAME_LENGTH } from '../../http/schemas.js';
import { languageSchema } from '../../language.js';
import { userSchema } from '../users/schemas.js';

export const identifierSchema = createTextSchema(254);

export const signInCodeSchema = z
  .string()
  .max(32)
  .overwrite((code) => code.normalize('NFKC').replace(/[\s\p{Pd}]/gu, ''))
  .refine((code) => /^\d{6}$/.test(code), 'Expected 6 digits');

export const devicePlatformSchema = z
  .enum(['ios', 'android', 'other'])
  .meta({ id: 'DevicePlatform' });

export const signInMethodsSchema = z
  .object({ email: z.boolean(), phone: z.boolean() })
  .meta({ id: 'SignInMethods' });

export const codeRequestSchema = z.object({
  identifier: identifierSchema,
  language: languageSchema.default('en'),
});

export const signInRequestSchema = codeRequestSchema.extend({
  code: signInCodeSchema,
  deviceName: createTextSchema(MAX_NAME_LENGTH).default(''),
  platform: devicePlatformSchema.default('other'),
});
export type SignInRequest = z.output<typeof signInRequestSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
