/** Carries a request of the app to the server, or fails it on the way. */
import { injectGoogleFault, WRITE_METHODS } from './google-faults';
import type { Exchange, HttpResponse, Outcome } from './network';
import type { World } from './world';

const REQUEST_FAULTS = ['lost request', 'lost response', '429', '502'] as const;
const ACTION_FAULTS = [...REQUEST_FAULTS, 'server crash', 'server crash'] as const;
const GOOGLE_FAULT_PERCENT = 20;

/** Returns the outcome of a request that fails at once; otherwise sets `exchange.response`. */
export async function deliverRequest(world: World, exchange: Exchange): Promise<Outcome | null> {
  const { random, faultPercent } = world;
  const { request, actionId = '' } = exchange;
  const name = `${request.method} ${request.url} ${actionId.slice(-4)}`.trim();
  const intent = world.model.intents.get(actionId);
  const fault =
    random.pickBoolean(faultPercent) && random.pickItem(intent ? ACTION_FAULTS : REQUEST_FAULTS);
  if (fault) {
    world.incrementCount(`fault: ${fault}`);
    world.logDetail(`${name}: ${fault}`);
  }
  if (fault === '429' || fault === '502') return { status: Number(fault), body: '' };
  if (fault === 'lost request') return 'ERR_NETWORK';

  const writeMethods = WRITE_METHODS[intent?.kind ?? ''];
  if (writeMethods && faultPercent > 0 && random.pickBoolean(GOOGLE_FAULT_PERCENT)) {
    await injectGoogleFault(world, writeMethods);
  }
  if (fault === 'server crash') {
    const options = { request, effect_count: world.pickEffectCount() };
    await world.runServer('crash_in_request', options, intent);
    await world.restartServer();
    return 'ERR_NETWORK';
  }

  exchange.response = await world.runServer<HttpResponse>('send_request', { request }, intent);
  const { status, body } = exchange.response;
  world.incrementCount('requests');
  world.logDetail(`${name}: ${status} ${status < 400 ? '' : JSON.parse(body).code}`);
  if (status < 400) {
    intent?.allowedChanges.clear();
    intent?.target?.allowedChanges.clear();
    // A duplicate is the worst failure, so it is checked more often than faults would cause one.
    if (intent?.kind === 'send' || intent?.kind === 'rsvp') {
      await world.runServer('send_request', { request }, intent);
    }
  }
  return fault === 'lost response' ? 'ECONNABORTED' : null;
}
