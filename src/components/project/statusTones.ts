import type { ProjectStatus } from '../../domain/entities';
import type { Tone } from '../../theme/colors';

export const STATUS_TONES: Record<ProjectStatus, Tone> = {
  active: 'success',
  on_hold: 'warning',
  completed: 'primary',
};
