import assert from 'node:assert';

import { getLabelKey, getMuteKey, getSchedule, getScheduleKey, NO_SCHEDULE } from './model';
import type { World } from './world';

/** At every moment, the app shows the user's actions: a swiped card never comes back. */
export function checkDisplay(world: World): void {
  const { model, phone } = world;
  for (const card of phone.getCards()) {
    const address = world.getAddress(card.account_id);
    const scheduleKey = getScheduleKey(address, card.thread_id);
    // After an Undo the app guesses the card's earlier state, until the server corrects it.
    if (model.isReverted(scheduleKey)) continue;
    const expectedSchedule = model.getValue(scheduleKey);
    if (model.isKnownToApp(scheduleKey) && expectedSchedule !== NO_SCHEDULE) {
      const schedule = getSchedule(card);
      assert.equal(schedule, expectedSchedule, `${scheduleKey} shows as ${schedule}.`);
    }
    if (card.state !== 'new') continue;
    const labelKey = getLabelKey(address, card.message_id, world.doneLabel);
    const muteKey = getMuteKey(address, card.sender.address);
    assert(!model.isKnownToApp(labelKey), `A Done card is back in the Stack: ${labelKey}`);
    assert(!model.isKnownToApp(muteKey), `A muted card is back in the Stack: ${muteKey}`);
  }
}
