import { type Context, createContext, use } from 'react';

/** A context that boot fills with a service, and the hook that views read it with. */
export function serviceContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  function useService(): T {
    const service = use(context);
    if (!service) throw new Error(`${name} is used outside the app's providers`);
    return service;
  }
  return [context, useService];
}
