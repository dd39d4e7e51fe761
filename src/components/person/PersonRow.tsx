import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../domain/entities';
import { isolateText } from '../../i18n/bidi';
import { useScaledWidth } from '../../theme/useScaledWidth';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { formatContact } from './formatContact';

/** Below this scaled width, a badge leaves too little room for the phone number. */
const MIN_BADGE_WIDTH = 255;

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
  const hasBadge = useScaledWidth() >= MIN_BADGE_WIDTH;
  const label = t(
    isLinked ? 'people.link.linked' : `common.personKind.${kind}`,
  );
  const detailLines = [
    !hasBadge && label,
    company && isolateText(company),
    contact && formatContact(contact),
  ];

  return (
    <ListGroup>
      <ListRow
        title={name}
        subtitle={detailLines.filter(Boolean).join('\n')}
        numberOfLines={hasBadge ? 3 : 5}
        leading={<Avatar name={name} />}
        accessory={
          hasBadge && (
            <Badge
              icon={isLinked ? 'checkmark' : undefined}
              tone={kind === 'client' && !isLinked ? 'primary' : 'neutral'}
              label={label}
            />
          )
        }
        disabled={isLinked}
        onPress={() => onPress(person)}
      />
    </ListGroup>
  );
});
