import { flushPromises, openTestAccount, relaunchAccount } from '../../../test/openTestAccount';
import { buildRankingRow } from '../../../test/progressBuilders';
import { REFRESH_INTERVAL_MS } from './createRanking';

const NEW_ROWS = [buildRankingRow('Classmate', 45), buildRankingRow('Test User', 20, true)];

const watchRanking = async () => {
  const account = await openTestAccount();
  const stopWatching = account.ranking.watchRun('run-1');
  await jest.advanceTimersByTimeAsync(2 * REFRESH_INTERVAL_MS);
  account.services.ranking.fetchRows.mockClear();
  return {
    account,
    services: account.services,
    rows: account.ranking.getRows('run-1'),
    stopWatching,
  };
};

it('makes no request until a run is watched', async () => {
  const { services } = await openTestAccount();
  expect(services.ranking.fetchRows).not.toHaveBeenCalled();
});

it('fetches the rows when a score changes', async () => {
  const { services, rows } = await watchRanking();
  services.ranking.publishRows('run-1', NEW_ROWS);
  await flushPromises();
  expect(rows.getItems()).toEqual(NEW_ROWS);
});

it('answers a burst of changes with one request at once and one after the interval', async () => {
  const { services } = await watchRanking();
  for (let index = 0; index < 20; index += 1) services.ranking.publishRows('run-1', NEW_ROWS);
  await jest.advanceTimersByTimeAsync(3 * REFRESH_INTERVAL_MS);
  expect(services.ranking.fetchRows).toHaveBeenCalledTimes(2);
});

it('does not lose a change that arrives during the interval', async () => {
  const { services, rows } = await watchRanking();
  services.ranking.publishRows('run-1', []);
  await flushPromises();
  services.ranking.publishRows('run-1', NEW_ROWS);
  await jest.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS);
  expect(rows.getItems()).toEqual(NEW_ROWS);
});

it('fetches again on foreground', async () => {
  const { services } = await watchRanking();
  services.appState.setActivity('background');
  services.appState.setActivity('active');
  await flushPromises();
  expect(services.ranking.fetchRows).toHaveBeenCalledTimes(1);
});

it('fetches again on reconnect', async () => {
  const { services } = await watchRanking();
  services.network.setConnectionType('none');
  services.network.setConnectionType('wifi');
  await flushPromises();
  expect(services.ranking.fetchRows).toHaveBeenCalledTimes(1);
});

it('stops fetching when the run is no longer watched', async () => {
  const { services, stopWatching } = await watchRanking();
  stopWatching();
  services.ranking.publishRows('run-1', NEW_ROWS);
  services.appState.setActivity('background');
  services.appState.setActivity('active');
  await jest.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS);
  expect(services.ranking.fetchRows).not.toHaveBeenCalled();
});

it('shows the stored rows after an offline launch', async () => {
  const { account, services } = await watchRanking();
  services.ranking.publishRows('run-1', NEW_ROWS);
  await flushPromises();
  services.network.setConnectionType('none');
  const { ranking } = await relaunchAccount(account);
  ranking.watchRun('run-1');
  await flushPromises();
  expect(ranking.getRows('run-1').getItems()).toEqual(NEW_ROWS);
});

it('keeps the rows of two runs apart', async () => {
  const { account, services, rows } = await watchRanking();
  services.ranking.publishRows('run-2', NEW_ROWS);
  account.ranking.watchRun('run-2');
  await flushPromises();
  expect(account.ranking.getRows('run-2').getItems()).toEqual(NEW_ROWS);
  expect(rows.getItems()).not.toEqual(NEW_ROWS);
});
