import type { ReactNode } from 'react';
import { isRefusal, isUnreachable, messageOf, Refusal } from '@/domain/refusal';
import type { Loaded } from '@/hooks/data/loaded';
import { EmptyState } from './empty-state';
import { SkeletonRows } from './skeleton';

export function LoadFailure({ error, retry }: Pick<Loaded<unknown>, 'error' | 'retry'>): ReactNode {
  const action = { title: 'Try again', onPress: retry };
  if (isRefusal(error, 'not-found'))
    return <EmptyState icon="eye-off" title={messageOf(error)} body="It may have been deleted or hidden." />;
  if (isUnreachable(error)) {
    return (
      <EmptyState
        icon="cloud-offline"
        title={new Refusal('offline').message}
        body="This will load once you're connected."
        action={action}
      />
    );
  }
  return <EmptyState icon="alert" title="That didn't load" body={messageOf(error)} action={action} />;
}

interface Props<T> {
  from: Loaded<T>;
  /** Has the shape of what is coming. */
  skeleton?: ReactNode;
  children(data: T): ReactNode;
}

/** Draws data once there is any, and until then its loading, offline or error state. */
export function WhenLoaded<T>({ from, skeleton = <SkeletonRows />, children }: Props<T>): ReactNode {
  if (from.data !== undefined) return children(from.data);
  return from.error ? <LoadFailure error={from.error} retry={from.retry} /> : skeleton;
}
