import { useMemo } from 'react';
import { useAdapters } from '@/contexts/adapters';
import { Uploads } from '@/services/photo-uploads';

export function useUploads(userId: string): Uploads {
  const { media, connection } = useAdapters();
  return useMemo(() => new Uploads(userId, media, connection), [userId, media, connection]);
}
