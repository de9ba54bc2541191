import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../context.js';
import { MAX_NAME_LENGTH } from '../../http/schemas.js';
import { iterateInTimeSlices } from '../../timeSlices.js';
import { loadDepartmentPaths } from '../departments/paths.js';
import type { Department } from '../departments/schemas.js';
import { MAX_TREE_DEPTH } from '../departments/service.js';
import { DEPARTMENT_SEPARATOR } from '../spreadsheets/labels.js';
import { addToGroup, RowError } from './importer.js';
import { toNameKey } from './text.js';

/** Only a separator between spaces starts a new level, so "UI/UX" stays one department. */
const LEVEL_SEPARATOR = / [/>] /;

function toPathKey(names: string[]): string {
  return toNameKey(names.join('/'))
    .replace(/ ?[/>] ?/g, '/')
    .replace(/[.。]$/, '');
}

/** Finds the department that a cell names, and collects the ones that must be created. */
export class DepartmentResolver {
  readonly newDepartments: Pick<Department, 'id' | 'name' | 'parentId'>[] = [];
  private readonly pathsById = new Map<string, string[]>();
  private readonly idsByPath = new Map<string, string[]>();
  private readonly idsByPathEnd = new Map<string, string[]>();

  static async load(context: MemberContext): Promise<DepartmentResolver> {
    const resolver = new DepartmentResolver();
    for await (const [id, path] of iterateInTimeSlices(await loadDepartmentPaths(context))) {
      resolver.indexPath(id, path);
    }
    return resolver;
  }

  formatPath(id: string | null): string | null {
    return id && this.getPath(id).join(DEPARTMENT_SEPARATOR);
  }

  /** `text` is a path or the end of one. A blank cell keeps `currentId`. */
  resolveId(text: string | undefined, currentId: string | null): string | null {
    if (text === undefined) return currentId;

    const names = text.split(LEVEL_SEPARATOR);
    if (currentId && this.listMatchingIds(names).includes(currentId)) return currentId;
    if (names.length > MAX_TREE_DEPTH) throw new RowError('department_too_deep', 'department');

    for (let length = names.length; length > 0; length -= 1) {
      const [id, otherId] = this.listMatchingIds(names.slice(0, length));
      if (otherId) throw new RowError('department_ambiguous', 'department');
      if (id) return this.addDescendants(id, names.slice(length));
    }
    return this.addDescendants(null, names);
  }

  private getPath(id: string | null): string[] {
    return this.pathsById.get(id ?? '') ?? [];
  }

  private indexPath(id: string, path: string[]): void {
    this.pathsById.set(id, path);
    addToGroup(this.idsByPath, toPathKey(path), id);
    for (let start = 1; start < path.length; start += 1) {
      addToGroup(this.idsByPathEnd, toPathKey(path.slice(start)), id);
    }
  }

  private listMatchingIds(names: string[]): string[] {
    const key = toPathKey(names);
    return this.idsByPath.get(key) ?? this.idsByPathEnd.get(key) ?? [];
  }

  /** Returns the id of the last of `names`, or `ancestorId` when there is none. */
  private addDescendants(ancestorId: string | null, names: string[]): string | null {
    if (names.some((name) => name.length > MAX_NAME_LENGTH)) {
      throw new RowError('too_long', 'department');
    }
    if (this.getPath(ancestorId).length + names.length > MAX_TREE_DEPTH) {
      throw new RowError('department_too_deep', 'department');
    }

    let parentId = ancestorId;
    for (const name of names) {
      const id = randomUUID();
      this.newDepartments.push({ id, name, parentId });
      this.indexPath(id, [...this.getPath(parentId), name]);
      parentId = id;
    }
    return parentId;
  }
}
