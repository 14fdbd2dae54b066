import type { ProcessEntry } from './processStat';

/** Process names by id, and ids by name. */
export class ProcessTable {
  private readonly namesById = new Map<number, string>();
  private readonly idsByName = new Map<string, Set<number>>();

  hasProcess(processId: number): boolean {
    return this.namesById.has(processId);
  }

  listProcessIds(): number[] {
    return [...this.namesById.keys()];
  }

  findProcessIds(name: string): number[] {
    return [...(this.idsByName.get(name) ?? [])];
  }

  setProcess({ processId, name }: ProcessEntry): void {
    if (this.namesById.get(processId) === name) return;
    this.deleteProcess(processId);
    this.namesById.set(processId, name);
    this.idsByName.set(name, (this.idsByName.get(name) ?? new Set<number>()).add(processId));
  }

  deleteProcess(processId: number): void {
    const name = this.namesById.get(processId);
    if (name === undefined) return;
    this.namesById.delete(processId);
    const processIds = this.idsByName.get(name);
    processIds?.delete(processId);
    if (processIds?.size === 0) this.idsByName.delete(name);
  }
}
