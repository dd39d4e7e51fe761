import { useTranslation } from 'react-i18next';
import type { Person } from '../../domain/entities';
import type { ContactField } from '../../domain/personInput';
import { IconButton } from '../ui/IconButton';

export const CONTACT_ICONS = {
  phone: 'call-outline',
  email: 'mail-outline',
} as const;

export type ContactHandler = (field: ContactField, value: string) => unknown;

interface ContactButtonProps {
  person: Person;
  field: ContactField;
  onContact: ContactHandler;
}

/** Calls or emails the person. Renders nothing when `field` is empty. */
export function ContactButton({
  person,
  field,
  onContact,
}: ContactButtonProps) {
  const { t } = useTranslation();
  const value = person[field];
  if (!value) {
    return null;
  }
  return (
    <IconButton
      icon={CONTACT_ICONS[field]}
      label={t(`people.contact.${field}.actionFor`, { name: person.name })}
      onPress={() => onContact(field, value)}
    />
  );
}
