import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { InlineError } from '../../components/ui/InlineError';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Sheet } from '../../components/ui/Sheet';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useDeferredAction } from '../../components/ui/useDeferredAction';
import { VisitTypeChoices } from '../../components/visitType/VisitTypeChoices';
import type { ProjectOverview } from '../../domain/summaries';
import {
  useSaveVisitType,
  useStartVisit,
  useVisitTypes,
} from '../../hooks/useVisitTypes';
import { describeError } from '../../i18n/describeError';

interface NewVisitSheetProps {
  project: ProjectOverview;
  openIssueCount: number;
  visible: boolean;
  onClose: () => void;
}

export function NewVisitSheet({
  project,
  openIssueCount,
  visible,
  onClose,
}: NewVisitSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typesQuery = useVisitTypes({ enabled: visible });
  const saveType = useSaveVisitType({ refetchType: 'none' });
  const startVisit = useStartVisit();
  const [carriesOverIssues, setCarriesOverIssues] = useState(true);
  const [errorMessage, setErrorMessage] = useState<string>();
  /** Set by the first choice, so that a tap on a second row starts no second visit. */
  const hasChosen = useRef(false);
  const { deferAction, runAction } = useDeferredAction();
  const visitOptions = { projectId: project.id, carriesOverIssues };

  async function openNewVisit(getVisitTypeId: () => string | Promise<string>) {
    if (hasChosen.current) {
      return;
    }
    hasChosen.current = true;
    setErrorMessage(undefined);
    try {
      const visitTypeId = await getVisitTypeId();
      const visitId = await startVisit.mutateAsync({
        ...visitOptions,
        visitTypeId,
      });
      deferAction(() => navigation.navigate('VisitDetail', { visitId }));
      onClose();
    } catch (error) {
      // A template may have become a type before the visit failed.
      await typesQuery.refetch();
      hasChosen.current = false;
      setErrorMessage(describeError(error, t));
    }
  }

  function closeUnlessChosen() {
    if (!hasChosen.current) {
      onClose();
    }
  }

  function openTypeEditor() {
    if (!hasChosen.current) {
      deferAction(() => navigation.navigate('VisitTypeEdit', visitOptions));
      onClose();
    }
  }

  function handleClosed() {
    runAction();
    hasChosen.current = false;
    setCarriesOverIssues(true);
    setErrorMessage(undefined);
  }

  return (
    <Sheet
      title={t('projects.detail.newVisit')}
      visible={visible}
      onClose={closeUnlessChosen}
      onClosed={handleClosed}
      footer={
        <>
          <InlineError message={errorMessage} />
          <Button
            variant="secondary"
            icon="add"
            label={t('visitTypes.newType')}
            onPress={openTypeEditor}
          />
        </>
      }
    >
      {openIssueCount > 0 && (
        <SwitchRow
          tone="danger"
          icon="flag"
          title={t('visitTypes.newVisit.carryOver', { count: openIssueCount })}
          value={carriesOverIssues}
          onValueChange={setCarriesOverIssues}
        />
      )}
      {typesQuery.data ? (
        <VisitTypeChoices
          visitTypes={typesQuery.data}
          lastUsedTypeId={project.lastVisitTypeId}
          onChooseType={visitTypeId => openNewVisit(() => visitTypeId)}
          onChooseTemplate={template =>
            openNewVisit(() => saveType.mutateAsync(template))
          }
        />
      ) : (
        <QueryFallback
          compact
          query={typesQuery}
          skeleton={<ListSkeleton shape="row" count={3} />}
        />
      )}
    </Sheet>
  );
}
