import type { ReactNode } from 'react';
import { Points } from '@/components/settings/points';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { BackHeader, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { type ArticleName, ARTICLES } from '@/constants/articles';
import { config } from '@/services/config';

/** Visitors can open it too, so its props name no navigator. */
export function ArticleScreen({
  route: { params },
}: {
  route: { params: { name: ArticleName } };
}): ReactNode {
  // A link can name anything.
  if (!Object.hasOwn(ARTICLES, params.name)) {
    return (
      <Screen header={<BackHeader title="" />}>
        <EmptyState icon="document" title="There is no such page" />
      </Screen>
    );
  }
  const { title, lead, sections } = ARTICLES[params.name];
  return (
    <Screen header={<BackHeader title={title} />}>
      <Text variant="heading">{lead}</Text>
      <Points points={sections} />
      {config.contactEmail ? (
        <Notice icon="mail" title="Questions?" body={`Write to ${config.contactEmail}.`} />
      ) : null}
    </Screen>
  );
}
