import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

const useOpenQuestion = create<{ open?: Question & { resolve: (isConfirmed: boolean) => void } }>(() => ({}));

function answer(isConfirmed: boolean) {
  useOpenQuestion.getState().open?.resolve(isConfirmed);
  useOpenQuestion.setState({ open: undefined });
}

/** Asks in a sheet. Closing it in any other way than by the confirming button answers false. */
export function askToConfirm(question: Question): Promise<boolean> {
  answer(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useOpenQuestion.setState({ open: { ...question, resolve } }));
}

export function ConfirmationOutlet() {
  const { open } = useOpenQuestion();
  if (!open) return null;
  const footer = (
    <>
      <Button
        label={open.confirmLabel}
        variant={open.isDestructive ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button label={open.cancelLabel ?? 'Not now'} variant="secondary" onPress={() => answer(false)} />
    </>
  );
  return (
    <Sheet isOpen title={open.title} onClose={() => answer(false)} footer={footer}>
      <Text>{open.message}</Text>
    </Sheet>
  );
}
