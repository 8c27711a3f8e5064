import type { ReactNode } from 'react';
import { useCanPost } from '@/hooks/accounts/use-account';
import { PostingNotice } from '../accounts/posting-notice';
import { Button } from '../ui/button';
import { Failure } from '../ui/notice';

interface Props {
  title: string;
  offlineBody: string;
  posting: { error: Error | null; isPending: boolean };
  /** Takes the place of the plain error message. */
  problem?: ReactNode;
  disabled?: boolean;
  onPress(): void;
}

/** A form's main button, under whatever stands in its way. */
export function PostingFooter({ offlineBody, posting, problem, disabled, ...button }: Props): ReactNode {
  const canPost = useCanPost();
  return (
    <>
      <PostingNotice offlineBody={offlineBody} />
      {canPost && (problem ?? <Failure error={posting.error} />)}
      <Button {...button} disabled={disabled || !canPost} busy={posting.isPending} />
    </>
  );
}
