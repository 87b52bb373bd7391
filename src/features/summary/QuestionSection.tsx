import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectCatalog } from '../../application/selectors/records';
import { AreaIcon } from '../../components/AreaIcon';
import { IconTile } from '../../components/IconTile';
import type { IconComponent } from '../../components/iconType';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import type { SessionAnswer } from '../../domain/session';
import { useLanguage } from '../../locales/hooks';
import { getAreaColor } from '../../theme/tokens';

type QuestionSectionProps = Readonly<{
  label: string;
  /** Defaults to the icon of each question's area. */
  icon?: IconComponent;
  answers: readonly SessionAnswer[];
}>;

/** Lists the questions of `answers`, or renders nothing when there are none. */
export function QuestionSection({ label, icon, answers }: QuestionSectionProps): ReactNode {
  const language = useLanguage();
  const navigation = useNavigation();
  const catalog = useAppSelector(selectCatalog);
  if (answers.length === 0) return null;

  const questions = answers.map(({ itemId }) => catalog.getQuestion(itemId));
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <ListGroup>
        {questions.map(({ id, areaId, stem }) => (
          <ListRow
            key={id}
            leading={
              icon ? (
                <IconTile icon={icon} color={getAreaColor(areaId)} />
              ) : (
                <AreaIcon areaId={areaId} />
              )
            }
            title={stem[language]}
            titleLineLimit={2}
            subtitle={catalog.getArea(areaId).name[language]}
            onPress={() => navigation.navigate('QuestionDetail', { questionId: id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
