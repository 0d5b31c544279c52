import PowerOff from 'lucide-react-native/icons/power-off';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import { formatDate } from '../../domain/frenchFormat';
import { useCommand } from '../../hooks/useCommand';
import { useOutOfService } from '../../hooks/equipment/useOutOfService';

/** Renders nothing while the equipment is in service. */
export default function OutOfServiceBanner({ equipmentId }: { equipmentId: string }) {
  const { startDate, returnToService } = useOutOfService(equipmentId);
  const { runCommand, errorMessage } = useCommand(returnToService);
  if (!startDate) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon={PowerOff}
      title="Hors service"
      message={`depuis le ${formatDate(startDate)}.`}
    >
      <ErrorBanner message={errorMessage} />
      <Button label="Remettre en service" variant="secondary" isCompact onPress={runCommand} />
    </Banner>
  );
}
