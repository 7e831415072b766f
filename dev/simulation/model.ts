/** What the devices and the company were told had been saved, recorded without the app's rules. */
export class Model {
  /** Record keys, as `entity:key`, in the order of their creation. */
  readonly createdKeys: string[] = [];
  readonly deletedKeys = new Set<string>();
  /** A record is deleted with its customer. */
  readonly parentKeys = new Map<string, string>();
  /** The values of `entity:key:field` that no writer has seen and replaced. One of them must win. */
  readonly candidateValues = new Map<string, Set<unknown>>();
  readonly completedTicketIds = new Set<string>();
  readonly voidedTicketIds = new Set<string>();
  readonly appliedShipmentNumbers = new Set<string>();
  /** The requested delta of each manual movement that is not a recount, by ID. */
  readonly adjustmentDeltas = new Map<string, number>();
  /** The number of invalid changes made on each device. */
  readonly invalidChangeCounts = [0, 0, 0];
  private valueCount = 0;

  /** Returns a number that no other write uses, so that a value identifies its write. */
  createUniqueNumber(): number {
    this.valueCount += 1;
    return this.valueCount;
  }

  recordCreation(recordKey: string, parentKey?: string): void {
    this.createdKeys.push(recordKey);
    if (parentKey) this.parentKeys.set(recordKey, parentKey);
  }

  recordFieldWrite(fieldKey: string, replacedValue: unknown, value: unknown): void {
    const candidates = this.candidateValues.get(fieldKey) ?? new Set();
    candidates.delete(replacedValue);
    this.candidateValues.set(fieldKey, candidates.add(value));
  }

  isExpectedToExist(recordKey: string): boolean {
    const [entity, key = ''] = recordKey.split(':');
    if (entity === 'ticket' && this.completedTicketIds.has(key)) return true;
    return (
      !this.deletedKeys.has(recordKey) &&
      !this.deletedKeys.has(this.parentKeys.get(recordKey) ?? '')
    );
  }
}
