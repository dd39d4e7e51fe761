import { useTranslation } from 'react-i18next';
import type { LinkedPerson } from '../../domain/summaries';
import { joinDetails } from '../../i18n/bidi';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import type { ContactHandler } from './ContactButton';
import { ContactButton } from './ContactButton';
import { formatContact } from './formatContact';

interface LinkedPersonRowProps {
  person: LinkedPerson;
  onPress: () => void;
  onContact: ContactHandler;
}

export function LinkedPersonRow({
  person,
  onPress,
  onContact,
}: LinkedPersonRowProps) {
  const { t } = useTranslation();
  const field = person.phone ? 'phone' : 'email';
  const contact = person[field];
  return (
    <ListRow
      title={person.name}
      subtitle={joinDetails([
        person.role || t(`common.personKind.${person.kind}`),
        contact ? formatContact(contact) : person.company,
      ])}
      numberOfLines={3}
      leading={<Avatar name={person.name} />}
      trailing={
        contact ? (
          <ContactButton person={person} field={field} onContact={onContact} />
        ) : null
      }
      onPress={onPress}
    />
  );
}
