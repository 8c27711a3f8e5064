import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint } from '@/constants/theme';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import type { CaseSummary } from '@/domain/moderation/console';
import { TARGET_NAMES } from '@/domain/moderation/report';
import { counted, tidyLine } from '@/domain/text';
import { useNow } from '@/hooks/use-now';
import { formatAgo } from '@/services/locale';
import { Avatar } from '../cosmetics/avatar';
import { PhotoImage } from '../photos/photo-image';
import { Icon } from '../ui/icon';
import { Card, Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { CaseBadges } from './case-badges';
import { bodyOf } from './case-preview';
import { TARGET_ICONS } from './wording';

const THUMB = { width: 68, height: 68 };

function Thumb({ summary: { preview, targetType, author } }: { summary: CaseSummary }): ReactNode {
  const { colors } = useTheme();
  if (preview?.picture) return <PhotoImage picture={preview.picture} box={THUMB} style={styles.thumb} />;
  return (
    <View style={[styles.thumb, { backgroundColor: tint(colors.primary, 0.1) }]}>
      {targetType === 'user' && author ? (
        <Avatar person={author} size={48} />
      ) : (
        <Icon name={TARGET_ICONS[targetType]} size={28} color="primary" />
      )}
    </View>
  );
}

export function CaseCard({ summary }: { summary: CaseSummary }): ReactNode {
  const navigation = useNavigation();
  const { id, targetType, preview, author, warnings } = summary;
  const age = formatAgo(summary.resolvedAt ?? summary.openedAt, useNow());
  const byline = [
    author ? `@${author.handle}` : 'Deleted user',
    warnings > 0 && counted(warnings, 'warning'),
  ];
  const body = preview && targetType !== 'user' ? tidyLine(bodyOf(preview)) : '';
  return (
    <Touchable onPress={() => navigation.navigate('Case', { caseId: id })}>
      <Card>
        <Row gap={SPACE.gap}>
          <Thumb summary={summary} />
          <Column grow gap={2}>
            <Text variant="eyebrow" color="muted" numberOfLines={1}>
              {TARGET_NAMES[targetType]} · {age}
            </Text>
            <Text variant="strong" numberOfLines={2}>
              {preview?.title ?? 'Deleted by its author'}
            </Text>
            <Text variant="small" color="muted" numberOfLines={1}>
              {byline.filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Row>
        {body ? <Text numberOfLines={2}>{body}</Text> : null}
        <CaseBadges summary={summary} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumb: { ...THUMB, borderRadius: RADIUS.input, alignItems: 'center', justifyContent: 'center' },
});
