import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ConfirmContext, type Confirm, type ConfirmOptions } from './useConfirm';

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  // A request that another one replaces counts as cancelled. A settled promise ignores the call.
  useEffect(() => () => request?.resolve(false), [request]);

  const settleRequest = (isConfirmed: boolean) => {
    request?.resolve(isConfirmed);
    setRequest(null);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Portal>
          <Dialog
            title={request.title}
            message={request.message}
            onDismiss={() => settleRequest(false)}
            actions={
              <>
                <Button
                  isFlexible
                  variant="secondary"
                  label={request.cancelLabel ?? t('common.cancel')}
                  onPress={() => settleRequest(false)}
                />
                <Button
                  isFlexible
                  variant={request.isDestructive ? 'danger' : 'primary'}
                  label={request.confirmLabel}
                  onPress={() => settleRequest(true)}
                />
              </>
            }
          />
        </Portal>
      )}
    </ConfirmContext>
  );
}
