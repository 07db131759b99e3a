export type Fault = 'works' | 'refuses' | 'hangs';

/** The names of a port's methods that return a promise. */
type AsyncMethod<Port> = {
  [Name in keyof Port]: Port[Name] extends (...args: never[]) => Promise<unknown> ? Name : never;
}[keyof Port];

/** Lets the dev control and the tests make any stand-in refuse, or never answer. */
export function createFaults() {
  const faults: Record<string, Fault> = {};

  function faulty<Port>(label: string, port: Port, ...methods: AsyncMethod<Port>[]): void {
    faults[label] = 'works';
    for (const method of methods) {
      const works = port[method] as (...args: unknown[]) => Promise<unknown>;
      port[method] = ((...args: unknown[]) => {
        if (faults[label] === 'refuses') return Promise.reject(new Error(`${label} refused`));
        return faults[label] === 'hangs' ? new Promise(() => {}) : works(...args);
      }) as Port[typeof method];
    }
  }

  return { faults, faulty };
}
