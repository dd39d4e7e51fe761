import { useTranslation } from 'react-i18next';
import type { Person } from '../../domain/entities';
import type { ContactField } from '../../domain/personInput';
import type { SheetAction } from '../ui/ActionSheet';
import { ActionSheet } from '../ui/ActionSheet';
import type { OverlayProps } from '../ui/Overlay';
import type { ContactHandler } from './ContactButton';
import { CONTACT_ICONS } from './ContactButton';
import { formatContact } from './formatContact';

interface LinkedPersonSheetProps extends OverlayProps {
  person: Person;
  onContact: ContactHandler;
  onEditRole: () => void;
  onEditPerson: () => void;
  onUnlink: () => void;
}

export function LinkedPersonSheet({
  person,
  onContact,
  onEditRole,
  onEditPerson,
  onUnlink,
  ...overlayProps
}: LinkedPersonSheetProps) {
  const { t } = useTranslation();

  function listContactActions(field: ContactField): SheetAction[] {
    const value = person[field];
    if (!value) {
      return [];
    }
    return [
      {
        label: t(`people.contact.${field}.action`),
        detail: formatContact(value),
        icon: CONTACT_ICONS[field],
        onPress: () => onContact(field, value),
      },
    ];
  }

  return (
    <ActionSheet
      {...overlayProps}
      title={person.name}
      actions={[
        ...listContactActions('phone'),
        ...listContactActions('email'),
        {
          label: t('people.role.edit'),
          icon: 'id-card-outline',
          onPress: onEditRole,
        },
        {
          label: t('people.form.editTitle'),
          icon: 'person-outline',
          onPress: onEditPerson,
        },
        {
          label: t('people.unlink.action'),
          icon: 'person-remove-outline',
          destructive: true,
          onPress: onUnlink,
        },
      ]}
    />
  );
}
