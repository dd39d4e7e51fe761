export function ProjectPeopleSection(_props: { projectId: string }) {
  return null;
}
