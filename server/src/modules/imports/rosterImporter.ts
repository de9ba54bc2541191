import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../context.js';
import { writeAuditEntry } from '../audit/service.js';
import { insertDepartments } from '../departments/bulkInsert.js';
import { updateEmployments, type Employment } from '../employees/bulkUpdate.js';
import type { Employee } from '../employees/schemas.js';
import { saveInvitations, type InvitationInput } from '../invitations/service.js';
import { publishOrgChange } from '../members/service.js';
import { lockOrgAsAdmin } from '../orgs/orgLock.js';
import { DepartmentResolver } from './departmentResolver.js';
import {
  listChanges,
  mergeText,
  planSkip,
  planWrite,
  requireFirstUse,
  requireHrAdmin,
  RowError,
  type BatchSaver,
  type Importer,
  type ParsedRow,
  type Planner,
  type RowPlan,
  type RowValues,
} from './importer.js';
import { InvitationIndex } from './invitationIndex.js';
import { ROSTER_FIELDS } from './keywords.js';
import {
  findByIdentifiers,
  loadMemberDirectory,
  parseIdentifiers,
  type Identifiers,
  type MemberDirectory,
} from './memberDirectory.js';
import type { FieldChange } from './schemas.js';

const BLANK_INVITATION = {
  name: null,
  email: null,
  phone: null,
  departmentId: null,
  position: null,
  hireDate: null,
  employmentType: 'full',
  isOnProbation: false,
} as const;

function getStatus({ isOnProbation }: Employment): string {
  return isOnProbation ? 'probation' : 'active';
}

class RosterPlanner implements Planner {
  private readonly rowNumbersByMemberId = new Map<string, number>();
  private readonly changedMembers: (Employment & { userId: string })[] = [];
  private readonly changedInvitations: InvitationInput[] = [];
  private invitedCount = 0;

  constructor(
    private readonly context: MemberContext,
    private readonly directory: MemberDirectory,
    private readonly invitations: InvitationIndex,
    private readonly departments: DepartmentResolver,
  ) {}

  planRow(row: ParsedRow): RowPlan {
    const { name, status } = row.values;
    if (status === 'left') return planSkip(name, 'marked_as_left');

    const identifiers = parseIdentifiers(row.values, this.context.org.regionCode);
    if (!identifiers.email && !identifiers.phone) {
      const namedMember = name && this.directory.findByName(name, 'name');
      if (!namedMember) throw new RowError('identifier_required', 'email');
      return this.planMember(row, namedMember, 'name');
    }

    const member = findByIdentifiers(this.directory.membersByIdentifier, identifiers);
    if (!member) return this.planInvitation(row, identifiers);
    return this.planMember(row, member, member.email === identifiers.email ? 'email' : 'phone');
  }

  countNewDepartments(): number {
    return this.departments.newDepartments.length;
  }

  async saveChanges(saveInBatches: BatchSaver): Promise<void> {
    const { context, invitedCount } = this;
    await insertDepartments(context, this.departments.newDepartments);
    await saveInBatches(this.changedMembers, (batch) => updateEmployments(context, batch));
    await saveInBatches(this.changedInvitations, (batch) => saveInvitations(context, batch));

    const updatedCount = this.changedMembers.length + this.changedInvitations.length - invitedCount;
    await writeAuditEntry(context, {
      category: 'membership',
      action: 'roster_imported',
      summary: {
        en: `Imported the roster: ${invitedCount} invited, ${updatedCount} updated`,
        zh: `导入了花名册：邀请 ${invitedCount} 人，更新 ${updatedCount} 人`,
      },
    });
    await publishOrgChange(context, {
      orgId: context.orgId,
      resource: 'members',
      id: context.orgId,
    });
  }

  /** Call it after the row's other checks, since it may add departments. */
  private mergeEmployment(stored: Employment, values: RowValues): Employment {
    const keepsStatus = values.status === undefined || values.status === 'invited';
    return {
      departmentId: this.departments.resolveId(values.department, stored.departmentId),
      position: mergeText(stored.position, values.position),
      hireDate: values.hireDate ?? stored.hireDate,
      employmentType: values.employmentType ?? stored.employmentType,
      isOnProbation: keepsStatus ? stored.isOnProbation : values.status === 'probation',
    };
  }

  private listEmploymentChanges(stored: Employment, merged: Employment): FieldChange[] {
    const { departments } = this;
    return listChanges([
      [
        'department',
        departments.formatPath(stored.departmentId),
        departments.formatPath(merged.departmentId),
      ],
      ['position', stored.position, merged.position],
      ['hireDate', stored.hireDate, merged.hireDate],
      ['employmentType', stored.employmentType, merged.employmentType],
      ['status', getStatus(stored), getStatus(merged)],
    ]);
  }

  /** A member's name and identifiers belong to their account, so a file never changes them. */
  private planMember(
    { rowNumber, values }: ParsedRow,
    member: Employee,
    matchedField: 'name' | 'email' | 'phone',
  ): RowPlan {
    if (member.status === 'left') {
      return planSkip(values.name ?? values.email ?? values.phone, 'former_member');
    }
    requireFirstUse(this.rowNumbersByMemberId, member.id, matchedField);

    const stored = { ...member, isOnProbation: member.status === 'probation' };
    const employment = this.mergeEmployment(stored, values);
    const changes = this.listEmploymentChanges(stored, employment);
    this.rowNumbersByMemberId.set(member.id, rowNumber);
    if (changes.length > 0) this.changedMembers.push({ ...employment, userId: member.id });
    return {
      ...planWrite(member.displayName, changes, { isNew: false }),
      identifier: member.email ?? member.phone,
    };
  }

  private planInvitation({ rowNumber, values }: ParsedRow, { email, phone }: Identifiers): RowPlan {
    const existing = this.invitations.reserveMatch(rowNumber, { email, phone });
    const stored = existing ?? { ...BLANK_INVITATION, id: randomUUID() };
    const name = mergeText(stored.name, values.name);
    if (!name) throw new RowError('required', 'name');

    const invitation = {
      ...this.mergeEmployment(stored, values),
      id: stored.id,
      name,
      email: email ?? stored.email,
      phone: phone ?? stored.phone,
    };
    const changes = listChanges([
      ['name', existing?.name ?? name, name],
      ['email', stored.email, invitation.email],
      ['phone', stored.phone, invitation.phone],
    ]).concat(this.listEmploymentChanges(stored, invitation));

    this.invitations.recordChange(existing, invitation);
    if (changes.length > 0) this.changedInvitations.push(invitation);
    if (!existing) this.invitedCount += 1;
    return planWrite(name, changes, { isNew: !existing });
  }
}

export const rosterImporter: Importer = {
  fieldsByKeyword: ROSTER_FIELDS,
  requiredFields: [['email', 'phone', 'name']],
  requireAccess: requireHrAdmin,
  lockRecords: lockOrgAsAdmin,
  async createPlanner(context) {
    const directory = await loadMemberDirectory(context);
    const invitations = await InvitationIndex.load(context);
    return new RosterPlanner(
      context,
      directory,
      invitations,
      await DepartmentResolver.load(context),
    );
  },
};
