import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { isSameLabel } from '../../domain/issues';
import type {
  VisitTypeContent,
  VisitTypeSummary,
} from '../../domain/visitTypes';
import { listVisitTypeTemplates } from '../../i18n/visitTypeTemplates';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { VisitTypeRow } from './VisitTypeRow';

interface VisitTypeListProps {
  visitTypes: readonly VisitTypeSummary[];
  onOpen: (visitTypeId: string) => void;
  onRestore: (visitTypeId: string) => Promise<unknown>;
  onAddTemplate: (template: VisitTypeContent) => Promise<unknown>;
}

/** The usable types, the templates not yet taken, and the archived types. */
export function VisitTypeList({
  visitTypes,
  onOpen,
  onRestore,
  onAddTemplate,
}: VisitTypeListProps) {
  const { t } = useTranslation();
  const usableTypes = visitTypes.filter(({ archived }) => !archived);
  const archivedTypes = visitTypes.filter(({ archived }) => archived);
  const templates = listVisitTypeTemplates(t).filter(
    template =>
      !visitTypes.some(({ name }) => isSameLabel(name, template.name)),
  );

  return (
    <ScrollView contentContainerStyle={[layout.content, styles.sections]}>
      {visitTypes.length === 0 ? (
        <EmptyState
          compact
          icon="clipboard-outline"
          title={t('visitTypes.list.emptyTitle')}
          message={t('visitTypes.list.emptyMessage')}
        />
      ) : (
        <AppText variant="detail" tone="muted">
          {t('visitTypes.list.intro')}
        </AppText>
      )}
      {usableTypes.length > 0 && (
        <ListGroup>
          {usableTypes.map(({ id, name, itemCount }) => (
            <VisitTypeRow
              key={id}
              name={name}
              itemCount={itemCount}
              onPress={() => onOpen(id)}
            />
          ))}
        </ListGroup>
      )}
      {templates.length > 0 && (
        <ListGroup title={t('visitTypes.list.templates')}>
          {templates.map(template => (
            <VisitTypeRow
              key={template.name}
              variant="template"
              name={template.name}
              itemCount={template.labels.length}
              accessory={
                <AppText variant="label" tone="primary" style={styles.action}>
                  {t('common.actions.add')}
                </AppText>
              }
              onPress={() => onAddTemplate(template)}
            />
          ))}
        </ListGroup>
      )}
      {archivedTypes.length > 0 && (
        <ListGroup title={t('visitTypes.list.archived')}>
          {archivedTypes.map(({ id, name, itemCount }) => (
            <VisitTypeRow
              key={id}
              variant="archived"
              name={name}
              itemCount={itemCount}
              onPress={() => onOpen(id)}
              trailing={
                <Button
                  variant="link"
                  label={t('visitTypes.list.restore')}
                  aria-label={t('visitTypes.list.restoreType', { name })}
                  onPress={() => onRestore(id)}
                  style={styles.action}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  action: { paddingHorizontal: spacing.sm },
});
