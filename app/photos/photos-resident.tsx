import { type ReactNode, useEffect } from 'react';
import { Viewer } from '@/components/photos/viewer';
import { useMember } from '@/contexts/member';
import { useIsOnline } from '@/hooks/data/loaded';
import { showFailure } from '@/hooks/feedback/toast';
import { useUploads } from '@/hooks/photos/use-uploads';
import { closeViewer } from '@/hooks/photos/viewer';
import { navigationRef } from '../navigation/navigation-ref';

export function PhotosResident(): ReactNode {
  const uploads = useUploads(useMember().me.id);
  const online = useIsOnline();

  // A draft that was discarded offline still has its uploads in the media store.
  useEffect(() => {
    if (online) uploads.reportUnwanted().catch(showFailure);
  }, [uploads, online]);

  // The viewer must cover neither a screen that a link opens nor the next member's map.
  useEffect(() => navigationRef.addListener('state', closeViewer), []);
  useEffect(() => closeViewer, []);

  return <Viewer />;
}
