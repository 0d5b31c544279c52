import CheckCheck from 'lucide-react-native/icons/check-check';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import ErrorBanner from '../../components/ErrorBanner';
import Icon from '../../components/Icon';
import SectionHeader from '../../components/SectionHeader';
import { useCleaningCommands } from '../../hooks/useCleaningCommands';
import { useCommand } from '../../hooks/useCommand';
import { useNow } from '../../hooks/useNow';
import { useDevice } from '../../hooks/useServices';
import {
  canTickItem,
  getCleaningProgress,
  type DisplayedItem,
} from '../../services/selectors/cleaningResults';
import { joinWithAnd } from '../../utils/text';

interface ZoneHeaderProps {
  zone: string;
  items: DisplayedItem[];
}

export default function ZoneHeader({ zone, items }: ZoneHeaderProps) {
  const now = useNow();
  const { dialogs } = useDevice();
  const { recordItems } = useCleaningCommands();
  const { doneCount, totalCount } = getCleaningProgress(items);
  const dueItems = items.filter(item => canTickItem(item, now));

  const { runCommand, errorMessage } = useCommand(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `${zone} : tout est fait ?`,
      message: `${joinWithAnd(dueItems.map(item => `« ${item.taskName} »`))}.`,
      confirmLabel: `Valider les ${dueItems.length} tâches`,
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
              aria-label={`Tout valider, ${zone}`}
              onPress={() => runCommand()}
              className="-my-3 min-h-12 justify-center active:opacity-60"
            >
              <View className="flex-row items-center gap-1 rounded-full bg-primary px-3 py-1.5">
                <Icon icon={CheckCheck} color="surface" size={16} />
                <AppText variant="label" color="surface" isScaleLimited>
                  Tout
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
