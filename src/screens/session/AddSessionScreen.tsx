import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { NoticeStrip } from '../../components/NoticeStrip';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/showToast';
import { TextField } from '../../components/TextField';
import { getAliasError } from '../../domain/clientAlias';
import type { ManualSession } from '../../domain/manualSession';
import { getDefaultPeriod, getPeriodError } from '../../domain/manualSession';
import { getTextLimitError } from '../../domain/textLimit';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../types/navigation';
import { logWarning } from '../../utils/logWarning';
import { AliasField } from './AliasField';
import { PeriodFields } from './PeriodFields';
import { SESSION_TEXT_FIELDS } from './sessionTextFields';
import { useSessionHistory } from './useSessionHistory';

const createDefaultValues = (): ManualSession => ({
  clientAlias: '',
  period: getDefaultPeriod(Date.now()),
  notes: '',
});

const validatePeriod = (period: ManualSession['period']): string | undefined =>
  getPeriodError(period, Date.now());

export const AddSessionScreen = ({ navigation }: ScreenProps<'AddSession'>): ReactElement => {
  const { sessionGuide, timeZoneWatcher } = useAccount();
  const { sessions } = useSessionHistory();
  const [defaultValues] = useState(createDefaultValues);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues,
    mode: 'onChange',
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = formState;

  usePreventRemove(isDirty && !isSubmitSuccessful, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isDirty) return timeZoneWatcher.blockReload();
  }, [isDirty, timeZoneWatcher]);

  useEffect(() => {
    if (!isSubmitSuccessful) return;
    showToast('Session added.', 'success');
    navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  const submitForm = handleSubmit(async session => {
    try {
      await sessionGuide.addSession(session);
    } catch (error) {
      logWarning('Adding a session failed', error);
      setError('root', {
        message: 'The session couldn’t be saved. Free up some space on this phone, then try again.',
      });
    }
  });

  const discardForm = (): void => {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  };

  return (
    <Screen
      header={<BackHeader title="Add a past session" />}
      footer={
        <>
          {errors.root?.message && <NoticeStrip tone="danger" message={errors.root.message} />}
          <Button
            label="Add session"
            size="large"
            isLoading={isSubmitting || isSubmitSuccessful}
            onPress={() => submitForm()}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="period"
        rules={{ validate: validatePeriod }}
        render={({ field, fieldState }) => (
          <PeriodFields
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Card>
        <Controller
          control={control}
          name="clientAlias"
          rules={{ validate: getAliasError }}
          render={({ field }) => (
            <AliasField value={field.value} sessions={sessions} onChange={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name="notes"
          render={({ field, fieldState }) => (
            <TextField
              label="Notes (optional)"
              placeholder={SESSION_TEXT_FIELDS.notes.placeholder}
              multiline
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={text => {
                const message = getTextLimitError(text);
                if (message) setError('notes', { message });
                else field.onChange(text);
              }}
            />
          )}
        />
      </Card>
      <ConfirmDialog
        isVisible={blockedAction !== undefined}
        isDestructive
        title="Leave without adding it?"
        message="What you entered here will be lost."
        confirmLabel="Leave"
        cancelLabel="Keep editing"
        onConfirm={discardForm}
        onCancel={() => setBlockedAction(undefined)}
      />
    </Screen>
  );
};
