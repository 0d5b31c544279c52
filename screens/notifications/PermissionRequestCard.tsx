import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import IconSquare from '../../components/IconSquare';
import type { Command } from '../../hooks/useCommand';
import { useIsManager } from '../../hooks/useUsers';

interface PermissionRequestCardProps {
  request: Command<void>;
  /** Shown beside the title. */
  trailing?: ReactNode;
}

export default function PermissionRequestCard({ request, trailing }: PermissionRequestCardProps) {
  const isManager = useIsManager();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconSquare icon={BellRing} />
        <AppText role="heading" aria-level={2} variant="control" className="flex-1">
          {isManager ? 'Ne manquez aucune alerte' : 'N’oubliez aucun contrôle'}
        </AppText>
        {trailing}
      </View>
      <AppText color="muted">
        {isManager
          ? 'Impec vous prévient quand un relevé sort des limites ou qu’un nettoyage est manqué.'
          : 'Impec vous rappelle les relevés, les nettoyages et les refroidissements.'}
      </AppText>
      <ErrorBanner message={request.errorMessage} />
      <Button
        label="Activer les notifications"
        isCompact
        isLoading={request.isPending}
        onPress={request.runCommand}
      />
    </Card>
  );
}
