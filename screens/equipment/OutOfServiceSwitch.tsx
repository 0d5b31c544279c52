import ErrorBanner from '../../components/ErrorBanner';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import { useCommand } from '../../hooks/useCommand';
import { useOutOfService } from '../../hooks/equipment/useOutOfService';

export default function OutOfServiceSwitch({ equipmentId }: { equipmentId: string }) {
  const { isOutOfService, markOutOfService, returnToService } = useOutOfService(equipmentId);
  const { runCommand, errorMessage } = useCommand(
    isOutOfService ? returnToService : markOutOfService,
  );
  return (
    <>
      <RowGroup>
        <SwitchRow
          label="Hors service"
          description="En panne ou à l’arrêt : aucun contrôle n’est attendu."
          value={isOutOfService}
          onChange={() => runCommand()}
        />
      </RowGroup>
      <ErrorBanner message={errorMessage} />
    </>
  );
}
