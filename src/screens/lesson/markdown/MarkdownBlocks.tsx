import { type ReactElement, type ReactNode, startTransition, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useMarkdownStyles } from './useMarkdownStyles';

interface MarkdownBlocksProps {
  blocks: ReactNode[];
}

const INITIAL_BLOCK_COUNT = 8;

/** Mounts the start of a text at once, and the rest in an interruptible render. */
export const MarkdownBlocks = ({ blocks }: MarkdownBlocksProps): ReactElement => {
  const styles = useMarkdownStyles();
  const [blockCount, setBlockCount] = useState(INITIAL_BLOCK_COUNT);

  useEffect(() => startTransition(() => setBlockCount(Infinity)), []);

  return <View style={styles.blocks}>{blocks.slice(0, blockCount)}</View>;
};
