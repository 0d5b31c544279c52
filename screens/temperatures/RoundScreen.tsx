import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Banner from '../../components/Banner';
import { startDoubleTapGuard } from '../../components/DoubleTapGuardHost';
import { getAnomalyId } from '../../domain/anomaly';
import { useReadingCommands, type ReadingInput } from '../../hooks/temperatures/useReadings';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useStorageOverview } from '../../hooks/temperatures/useStorageOverview';
import { useUserServices } from '../../hooks/useServices';
import { useUserNames } from '../../hooks/useUsers';
import type { Equipment } from '../../services/api/types';
import type { EquipmentOverview } from '../../services/selectors/temperatures';
import { formatRoundName } from '../../utils/temperatureLabels';
import ReadingForm from './ReadingForm';
import RoundProgressBar from './RoundProgressBar';
import RoundSummary from './RoundSummary';

function findNextEquipment(
  items: EquipmentOverview[],
  visitedIds: string[],
): Equipment | undefined {
  return items.find(item => !item.currentReading && !visitedIds.includes(item.equipment.id))
    ?.equipment;
}

export default function RoundScreen() {
  const { round, roundItems } = useStorageOverview();
  const { addStorageReading } = useReadingCommands();
  const { showSuccess, showAnomaly } = useSaveFeedback();
  const { userId } = useUserServices();
  const getUserName = useUserNames();
  const [visitedIds, setVisitedIds] = useState<string[]>([]);
  // The position is state, so a reading that syncs does not change the equipment during input.
  const [currentId, setCurrentId] = useState(findNextEquipment(roundItems, [])?.id);
  const currentIndex = roundItems.findIndex(item => item.equipment.id === currentId);
  const currentItem = roundItems[currentIndex];
  const roundTitle = round ? `Tournée ${formatRoundName(round.name)}` : 'Tournée';

  function showNextEquipment(nextVisitedIds: string[]): void {
    const nextEquipment = findNextEquipment(roundItems, nextVisitedIds);
    setVisitedIds(nextVisitedIds);
    setCurrentId(nextEquipment?.id);
    AccessibilityInfo.announceForAccessibility(nextEquipment?.name ?? 'Fin de la tournée');
    const isSummaryToggled = !nextEquipment || !currentItem;
    if (isSummaryToggled) {
      startDoubleTapGuard();
    }
  }

  if (!currentItem) {
    return (
      <RoundSummary title={roundTitle} items={roundItems} onResume={() => showNextEquipment([])} />
    );
  }
  const { equipment, currentReading } = currentItem;

  async function saveReading(input: ReadingInput): Promise<void> {
    const reading = await addStorageReading(equipment, input);
    showNextEquipment([...visitedIds, equipment.id]);
    if (reading.status === 'alert') {
      showAnomaly(getAnomalyId('temperature', reading.id));
    } else {
      showSuccess();
    }
  }

  function skipEquipment(): void {
    showNextEquipment([...visitedIds, equipment.id]);
    startDoubleTapGuard();
  }

  return (
    <ReadingForm
      key={equipment.id}
      title={equipment.name}
      subtitle={`${roundTitle} · ${currentIndex + 1} sur ${roundItems.length}`}
      limits={equipment}
      startsNegative={equipment.kind === 'freezer'}
      progress={<RoundProgressBar items={roundItems} currentIndex={currentIndex} />}
      onSkip={skipEquipment}
      onSave={saveReading}
    >
      {currentReading && currentReading.userId !== userId && (
        <Banner
          tone="info"
          icon={Users}
          message={`Déjà relevé par ${getUserName(currentReading.userId)}.`}
        />
      )}
    </ReadingForm>
  );
}
