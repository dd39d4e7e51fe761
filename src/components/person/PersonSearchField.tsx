import { useTranslation } from 'react-i18next';
import { getPhoneSearchDigits } from '../../domain/phone';
import { normalizeDigits } from '../../domain/text';
import { SearchField } from '../ui/SearchField';

interface PersonSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Keeps the digit groups of a typed phone number in order in Arabic. */
export function PersonSearchField({
  value,
  onChangeText,
}: PersonSearchFieldProps) {
  const { t } = useTranslation();
  return (
    <SearchField
      label={t('people.search')}
      value={value}
      forceLtr={getPhoneSearchDigits(value) !== null}
      onChangeText={text => onChangeText(normalizeDigits(text))}
    />
  );
}
