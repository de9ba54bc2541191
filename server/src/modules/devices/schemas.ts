import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import { devicePlatformSchema } from '../auth/schemas.js';

export const deviceSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    name: z.string(),
    platform: devicePlatformSchema,
    lastSeenAt: timestampSchema,
    isCurrent: z.boolean(),
  })
  .meta({ id: 'Device' });
export type Device = z.infer<typeof deviceSchema>;
