import PowerOff from 'lucide-react-native/icons/power-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import { useOutOfService } from '../../hooks/equipment/useOutOfService';
import { useCommand } from '../../hooks/useCommand';

/** Offers « Hors service » for equipment that is still out of range at its recheck. */
export default function FailedRecheckBanner({ equipmentId }: { equipmentId: string }) {
  const { isOutOfService, markOutOfService } = useOutOfService(equipmentId);
  const { runCommand, isPending, errorMessage } = useCommand(markOutOfService);
  if (isOutOfService) {
    return (
      <Banner
        tone="neutral"
        icon={PowerOff}
        title="Équipement hors service."
        message="Aucun relevé n’est attendu avant sa remise en service."
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title="Toujours hors limites."
      message="C’est peut-être une panne."
    >
      <ErrorBanner message={errorMessage} />
      <Button
        isCompact
        variant="secondary"
        icon={PowerOff}
        label="Mettre hors service"
        isLoading={isPending}
        onPress={runCommand}
      />
    </Banner>
  );
}
