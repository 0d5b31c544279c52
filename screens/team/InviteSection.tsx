import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import { useCommand } from '../../hooks/useCommand';
import { useEstablishment } from '../../hooks/useEstablishment';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useDevice } from '../../hooks/useServices';
import { useTeamCommands } from '../../hooks/settings/useTeam';
import CodeCard from './CodeCard';

const RENEWAL_CONFIRMATION = {
  title: 'Renouveler le code ?',
  message: 'L’ancien code ne fonctionnera plus. Les membres actuels gardent leur accès.',
  confirmLabel: 'Renouveler',
};

export default function InviteSection({ inviteCode }: { inviteCode: string }) {
  const { name } = useEstablishment();
  const { dialogs, sharing } = useDevice();
  const { renewInviteCode } = useTeamCommands();
  const { showSuccess } = useSaveFeedback();

  const invitation = useCommand(() =>
    sharing.shareText(
      `Rejoignez « ${name} » sur Impec : touchez « Créer un compte », puis « J’ai un code », et saisissez ${inviteCode}`,
    ),
  );
  const renewal = useCommand(async () => {
    if (await dialogs.requestConfirmation(RENEWAL_CONFIRMATION)) {
      await renewInviteCode();
      showSuccess('Code renouvelé');
    }
  });

  return (
    <>
      <CodeCard
        label="Code d’invitation"
        code={inviteCode}
        caption="Vos équipiers le saisissent en créant leur compte."
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Renouveler"
          variant="secondary"
          icon={RefreshCw}
          isCompact
          isLoading={renewal.isPending}
          onPress={renewal.runCommand}
          className="grow"
        />
        <Button
          label="Partager"
          icon={Share}
          isCompact
          onPress={invitation.runCommand}
          className="grow"
        />
      </View>
      <ErrorBanner message={renewal.errorMessage ?? invitation.errorMessage} />
    </>
  );
}
