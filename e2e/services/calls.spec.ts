import { dialUser, expectCall, getCallMedia, getCallSession } from '../support/calls';
import {
  addDevice,
  expect,
  expectSoon,
  test,
  type Clients,
  type NodeClient,
} from '../support/messaging';
import { queryServerDatabase } from '../support/stack';

function createCallPair(clients: Clients) {
  return Promise.all([clients.create('Ana Silva'), clients.create('Kenji Sato')]);
}

async function expectSharedKey(first: NodeClient, second: NodeClient) {
  for (const client of [first, second]) {
    await expectSoon(() => getCallMedia(client).getSnapshot().connection).toBe('connected');
  }
  expect(getCallMedia(first).frameKey).toHaveLength(32);
  expect(getCallMedia(first).frameKey).toEqual(getCallMedia(second).frameKey);
}

async function answerCall(callee: NodeClient) {
  await expectCall(callee, { status: 'incoming' });
  getCallSession(callee).answer({ withVideo: false });
}

async function ringTwoDevices(clients: Clients) {
  const [caller, callee] = await createCallPair(clients);
  const secondDevice = await addDevice(clients, callee);
  await dialUser(caller, callee.profile);
  await expectCall(secondDevice, { status: 'incoming' });
  return { caller, callee, secondDevice };
}

test('an answer on one device stops the ringing on another', async ({ clients }) => {
  const { caller, callee, secondDevice } = await ringTwoDevices(clients);

  await answerCall(secondDevice);

  await expectCall(callee, { reason: 'answered_elsewhere' });
  await expectSharedKey(caller, secondDevice);
});

test('a late decline on another device leaves the call running', async ({ clients }) => {
  const { caller, callee, secondDevice } = await ringTwoDevices(clients);
  await answerCall(callee);
  await expectSharedKey(caller, callee);

  const call = await secondDevice.services.api.calls.endCall(getCallSession(caller).context.id);

  expect(call.state).toBe('active');
  expect(getCallSession(caller).isOpen()).toBe(true);
});

test('two people who dial each other get one call', async ({ clients }) => {
  const [first, second] = await createCallPair(clients);

  first.app.calls.startCall(second.profile, { hasVideo: false });
  second.app.calls.startCall(first.profile, { hasVideo: false });

  await expectSharedKey(first, second);
  const sql = 'SELECT state FROM calls_call WHERE $1 IN (caller_id, callee_id)';
  expect(await queryServerDatabase(sql, [first.profile.id])).toEqual([{ state: 'active' }]);
});

test('an app that starts during the ringing gets the call and its key', async ({ clients }) => {
  const [caller, callee] = await createCallPair(clients);
  const { profile } = callee;
  await callee.stop();
  await dialUser(caller, profile);

  await callee.start();
  await answerCall(callee);

  await expectSharedKey(caller, callee);
});

test('deleting an account ends its call on both phones', async ({ clients }) => {
  const [caller, callee] = await createCallPair(clients);
  await dialUser(caller, callee.profile);
  await answerCall(callee);
  await expectSharedKey(caller, callee);
  const calleeSession = getCallSession(callee);

  await callee.app.session.deleteAccount();

  await expectCall(caller, { reason: 'completed' });
  expect(calleeSession.isOpen()).toBe(false);
});
