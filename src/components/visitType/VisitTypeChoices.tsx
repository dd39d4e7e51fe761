import { useTranslation } from 'react-i18next';
import type {
  VisitTypeContent,
  VisitTypeSummary,
} from '../../domain/visitTypes';
import { listVisitTypeTemplates } from '../../i18n/visitTypeTemplates';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { VisitTypeRow } from './VisitTypeRow';

interface VisitTypeChoicesProps {
  visitTypes: readonly VisitTypeSummary[];
  lastUsedTypeId: string | null;
  onChooseType: (visitTypeId: string) => void;
  onChooseTemplate: (template: VisitTypeContent) => void;
}

/** The types that can start a visit, or the templates when there is none. */
export function VisitTypeChoices({
  visitTypes,
  lastUsedTypeId,
  onChooseType,
  onChooseTemplate,
}: VisitTypeChoicesProps) {
  const { t } = useTranslation();
  const usableTypes = visitTypes.filter(visitType => !visitType.archived);

  if (usableTypes.length === 0) {
    return (
      <>
        <AppText variant="detail" tone="muted">
          {t('visitTypes.newVisit.templateHint')}
        </AppText>
        <ListGroup>
          {listVisitTypeTemplates(t).map(template => (
            <VisitTypeRow
              key={template.name}
              name={template.name}
              itemCount={template.labels.length}
              onPress={() => onChooseTemplate(template)}
            />
          ))}
        </ListGroup>
      </>
    );
  }
  return (
    <ListGroup>
      {usableTypes.map(({ id, name, itemCount }) => (
        <VisitTypeRow
          key={id}
          name={name}
          itemCount={itemCount}
          isLastUsed={id === lastUsedTypeId}
          onPress={() => onChooseType(id)}
        />
      ))}
    </ListGroup>
  );
}
