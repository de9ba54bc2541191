import { useIsFocused } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useState, type ReactElement } from 'react';
import { object, string } from 'yup';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Button } from '@/src/components/Button';
import { useDiscardGuard } from '@/src/components/form/FormScreen';
import { SwitchField } from '@/src/components/form/SwitchField';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { Notice } from '@/src/components/states/Notice';
import { QueryView } from '@/src/components/states/QueryView';
import { toOrgLocalTime } from '@/src/features/attendance/checkInRules';
import { useAttendanceText } from '@/src/features/attendance/useAttendanceText';
import { useCurrentShift, type CurrentShift } from '@/src/features/attendance/useCurrentShift';
import { usePosition } from '@/src/features/attendance/usePosition';
import { selectIsOffline } from '@/src/features/connection/connectionSlice';
import { useTranslation } from '@/src/i18n';
import type { CheckInKind } from '@/src/services/api/generated';
import { useAppSelector } from '@/src/store/hooks';
import { CheckInButton } from './components/CheckInButton';
import { NoRuleState } from './components/NoRuleState';
import { PositionCard } from './components/PositionCard';
import { PositionNotice } from './components/PositionNotice';
import { ShiftTimes } from './components/ShiftTimes';
import { useCheckInAction } from './useCheckInAction';

const CLOCK_INTERVAL_MS = 1000;
const MAX_NOTE_LENGTH = 500;

function CheckInForm({ shift }: { shift: CurrentShift }): ReactElement {
  const { t } = useTranslation();
  const { describeDayType } = useAttendanceText();
  const { position, problem } = usePosition(useIsFocused());
  const { buildDraft, confirmReplacement, sendDraft } = useCheckInAction(shift);
  const isOffline = useAppSelector(selectIsOffline);
  const [selectedKind, setSelectedKind] = useState<CheckInKind>();
  const kind = selectedKind ?? shift.nextKind;
  const otherKind = kind === 'in' ? 'out' : 'in';

  const form = useForm({
    initialValues: { field: false, note: '' },
    validationSchema: object({
      note: string().when('field', {
        is: true,
        then: () =>
          createTextSchema(t, MAX_NOTE_LENGTH).required(t('attendance.checkIn.noteRequired')),
      }),
    }),
    async onSubmit(values): Promise<void> {
      const draft = position && buildDraft(position, { ...values, kind });
      if (!draft || !(await confirmReplacement(draft))) return;
      await sendDraft(draft);
      setSelectedKind(undefined);
      form.resetForm();
    },
  });
  useDiscardGuard(form.values.field && form.values.note.trim() !== '');

  function getActionLabel(actionKind: CheckInKind): string {
    return t(`attendance.${actionKind}.${shift.checkIns[actionKind] ? 'again' : 'action'}`);
  }

  return (
    <FormikProvider value={form}>
      <PositionCard rule={shift.rule} position={position} problem={problem} />
      {problem && <PositionNotice problem={problem} />}
      {position?.isMocked && <Notice tone="warning" text={t('attendance.checkIn.mockedNotice')} />}
      {isOffline && (
        <Notice tone="info" icon="time-outline" text={t('attendance.checkIn.offlineNotice')} />
      )}
      {(!shift.isWorkday || shift.leavePortion !== null) && (
        <Notice tone="info" icon="cafe-outline" text={describeDayType(shift)} />
      )}
      <ShiftTimes shift={shift} />
      <CheckInButton
        label={getActionLabel(kind)}
        localTime={toOrgLocalTime(shift.nowMs, shift.dueTimes[kind])}
        result={position && buildDraft(position, { ...form.values, kind }).result}
        isLoading={form.isSubmitting}
        onPress={form.submitOnce}
      />
      {form.submitError ? <Notice tone="danger" text={form.submitError} /> : null}
      <SwitchField
        name="field"
        label={t('attendance.checkIn.field')}
        hint={t('attendance.checkIn.fieldHint')}
      />
      {form.values.field && (
        <TextField
          autoFocus
          name="note"
          label={t('attendance.note')}
          placeholder={t('attendance.checkIn.notePlaceholder')}
          enterKeyHint="done"
        />
      )}
      <Button
        variant="link"
        icon="swap-horizontal"
        label={t('attendance.checkIn.switchKind', { action: getActionLabel(otherKind) })}
        onPress={() => setSelectedKind(otherKind)}
      />
    </FormikProvider>
  );
}

export function CheckInScreen({ navigation }: RootStackScreenProps<'CheckIn'>): ReactElement {
  const { t } = useTranslation();
  const query = useCurrentShift(CLOCK_INTERVAL_MS);

  return (
    <Screen
      title={t('attendance.checkIn.title')}
      actions={[
        {
          icon: 'calendar-outline',
          label: t('attendance.calendar.title'),
          onPress: () => navigation.navigate('AttendanceCalendar'),
        },
      ]}
    >
      <QueryView query={query}>
        {(shift) => (
          <ScrollContent onRefresh={query.refetch}>
            {shift ? <CheckInForm key={shift.date} shift={shift} /> : <NoRuleState />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
