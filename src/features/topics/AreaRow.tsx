import Award from 'lucide-react-native/icons/award';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { AreaCoverage } from '../../application/selectors/statistics';
import { AreaIcon } from '../../components/AreaIcon';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import type { Topic } from '../../domain/session';
import type { Coverage } from '../../domain/statistics';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { createStylesHook } from '../../theme/createStylesHook';
import { getAreaColor, sizes, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

type AreaRowProps = AreaCoverage & Readonly<{ onOpen: (topic: Topic) => void }>;

export const AreaRow = memo(function AreaRow({
  area,
  coverage,
  subtopics,
  onOpen,
}: AreaRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const styles = useStyles();
  const narrow = useIsNarrowWindow();
  const [expanded, setExpanded] = useState(false);
  const areaName = area.name[language];
  const Chevron = expanded ? ChevronUp : ChevronDown;

  function getRowLabel(name: string, { masteredCount, totalCount }: Coverage): string {
    return t('topics.rowLabel', { name, mastered: masteredCount, total: totalCount });
  }

  return (
    <>
      <View style={styles.areaRow}>
        <Touchable
          aria-label={getRowLabel(areaName, coverage)}
          onPress={() => onOpen({ areaId: area.id, subtopic: null })}
          style={styles.areaButton}
        >
          <AreaIcon areaId={area.id} />
          <View style={styles.areaDetails}>
            <Row>
              <Text bold style={styles.name}>
                {areaName}
              </Text>
              <MasteredCount {...coverage} />
            </Row>
            <ProgressBar
              value={coverage.masteredCount}
              secondaryValue={coverage.seenCount}
              total={coverage.totalCount}
              color={getAreaColor(area.id)}
            />
          </View>
        </Touchable>
        <Touchable
          aria-label={t('topics.subtopicsOf', { name: areaName })}
          aria-expanded={expanded}
          onPress={() => setExpanded(!expanded)}
          style={styles.expandButton}
        >
          <Chevron size={20} color={palette.secondaryText} />
        </Touchable>
      </View>
      {expanded &&
        subtopics.map(({ subtopic, coverage: subtopicCoverage }) => (
          <Touchable
            key={subtopic.id}
            aria-label={getRowLabel(subtopic.name[language], subtopicCoverage)}
            onPress={() => onOpen({ areaId: area.id, subtopic: subtopic.id })}
            style={[styles.subtopicRow, narrow && styles.narrowSubtopicRow]}
          >
            <Text style={styles.name}>{subtopic.name[language]}</Text>
            <MasteredCount {...subtopicCoverage} />
            <ChevronRight size={18} color={palette.mutedText} />
          </Touchable>
        ))}
    </>
  );
});

function MasteredCount({ masteredCount, totalCount }: Coverage): ReactNode {
  const palette = usePalette();
  const complete = masteredCount === totalCount;
  return (
    <Row gap={2}>
      {complete && <Award size={15} color={palette.success} />}
      <Text
        variant="detail"
        bold={complete}
        color={complete ? 'success' : 'secondaryText'}
      >{`${masteredCount} / ${totalCount}`}</Text>
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  areaRow: { flexDirection: 'row' },
  areaButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: 14,
  },
  areaDetails: { flex: 1, gap: 6 },
  name: { flex: 1 },
  expandButton: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  subtopicRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingLeft: 68,
    paddingRight: 14,
    paddingVertical: spacing.xs,
    backgroundColor: palette.surfaceInset,
  },
  narrowSubtopicRow: { gap: spacing.xs, paddingLeft: spacing.lg },
}));
