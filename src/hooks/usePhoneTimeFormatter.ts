import { formatSiteTime } from '../i18n/formatDate';
import { useLanguage } from '../i18n/useLanguage';
import { useClock } from './useClock';

/** Formats an instant that belongs to no site, such as that of a backup, in the phone's time zone. */
export function usePhoneTimeFormatter() {
  const clock = useClock();
  const { language } = useLanguage();

  return (at: string, format: 'date' | 'dateTime') => {
    const utcOffsetMinutes = clock.getUtcOffsetMinutes(new Date(at));
    return formatSiteTime({ at, utcOffsetMinutes }, format, language);
  };
}
