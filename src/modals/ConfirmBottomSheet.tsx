import {useTranslation} from 'react-i18next';

import Button from '@/components/Button';

import Sheet from './Sheet';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm(): void;
  /** Also called before `onConfirm`. */
  onClose(): void;
}

export default function ConfirmBottomSheet({
  confirmLabel,
  onConfirm,
  ...sheet
}: Props) {
  const {t} = useTranslation();
  function confirm() {
    sheet.onClose();
    onConfirm();
  }
  return (
    <Sheet {...sheet}>
      <Button look="danger" label={confirmLabel} onPress={confirm} />
      <Button
        look="outline"
        label={t('common.cancel')}
        onPress={sheet.onClose}
      />
    </Sheet>
  );
}
