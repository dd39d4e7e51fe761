import type { UseMutationResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describeError';

/**
 * Runs `mutation` once the user confirms it. A failure stays in the dialog. After
 * a success the dialog closes before `onCompleted`, which may remove the screen.
 */
export function useConfirmation<Result, Input>(
  mutation: UseMutationResult<Result, Error, Input>,
  onCompleted?: () => void,
) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<{ input: Input } | null>(null);
  const openDialog = useCallback((input: Input) => setRequest({ input }), []);
  const closeDialog = () => setRequest(null);

  return {
    /** Undefined while the dialog is closed. */
    input: request?.input,
    openDialog,
    /** The props of ConfirmDialog. */
    dialog: {
      visible: request !== null,
      busy: mutation.isPending,
      error: mutation.error && describeError(mutation.error, t),
      onConfirm() {
        if (request) {
          mutation.mutate(request.input, { onSuccess: closeDialog });
        }
      },
      onClose: closeDialog,
      onClosed() {
        mutation.reset();
        if (mutation.isSuccess) {
          onCompleted?.();
        }
      },
    },
  };
}
