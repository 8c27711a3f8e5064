import type { CollectionReference } from 'firebase-admin/firestore';
import type { LogEntry } from '@/domain/moderation/log';
import type { Report } from '@/domain/moderation/report';
import type { QueuedCase } from '@/domain/moderation/report-case';
import { collectionOf } from '../core/collections';
import type { Server } from '../core/server';

interface Records {
  reports: CollectionReference<Report>;
  cases: CollectionReference<QueuedCase>;
  log: CollectionReference<LogEntry>;
}

export function recordsIn({ firestore }: Server): Records {
  return {
    reports: collectionOf(firestore, 'reports'),
    cases: collectionOf(firestore, 'reportCases'),
    log: collectionOf(firestore, 'moderationLog'),
  };
}
