import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetTextField } from '@/components/ui/SheetTextField';
import { MAX_NAME_LENGTH, watchlistNameSchema } from '@/lib/watchlists/watchlist';

interface NameSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The name to change. Without it, the sheet names a new watchlist. */
  currentName?: string;
  onSubmit: (name: string) => void;
}

/** Text that was typed and not saved is still there when the sheet opens again. */
export function NameSheet({
  isOpen,
  onClose,
  currentName,
  onSubmit,
}: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string>();
  const [hasError, setHasError] = useState(false);
  const text = draft ?? currentName ?? '';
  const isNew = currentName === undefined;

  function submitName(): void {
    const name = watchlistNameSchema.safeParse(text).data;
    setHasError(name === undefined);
    if (name === undefined) return;
    setDraft(undefined);
    onClose();
    onSubmit(name);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(isNew ? 'watchlists.new' : 'watchlists.rename')}
    >
      <SheetTextField
        autoFocus
        label={t('watchlists.name.label')}
        placeholder={t('watchlists.name.example')}
        value={text}
        onChangeText={(nextText) => {
          setDraft(nextText);
          setHasError(false);
        }}
        onSubmitEditing={submitName}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        error={hasError ? t('watchlists.name.error', { maxLength: MAX_NAME_LENGTH }) : undefined}
      />
      <Button label={t(isNew ? 'watchlists.create' : 'common.save')} onPress={submitName} />
    </Sheet>
  );
}
