import type { ReactNode } from 'react';

import { ListRow } from '../../components/ListRow';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import type { MockResult } from '../../domain/session';
import { formatDate } from '../../locales/format';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { getVerdict } from './verdict';

type PastResultRowProps = Readonly<{ result: MockResult; onPress: () => void }>;

export function PastResultRow({ result, onPress }: PastResultRowProps): ReactNode {
  const { t } = useTranslation();
  const date = formatDate(result.finishedAt, 'monthDay', useLanguage());
  const { labelKey, color } = getVerdict(result);
  return (
    <ListRow
      leading={
        <ProgressRing fraction={result.percent / 100} size={44} color={color}>
          <Text variant="detail" bold allowFontScaling={false}>
            {result.score}
          </Text>
        </ProgressRing>
      }
      title={t('common.pair', { first: `${result.percent}%`, second: t(labelKey) })}
      subtitle={t('common.pair', { first: date, second: t('mockExam.history.estimate') })}
      onPress={onPress}
    />
  );
}
