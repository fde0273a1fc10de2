/** Keeps values that are costly to make, and drops the one that was used longest ago. */
export class RecentValues<Value> {
  private readonly values = new Map<string, Value>();

  constructor(private readonly most: number) {}

  /** Nothing is kept if `make` throws. */
  keep(key: string, make: () => Value): Value {
    const value = this.values.get(key) ?? make();
    this.values.delete(key);
    this.values.set(key, value);
    if (this.values.size > this.most) this.drop(this.values.keys().next().value ?? '');
    return value;
  }

  drop(key: string): void {
    this.values.delete(key);
  }
}
