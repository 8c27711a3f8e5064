import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { saveJsonFile } from '@/services/save-file';
import { useCaller } from '../data/use-action';
import { showFailure, showToast } from '../feedback/toast';

export function useDownloadData(): UseMutationResult<void, Error, void> {
  const call = useCaller();
  return useMutation<void>({
    async mutationFn() {
      const data = await call('exportData', {});
      const stamp = new Date(data.exportedAt).toISOString().slice(0, 19).replace(/\D/g, '-');
      if (await saveJsonFile(`highground-${stamp}.json`, JSON.stringify(data, null, 2))) {
        showToast({
          tone: 'success',
          title: 'Your data is saved',
          detail: 'The file shows where you have been. Keep it somewhere private.',
        });
      }
    },
    onError: showFailure,
  });
}
