import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../domain/coordinates';
import type { ProjectOverview } from '../../domain/summaries';
import { formatLocation } from '../../i18n/formatText';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { useFontScale } from '../../theme/useFontScale';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { UserText } from '../ui/UserText';
import { ProjectDescription } from './ProjectDescription';
import { ProjectTotals } from './ProjectTotals';
import { StatusBadge } from './StatusBadge';
import { WrappingRow } from './WrappingRow';

/** The one-line header may cut a longer name, so the card repeats it in full. */
const HEADER_NAME_LENGTH = 26;
/** Fits the icon and the coordinates. With less room, the button moves to a second line. */
const MIN_LOCATION_WIDTH = 158;

interface ProjectOverviewCardProps {
  project: ProjectOverview;
  now: Date;
  onOpenMaps: (coordinates: Coordinates) => unknown;
}

export function ProjectOverviewCard({
  project,
  now,
  onOpenMaps,
}: ProjectOverviewCardProps) {
  const { t } = useTranslation();
  const { name, clientName, description, addressText, lat, lng } = project;
  const coordinates = lat === null || lng === null ? null : { lat, lng };
  const showsName = !clientName || name.length > HEADER_NAME_LENGTH;

  const flexBasis = MIN_LOCATION_WIDTH * useFontScale();

  const names = (
    <View style={layout.fill}>
      {showsName && <UserText variant="subheading">{name}</UserText>}
      {clientName ? (
        <UserText
          variant={showsName ? 'detail' : 'subheading'}
          numberOfLines={2}
        >
          {clientName}
        </UserText>
      ) : null}
    </View>
  );

  const location = (
    <View style={[layout.row, styles.location, { flexBasis }]}>
      <Icon name="location-outline" tone="muted" />
      <View style={layout.shrink}>
        {addressText ? (
          <UserText variant="detail" tone="muted">
            {addressText}
          </UserText>
        ) : null}
        <AppText variant={addressText ? 'caption' : 'detail'} tone="muted">
          {coordinates
            ? formatLocation(coordinates, t)
            : t('projects.detail.noCoordinates')}
        </AppText>
      </View>
    </View>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.title}>
        {names}
        <StatusBadge status={project.status} />
      </View>
      {description ? <ProjectDescription description={description} /> : null}
      <WrappingRow start={location}>
        <Button
          variant="link"
          label={t('projects.detail.openInMaps')}
          disabled={!coordinates}
          onPress={() => coordinates && onOpenMaps(coordinates)}
        />
      </WrappingRow>
      <Divider />
      <ProjectTotals project={project} now={now} />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  card: { gap: spacing.sm },
  location: { flexGrow: 1, flexShrink: 1 },
});
