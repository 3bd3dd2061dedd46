import { SPACING } from '@fuel-card/client/design-tokens';
import type { Notice } from '@fuel-card/server/features/inbox/contract';
import { router } from 'expo-router';
import BellDot from 'lucide-react-native/icons/bell-dot';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { StatusLabel } from '../../ui/status-label.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { getNoticePath } from '../../wallet/notice-path.ts';
import { useStrings } from './strings.ts';

export function NoticeRow({ notice }: { notice: Notice }): ReactElement {
  const t = useStrings();
  const { formatDate } = useFormatters();
  const path = getNoticePath(notice);

  const content = (
    <Row gap="md" style={styles.row}>
      <Column flex={1} gap="xs">
        <Text variant="label">{notice.title}</Text>
        <Text variant="caption">{notice.body}</Text>
        <Row gap="md">
          <Text variant="caption" color="textMuted">
            {formatDate(notice.createdAt, 'dateAndTime')}
          </Text>
          {!notice.isRead && <StatusLabel icon={BellDot} tone="success" label={t('unread')} />}
        </Row>
      </Column>
      {path !== undefined && <Icon icon={ChevronRight} color="textMuted" size={20} />}
    </Row>
  );
  if (path === undefined) return <View accessible>{content}</View>;
  return <Touchable onPress={() => router.navigate(path)}>{content}</Touchable>;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
