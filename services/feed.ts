import {
  collection,
  documentId,
  endAt,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
} from 'firebase/firestore';
import type { CheckIn } from '@/domain/check-ins/check-in';
import { FEED_PAGE, type FeedEntry, feedPath } from '@/domain/feed/entry';
import type { Connection } from './connection';
import { readIfAllowed, type Watch, watchQuery } from './firestore';
import { TIME_LIMITS } from './reach';

interface FeedView {
  checkIns: CheckIn[];
  hasMore: boolean;
}

const SCREENFUL = 6;

/**
 * A member's feed, with one listener a page. Only the last page has a limit. The others lie between two fixed
 * entries and grow or shrink, so that nothing which arrives or leaves can push an item across a boundary.
 */
export class FeedReader {
  private readonly boundaries: FeedEntry[] = [];
  /** By id and revision. It outlasts the listeners, so coming back reads only what has changed. */
  private readonly checkIns = new Map<string, Promise<CheckIn | null>>();
  private addPage: (() => void) | null = null;

  constructor(
    private readonly connection: Connection,
    private readonly userId: string,
    /** Hears who wrote the first screenful before it is read, so that their cards can be read alongside. */
    private readonly onAuthor?: (userId: string) => void,
  ) {}

  readonly loadMore = (): void => this.addPage?.();

  readonly watch: Watch<FeedView> = (onData, onError) => {
    const pages: FeedEntry[][] = [];
    const stops: (() => void)[] = [];
    let turn = 0;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const lastOfFullPage = (): FeedEntry | undefined => pages[this.boundaries.length]?.[FEED_PAGE - 1];

    const publish = async (): Promise<void> => {
      const mine = ++turn;
      clearTimeout(retry);
      if (stops.some((_, index) => !pages[index])) return;
      const hasMore = lastOfFullPage() !== undefined;
      const entries = pages.flat();
      if (this.checkIns.size === 0)
        entries.slice(0, SCREENFUL).forEach(({ authorId }) => this.onAuthor?.(authorId));
      try {
        const found = await Promise.all(entries.map((entry) => this.follow(entry)));
        if (mine === turn) onData({ checkIns: found.filter((checkIn) => checkIn !== null), hasMore });
      } catch (error) {
        if (mine !== turn) return;
        onError(error as Error);
        retry = setTimeout(publish, TIME_LIMITS.read);
      }
    };

    const listen = (index: number): void => {
      stops[index]?.();
      stops[index] = watchQuery<FeedEntry>(this.pageQuery(index))((entries) => {
        pages[index] = entries;
        void publish();
      }, onError);
    };

    for (let index = 0; index <= this.boundaries.length; index++) listen(index);
    this.addPage = () => {
      const boundary = lastOfFullPage();
      if (!boundary) return;
      const added = this.boundaries.push(boundary);
      listen(added - 1);
      listen(added);
    };

    return () => {
      turn++;
      clearTimeout(retry);
      this.addPage = null;
      stops.forEach((stop) => stop());
    };
  };

  private pageQuery(index: number): Query {
    const [above, last] = [this.boundaries[index - 1], this.boundaries[index]];
    return query(
      collection(this.connection.firestore, feedPath(this.userId)),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(above ? [startAfter(above.createdAt, above.checkInId)] : []),
      last ? endAt(last.createdAt, last.checkInId) : limit(FEED_PAGE),
    );
  }

  private follow({ checkInId, revision }: FeedEntry): Promise<CheckIn | null> {
    const key = `${checkInId}/${revision}`;
    const known = this.checkIns.get(key);
    if (known) return known;

    const reading = readIfAllowed<CheckIn>(this.connection, `checkIns/${checkInId}`);
    const forget = (): boolean => this.checkIns.delete(key);
    this.checkIns.set(key, reading);
    reading.then((checkIn) => checkIn ?? forget(), forget);
    return reading;
  }
}
