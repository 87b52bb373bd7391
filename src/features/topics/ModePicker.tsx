import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { selectTopicPool } from '../../application/selectors/questions';
import { updatePreferences } from '../../application/settingsThunks';
import { AreaIcon } from '../../components/AreaIcon';
import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { RadioCard } from '../../components/RadioCard';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { SwitchIndicator } from '../../components/SwitchIndicator';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { QUESTION_TYPES } from '../../domain/items';
import type { SessionPlan, Topic } from '../../domain/session';
import { getCoverage } from '../../domain/statistics';
import { pickTopicQuestions, SESSION_SIZES, type TopicOptions } from '../../domain/topicSession';
import { useTranslation } from '../../locales/hooks';
import { sizes, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { useSourceName } from '../session/useSourceName';

const MODE_ICONS = { recall: Lightbulb, choice: ListChecks };

type ModePickerProps = Readonly<{
  topic: Topic;
  initialOptions: TopicOptions;
  onStart: (plan: SessionPlan) => void;
  onClose: () => void;
}>;

export function ModePicker({
  topic,
  initialOptions,
  onStart,
  onClose,
}: ModePickerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const source = { type: 'topic', topic } as const;
  const topicName = useSourceName(source);
  const pool = useAppSelector((state) => selectTopicPool(state, topic));
  const [options, setOptions] = useState(initialOptions);
  const { totalCount, answeredCount, masteredCount } = getCoverage(
    pool.questions,
    pool.progressById,
  );
  const { itemIds, newCount, limitedByAllowance } = pickTopicQuestions(pool, options);

  function changeOptions(fields: Partial<TopicOptions>): void {
    const topicOptions = { ...options, ...fields };
    setOptions(topicOptions);
    dispatch(updatePreferences({ topicOptions }));
  }

  function getNote(): string {
    const remaining = pool.remainingAllowance;
    if (limitedByAllowance && remaining === 0) return t('topics.picker.notes.allowanceUsed');
    if (limitedByAllowance) return t('topics.picker.notes.limited', { count: remaining });
    if (itemIds.length === 0) return t('topics.picker.notes.noMatch');
    if (masteredCount === totalCount) return t('topics.picker.notes.replay');
    if (newCount === 0 || remaining === Infinity) return t('topics.picker.notes.order');
    return t('topics.picker.notes.usesAllowance', { count: newCount, remaining });
  }

  return (
    <Sheet
      onClose={onClose}
      footer={
        <Button
          label={
            itemIds.length > 0
              ? t('topics.picker.start', { count: itemIds.length })
              : t('topics.picker.startDisabled')
          }
          disabled={itemIds.length === 0}
          onPress={() => onStart({ kind: options.questionType, source, itemIds })}
        />
      }
    >
      <Row gap={spacing.md}>
        <AreaIcon areaId={topic.areaId} size={48} />
        <View style={styles.flexible}>
          <Text role="heading" variant="heading">
            {topicName}
          </Text>
          <Text variant="detail" color="secondaryText">
            {t('topics.picker.counts', {
              total: totalCount,
              unanswered: totalCount - answeredCount,
              mastered: masteredCount,
            })}
          </Text>
        </View>
      </Row>
      <Row role="radiogroup">
        {QUESTION_TYPES.map((questionType) => {
          const Icon = MODE_ICONS[questionType];
          return (
            <RadioCard
              key={questionType}
              checked={questionType === options.questionType}
              onPress={() => changeOptions({ questionType })}
              style={styles.mode}
            >
              <Icon size={22} color={palette.primary} />
              <Text bold style={styles.modeName}>
                {t(`session.kinds.${questionType}`)}
              </Text>
              <Text variant="label" color="secondaryText">
                {t(`topics.picker.modeHints.${questionType}`)}
              </Text>
            </RadioCard>
          );
        })}
      </Row>
      <SectionLabel>{t('topics.picker.size')}</SectionLabel>
      <SegmentedControl
        label={t('topics.picker.size')}
        values={SESSION_SIZES}
        selectedValue={options.size}
        getLabel={(size) => (size === 'all' ? t('topics.picker.allRemaining') : String(size))}
        onChange={(size) => changeOptions({ size })}
      />
      <Touchable
        role="switch"
        aria-checked={options.unansweredOnly}
        onPress={() => changeOptions({ unansweredOnly: !options.unansweredOnly })}
        style={styles.switchRow}
      >
        <Text bold style={styles.flexible}>
          {t('topics.picker.unansweredOnly')}
        </Text>
        <SwitchIndicator checked={options.unansweredOnly} />
      </Touchable>
      <Note>{getNote()}</Note>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  mode: { flex: 1, alignSelf: 'stretch' },
  modeName: { marginTop: 6 },
  switchRow: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
});
