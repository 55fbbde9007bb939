import type { DiaryItem } from './diaryItems';
import { hasAllTerms, normalizeText } from './textSearch';

export interface DiarySearchDocument {
  item: DiaryItem;
  normalizedTitle: string;
  normalizedText: string;
}

/** Reuses the normalized text of `previous` when the item's text is unchanged. */
export const buildSearchDocument = (
  item: DiaryItem,
  previous?: DiarySearchDocument
): DiarySearchDocument => ({
  item,
  normalizedTitle: normalizeText(item.title ?? ''),
  normalizedText:
    previous?.item.text === item.text ? previous.normalizedText : normalizeText(item.text),
});

/** The documents that have every term in their title or their text, in the given order. */
export const searchDiary = (
  documents: DiarySearchDocument[],
  terms: string[]
): DiarySearchDocument[] =>
  documents.filter(({ normalizedTitle, normalizedText }) =>
    hasAllTerms(
      normalizedText,
      terms.filter(term => !normalizedTitle.includes(term))
    )
  );
