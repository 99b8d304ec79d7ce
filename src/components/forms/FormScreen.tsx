import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {useWriteGate} from '@/hooks/useWriteGate';
import ConfirmBottomSheet from '@/modals/ConfirmBottomSheet';

import Button from '../Button';
import FreshnessBanner from '../FreshnessBanner';
import Screen from '../Screen';

interface Props<Outcome> {
  title: string;
  submitLabel: string;
  isDirty: boolean;
  submission: {isPending: boolean} & (
    {isSuccess: true; data: Outcome} | {isSuccess: false}
  );
  onSubmit(): unknown;
  /** Leaves the screen, which by then no longer asks for confirmation. */
  onSent(outcome: Outcome): void;
  children: ReactNode;
}

/** A form that writes to the server. What was typed is never lost unasked. */
export default function FormScreen<Outcome>({
  title,
  submitLabel,
  isDirty,
  submission,
  onSubmit,
  onSent,
  children,
}: Props<Outcome>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const gate = useWriteGate();
  const [leaving, setLeaving] = useState<NavigationAction>();

  usePreventRemove(isDirty && !submission.isSuccess, ({data}) =>
    setLeaving(data.action),
  );

  const leaveIfSent = useEffectEvent(() => {
    if (submission.isSuccess) onSent(submission.data);
  });
  useEffect(() => leaveIfSent(), [submission.isSuccess]);

  return (
    <Screen
      hasBack
      title={title}
      footer={
        <Button
          label={submitLabel}
          isBusy={submission.isPending}
          onPress={() => gate(onSubmit)}
        />
      }>
      <FreshnessBanner />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-5 px-5 pb-6 pt-2">
        {children}
      </ScrollView>
      {leaving && (
        <ConfirmBottomSheet
          title={t('form.discardTitle')}
          body={t('form.discardBody')}
          confirmLabel={t('form.discard')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}
