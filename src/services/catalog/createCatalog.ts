import type { Course, LessonLocation, Purchase } from '../../domain/course';
import { areLessonsCurrent, buildModules, courseSchema, indexLessons } from '../../domain/course';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from '../account/createAccountContext';
import type { CachedResource } from '../account/createCachedResource';
import { createCachedResource } from '../account/createCachedResource';
import type { LessonBodies } from './createLessonBodies';
import { createLessonBodies } from './createLessonBodies';

export interface Catalog {
  /** The purchased courses. The list is empty only after the server reported no purchase. */
  courses: CachedResource<Course>;
  lessonBodies: LessonBodies;
  findLesson(lessonId: string): LessonLocation | undefined;
  hasTraining(): boolean;
  /** Fetches the lessons even when their version is unchanged. For pull to refresh. */
  refreshLessons(): Promise<boolean>;
  /** On each sync opportunity with a training, and when the first training appears. */
  onContentSync(listener: () => void): void;
}

export const createCatalog = (context: AccountContext): Catalog => {
  const { lifecycle } = context;
  const { content } = context.services;
  const lessonBodies = createLessonBodies(context);
  let locations = new Map<string, LessonLocation>();
  let forcedRefreshCount = 0;

  const fetchCourse = async (
    { id, runId }: Purchase,
    cached: Course | undefined
  ): Promise<Course | undefined> => {
    const document = await content.fetchCourse(id);
    if (!document) return cached;
    if (cached && forcedRefreshCount === 0 && areLessonsCurrent(cached, document, Date.now())) {
      return { ...cached, ...document, runId };
    }
    const [modules, lessons] = await Promise.all([
      content.fetchModules(id),
      content.fetchLessons(id),
    ]);
    await lessonBodies.save(lessons);
    const lessonsFetchedAt = Date.now();
    return { ...document, runId, modules: buildModules(modules, lessons), lessonsFetchedAt };
  };

  const fetchCourses = async (cachedCourses: Course[] = []): Promise<Course[]> => {
    const purchases = await content.fetchPurchases();
    const cachedById = new Map(cachedCourses.map(course => [course.id, course]));
    const results = await Promise.all(
      purchases.map(purchase => fetchCourse(purchase, cachedById.get(purchase.id)))
    );
    const fetchedCourses = results.filter(course => course !== undefined);
    if (purchases.length > 0 && fetchedCourses.length === 0) {
      throw new Error(`None of ${purchases.length} purchased course documents is readable`);
    }
    return fetchedCourses;
  };

  const courses = createCachedResource(context, {
    name: 'courses',
    itemSchema: courseSchema,
    pageSize: 1,
    fetchItems: fetchCourses,
  });

  const hasTraining = (): boolean => !!courses.getItems()?.length;

  courses.subscribe(() => {
    const previousIds = [...locations.keys()];
    locations = indexLessons(courses.getItems() ?? []);
    const removedIds = previousIds.filter(lessonId => !locations.has(lessonId));
    runDetached('Removing lesson bodies', lessonBodies.remove(removedIds));
  });
  lifecycle.onSyncOpportunity(() => void courses.refresh());

  return {
    courses,
    lessonBodies,
    hasTraining,
    findLesson: lessonId => locations.get(lessonId),
    refreshLessons: () => {
      forcedRefreshCount += 1;
      return courses.refresh().finally(() => (forcedRefreshCount -= 1));
    },
    onContentSync: listener => {
      let hadTraining = hasTraining();
      lifecycle.onSyncOpportunity(() => {
        if (hasTraining()) listener();
      });
      courses.subscribe(() => {
        const isFirstTraining = hasTraining() && !hadTraining;
        hadTraining = hasTraining();
        if (isFirstTraining) listener();
      });
    },
  };
};
