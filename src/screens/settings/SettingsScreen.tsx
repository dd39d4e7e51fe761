import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { version } from '../../../app.json';
import { AppText } from '../../components/ui/AppText';
import { FormScrollView } from '../../components/ui/FormScrollView';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import type { Settings } from '../../domain/entities';
import { useSettings } from '../../hooks/useSettings';
import { useVisitTypes } from '../../hooks/useVisitTypes';
import { joinDetails } from '../../i18n/bidi';
import { BackupSection } from '../backup/BackupSection';
import { RemindersSection } from './RemindersSection';

function VisitsSection({ settings }: { settings: Settings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useVisitTypes().data?.filter(type => !type.archived).length;
  const author = joinDetails([settings.authorName, settings.authorCompany]);
  const typeCountText = count
    ? t('settings.typeCount', { count })
    : t('settings.visitTypesHint');
  return (
    <ListGroup title={t('settings.visits')}>
      <ListRow
        icon="clipboard-outline"
        title={t('visitTypes.title')}
        subtitle={typeCountText}
        onPress={() => navigation.navigate('VisitTypes')}
      />
      <ListRow
        icon="person-circle-outline"
        title={t('settings.preparedBy')}
        numberOfLines={2}
        subtitle={author || t('settings.preparedByHint')}
        onPress={() => navigation.navigate('PreparedBy')}
      />
    </ListGroup>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const query = useSettings();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.settings')} />
      {query.data ? (
        <FormScrollView>
          <VisitsSection settings={query.data} />
          <RemindersSection settings={query.data} />
          <BackupSection settings={query.data} />
          <ListGroup>
            <ListRow
              icon="language-outline"
              title={t('settings.language')}
              subtitle={t('settings.languageNote')}
            />
            <ListRow
              icon="lock-closed-outline"
              title={t('settings.privacy')}
              subtitle={t('settings.privacyNote')}
            />
          </ListGroup>
          <AppText centered variant="caption" tone="muted">
            {t('settings.version', { version })}
          </AppText>
        </FormScrollView>
      ) : (
        <FormScrollView>
          <QueryFallback
            compact
            query={query}
            skeleton={<ListSkeleton shape="row" />}
          />
          {query.error && <BackupSection />}
        </FormScrollView>
      )}
    </Screen>
  );
}
