import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../utils/errorMessages';
import Button from './Button';
import EmptyState from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  children?: ReactNode;
}

export default function ErrorState({ error, onRetry, children }: ErrorStateProps) {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title="Affichage impossible"
      message={getErrorMessage(error)}
    >
      <Button label="Réessayer" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
