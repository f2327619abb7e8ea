// Makes a service's calls throw or never answer, on command.

export type Health = 'well' | 'throws' | 'hangs';

/** A call that hangs is lost: it stays unanswered after the service recovers. */
export function unreliable<Service extends object>(
  service: Service,
  calls: readonly (keyof Service)[],
  health: () => Health,
): Service {
  for (const name of calls) {
    const call = service[name] as (...args: unknown[]) => unknown;
    Object.assign(service, {
      [name]: (...args: unknown[]) => {
        if (health() === 'throws') throw new Error(`${String(name)} failed`);
        if (health() === 'hangs') return new Promise(() => undefined);
        return call.apply(service, args);
      },
    });
  }
  return service;
}
