import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IssueStatus } from '../../domain/issues';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { radii, spacing, targetSizes } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { CHECKBOX_SIZE, CheckboxMark } from '../ui/CheckboxMark';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import type { PressHandler } from '../ui/Touchable';
import { Touchable } from '../ui/Touchable';
import { UserText } from '../ui/UserText';

interface ChecklistRowProps {
  label: string;
  done: boolean;
  isFirst: boolean;
  /** Null when the item is not flagged. */
  issue: IssueStatus | null;
  noteField: ReactNode;
  thumbnails: ReactNode;
  onToggleDone: PressHandler;
  /** Omitted when the flag cannot be removed. */
  onToggleFlag?: PressHandler;
  onTakePhoto: PressHandler;
}

/** One row of the checklist's card. The rows draw the card's frame, because the list virtualizes them. */
export function ChecklistRow({
  label,
  done,
  isFirst,
  issue,
  noteField,
  thumbnails,
  onToggleDone,
  onToggleFlag,
  onTakePhoto,
}: ChecklistRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const issueTone = issue?.isOpen ? 'danger' : 'success';

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        issue?.isOpen && styles.open,
      ]}
    >
      <View style={styles.main}>
        <Touchable
          repeatable
          role="checkbox"
          aria-label={label}
          aria-checked={done}
          onPress={onToggleDone}
          style={styles.checkbox}
        >
          <CheckboxMark checked={done} />
          <UserText style={layout.fill}>{label}</UserText>
        </Touchable>
        {onToggleFlag ? (
          <IconButton
            size="large"
            icon={issue ? 'flag' : 'flag-outline'}
            tone={issue ? issueTone : 'muted'}
            label={t(issue ? 'visits.issue.unflag' : 'visits.issue.flag', {
              label,
            })}
            onPress={onToggleFlag}
          />
        ) : (
          <View style={styles.fixedFlag}>
            <Icon name="flag" size="lg" tone={issueTone} />
          </View>
        )}
      </View>
      {(noteField || thumbnails) && (
        <View style={styles.details}>
          {noteField}
          <View style={styles.attachments}>
            {thumbnails}
            {issue && (
              <>
                <IconButton
                  variant="outlined"
                  icon="camera-outline"
                  label={t('visits.issue.takePhoto', { label })}
                  onPress={onTakePhoto}
                  style={styles.camera}
                />
                <Badge
                  tone={issueTone}
                  label={t(
                    issue.isOpen
                      ? 'common.issue.openSince'
                      : 'visits.issue.fixedIn',
                    {
                      number: issue.visitNumber,
                    },
                  )}
                />
              </>
            )}
          </View>
        </View>
      )}
    </View>
  );
}

/** Where a row's label starts: the padding, the checkbox and the gap after it. */
const LABEL_INSET = spacing.md + CHECKBOX_SIZE + spacing.md;

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  first: { borderTopStartRadius: radii.md, borderTopEndRadius: radii.md },
  open: { backgroundColor: tones.danger.tint },
  main: { flexDirection: 'row' },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSizes.large,
    paddingStart: spacing.md,
    paddingVertical: spacing.sm,
  },
  fixedFlag: {
    width: targetSizes.large,
    alignItems: 'center',
    justifyContent: 'center',
  },
  details: {
    paddingStart: LABEL_INSET,
    paddingEnd: spacing.md,
    paddingBottom: spacing.md,
  },
  attachments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  camera: { borderRadius: radii.sm },
}));
