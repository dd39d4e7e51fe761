export const PAGE_SIZE = 20;

export interface PageRange {
  offset: number;
  limit: number;
}
