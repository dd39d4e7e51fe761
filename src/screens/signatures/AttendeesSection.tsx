import type { Visit } from '../../domain/entities';

export function AttendeesSection(_props: { visit: Visit }) {
  return null;
}
