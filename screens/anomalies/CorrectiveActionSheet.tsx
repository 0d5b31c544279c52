import Bell from 'lucide-react-native/icons/bell';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import Icon from '../../components/Icon';
import Sheet from '../../components/Sheet';
import { formatCount, formatTime } from '../../domain/frenchFormat';
import { isFailedRecheck } from '../../domain/recheck';
import { useOpenAnomalies } from '../../hooks/anomalies/useAnomalies';
import {
  useAnomalyCommands,
  type CorrectiveActionInput,
} from '../../hooks/anomalies/useAnomalyCommands';
import { useDiscardConfirmation } from '../../hooks/form/useDiscardGuard';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import { useRows } from '../../hooks/useRows';
import type { ScreenProps } from '../../navigation/types';
import { DEFAULT_ACTION_TYPES, getActionSubject } from './correctiveActionChoices';
import CorrectiveActionFields from './CorrectiveActionFields';
import FailedRecheckBanner from './FailedRecheckBanner';
import UnsentAlertBanner from './UnsentAlertBanner';

export default function CorrectiveActionSheet({
  navigation,
  route,
}: ScreenProps<'CorrectiveAction'>) {
  const { anomalyIds } = route.params;
  const [firstId = ''] = anomalyIds;
  const firstItem = useOpenAnomalies().find(item => item.anomaly.id === firstId);
  const subject = getActionSubject(firstId, firstItem?.anomaly);
  const onlyItem = anomalyIds.length === 1 ? firstItem : undefined;
  const readings = useRows('tempReadings');
  const reading = readings.find(({ id }) => id === onlyItem?.anomaly.sourceId);
  const now = useNow();
  const timeZone = useTimeZone();
  const { closeWithSuccess } = useSaveFeedback();
  const { addAction } = useAnomalyCommands();
  const confirmDiscard = useDiscardConfirmation();
  const form = useForm<CorrectiveActionInput>({
    defaultValues: { type: DEFAULT_ACTION_TYPES[subject], description: '', photoKey: null },
  });

  const { submitForm, isPending, errorMessage, runUnguarded } = useFormSubmit(
    form,
    async values => {
      await addAction(anomalyIds, { ...values, description: values.description.trim() });
      closeWithSuccess('Action corrective enregistrée');
    },
  );

  return (
    <Sheet
      isRoute
      title="Action corrective"
      subtitle={
        anomalyIds.length > 1
          ? `Pour ${formatCount(anomalyIds.length, 'anomalie')}`
          : onlyItem?.anomaly.title
      }
      confirmClose={form.formState.isDirty ? confirmDiscard : undefined}
      onClose={() => runUnguarded(navigation.goBack)}
      footer={
        <>
          {/* The description takes the focus when invalid, and a banner would hide its suggestions. */}
          {!form.formState.errors.description && <ErrorBanner message={errorMessage} />}
          <View className="flex-row gap-2">
            <Button isCompact label="Plus tard" variant="text" onPress={navigation.goBack} />
            <Button
              label="Enregistrer l’action"
              className="flex-1"
              isLoading={isPending}
              onPress={submitForm}
            />
          </View>
        </>
      }
    >
      {firstItem && <UnsentAlertBanner anomaly={firstItem.anomaly} />}
      {reading?.equipmentId && isFailedRecheck(reading, readings) ? (
        <FailedRecheckBanner equipmentId={reading.equipmentId} />
      ) : null}
      <CorrectiveActionFields
        form={form}
        subject={subject}
        draftKey={`correctiveAction/${anomalyIds.join()}`}
      />
      {onlyItem?.recheckDueAt ? (
        <View className="flex-row items-center gap-2">
          <Icon icon={Bell} color="muted" size={16} />
          <AppText variant="caption" color="muted" className="flex-1">
            {onlyItem.recheckDueAt <= now
              ? 'Recontrôle à faire maintenant'
              : `Recontrôle prévu à ${formatTime(onlyItem.recheckDueAt, timeZone)}`}
          </AppText>
        </View>
      ) : null}
    </Sheet>
  );
}
