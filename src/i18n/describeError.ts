import type { TFunction } from 'i18next';
import type { z } from 'zod';
import {
  DamagedDatabaseError,
  RecordNotFoundError,
  StorageFullError,
  VisitLimitError,
} from '../domain/errors';
import { STALE_DAYS_RANGE, VISIT_LIMITS } from '../domain/limits';
import type { InputMessageKey } from '../domain/textInput';

/** The cause of a failed read or write, and what to do, in the user's words. */
export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof StorageFullError) {
    return t('common.errors.storageFull');
  }
  if (error instanceof VisitLimitError) {
    return t(`common.errors.limits.${error.limitName}`, {
      limit: VISIT_LIMITS[error.limitName],
    });
  }
  if (error instanceof RecordNotFoundError) {
    return t('common.errors.recordNotFound');
  }
  if (error instanceof DamagedDatabaseError) {
    return t('common.errors.damagedDatabase');
  }
  return t('common.errors.unknown');
}

/** The zod error map for typed input. Custom issues come from createInputIssue. */
export function createInputErrorMap(t: TFunction): z.core.$ZodErrorMap {
  return issue => {
    if (issue.code === 'custom') {
      const messageKey: InputMessageKey = issue.params?.messageKey;
      return t(`common.validation.${messageKey}`, STALE_DAYS_RANGE);
    }
    if (issue.code === 'too_big') {
      return t('common.validation.tooLong', {
        length: String(issue.input).length,
        maxLength: issue.maximum,
      });
    }
    return t('common.validation.required');
  };
}

/** Why `schema` refuses the typed `text`; undefined when it accepts it. */
export function describeInputError(
  schema: z.ZodType,
  text: string,
  t: TFunction,
): string | undefined {
  const { error } = schema.safeParse(text, { error: createInputErrorMap(t) });
  return error?.issues[0]?.message;
}
