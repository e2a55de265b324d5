import {formatYen, isEndingSoon, MINUTE, type Notice, type PushPayload} from '@hayamimi/core';
import {formatPrice} from '../components/items/itemState';
import {formatList, i18n} from '../i18n';
import type {LocalNotification} from '../services/types';

type Wording = Pick<LocalNotification, 'title' | 'body' | 'target'>;
type AudiblePush = Exclude<PushPayload, {kind: 'silent'}>;

const line = (...parts: (string | null | false)[]) => parts.filter(Boolean).join(' · ');

function wordEnding(endsAt: string | null, now: number): string {
  const minutes = endsAt ? Math.round((Date.parse(endsAt) - now) / MINUTE) : 0;
  return minutes >= 1 && isEndingSoon(now + minutes * MINUTE, now)
    ? i18n.t('alerts.endsIn', {minutes})
    : i18n.t('alerts.endingSoon');
}

const wordNotice = (notice: Notice): Wording =>
  notice.topic === 'test'
    ? {
        title: i18n.t('alerts.testTitle'),
        body: i18n.t('alerts.testBody'),
        target: {screen: 'settings'},
      }
    : {
        title: i18n.t('alerts.lapseTitle'),
        body: describeLapse(notice.pausedCount),
        target: {screen: 'conditions'},
      };

export const describeLapse = (pausedCount: number): string =>
  pausedCount > 0 ? i18n.t('alerts.lapsePaused', {count: pausedCount}) : i18n.t('alerts.lapseBody');

function word(push: AudiblePush, now: number): Wording {
  if (push.kind === 'notice') {
    return wordNotice(push.notice);
  }
  if (push.kind === 'summary') {
    const {count, lowestPriceJpy} = push;
    return {
      title: line(
        lowestPriceJpy !== null && i18n.t('criteria.from', {min: formatYen(lowestPriceJpy)}),
        i18n.t('alerts.summary', {count}),
      ),
      body: formatList(push.keywords),
      target: {screen: 'feed'},
    };
  }
  const percent = push.percentBelowGoing;
  const news =
    push.kind === 'auction_ending'
      ? wordEnding(push.endsAt, now)
      : percent !== null && i18n.t('item.belowGoing', {percent});
  return {
    title: line(formatPrice(push.priceJpy), news || formatList(push.keywords)),
    body: `${push.title}\n${line(push.marketplaceName, news && formatList(push.keywords))}`,
    target: {screen: 'item', itemId: push.itemId},
  };
}

/** The price leads, because it is what decides whether to look. */
export const wordPush = (push: AudiblePush, now: number): LocalNotification => ({
  id: push.id,
  quiet: push.quiet,
  imageUrl: 'imageUrl' in push ? push.imageUrl : null,
  ...word(push, now),
});
