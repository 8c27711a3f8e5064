import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import { saveSettings, type Settings } from '@/services/settings';
import { showFailure } from '../feedback/toast';

/** The live account shows a change at once, and takes it back if the server refuses it. */
export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const { connection } = useAdapters();
  const { me } = useMember();
  return (changes) => void saveSettings(connection, me.id, changes).catch(showFailure);
}
