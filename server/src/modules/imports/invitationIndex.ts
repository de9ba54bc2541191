import type { MemberContext } from '../../context.js';
import { iterateRows } from '../../db/pagination.js';
import {
  INVITATION_ORDER,
  selectInvitations,
  type InvitationInput,
} from '../invitations/service.js';
import { requireFirstUse } from './importer.js';
import { findByIdentifiers, type Identifiers } from './memberDirectory.js';

/** The org's invitations as they will be after the rows that have been planned so far. */
export class InvitationIndex {
  private readonly invitationsByIdentifier = new Map<string, InvitationInput>();
  /** By identifier and by invitation id. */
  private readonly rowNumbersByKey = new Map<string, number>();

  static async load(context: MemberContext): Promise<InvitationIndex> {
    const index = new InvitationIndex();
    const invitations = iterateRows(selectInvitations(context), INVITATION_ORDER);
    for await (const invitation of invitations) index.recordChange(undefined, invitation);
    return index;
  }

  /**
   * Finds the row's invitation. No later row may use it or these identifiers, even if this row is
   * invalid, because the later row's change could make this one valid in a second import.
   */
  reserveMatch(rowNumber: number, identifiers: Identifiers): InvitationInput | undefined {
    const reservedKeys: string[] = [];
    for (const field of ['email', 'phone'] as const) {
      const identifier = identifiers[field];
      if (!identifier) continue;
      for (const key of [
        identifier,
        this.invitationsByIdentifier.get(identifier)?.id ?? identifier,
      ]) {
        requireFirstUse(this.rowNumbersByKey, key, field);
        reservedKeys.push(key);
      }
    }
    for (const key of reservedKeys) this.rowNumbersByKey.set(key, rowNumber);
    return findByIdentifiers(this.invitationsByIdentifier, identifiers);
  }

  recordChange(stored: InvitationInput | undefined, invitation: InvitationInput): void {
    if (stored?.email) this.invitationsByIdentifier.delete(stored.email);
    if (stored?.phone) this.invitationsByIdentifier.delete(stored.phone);
    if (invitation.email) this.invitationsByIdentifier.set(invitation.email, invitation);
    if (invitation.phone) this.invitationsByIdentifier.set(invitation.phone, invitation);
  }
}
