import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';

/** A longer title takes a smaller size. It is never cut: two names can differ by their last word. */
const MAX_FULL_SIZE_TITLE_LENGTH = 32;

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows « Fermer » in place of « Retour ». */
  isForm?: boolean;
  trailing?: ReactNode;
}

function StackHeader({ title, subtitle, isForm, trailing }: StackHeaderProps) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon={isForm ? X : ChevronLeft}
        label={isForm ? 'Fermer' : 'Retour'}
        onPress={navigation.goBack}
      />
      <View className="flex-1">
        <AppText
          role="heading"
          variant={title.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'strong' : 'heading'}
          font="serif"
          isScaleLimited
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted" isScaleLimited>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

export default memo(StackHeader);
