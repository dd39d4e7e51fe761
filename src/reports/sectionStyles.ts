import { fixedColors, lightTheme } from '../theme/colors';
import { css } from './html';

const { colors, tones } = lightTheme;

export const LIST_STYLES = css`
  .issue {
    margin-top: 8px;
    padding: 8px 14px;
    border: 1px solid ${tones.danger.tintBorder};
    border-radius: 8px;
    background: ${tones.danger.tint};
  }
  .issue.fixed {
    border-color: ${tones.success.tintBorder};
    background: ${tones.success.tint};
  }
  .list-row {
    padding: 3px 8px;
    border-radius: 4px;
  }
  .list-row.shaded {
    background: ${colors.surface};
  }
  .visit {
    margin-bottom: 8px;
    padding: 9px 14px;
    border: 1px solid ${colors.border};
    border-radius: 8px;
  }
  .visit .note {
    margin-top: 4px;
  }
`;

/** Frames have fixed heights, so pages break in the same places whether or not an image has decoded. */
export const IMAGE_STYLES = css`
  .grid {
    padding-bottom: 10px;
  }
  .cell + .cell {
    margin-inline-start: 10px;
  }
  .half {
    width: calc((100% - 10px) / 2);
  }
  .third {
    width: calc((100% - 20px) / 3);
  }
  .quarter {
    width: calc((100% - 30px) / 4);
  }
  .frame {
    display: flex;
    align-items: center;
    justify-content: center;
    height: 208px;
    margin-bottom: 4px;
    border-radius: 4px;
    background: ${colors.surfaceAlt};
  }
  .frame img {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
  .portraits .frame {
    height: 286px;
  }
  .photo-number {
    flex: none;
    margin-inline-end: 6px;
  }
  .visit .grid {
    margin-top: 8px;
    padding-bottom: 0;
  }
  .visit .frame {
    height: 116px;
  }
  .signature {
    padding: 8px 14px;
    border: 1px solid ${colors.border};
    border-radius: 8px;
  }
  .signature .frame {
    height: 56px;
    background: ${fixedColors.paper};
  }
  .signature .detail {
    line-height: 16px;
  }
  .missing {
    border: 1px dashed ${tones.neutral.tintBorder};
    text-align: center;
  }
`;
