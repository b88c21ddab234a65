export interface ConversionLimits {
  /** Bytes for all running conversions. One that needs more runs alone. */
  memory: number;
  /** A conversion that needs more bytes than this is large. One of those runs at a time. */
  small: number;
  atOnce: number;
}

interface Conversion {
  accountId: string;
  memory: number;
  isLarge: boolean;
  /** A large one ended while this waited. */
  hasWaited: boolean;
  start(): void;
}

/**
 * Runs conversions within a budget of memory. Accounts take turns, and so do sizes: a small one
 * waits for at most one large one, and a large one is not put off by small ones that keep coming.
 */
export class ConversionQueue {
  private waiting: Conversion[] = [];
  private readonly running = new Set<Conversion>();

  constructor(private readonly limits: ConversionLimits) {}

  run<Result>(accountId: string, memory: number, work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const conversion: Conversion = {
        accountId,
        memory,
        isLarge: memory > this.limits.small,
        hasWaited: false,
        start: () =>
          Promise.resolve()
            .then(work)
            .finally(() => this.finish(conversion))
            .then(resolve, reject),
      };
      this.waiting.push(conversion);
      this.startWhatFits();
    });
  }

  private next(): Conversion | undefined {
    const small = this.waiting.filter(({ isLarge }) => !isLarge);
    if ([...this.running].some(({ isLarge }) => isLarge)) return small[0];
    if (small.some(({ hasWaited }) => hasWaited)) return small[0];
    return this.waiting.find(({ isLarge }) => isLarge) ?? small[0];
  }

  private fits({ memory }: Conversion): boolean {
    const { size } = this.running;
    const needed = [...this.running].reduce((sum, other) => sum + other.memory, memory);
    return size === 0 || (size < this.limits.atOnce && needed <= this.limits.memory);
  }

  private startWhatFits(): void {
    for (let next = this.next(); next && this.fits(next); next = this.next()) {
      this.waiting.splice(this.waiting.indexOf(next), 1);
      this.running.add(next);
      next.start();
    }
  }

  private finish(ended: Conversion): void {
    this.running.delete(ended);
    if (ended.isLarge) for (const conversion of this.waiting) conversion.hasWaited = true;
    const hadTurn = ({ accountId }: Conversion): boolean => accountId === ended.accountId;
    this.waiting = [
      ...this.waiting.filter((conversion) => !hadTurn(conversion)),
      ...this.waiting.filter(hadTurn),
    ];
    this.startWhatFits();
  }
}
