import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import { useCommand } from '../../hooks/useCommand';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useSupplierCommands } from '../../hooks/traceability/useSuppliers';
import { useIsManager } from '../../hooks/useUsers';
import type { Supplier } from '../../services/api/types';

export default function SupplierActions({ supplier }: { supplier: Supplier }) {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const { editSupplier } = useSupplierCommands();
  const { showSuccess } = useSaveFeedback();
  const { runCommand: setArchived, errorMessage } = useCommand(async (archived: boolean) => {
    await editSupplier(supplier, { archived });
    showSuccess(archived ? 'Fournisseur archivé' : 'Fournisseur restauré');
  });

  if (!isManager) {
    return (
      <AppText variant="caption" color="muted">
        Seul un responsable peut modifier ou archiver un fournisseur.
      </AppText>
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Modifier"
          icon={Pencil}
          variant="secondary"
          isCompact
          className="grow"
          onPress={() => navigation.navigate('SupplierForm', { supplierId: supplier.id })}
        />
        <Button
          label={supplier.archived ? 'Restaurer' : 'Archiver'}
          icon={supplier.archived ? ArchiveRestore : Archive}
          variant="secondary"
          isCompact
          className="grow"
          onPress={() => setArchived(!supplier.archived)}
        />
      </View>
      <ErrorBanner message={errorMessage} />
    </>
  );
}
