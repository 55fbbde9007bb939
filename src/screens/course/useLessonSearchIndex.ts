import { useEffect, useMemo, useState } from 'react';
import type { Lesson } from '../../domain/course';
import type { LessonSearchIndex } from '../../domain/lessonSearch';
import { createLessonSearchIndex } from '../../domain/lessonSearch';
import { useAccount } from '../../hooks/useAccount';
import { logWarning } from '../../utils/logWarning';

/** Small enough that a keystroke never waits long for a batch. */
const BATCH_SIZE = 8;

type IndexStatus = 'indexing' | 'ready' | 'failed';

interface LessonSearchState {
  /** Finds titles from the start, and each text once it is indexed. */
  index: LessonSearchIndex;
  status: IndexStatus;
}

const yieldToEventLoop = (): Promise<void> => new Promise(resolve => setTimeout(resolve, 0));

/** Indexes the stored texts of `lessons` once, in batches. */
export const useLessonSearchIndex = (lessons: Lesson[]): LessonSearchState => {
  const { lessonBodies } = useAccount().catalog;
  const index = useMemo(() => createLessonSearchIndex(lessons), [lessons]);
  const [finishedState, setFinishedState] = useState<LessonSearchState>();

  useEffect(() => {
    let isCancelled = false;

    const indexTexts = async (): Promise<void> => {
      for (let offset = 0; offset < lessons.length && !isCancelled; offset += BATCH_SIZE) {
        const lessonIds = lessons.slice(offset, offset + BATCH_SIZE).map(lesson => lesson.id);
        const texts = await lessonBodies.readAll(lessonIds);
        await yieldToEventLoop();
        lessonIds.forEach((id, batchIndex) =>
          index.addText(offset + batchIndex, texts.get(id) ?? '')
        );
      }
    };
    const finishIndexing = (status: IndexStatus): void => {
      if (!isCancelled) setFinishedState({ index, status });
    };

    indexTexts().then(
      () => finishIndexing('ready'),
      (error: unknown) => {
        logWarning('Indexing lesson texts failed', error);
        finishIndexing('failed');
      }
    );
    return () => {
      isCancelled = true;
    };
  }, [index, lessons, lessonBodies]);

  return useMemo(
    () => (finishedState?.index === index ? finishedState : { index, status: 'indexing' }),
    [finishedState, index]
  );
};
