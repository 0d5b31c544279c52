import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import { formatCount } from '../../domain/frenchFormat';
import { useOpenAnomalies } from '../../hooks/anomalies/useAnomalies';
import { useAnomalyCommands } from '../../hooks/anomalies/useAnomalyCommands';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useCommand } from '../../hooks/useCommand';
import { useDevice } from '../../hooks/useServices';
import { useIsManager } from '../../hooks/useUsers';
import type { Anomaly } from '../../services/api/types';
import { ERROR_MESSAGES } from '../../utils/errorMessages';

interface AnomalyActionsProps {
  /** Open anomalies. */
  anomalies: Anomaly[];
  onClosed?: () => void;
}

/** The footer that adds a corrective action to anomalies and lets a manager close them. */
export default function AnomalyActions({ anomalies, onClosed }: AnomalyActionsProps) {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const { haptics } = useDevice();
  const { showSuccess } = useSaveFeedback();
  const { closeAnomalies } = useAnomalyCommands();
  const [wasClosingBlocked, setWasClosingBlocked] = useState(false);
  const idsWithAction = new Set(
    useOpenAnomalies()
      .filter(item => item.awaitedStep !== 'action')
      .map(item => item.anomaly.id),
  );
  const anomalyIds = anomalies.map(anomaly => anomaly.id);
  const isEmpty = anomalies.length === 0;
  const canClose = isManager && !isEmpty && anomalyIds.every(id => idsWithAction.has(id));

  const { runCommand, isPending, errorMessage } = useCommand(async () => {
    await closeAnomalies(anomalies);
    showSuccess(formatCount(anomalies.length, 'anomalie clôturée', 'anomalies clôturées'));
    onClosed?.();
  });

  function blockClosing(): void {
    haptics.triggerFeedback('alert');
    setWasClosingBlocked(true);
  }

  const isBlocked = wasClosingBlocked && !isEmpty && !canClose;
  return (
    <>
      <ErrorBanner message={isBlocked ? ERROR_MESSAGES.CORRECTIVE_ACTION_REQUIRED : errorMessage} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Ajouter une action"
          variant={canClose ? 'secondary' : 'primary'}
          className="grow"
          isDisabled={isEmpty}
          onPress={() => navigation.navigate('CorrectiveAction', { anomalyIds })}
        />
        {isManager && (
          <Button
            label="Clôturer"
            variant={canClose ? 'primary' : 'secondary'}
            className="grow"
            isDisabled={isEmpty}
            isLoading={isPending}
            onPress={canClose ? runCommand : blockClosing}
          />
        )}
      </View>
    </>
  );
}
