import type { ReactElement, ReactNode } from 'react';

import { failureText, reasonOf } from '@/utils/errors';

import { EmptyState } from './empty-state';
import { DetailsButton } from './error-details';
import { MessageCard } from './message-card';

type Props = {
  /** What failed, as a sentence without its full stop. */
  what: string;
  error: unknown;
  /** Fills its parent, where nothing else is left to show; otherwise it is a card. */
  fill?: boolean;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

/** What failed and why in a driver's words, with the error's own words a tap away. */
export function Failure({ what, error, fill, children }: Props): ReactElement {
  return fill ? (
    <EmptyState icon="error" title={what} hint={reasonOf(error) ?? undefined}>
      {children}
      <DetailsButton cause={error} />
    </EmptyState>
  ) : (
    <MessageCard tone="error" text={failureText(what, error)} cause={error}>
      {children}
    </MessageCard>
  );
}
