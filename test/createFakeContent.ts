import { createEmitter } from '../src/utils/createEmitter';

/** Serves `school`, which a test may change. Every fetch is a mock, and fails while offline. */
export const createFakeContent = (network, school) => {
  const eventChanges = createEmitter();
  const isOffline = () => network.connectionType === 'none';
  const createFetch = read =>
    jest.fn(async (...parameters) => {
      if (isOffline()) throw new Error('The client is offline');
      return read(...parameters);
    });
  const filterBy = (name, field) => value => school[name].filter(item => item[field] === value);

  return {
    fetchPurchases: createFetch(() => [...school.purchases]),
    fetchDisplayName: createFetch(() => 'Test User'),
    fetchCourse: createFetch(id => filterBy('courses', 'id')(id)[0]),
    fetchModules: createFetch(filterBy('modules', 'courseId')),
    fetchLessons: createFetch(filterBy('lessons', 'courseId')),
    fetchLesson: createFetch(id => filterBy('lessons', 'id')(id)[0]),
    fetchEvents: createFetch(filterBy('events', 'runId')),
    fetchPrompts: createFetch((firstDate, lastDate) =>
      school.prompts.filter(({ date }) => date >= firstDate && date <= lastDate)
    ),
    fetchMethodPhases: createFetch(() => [...school.methodPhases]),
    fetchPodcastEpisodes: createFetch(maxCount =>
      [...school.podcastEpisodes]
        .sort((left, right) => right.publishedAt - left.publishedAt)
        .slice(0, maxCount)
    ),
    subscribeToEvents: (runId, observer) => {
      let isSubscribed = true;
      const deliverEvents = () => {
        if (isSubscribed && !isOffline()) observer.onData(filterBy('events', 'runId')(runId));
      };
      void Promise.resolve().then(deliverEvents);
      const unsubscribe = eventChanges.subscribe(deliverEvents);
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
    resetConnection: async () => eventChanges.emit(),
    /** Replaces the school's events and tells the listeners. */
    publishEvents: events => {
      school.events = events;
      eventChanges.emit();
    },
  };
};
