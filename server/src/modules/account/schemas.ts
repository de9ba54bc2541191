import { z } from 'zod';
import { identifierSchema, signInCodeSchema } from '../auth/schemas.js';

/** A code that `POST /auth/code` has sent to `identifier`. */
export const codeProofSchema = z.object({ identifier: identifierSchema, code: signInCodeSchema });
export type CodeProof = z.output<typeof codeProofSchema>;
