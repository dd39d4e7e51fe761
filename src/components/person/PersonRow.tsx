import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../domain/entities';
import { isolateText } from '../../i18n/bidi';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { formatContact } from './formatContact';

interface PersonRowProps {
  person: Person;
  /** Already linked to the project, so the row cannot be chosen. */
  isLinked: boolean;
  onPress: (person: Person) => void;
}

export const PersonRow = memo(function PersonRowContent({
  person,
  isLinked,
  onPress,
}: PersonRowProps) {
  const { t } = useTranslation();
  const { name, kind, company } = person;
  const contact = person.phone || person.email;
  const detailLines = [
    company && isolateText(company),
    contact && formatContact(contact),
  ];

  return (
    <ListGroup>
      <ListRow
        title={name}
        subtitle={detailLines.filter(Boolean).join('\n')}
        numberOfLines={3}
        leading={<Avatar name={name} />}
        accessory={
          isLinked ? (
            <Badge icon="checkmark" label={t('people.link.linked')} />
          ) : (
            <Badge
              tone={kind === 'client' ? 'primary' : 'neutral'}
              label={t(`common.personKind.${kind}`)}
            />
          )
        }
        disabled={isLinked}
        onPress={() => onPress(person)}
      />
    </ListGroup>
  );
});
