export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
