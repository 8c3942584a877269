import { ApiError } from '../api/ApiError';
import { JobRunner } from './JobRunner';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('merges requests that arrive before the job starts', async () => {
  const [runner, task] = [new JobRunner(() => true), jest.fn()];

  runner.schedule('job', task, 100);
  runner.schedule('job', task, 100);
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs again after a request that arrives during a run', async () => {
  const runner = new JobRunner(() => true);
  const task = jest.fn().mockImplementationOnce(async () => runner.schedule('job', task));

  runner.schedule('job', task);
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(2);
});

it('waits while offline', async () => {
  let isOnline = false;
  const [runner, task] = [new JobRunner(() => isOnline), jest.fn()];
  runner.schedule('job', task);
  await jest.runAllTimersAsync();
  expect(task).not.toHaveBeenCalled();

  isOnline = true;
  runner.resume();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(1);
});

it.each([
  ['a network error', new ApiError({ code: 'network_error' }), 2],
  ['a full disk', new Error('database or disk is full'), 2],
  ['a refusal', new ApiError({ code: 'not_found', status: 404 }), 1],
])('decides whether to retry after %s', async (_name, error, expectedRunCount) => {
  jest.spyOn(console, 'warn').mockImplementation();
  const task = jest.fn().mockRejectedValueOnce(error);

  new JobRunner(() => true).schedule('job', task);
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(expectedRunCount);
});

it('stops without waiting for an unanswered request', async () => {
  const [runner, nextStep] = [new JobRunner(() => true), jest.fn()];
  runner.schedule('job', () => runner.waitUnlessStopped(new Promise(() => {})).then(nextStep));

  await runner.stop();

  expect(nextStep).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
