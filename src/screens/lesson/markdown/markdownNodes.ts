import type { ASTNode } from 'react-native-markdown-display';

const AVERAGE_CHARACTER_WIDTH = 8;
const CELL_PADDING_WIDTH = 24;
const MIN_COLUMN_CHARACTER_COUNT = 3;
const WRAPPED_COLUMN_CHARACTER_COUNT = 14;
const MAX_COLUMN_CHARACTER_COUNT = 26;
const TARGET_CELL_LINE_COUNT = 3;
const BULLETS = ['•', '◦', '▪'];

export const getNodeText = (node: ASTNode): string =>
  node.children.length > 0 ? node.children.map(getNodeText).join('') : node.content;

export const hasAncestor = (ancestors: ASTNode[], pattern: RegExp): boolean =>
  ancestors.some(ancestor => pattern.test(ancestor.type));

/** `ancestors` starts with the item's own list. */
export const getListMarker = (item: ASTNode, ancestors: ASTNode[]): string => {
  const [list] = ancestors;
  if (list?.type === 'ordered_list') return `${Number(list.attributes.start ?? 1) + item.index}.`;
  const depth = ancestors.filter(ancestor => ancestor.type === 'bullet_list').length;
  return BULLETS[(depth - 1) % BULLETS.length] ?? '';
};

export const getCellAlignment = (cell: ASTNode): 'center' | 'right' | undefined =>
  (['center', 'right'] as const).find(value => cell.attributes.style === `text-align:${value}`);

const estimateCellCharacterCount = (text: string): number =>
  Math.max(
    Math.min(text.length, WRAPPED_COLUMN_CHARACTER_COUNT),
    text.length / TARGET_CELL_LINE_COUNT,
    ...text.split(/\s+/).map(word => word.length + 1)
  );

const columnWidthsByTable = new WeakMap<ASTNode, number[]>();

/** Rows are laid out separately, so each column gets a width estimated from all of its cells. */
export const getColumnWidths = (table: ASTNode): number[] => {
  const cachedWidths = columnWidthsByTable.get(table);
  if (cachedWidths) return cachedWidths;

  const characterCounts: number[] = [];
  for (const row of table.children.flatMap(section => section.children)) {
    row.children.forEach((cell, index) => {
      characterCounts[index] = Math.max(
        characterCounts[index] ?? MIN_COLUMN_CHARACTER_COUNT,
        estimateCellCharacterCount(getNodeText(cell))
      );
    });
  }
  const widths = characterCounts.map(
    count =>
      Math.min(count, MAX_COLUMN_CHARACTER_COUNT) * AVERAGE_CHARACTER_WIDTH + CELL_PADDING_WIDTH
  );
  columnWidthsByTable.set(table, widths);
  return widths;
};
