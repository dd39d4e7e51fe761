import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExpandableGroup } from '../../components/person/ExpandableGroup';
import { LinkedPersonRow } from '../../components/person/LinkedPersonRow';
import { EmptySection } from '../../components/ui/EmptySection';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { SkeletonBlock } from '../../components/ui/SkeletonBlock';
import type { LinkedPerson } from '../../domain/summaries';
import { useLinkedPeople } from '../../hooks/useProjectPeople';
import { layout } from '../../theme/layout';
import { targetSizes } from '../../theme/tokens';
import { LinkedPersonActions } from './LinkedPersonActions';
import { useContactOpener } from './useContactOpener';

export function ProjectPeopleSection({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openContact = useContactOpener();
  const linkedPeople = useLinkedPeople(projectId);
  // It stays set after the sheet closes, because the sheet's dialogs open only then.
  const [selectedPerson, setSelectedPerson] = useState<LinkedPerson>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(person: LinkedPerson) {
    setSelectedPerson(person);
    setIsSheetVisible(true);
  }

  function renderPeople(people: LinkedPerson[]) {
    return people.length === 0 ? (
      <EmptySection
        icon="people-outline"
        title={t('people.section.emptyTitle')}
        message={t('people.section.emptyMessage')}
      />
    ) : (
      <ExpandableGroup
        items={people}
        renderRow={person => (
          <LinkedPersonRow
            key={person.id}
            person={person}
            onPress={() => openSheet(person)}
            onContact={openContact}
          />
        )}
      />
    );
  }

  return (
    <View>
      <View style={layout.stack}>
        <SectionHeader
          title={t('common.tabs.people')}
          action={{
            label: t('people.link.title'),
            onPress: () => navigation.navigate('LinkPerson', { projectId }),
          }}
        />
        {linkedPeople.data && !linkedPeople.error ? (
          renderPeople(linkedPeople.data)
        ) : (
          <QueryFallback
            compact
            query={linkedPeople}
            skeleton={
              <Skeleton style={styles.skeleton}>
                <SkeletonBlock height={targetSizes.large} radius="md" />
              </Skeleton>
            }
          />
        )}
      </View>
      {selectedPerson && (
        <LinkedPersonActions
          visible={isSheetVisible}
          projectId={projectId}
          person={selectedPerson}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: 0 } });
