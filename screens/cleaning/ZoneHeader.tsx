import CheckCheck from 'lucide-react-native/icons/check-check';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import ErrorBanner from '../../components/ErrorBanner';
import Icon from '../../components/Icon';
import SectionHeader from '../../components/SectionHeader';
import { joinWithAnd } from '../../domain/frenchFormat';
import { useCleaningCommands } from '../../hooks/cleaning/useCleaningCommands';
import { useCommand } from '../../hooks/useCommand';
import { useNow } from '../../hooks/useNow';
import { useDevice } from '../../hooks/useServices';
import {
  getCleaningProgress,
  listBatchItems,
  type DisplayedItem,
} from '../../services/selectors/cleaningResults';

interface ZoneHeaderProps {
  zone: string;
  items: DisplayedItem[];
}

export default function ZoneHeader({ zone, items }: ZoneHeaderProps) {
  const now = useNow();
  const { dialogs } = useDevice();
  const { recordItems } = useCleaningCommands();
  const { doneCount, remainingCount, totalCount } = getCleaningProgress(items);
  const dueItems = listBatchItems(items, now);
  const isWholeZone = dueItems.length === remainingCount;
  const confirmLabel = `Valider les ${dueItems.length} tâches`;

  const { runCommand, errorMessage } = useCommand(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `${zone} : ces tâches sont faites ?`,
      message: `${joinWithAnd(dueItems.map(item => `« ${item.taskName} »`))}.`,
      confirmLabel,
    });
    if (isConfirmed) {
      await recordItems(dueItems);
    }
  });

  return (
    <>
      <SectionHeader
        title={zone}
        caption={totalCount > 0 ? `${doneCount} sur ${totalCount}` : undefined}
        trailing={
          dueItems.length > 1 && (
            // The negative margin keeps the rows in place when the button disappears.
            <Pressable
              role="button"
              aria-label={`${isWholeZone ? 'Tout valider' : confirmLabel}, ${zone}`}
              onPress={() => runCommand()}
              className="-my-3 min-h-12 justify-center active:opacity-60"
            >
              <View className="flex-row items-center gap-1 rounded-full bg-primary px-3 py-1.5">
                <Icon icon={CheckCheck} color="surface" size={16} />
                <AppText variant="label" color="surface" isScaleLimited>
                  {isWholeZone ? 'Tout' : `Les ${dueItems.length}`}
                </AppText>
              </View>
            </Pressable>
          )
        }
      />
      <ErrorBanner message={errorMessage} />
    </>
  );
}
