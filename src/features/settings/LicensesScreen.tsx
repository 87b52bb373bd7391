import { useState, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import licenseGroups from '../../../assets/licenses.json';
import { BackHeader } from '../../components/headers';
import { ListGroupItem } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen, screenStyles } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTranslation } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';
import type { LicenseGroup, LicenseNotice } from './licenseTypes';

const SECTIONS = licenseGroups.map((group: LicenseGroup) => ({ group, data: group.notices }));

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const [openGroup, setOpenGroup] = useState<LicenseGroup | null>(null);
  return (
    <Screen scrollable={false} header={<BackHeader title={t('about.licenses.title')} />}>
      <SectionList
        sections={SECTIONS}
        keyExtractor={({ copyright }) => copyright}
        stickySectionHeadersEnabled={false}
        initialNumToRender={24}
        windowSize={5}
        contentContainerStyle={screenStyles.content}
        renderSectionHeader={({ section: { group, data } }) => (
          <ListGroupItem index={0} count={data.length + 1}>
            <ListRow title={group.name} titleColor="primary" onPress={() => setOpenGroup(group)} />
          </ListGroupItem>
        )}
        renderItem={({ item, index, section: { data } }) => (
          <ListGroupItem index={index + 1} count={data.length + 1}>
            <NoticeRow {...item} />
          </ListGroupItem>
        )}
        renderSectionFooter={() => <View style={styles.sectionGap} />}
      />
      {openGroup && (
        <Sheet title={openGroup.name} onClose={() => setOpenGroup(null)}>
          <Text variant="detail" color="secondaryText" selectable>
            {openGroup.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}

function NoticeRow({ packageNames, copyright }: LicenseNotice): ReactNode {
  return (
    <View accessible style={styles.notice}>
      <Text variant="detail">{packageNames.join(', ')}</Text>
      {copyright !== '' && (
        <Text variant="label" color="secondaryText">
          {copyright}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  sectionGap: { height: spacing.md },
});
