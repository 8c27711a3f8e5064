import { useMutation } from '@tanstack/react-query';
import { MY_CHECK_INS_KEY } from '../check-ins/use-recent-strains';
import { actionKey, useAction, useCaller, useOutdate } from '../data/use-action';
import { confirm } from '../feedback/confirm';
import { showFailure, showToast } from '../feedback/toast';
import { amendViewed, dropViewed, type ViewedPhoto } from './viewer';

/** The reads that show photos, or a cover. */
export const PHOTO_READS = [
  actionKey('getSpot'),
  actionKey('listPhotos'),
  actionKey('listMyPhotos'),
  actionKey('mySpots'),
  actionKey('listSpots'),
  actionKey('searchSpots'),
  actionKey('listPosts'),
  actionKey('getPost'),
  MY_CHECK_INS_KEY,
];

/** The vote shows at once, and goes back if the server refuses it. Quick taps reach the server in order. */
export function useHelpfulVote({ id, voted = false, helpfulCount = 0 }: ViewedPhoto): {
  voted: boolean;
  count: number;
  toggle(): void;
} {
  const call = useCaller();
  const outdate = useOutdate();
  const vote = useMutation({
    scope: { id },
    mutationFn: (helpful: boolean) => call('votePhoto', { photoId: id, helpful }),
    onSuccess: (counts, helpful) => amendViewed(id, { ...counts, voted: helpful }),
    onError: showFailure,
    onSettled: () => outdate(...PHOTO_READS),
  });
  const shown = vote.isPending ? vote.variables : voted;
  return {
    voted: shown,
    count: helpfulCount + Number(shown) - Number(voted),
    toggle: () => vote.mutate(!shown),
  };
}

export function useDeletePhoto(): (photoId: string) => Promise<void> {
  const { mutate } = useAction('deletePhoto', {
    outdates: PHOTO_READS,
    onSuccess(_nothing, { photoId }) {
      dropViewed(photoId);
      showToast({ tone: 'success', title: 'Photo deleted' });
    },
    onError: showFailure,
  });
  return async (photoId) => {
    const sure = await confirm({
      title: 'Delete this photo?',
      body: "It goes from everywhere it is shown, with its Helpful votes. This can't be undone.",
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (sure) mutate({ photoId });
  };
}
