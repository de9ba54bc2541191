import { z } from 'zod';
import { identifierSchema, signInCodeSchema } from '../auth/schemas.js';
import { orgSchema } from '../orgs/schemas.js';

/** A code that `POST /auth/code` has sent to `identifier`. */
export const codeProofSchema = z.object({ identifier: identifierSchema, code: signInCodeSchema });

const ownedOrgsSchema = z.array(
  orgSchema.pick({ id: true, name: true, type: true, logoUrl: true }),
);

export const accountDeletionPlanSchema = z
  .object({ orgsToTransfer: ownedOrgsSchema, orgsToDelete: ownedOrgsSchema })
  .meta({ id: 'AccountDeletionPlan' });
export type AccountDeletionPlan = z.infer<typeof accountDeletionPlanSchema>;
