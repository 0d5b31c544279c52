import LogOut from 'lucide-react-native/icons/log-out';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import { useCommand } from '../../hooks/useCommand';
import { useAppServices } from '../../hooks/useServices';
import { useUnsentSummary } from '../../hooks/settings/useSyncQueue';

export default function SignOutButton() {
  const { device, session } = useAppServices();
  const unsentSummary = useUnsentSummary();
  const { runCommand, errorMessage } = useCommand(async () => {
    const isConfirmed = await device.dialogs.requestConfirmation({
      title: 'Se déconnecter ?',
      message: unsentSummary
        ? `${unsentSummary}. L’envoi ne reprendra qu’à votre prochaine connexion sur ce téléphone.`
        : 'Il faudra du réseau et votre mot de passe pour vous reconnecter.',
      confirmLabel: 'Se déconnecter',
      isDestructive: unsentSummary !== null,
    });
    if (isConfirmed) {
      await session.signOut();
    }
  });
  return (
    <>
      <ErrorBanner message={errorMessage} />
      <Button
        label="Se déconnecter"
        variant="secondary"
        icon={LogOut}
        onPress={runCommand}
        className="mt-2"
      />
    </>
  );
}
