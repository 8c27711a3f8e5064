import { createURL } from 'expo-linking';
import type { Pin } from '@/domain/map/pin';
import { shareLink } from '@/services/share-link';
import { showFailure, showToast } from '../feedback/toast';

export function shareSpot({ id, name }: Pin): void {
  shareLink(name, createURL(`spot/${id}`)).then(
    (outcome) => outcome === 'copied' && showToast({ tone: 'success', title: 'Link copied' }),
    showFailure,
  );
}
