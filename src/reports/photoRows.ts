import type { Photo } from '../domain/entities';
import { getDisplayPath } from '../domain/visitRules';
import type { Html } from './html';
import { html } from './html';
import { renderImage, renderNote } from './layout';
import type { ReportContext } from './reportData';

/** In sixths of the page: a row holds two landscape photos, or three portrait ones. */
const COLUMN_SPANS = { row: 6, landscape: 3, portrait: 2 };
/** A longer caption prints beside its photo, where it leaves no gap under the neighbouring one. */
const MAX_SHORT_CAPTION_LENGTH = 240;

type NumberedPhoto = Photo & { number: number };

export function numberPhotos(photos: readonly Photo[]): NumberedPhoto[] {
  return photos.map((photo, index) => ({ ...photo, number: index + 1 }));
}

function isPortrait({ width, height }: Photo): boolean {
  return height > width;
}

function hasLongCaption({ caption }: Photo): boolean {
  return (caption?.length ?? 0) > MAX_SHORT_CAPTION_LENGTH;
}

function getColumnSpan(photo: Photo): number {
  if (hasLongCaption(photo)) {
    return COLUMN_SPANS.row;
  }
  return isPortrait(photo) ? COLUMN_SPANS.portrait : COLUMN_SPANS.landscape;
}

function groupIntoRows(photos: readonly NumberedPhoto[]): NumberedPhoto[][] {
  const rows: NumberedPhoto[][] = [];
  let freeSpan = 0;
  for (const photo of photos) {
    const span = getColumnSpan(photo);
    if (span > freeSpan) {
      rows.push([]);
      freeSpan = COLUMN_SPANS.row;
    }
    rows.at(-1)?.push(photo);
    freeSpan -= span;
  }
  return rows;
}

export function renderPhoto(
  photo: NumberedPhoto,
  { imageUris, t }: ReportContext,
): Html {
  return renderImage(imageUris.get(getDisplayPath(photo)), {
    label: t('common.photoNumber', { number: photo.number }),
    missingLabel: t('reports.photoMissing'),
  });
}

function renderCaption(photo: NumberedPhoto, context: ReportContext): Html {
  return html`<div class="row">
    <b class="photo-number">${photo.number}</b>
    ${renderNote(photo.caption, context)}
  </div>`;
}

function renderRow(photos: NumberedPhoto[], context: ReportContext): Html {
  const hasOnlyPortraits = photos.every(isPortrait);
  const width = hasOnlyPortraits ? 'third' : 'half';
  const cells = photos.map(photo => {
    const image = renderPhoto(photo, context);
    const caption = renderCaption(photo, context);
    return hasLongCaption(photo)
      ? html`<div class="cell ${width}">${image}</div>
          <div class="cell grow">${caption}</div>`
      : html`<div class="cell ${width}">${image}${caption}</div>`;
  });
  return html`<div class="row grid ${hasOnlyPortraits && 'portraits'}">
    ${cells}
  </div>`;
}

export function renderPhotoRows(
  photos: readonly NumberedPhoto[],
  context: ReportContext,
): Html[] {
  return groupIntoRows(photos).map(row => renderRow(row, context));
}
