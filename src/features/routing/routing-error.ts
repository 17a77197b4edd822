export const OFFLINE_MESSAGE = 'Navigation needs a connection; recording continues.';

export type RoutingFault =
  'noServer' | 'unreachable' | 'badAnswer' | 'tooLarge' | 'noRoad' | 'endsShort';

/** The message is for the driver. `detail` names the cause behind a general message. */
export class RoutingError extends Error {
  constructor(
    readonly fault: RoutingFault,
    message: string,
    readonly detail?: string,
  ) {
    super(message);
  }
}

export function noServer(
  detail = 'No routing server is set. Add yours in Settings, under Navigation.',
): RoutingError {
  return new RoutingError('noServer', OFFLINE_MESSAGE, detail);
}

export function unreachable(detail: string): RoutingError {
  return new RoutingError('unreachable', OFFLINE_MESSAGE, detail);
}

export function hasFault(error: unknown, ...faults: RoutingFault[]): error is RoutingError {
  return error instanceof RoutingError && faults.includes(error.fault);
}
