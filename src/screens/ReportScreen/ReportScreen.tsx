import {joiResolver} from '@hookform/resolvers/joi';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  REPORT_REASONS,
  type ReportInput,
  type ReportReason,
  reportSchema,
} from '@hitoiki/domain';

import {useSendReport} from '@/api/useSpotWrites';
import Field from '@/components/forms/Field';
import FormScreen from '@/components/forms/FormScreen';
import NoteField from '@/components/forms/NoteField';
import RadioList from '@/components/RadioList';
import {showToast} from '@/modals/showToast';
import type {RouteProps} from '@/navigation/routes';

const COMMENT_REASONS: ReportReason[] = ['inappropriate', 'other'];

export default function ReportScreen({
  route,
  navigation,
}: RouteProps<'Report'>) {
  const {t} = useTranslation();
  const {spotId, commentId = null} = route.params;
  const report = useSendReport(spotId);
  const form = useForm<ReportInput>({
    defaultValues: {note: '', commentId},
    resolver: joiResolver(reportSchema),
  });
  const reason = useController({control: form.control, name: 'reason'});

  return (
    <FormScreen
      title={t(commentId ? 'comments.report' : 'report.title')}
      submitLabel={t('report.send')}
      isDirty={form.formState.dirtyFields.note === true}
      submission={report}
      onSubmit={form.handleSubmit(input => report.mutate(input))}
      onSent={() => {
        showToast(t('report.sent'));
        navigation.goBack();
      }}>
      <Field
        label={t('report.question')}
        problem={reason.fieldState.error && t('report.needsReason')}>
        <RadioList
          label={t('report.question')}
          options={commentId ? COMMENT_REASONS : REPORT_REASONS}
          labelOf={option => t(`report.reason.${option}`)}
          value={reason.field.value}
          onChange={reason.field.onChange}
        />
      </Field>
      <NoteField control={form.control} name="note" />
    </FormScreen>
  );
}
