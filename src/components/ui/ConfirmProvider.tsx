import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Stack } from './Stack';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  /** Both answers name what they do, such as "Cancel session" and "Keep it". */
  yes: string;
  no: string;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(async () => false);

/** Asks before something that cannot be undone. */
export const useConfirm = (): Confirm => useContext(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<Question & { resolve: (yes: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setOpen({ ...question, resolve })),
    [],
  );
  const answer = (yes: boolean) => {
    setOpen(undefined);
    open?.resolve(yes);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Dialog title={open.title} onClose={() => answer(false)}>
          <Text>{open.message}</Text>
          <Stack gap="sm">
            <Button label={open.no} onPress={() => answer(false)} />
            <Button kind="danger" label={open.yes} onPress={() => answer(true)} />
          </Stack>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
