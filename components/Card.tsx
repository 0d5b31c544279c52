import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shadows } from '../theme/tokens';

const variantClasses = {
  default: 'gap-3 rounded-card bg-surface p-4',
  hero: 'gap-3 rounded-hero bg-primary p-[18px]',
  rows: 'rounded-card bg-surface px-4',
};

interface CardProps {
  children: ReactNode;
  variant?: keyof typeof variantClasses;
  className?: string;
}

export default function Card({ children, variant = 'default', className }: CardProps) {
  return (
    <View style={shadows.card} className={clsx(variantClasses[variant], className)}>
      {children}
    </View>
  );
}
