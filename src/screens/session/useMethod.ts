import type { MethodPhase } from '../../domain/contentDocuments';
import { useAccount } from '../../hooks/useAccount';
import { useResource } from '../../hooks/useResource';

interface MethodState {
  /** Undefined while this phone has no copy. */
  phases: MethodPhase[] | undefined;
  isLoading: boolean;
}

export const useMethod = (): MethodState => {
  const { items, hasFailed } = useResource(useAccount().sessionGuide.method);
  return { phases: items, isLoading: !items && !hasFailed };
};
