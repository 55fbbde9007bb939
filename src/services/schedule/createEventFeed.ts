import type { CalendarEvent } from '../../domain/calendarEvent';
import { calendarEventSchema, mergeRunEvents } from '../../domain/calendarEvent';
import type { SchoolEvent } from '../../domain/contentDocuments';
import type { Unsubscribe } from '../../types/device';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from '../account/createAccountContext';
import type { CachedResource } from '../account/createCachedResource';
import { createCachedResource } from '../account/createCachedResource';
import { subscribeWithRetry } from '../account/subscribeWithRetry';
import type { Catalog } from '../catalog/createCatalog';

/** The events of all purchased runs, sorted by start, with one server listener per run. */
export const createEventFeed = (
  context: AccountContext,
  catalog: Catalog
): CachedResource<CalendarEvent> => {
  const { lifecycle } = context;
  const { content } = context.services;
  const serverEventsByRunId = new Map<string, SchoolEvent[]>();
  const subscriptionsByRunId = new Map<string, Unsubscribe>();

  const listRunIds = (): string[] => [
    ...new Set(catalog.courses.getItems()?.map(course => course.runId)),
  ];
  const mergeEvents = (): CalendarEvent[] =>
    mergeRunEvents(listRunIds(), events.getItems() ?? [], serverEventsByRunId);

  const events = createCachedResource(context, {
    name: 'events',
    itemSchema: calendarEventSchema,
    fetchItems: async () => {
      await Promise.all(
        listRunIds().map(async runId =>
          serverEventsByRunId.set(runId, await content.fetchEvents(runId))
        )
      );
      return mergeEvents();
    },
  });

  const subscribeToRun = (runId: string): Unsubscribe =>
    subscribeWithRetry<SchoolEvent[]>(
      observer => content.subscribeToEvents(runId, observer),
      runEvents => {
        serverEventsByRunId.set(runId, runEvents);
        events.setItems(mergeEvents());
      }
    );

  const unsubscribeFromRun = (runId: string): void => {
    subscriptionsByRunId.get(runId)?.();
    subscriptionsByRunId.delete(runId);
    serverEventsByRunId.delete(runId);
  };

  const syncRunSubscriptions = async (): Promise<void> => {
    // The cache comes first: a moved event is recognized by comparison with it.
    await events.load();
    if (lifecycle.isDisposed() || !catalog.courses.getItems()) return;
    const runIds = listRunIds();

    for (const runId of subscriptionsByRunId.keys()) {
      if (!runIds.includes(runId)) unsubscribeFromRun(runId);
    }
    for (const runId of runIds) {
      if (!subscriptionsByRunId.has(runId)) subscriptionsByRunId.set(runId, subscribeToRun(runId));
    }
    if (events.getItems()?.some(event => !runIds.includes(event.runId))) {
      events.setItems(mergeEvents());
    }
  };

  const handleRunsChange = (): void => runDetached('Subscribing to events', syncRunSubscriptions());
  lifecycle.onStart(handleRunsChange);
  lifecycle.onDispose(catalog.courses.subscribe(handleRunsChange));
  lifecycle.onDispose(() => [...subscriptionsByRunId.keys()].forEach(unsubscribeFromRun));
  // A listener stays silent while the server is unreachable; only a fetch reports that.
  catalog.onContentSync(() => void events.refresh());

  return events;
};
