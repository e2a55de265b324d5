import {AndroidStyle, type Notification} from '@notifee/react-native';
import {Platform} from 'react-native';
import {z} from 'zod';
import {lightColors} from '../../theme/colors';
import type {LocalNotification, NotificationTarget} from '../types';

export const CHANNELS = {alerts: 'alerts', quiet: 'quiet-hours'};

const ENTITIES: Record<string, string> = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>'};

/** Android reads a title and a body as HTML, and a seller's words must stay words. */
const asPlainText = (text: string) =>
  Platform.OS === 'android' ? text.replace(/[&<>\n]/g, sign => ENTITIES[sign] ?? sign) : text;

export function toNotifee(notification: LocalNotification): Notification {
  const {id, imageUrl, quiet, target} = notification;
  const body = asPlainText(notification.body);
  return {
    id,
    title: asPlainText(notification.title),
    body,
    data: target,
    android: {
      channelId: quiet ? CHANNELS.quiet : CHANNELS.alerts,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      // Without it, a press does not open the app.
      pressAction: {id: 'default'},
      onlyAlertOnce: true,
      showTimestamp: true,
      ...(body && {style: {type: AndroidStyle.BIGTEXT, text: body}}),
      ...(imageUrl && {largeIcon: imageUrl}),
    },
    ios: {
      ...(quiet ? {interruptionLevel: 'passive'} : {sound: 'default'}),
      ...(imageUrl && {attachments: [{url: imageUrl}]}),
    },
  };
}

const targetSchema = z.union([
  z.object({screen: z.literal('item'), itemId: z.string()}),
  z.object({screen: z.enum(['feed', 'conditions', 'settings'])}),
]);

/** A notification can outlive the release that showed it, so an unknown target opens the feed. */
export const targetOf = ({data}: Notification): NotificationTarget =>
  targetSchema.catch({screen: 'feed'}).parse(data);
