export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

export function toFileUri(path: string): string {
  return `file://${encodePath(path)}`;
}

export function fromFileUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
