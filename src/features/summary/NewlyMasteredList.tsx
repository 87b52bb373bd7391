import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectCatalog } from '../../application/selectors/records';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import type { Question } from '../../content/types';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { getAreaColor } from '../../theme/tokens';

export function NewlyMasteredList({
  questions,
}: Readonly<{ questions: readonly Question[] }>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const catalog = useAppSelector(selectCatalog);
  return (
    <>
      <SectionLabel>{t('summary.newlyMastered', { count: questions.length })}</SectionLabel>
      <ListGroup>
        {questions.map(({ id, areaId, stem }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={Award} color={getAreaColor(areaId)} />}
            title={stem[language]}
            titleLineLimit={1}
            subtitle={catalog.getArea(areaId).name[language]}
            onPress={() => navigation.navigate('QuestionDetail', { questionId: id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
