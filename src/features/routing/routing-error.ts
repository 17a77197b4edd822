import { PlainError } from '@/utils/errors';

export const OFFLINE_MESSAGE = 'Navigation needs a connection; recording continues.';

export type RoutingFault =
  'noServer' | 'unreachable' | 'badAnswer' | 'tooLarge' | 'noRoad' | 'endsShort';

/** The message is for the driver. Behind a general one, `detail` says why and what to do. */
export class RoutingError extends PlainError {
  constructor(
    readonly fault: RoutingFault,
    message: string,
    readonly detail?: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}

export function noServer(
  detail = 'Nothing here can find places and routes yet. In Settings, under Navigation, add a region or a server.',
): RoutingError {
  return new RoutingError('noServer', OFFLINE_MESSAGE, detail);
}

export function unreachable(detail: string, cause?: unknown): RoutingError {
  return new RoutingError('unreachable', OFFLINE_MESSAGE, detail, cause);
}

export function hasFault(error: unknown, ...faults: RoutingFault[]): error is RoutingError {
  return error instanceof RoutingError && faults.includes(error.fault);
}
