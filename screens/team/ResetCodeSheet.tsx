import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import Sheet from '../../components/Sheet';
import { formatResetCode } from '../../domain/credentials';
import { formatTime } from '../../domain/frenchFormat';
import { useCommand } from '../../hooks/useCommand';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useDevice } from '../../hooks/useServices';
import { useTeamCommands } from '../../hooks/settings/useTeam';
import type { Schemas, User } from '../../services/api/types';
import CodeCard from './CodeCard';

const INSTRUCTIONS = 'Le code se saisit depuis l’écran de connexion, sous « Mot de passe oublié ».';

interface ResetCodeSheetProps {
  member: User;
  onClose: () => void;
}

export default function ResetCodeSheet({ member, onClose }: ResetCodeSheetProps) {
  const timeZone = useTimeZone();
  const { sharing } = useDevice();
  const { issueResetCode } = useTeamCommands();
  const [resetCode, setResetCode] = useState<Schemas['ResetCodeDto'] | null>(null);
  const creation = useCommand(async () =>
    setResetCode(await issueResetCode({ userId: member.id })),
  );
  const delivery = useCommand((code: string) =>
    sharing.shareText(`Votre code Impec : ${formatResetCode(code)}\n${INSTRUCTIONS}`),
  );

  return (
    <Sheet
      title="Mot de passe oublié"
      subtitle={member.displayName}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={creation.errorMessage ?? delivery.errorMessage} />
          {resetCode ? (
            <Button
              label="Partager le code"
              icon={Share}
              onPress={() => delivery.runCommand(resetCode.code)}
            />
          ) : (
            <Button
              label="Créer un code"
              isLoading={creation.isPending}
              onPress={creation.runCommand}
            />
          )}
        </>
      }
    >
      {resetCode && (
        <CodeCard
          label="Code à usage unique"
          code={formatResetCode(resetCode.code)}
          caption={`Valable jusqu’à ${formatTime(resetCode.expiresAt, timeZone)}`}
        />
      )}
      <AppText color="muted">
        {resetCode
          ? INSTRUCTIONS
          : 'Un code à usage unique lui permettra de choisir un nouveau mot de passe. Sa création est notée dans le journal des modifications.'}
      </AppText>
    </Sheet>
  );
}
