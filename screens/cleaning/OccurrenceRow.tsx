import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import ErrorBanner from '../../components/ErrorBanner';
import IconButton from '../../components/IconButton';
import { useCleaningCommands } from '../../hooks/cleaning/useCleaningCommands';
import { useCommand } from '../../hooks/useCommand';
import { useAppServices, useUserServices } from '../../hooks/useServices';
import {
  canTickItem,
  canUndoItem,
  isRemainingItem,
  isUndoneMiss,
  type DisplayedItem,
} from '../../services/selectors/cleaningResults';
import ItemRowContent from './ItemRowContent';

interface OccurrenceRowProps {
  item: DisplayedItem;
  showsZone: boolean;
  onOpenSheet: (item: DisplayedItem) => void;
}

/** A tap ticks a task that can be done now, and opens any other. */
function OccurrenceRow({ item, showsZone, onOpenSheet }: OccurrenceRowProps) {
  const navigation = useNavigation();
  const { userId } = useUserServices();
  const { clock } = useAppServices();
  const { recordItems } = useCleaningCommands();
  const { runCommand, errorMessage } = useCommand(() => recordItems([item]), {
    allowsNextTap: true,
  });

  /** The sheet records or undoes an entry. An item that allows neither opens its record instead. */
  function openItem(): void {
    if (isRemainingItem(item) || canUndoItem(item, userId, clock.getNow())) {
      onOpenSheet(item);
    } else {
      navigation.navigate('CleaningRecordDetail', { recordId: item.id });
    }
  }

  return (
    <View className={errorMessage ? 'pb-3' : undefined}>
      <View className="flex-row items-center">
        <Pressable
          role="checkbox"
          aria-checked={Boolean(item.record?.doneAt)}
          onPress={() => (canTickItem(item, clock.getNow()) ? runCommand() : openItem())}
          className="flex-1 active:opacity-60"
        >
          <ItemRowContent item={item} title={item.taskName} showsZone={showsZone} />
        </Pressable>
        {!isUndoneMiss(item) && (
          <View className="-mr-3">
            <IconButton
              isFlat
              icon={Ellipsis}
              label={`Détails, ${item.taskName}`}
              onPress={openItem}
            />
          </View>
        )}
      </View>
      <ErrorBanner message={errorMessage} />
    </View>
  );
}

// The plan is rebuilt after each save, so items are compared by value.
export default memo(OccurrenceRow, isEqual);
