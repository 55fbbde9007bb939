import { useEffect, useState } from 'react';
import type { DiaryRecords } from '../../domain/diaryItems';
import { getDiaryItemKey, listSearchableItems } from '../../domain/diaryItems';
import type { DiarySearchDocument } from '../../domain/diarySearch';
import { buildSearchDocument } from '../../domain/diarySearch';

const TIME_SLICE_MS = 25;

/**
 * Normalizes the diary once, in time slices that leave the search field responsive, and later only
 * what changed. Undefined until the first pass is complete.
 */
export const useSearchDocuments = (
  records: DiaryRecords | undefined
): DiarySearchDocument[] | undefined => {
  const [documents, setDocuments] = useState<DiarySearchDocument[]>();
  const [documentsByKey] = useState(() => new Map<string, DiarySearchDocument>());

  useEffect(() => {
    if (!records) return;
    const pendingItems = listSearchableItems(records).reverse();
    const nextDocuments: DiarySearchDocument[] = [];

    const runTimeSlice = (): void => {
      const deadline = Date.now() + TIME_SLICE_MS;
      for (let item = pendingItems.pop(); item; item = pendingItems.pop()) {
        const key = getDiaryItemKey(item);
        const document = buildSearchDocument(item, documentsByKey.get(key));
        documentsByKey.set(key, document);
        nextDocuments.push(document);
        if (Date.now() >= deadline) break;
      }
      if (pendingItems.length > 0) timer = setTimeout(runTimeSlice);
      else setDocuments(nextDocuments);
    };

    let timer = setTimeout(runTimeSlice);
    return () => clearTimeout(timer);
  }, [documentsByKey, records]);

  return documents;
};
