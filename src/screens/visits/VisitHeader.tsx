import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { AppText } from '../../components/ui/AppText';
import { DiscardDialog } from '../../components/ui/DiscardDialog';
import { IconButton } from '../../components/ui/IconButton';
import { StackHeader } from '../../components/ui/StackHeader';
import type { PressHandler } from '../../components/ui/Touchable';
import { UserText } from '../../components/ui/UserText';
import { DeleteVisitDialog } from '../../components/visit/DeleteVisitDialog';
import { getIssueRemovalEffects } from '../../domain/issues';
import type { VisitDetail } from '../../domain/summaries';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useDeleteVisit } from '../../hooks/useVisitDetail';
import {
  useUnstoredText,
  useVisitSaveStatus,
} from '../../hooks/useVisitSaveStatus';
import { joinDetails } from '../../i18n/bidi';
import { spacing } from '../../theme/tokens';

/** A long project name is cut short, never the status. */
function SaveStatusLine({ detail }: { detail: VisitDetail }) {
  const { t } = useTranslation();
  const status = useVisitSaveStatus(detail);
  const isFailed = status === 'failed';
  return (
    <View style={styles.statusLine}>
      <UserText variant="caption" tone="muted" numberOfLines={1}>
        {detail.projectName}
      </UserText>
      <AppText aria-hidden variant="caption" tone="muted">
        ·
      </AppText>
      <AppText
        testID="save-status"
        style={styles.status}
        variant="caption"
        tone={isFailed ? 'danger' : 'muted'}
        weight={isFailed ? 'semibold' : 'regular'}
      >
        {t(`common.saveStatus.${status}`)}
      </AppText>
    </View>
  );
}

interface VisitHeaderProps {
  detail: VisitDetail;
  onShare: PressHandler;
}

/** The header, with both ways out of the screen: Back and Delete visit. */
export function VisitHeader({ detail, onShare }: VisitHeaderProps) {
  const { visit, entries } = detail;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unstoredText = useUnstoredText(detail);
  const leaveGuard = useLeaveGuard(unstoredText !== null);
  const deletion = useConfirmation(
    useDeleteVisit(visit.id),
    leaveGuard.leaveScreen,
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const title = joinDetails([
    t('common.visitNumber', { number: visit.number }),
    visit.visitTypeName,
  ]);

  return (
    <>
      <StackHeader
        title={title}
        subtitle={<SaveStatusLine detail={detail} />}
        onBack={navigation.goBack}
        actions={
          <>
            <IconButton
              icon="share-outline"
              label={t('reports.share')}
              onPress={onShare}
            />
            <IconButton
              icon="ellipsis-vertical"
              tone="default"
              label={t('visits.moreActions')}
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      <ActionSheet
        visible={isMenuOpen}
        title={title}
        actions={[
          {
            label: t('visits.delete.action'),
            icon: 'trash-outline',
            destructive: true,
            onPress: () => deletion.openDialog(),
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
      <DeleteVisitDialog
        {...deletion.dialog}
        visit={visit}
        issueEffects={getIssueRemovalEffects(entries)}
      />
      <DiscardDialog
        {...leaveGuard.dialog}
        message={
          unstoredText ? t(`visits.unstoredText.${unstoredText}`) : undefined
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 0 },
  statusLine: { flexDirection: 'row', gap: spacing.xs },
});
