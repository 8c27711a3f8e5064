import { randomUUID } from 'node:crypto';
import type { PushGateway, PushPayload } from '@/domain/notifications/push-gateway';
import { pushFor } from '@/domain/notifications/push-text';
import { eventually } from './eventually';

interface Harness {
  /** A new member's id. */
  member(): Promise<string>;
  /** The app's half, on a new device that is signed in as that member, and a way to tap a push that it shows. */
  device(userId: string): Omit<PushGateway, 'send'> & { tap(payload: PushPayload): void };
  /** The server's half. */
  send: PushGateway['send'];
}

const aPush = () => pushFor({ id: randomUUID(), type: 'tagged', refId: randomUUID() });

/** What the app and the server rely on from any PushGateway. */
export function pushGatewayContract({ member, device, send }: Harness) {
  const undo = [];
  afterEach(() => undo.splice(0).forEach((step) => step()));

  async function signedIn(userId) {
    const gateway = device(userId);
    const heard = [];
    const stopListening = gateway.onReceive((payload, opened) => heard.push({ payload, opened }));
    const unregister = await gateway.register(userId);
    undo.push(stopListening, unregister);
    return { heard, stopListening, unregister, tap: gateway.tap };
  }

  /** Sends a push and waits until the devices have it, by when a stray one would have come too. */
  async function deliver(userId, ...devices) {
    const payload = aPush();
    await send(userId, payload);
    const arrival = { payload, opened: false };
    for (const { heard } of devices) await eventually(() => expect(heard).toContainEqual(arrival));
    return arrival;
  }

  test("a push reaches each of the member's devices once and unchanged, and nobody else's", async () => {
    const [ada, bo] = await Promise.all([member(), member()]);
    const [phone, tablet, other] = await Promise.all([ada, ada, bo].map(signedIn));
    const toAda = [await deliver(ada, phone, tablet), await deliver(ada, phone, tablet)];
    const toBo = [await deliver(bo, other)];
    expect([phone.heard, tablet.heard, other.heard]).toEqual([toAda, toAda, toBo]);
  });

  test('a tap is reported as opened', async () => {
    const ada = await member();
    const phone = await signedIn(ada);
    const { payload } = await deliver(ada, phone);
    phone.tap(payload);
    await eventually(() => expect(phone.heard.at(-1)).toEqual({ payload, opened: true }));
  });

  test('a device that has unregistered, or a listener that has stopped, hears no more', async () => {
    const ada = await member();
    const [signedOut, deaf, kept] = await Promise.all([ada, ada, ada].map(signedIn));
    signedOut.unregister();
    deaf.stopListening();
    await deliver(ada, kept);
    await deliver(ada, kept);
    expect([signedOut.heard, deaf.heard]).toEqual([[], []]);
  });

  test('a push to a member without a device succeeds, and is not shown when one registers later', async () => {
    const [ada, bo] = await Promise.all([member(), member()]);
    await send(ada, aPush());
    await deliver(bo, await signedIn(bo));
    const phone = await signedIn(ada);
    const arrival = await deliver(ada, phone);
    expect(phone.heard).toEqual([arrival]);
  });
}
