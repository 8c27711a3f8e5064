import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useMember } from '@/contexts/member';
import { showFailure, showToast } from '@/hooks/feedback/toast';
import { Notice } from '../ui/notice';

export function HandleCard(): ReactNode {
  const handle = `@${useMember().me.handle}`;
  const copy = (): Promise<void> =>
    setStringAsync(handle).then(() => showToast({ tone: 'success', title: 'Handle copied' }), showFailure);
  return (
    <Notice
      icon="id-card"
      title={`You're ${handle}`}
      body="Friends find you by this handle."
      action={{ title: 'Copy', onPress: copy }}
    />
  );
}
