import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ProgressRing from '../../components/ProgressRing';

export interface HeroCardProps {
  ratio: number;
  ringLabel: string;
  /** Replaces ringLabel. */
  ringIcon?: LucideIcon;
  title: string;
  subtitle: string;
  children?: ReactNode;
}

export default function HeroCard({
  ratio,
  ringLabel,
  ringIcon,
  title,
  subtitle,
  children,
}: HeroCardProps) {
  return (
    <Card variant="hero">
      <View className="flex-row items-center gap-4">
        <ProgressRing ratio={ratio} label={ringLabel} icon={ringIcon} />
        <View className="flex-1">
          <AppText
            role="heading"
            aria-level={2}
            variant="figureSmall"
            color="surface"
            isScaleLimited
          >
            {title}
          </AppText>
          <AppText color="primary-soft">{subtitle}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}
